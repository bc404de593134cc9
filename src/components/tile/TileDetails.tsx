import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import type { ForceUnit } from '../../types/units';
import { AppText } from '../AppText';
import { BatteryLevel } from '../BatteryLevel';
import { ForceValue } from '../ForceValue';
import { IconLabel } from '../IconLabel';
import type { DeviceSnapshot, Status } from './deviceStatus';

interface TileDetailsProps extends Pick<DeviceSnapshot, 'device' | 'value'> {
  unit: ForceUnit;
  statuses: readonly Status[];
  /** Replaces every color on a red tile. */
  fillColor?: ColorRole;
}

/** The peak, tare, states and battery at the bottom of a tile. */
export function TileDetails({
  device,
  value,
  unit,
  statuses,
  fillColor,
}: TileDetailsProps): ReactElement {
  const { t } = useTranslation();
  const captionColor = fillColor ?? 'textSecondary';
  return (
    <View style={styles.details}>
      <View>
        <View style={styles.line}>
          <AppText variant="caption" color={captionColor}>
            {t('live.peak')}
          </AppText>
          <ForceValue
            forceKn={value?.peak ?? null}
            unit={unit}
            isLowerBound={value?.isPeakLowerBound}
            isUnitHidden
            size="small"
            color={fillColor}
          />
        </View>
        {device.tareOffset !== 0 && (
          <View style={styles.line}>
            <AppText variant="caption" color={captionColor}>
              {t('live.tare')}
            </AppText>
            <ForceValue
              forceKn={device.tareOffset}
              unit={unit}
              isUnitHidden
              size="small"
              color={fillColor ?? 'warning'}
            />
          </View>
        )}
      </View>
      <View style={styles.line}>
        {statuses.map(status => (
          <IconLabel
            key={status.icon}
            {...status}
            color={fillColor ?? status.color}
          />
        ))}
        <BatteryLevel
          batteryPct={value?.batteryPct ?? null}
          color={fillColor}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 1, justifyContent: 'space-between', gap: 8 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 4,
    rowGap: 2,
  },
});
