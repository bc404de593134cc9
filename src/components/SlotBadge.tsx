import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSlotColorRole, type ColorRole } from '../theme/colors';
import { useTheme } from '../theme/useTheme';
import type { Slot } from '../types/device';
import { AppText } from './AppText';

const VARIANTS = {
  lost: { fill: 'textSecondary', text: 'background' },
  free: { fill: 'elevated', text: 'textSecondary' },
  /** On a red alarm fill. */
  alarm: { fill: 'onFill', text: 'dangerFill' },
} satisfies Record<string, { fill: ColorRole; text: ColorRole }>;

interface SlotBadgeProps {
  slot: Slot;
  /** Without it, the badge has the slot's color. */
  variant?: keyof typeof VARIANTS;
  size?: number;
}

export function SlotBadge({
  slot,
  variant,
  size = 24,
}: SlotBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fill, text } = variant
    ? VARIANTS[variant]
    : { fill: getSlotColorRole(slot), text: 'onSlot' as const };
  return (
    <View
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          borderRadius: size / 3,
          backgroundColor: colors[fill],
        },
      ]}
    >
      <AppText
        variant="measurement"
        color={text}
        allowFontScaling={false}
        aria-label={t('common.slot', { slot })}
        style={styles.number}
      >
        {slot}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  number: { fontSize: 14, lineHeight: 18 },
});
