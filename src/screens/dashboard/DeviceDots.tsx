import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { getSlotColorRole } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { Device } from '../../types/device';

interface DeviceDotsProps {
  devices: readonly Device[];
  selectedIndex: number;
  onSelect(index: number): void;
}

/** Shows the position among the devices. A tap on a dot is the alternative to a swipe. */
export function DeviceDots({
  devices,
  selectedIndex,
  onSelect,
}: DeviceDotsProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (devices.length < 2) {
    return null;
  }
  return (
    <View style={styles.dots}>
      {devices.map(({ id, name, slot }, index) => {
        const isSelected = index === selectedIndex;
        const backgroundColor =
          colors[isSelected ? getSlotColorRole(slot) : 'textSecondary'];
        return (
          <Touchable
            key={id}
            accessibilityLabel={t('dashboard.showDevice', { name })}
            aria-selected={isSelected}
            onPress={() => onSelect(index)}
            style={styles.target}
          >
            <View
              style={[
                styles.dot,
                isSelected && styles.selectedDot,
                { backgroundColor },
              ]}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The targets extend into the gaps above and below.
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginTop: -16,
    marginBottom: -12,
  },
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: 8, height: 8, borderRadius: RADIUS.full },
  selectedDot: { width: 24 },
});
