import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Measurement } from '../components/Measurement';
import { SlotBadge } from '../components/SlotBadge';
import { Touchable } from '../components/Touchable';
import { DARK_COLORS } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import type { WatchDevice } from '../types/watch';
import { DeviceTags, getValueColor } from './DeviceTags';
import { Page } from './Page';

interface DeviceListPageProps {
  devices: WatchDevice[];
  onSelect(deviceId: string): void;
}

export function DeviceListPage({
  devices,
  onSelect,
}: DeviceListPageProps): ReactElement {
  return (
    <Page style={styles.page}>
      {devices.map(device => (
        <Touchable
          key={device.id}
          accessibilityLabel={device.name}
          onPress={() => onSelect(device.id)}
          style={styles.row}
        >
          <SlotBadge
            slot={device.slot}
            size={20}
            variant={device.status === 'lost' ? 'lost' : undefined}
          />
          <View style={styles.texts}>
            <AppText variant="captionStrong" numberOfLines={1}>
              {device.name}
            </AppText>
            <DeviceTags device={device} />
          </View>
          <Measurement
            text={device.value}
            size="small"
            color={getValueColor(device)}
          />
        </Touchable>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { gap: 4, paddingHorizontal: 20, paddingVertical: 26 },
  row: {
    alignSelf: 'stretch',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: RADIUS.full,
    backgroundColor: DARK_COLORS.elevated,
  },
  texts: { flex: 1 },
});
