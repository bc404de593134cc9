import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ForceValue } from '../../components/ForceValue';
import { IconLabel } from '../../components/IconLabel';
import {
  getConnectionStatus,
  getLimitStatus,
  getShownFreshness,
  isInAlarm,
} from '../../components/tile/deviceStatus';
import { useDeviceSnapshot } from '../../hooks/useDeviceSnapshot';
import { useSetting } from '../../hooks/useSetting';
import type { ColorRole } from '../../theme/colors';
import type { Device } from '../../types/device';

interface MarkerReadingProps {
  device: Device;
  /** Replaces every color on a red label. */
  fillColor?: ColorRole;
}

/** The only part of a marker that renders with each live value. */
export function MarkerReading({
  device,
  fillColor,
}: MarkerReadingProps): ReactElement {
  const unit = useSetting('unit');
  const snapshot = useDeviceSnapshot(device);
  const freshness = getShownFreshness(snapshot);
  const statuses = [
    freshness === 'live' ? null : getConnectionStatus(snapshot),
    isInAlarm(snapshot) ? getLimitStatus(snapshot, unit) : null,
  ].filter(status => status !== null);
  return (
    <View testID="marker-reading" style={styles.reading}>
      <ForceValue
        testID="marker-force"
        forceKn={snapshot.value?.lastValue ?? null}
        unit={unit}
        freshness={freshness}
        isLowerBound={snapshot.value?.isOverloaded}
        color={fillColor}
      />
      {statuses.map(status => (
        <IconLabel
          key={status.icon}
          {...status}
          color={fillColor ?? status.color}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ reading: { alignItems: 'flex-start' } });
