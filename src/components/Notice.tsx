import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PillButton } from './PillButton';

const TONES = {
  info: {
    text: 'textSecondary',
    fill: 'elevated',
    icon: 'circle-info',
    button: 'outline',
  },
  success: {
    text: 'accent',
    fill: 'accentTint',
    icon: 'circle-check',
    button: 'primary',
  },
  warning: {
    text: 'warning',
    fill: 'warningTint',
    icon: 'triangle-exclamation',
    button: 'warningOutline',
  },
  danger: {
    text: 'danger',
    fill: 'dangerTint',
    icon: 'circle-exclamation',
    button: 'dangerOutline',
  },
  alarm: {
    text: 'onFill',
    fill: 'dangerFill',
    icon: 'triangle-exclamation',
    button: 'inverse',
  },
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

/** A message in the flow of a screen, with its next step. */
export function Notice({
  message,
  title,
  tone = 'warning',
  icon,
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { text, fill, button, icon: toneIcon } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <View style={styles.content}>
        <Icon name={icon ?? toneIcon} color={text} />
        <View style={styles.texts}>
          {title !== undefined && (
            <AppText variant="label" color={text}>
              {title}
            </AppText>
          )}
          <AppText variant="captionStrong" color={text}>
            {message}
          </AppText>
        </View>
      </View>
      {action && (
        <PillButton
          label={action.label}
          onPress={action.onPress}
          variant={button}
          size="small"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    padding: 8,
    borderRadius: RADIUS.card,
  },
  content: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 4,
    paddingLeft: 6,
  },
  texts: { flex: 1 },
});
