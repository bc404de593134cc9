import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  getAlarmStatus,
  type AlarmStatus,
  type TargetForce,
} from '../core/alarms/alarmStatus';
import type { Device, LiveValue } from '../types/device';
import { useLiveValue } from './useLiveValue';
import { useRuntime } from './useRuntime';

interface LocalDeviceSnapshot {
  device: Device;
  value: LiveValue | undefined;
  alarm: AlarmStatus;
}

/** A device with its live value and alarm status. The caller renders ten times a second. */
export function useDeviceSnapshot(device: Device): LocalDeviceSnapshot {
  const value = useLiveValue(device.id);
  const force = getLiveForce(value);
  const alarm = useStore(
    useRuntime().alarms.store,
    useShallow(state => getAlarmStatus(state, device.id, force)),
  );
  return { device, value, alarm };
}

function getLiveForce(value: LiveValue | undefined): TargetForce | null {
  return value?.freshness === 'live' &&
    value.lastValue !== null &&
    value.lastGrossKn !== null
    ? { netKn: value.lastValue, grossKn: value.lastGrossKn }
    : null;
}
