import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isInAlarm } from '../../components/tile/deviceStatus';
import { getAlarmStatus } from '../../core/alarms/alarmStatus';
import { useDevices } from '../../hooks/useDevices';
import { useLiveStore } from '../../hooks/useLiveValue';
import { useRuntime } from '../../hooks/useRuntime';
import type { Slot } from '../../types/device';

const NO_SLOTS: readonly Slot[] = [];

/** Changes only when an alarm or an overload starts or ends, not with each live value. */
export function useSlotsInAlarm(): readonly Slot[] {
  const runtime = useRuntime();
  const devices = useDevices();
  const alarmState = useStore(runtime.alarms.store);
  const slots = useLiveStore(
    runtime.devices.liveStore,
    useShallow(({ values }) =>
      devices
        .filter(device =>
          isInAlarm({
            device,
            value: values[device.id],
            alarm: getAlarmStatus(alarmState, device.id),
          }),
        )
        .map(device => device.slot),
    ),
  );
  return slots ?? NO_SLOTS;
}
