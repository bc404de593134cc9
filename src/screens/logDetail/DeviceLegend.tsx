import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SimBadge } from '../../components/Badge';
import { SlotBadge } from '../../components/SlotBadge';
import { Touchable } from '../../components/Touchable';
import { getSlotColorRole } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { LogDevice } from '../../types/log';

interface DeviceLegendProps {
  devices: readonly LogDevice[];
  selectedIndex: number;
  onSelect(index: number): void;
}

/** Names each line, and selects the device that the statistics describe. */
export function DeviceLegend({
  devices,
  selectedIndex,
  onSelect,
}: DeviceLegendProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={t('logDetail.device')}
      style={styles.legend}
    >
      {devices.map(({ id, name, slot, transport }, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={name}
            onPress={() => onSelect(index)}
            style={[
              styles.pill,
              isSelected
                ? {
                    borderColor: colors[getSlotColorRole(slot)],
                    backgroundColor: colors.elevated,
                  }
                : { borderColor: colors.border },
            ]}
          >
            <SlotBadge slot={slot} size={20} />
            <AppText variant="label" numberOfLines={1} style={styles.name}>
              {name}
            </AppText>
            {transport === 'sim' && <SimBadge />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.rowGap },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 11,
    borderWidth: 1,
    borderRadius: RADIUS.full,
  },
  name: { flexShrink: 1, fontSize: 13 },
});
