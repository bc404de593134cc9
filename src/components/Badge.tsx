import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  color?: ColorRole;
  icon?: IconName;
}

/** A status in a small outlined capsule. */
export function Badge({
  label,
  color = 'textSecondary',
  icon,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { borderColor: colors[color] }]}>
      {icon && <Icon name={icon} size={10} color={color} />}
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </View>
  );
}

export function SimBadge({ color }: Pick<BadgeProps, 'color'>): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t('common.sim')} color={color} />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 7,
    borderWidth: 1,
    borderRadius: RADIUS.full,
  },
});
