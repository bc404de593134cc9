import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '../../components/AppText';
import { BatteryLevel } from '../../components/BatteryLevel';
import { IconLabel } from '../../components/IconLabel';
import { useContentSize } from '../../hooks/useContentSize';
import { useLiveStore } from '../../hooks/useLiveValue';
import { useRuntime } from '../../hooks/useRuntime';
import type { Device, LiveValue } from '../../types/device';

/** On a narrower screen the line would wrap. */
const MIN_WIDTH_WITH_TRANSPORT = 360;

const CONDITION_STYLES = {
  connecting: { icon: 'link', color: 'textSecondary' },
  lost: { icon: 'link-slash', color: 'textSecondary' },
  disconnected: { icon: 'link-slash', color: 'textSecondary' },
  stale: { icon: 'clock', color: 'warning' },
  silent: { icon: 'triangle-exclamation', color: 'warning' },
  overload: { icon: 'triangle-exclamation', color: 'danger' },
  alarm: { icon: 'triangle-exclamation', color: 'danger' },
} as const;

type Condition = keyof typeof CONDITION_STYLES;

interface DeviceStatusProps {
  device: Device;
  isInAlarm: boolean;
}

/** The transport and battery, or in their place whatever needs attention. */
export function DeviceStatus(props: DeviceStatusProps): ReactElement {
  const { t } = useTranslation();
  const { id, transport } = props.device;
  const hasRoomForTransport =
    useContentSize().width >= MIN_WIDTH_WITH_TRANSPORT;
  const { condition, batteryPct = null } =
    useLiveStore(
      useRuntime().devices.liveStore,
      useShallow(({ values }) => ({
        condition: getCondition(props, values[id]),
        batteryPct: values[id]?.batteryPct,
      })),
    ) ?? {};
  if (condition) {
    return (
      <IconLabel
        {...CONDITION_STYLES[condition]}
        label={t(`devices.status.${condition}`)}
      />
    );
  }
  return (
    <View style={styles.line}>
      {hasRoomForTransport && (
        <AppText variant="caption" color="textSecondary">
          {t(`devices.transports.${transport}`)}
        </AppText>
      )}
      <BatteryLevel batteryPct={batteryPct} />
    </View>
  );
}

function getCondition(
  { device: { state }, isInAlarm }: DeviceStatusProps,
  value: LiveValue | undefined,
): Condition | null {
  if (state !== 'connected') {
    // Every connection is silent for a moment before its first frame.
    return state === 'lost' && value?.isSilent ? 'silent' : state;
  }
  if (value?.freshness === 'stale') {
    return 'stale';
  }
  if (value?.isOverloaded) {
    return 'overload';
  }
  return isInAlarm ? 'alarm' : null;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
