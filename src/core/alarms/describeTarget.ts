import type { ForceUnit } from '../../types/units';
import type { CalculationManager } from '../calculations/CalculationManager';
import type { DeviceManager } from '../devices/DeviceManager';
import { formatTargetLabel } from './alarmText';

export interface TargetDescription {
  targetLabel: string;
  /** Set for a calculation, which has a unit of its own. */
  unit?: ForceUnit;
}

export interface TargetSources {
  calculations: CalculationManager;
  devices: DeviceManager;
}

/** Names a device or calculation for an alert. */
export function describeTarget(
  { calculations, devices }: TargetSources,
  targetId: string,
): TargetDescription {
  const calculation = calculations.getCalculation(targetId);
  if (calculation) {
    const isSimulated = calculations.getValue(targetId)?.isSimulated ?? false;
    return {
      targetLabel: formatTargetLabel(calculation.name, isSimulated),
      unit: calculation.unit,
    };
  }
  const device = devices.store.getState().knownDevices[targetId];
  return {
    targetLabel: device
      ? formatTargetLabel(device.name, device.transport === 'sim')
      : targetId,
  };
}
