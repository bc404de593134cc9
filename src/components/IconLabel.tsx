import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface IconLabelProps {
  icon: IconName;
  label: string;
  color?: ColorRole;
  accessibilityLabel?: string;
}

/** A state as a small icon and a word, so that color is never the only signal. */
export function IconLabel({
  icon,
  label,
  color = 'textSecondary',
  accessibilityLabel,
}: IconLabelProps): ReactElement {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={12} color={color} />
      <AppText
        variant={color === 'textSecondary' ? 'caption' : 'captionStrong'}
        color={color}
        aria-label={accessibilityLabel}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    flexShrink: 1,
  },
  label: { flexShrink: 1 },
});
