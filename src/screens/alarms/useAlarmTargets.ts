import { useStore } from 'zustand';
import { useCalculations } from '../../hooks/useCalculations';
import { useDevices } from '../../hooks/useDevices';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import type { Device, KnownDevice, Slot } from '../../types/device';
import type { ForceUnit } from '../../types/units';

/** Something that can have alarm rules. */
export interface AlarmTarget {
  id: string;
  name: string;
  /** An `offlineDevice` is known, and neither connected nor reconnecting. */
  kind: 'device' | 'calculation' | 'offlineDevice';
  /** Set for kind `device`. */
  slot?: Slot;
  isLost: boolean;
  unit: ForceUnit;
  isSimulated: boolean;
  isTared: boolean;
}

/** Devices in slot order, then calculations, then the devices that are not connected. */
export function useAlarmTargets(): AlarmTarget[] {
  const runtime = useRuntime();
  const unit = useSetting('unit');
  const devices = useDevices().filter(({ state }) => state !== 'disconnected');
  const knownDevices = useStore(
    runtime.devices.store,
    state => state.knownDevices,
  );
  const calculations = useCalculations();
  const describeDevice = (device: Device | KnownDevice): AlarmTarget => ({
    id: device.id,
    name: device.name,
    kind: 'offlineDevice',
    isLost: false,
    unit,
    isSimulated: device.transport === 'sim',
    isTared: device.tareOffset !== 0,
  });
  const deviceTargets = devices.map((device): AlarmTarget => ({
    ...describeDevice(device),
    kind: 'device',
    slot: device.slot,
    isLost: device.state === 'lost',
  }));
  const calculationTargets = calculations.map((calculation): AlarmTarget => {
    const inputs = deviceTargets.filter(
      ({ slot }) => slot && calculation.deviceSlots.includes(slot),
    );
    return {
      id: calculation.id,
      name: calculation.name,
      kind: 'calculation',
      isLost: false,
      unit: calculation.unit,
      isSimulated: inputs.some(input => input.isSimulated),
      isTared: inputs.some(input => input.isTared),
    };
  });
  const offlineTargets = Object.values(knownDevices)
    .filter(device => device !== undefined)
    .filter(({ id }) => !devices.some(device => device.id === id))
    .map(describeDevice);
  return [...deviceTargets, ...calculationTargets, ...offlineTargets];
}
