import type { Clock } from '../../../services/Clock';
import type { Calculation } from '../../../types/calculation';
import type { Device } from '../../../types/device';
import { FLAG_OVERLOAD } from '../../../types/reading';
import type {
  CalculationReport,
  DeviceMessage,
  SenderMessage,
} from '../../../types/repeaterProtocol';
import type { AlarmManager } from '../../alarms/AlarmManager';
import type { TargetForce } from '../../alarms/alarmStatus';
import type { AlertCenter } from '../../alarms/AlertCenter';
import type { CalculationManager } from '../../calculations/CalculationManager';
import type { DeviceManager } from '../../devices/DeviceManager';
import { AlarmReporter } from './AlarmReporter';

export interface MessageSources {
  alarms: AlarmManager;
  alerts: AlertCenter;
  calculations: CalculationManager;
  clock: Clock;
  devices: DeviceManager;
}

/** Describes the present state of the sender's devices and calculations. Each message is complete by itself. */
export class MessageBuilder {
  private readonly alarmReporter: AlarmReporter;

  constructor(private readonly sources: MessageSources) {
    this.alarmReporter = new AlarmReporter(sources.alarms, sources.alerts);
  }

  /** The pinned calculations, and those with an alarm rule, because a receiver sounds every alarm. */
  listSharedCalculations(): Calculation[] {
    const { alarms, calculations } = this.sources;
    return calculations
      .listCalculations()
      .filter(
        ({ id, isPinned }) =>
          isPinned || alarms.listRules(id).some(rule => rule.enabled),
      );
  }

  createTargetsMessage(): SenderMessage {
    return {
      type: 'targets',
      deviceIds: this.sources.devices.listDevices().map(({ id }) => id),
      calculationIds: this.listSharedCalculations().map(({ id }) => id),
    };
  }

  /** Returns null for a device that is in no slot. */
  createDeviceMessage(deviceId: string): DeviceMessage | null {
    const { clock, devices } = this.sources;
    const device = devices.getDevice(deviceId);
    const value = devices.getLiveValue(deviceId);
    if (!device || !value) {
      return null;
    }
    const { freshness, lastValue: force, batteryPct: battery } = value;
    const ageMs = Math.max(0, Math.ceil(value.ageMs ?? 0));
    const currentForce =
      freshness === 'none' ? null : toTargetForce(value.lastGrossKn, force);
    const isLive = freshness === 'live' && force !== null && battery !== null;
    return {
      ...(isLive
        ? { type: 'frame', force, battery }
        : { type: 'status', force, battery }),
      deviceId,
      t: Math.round(clock.getWallTimeMs()) - ageMs,
      flags: value.isOverloaded ? FLAG_OVERLOAD : 0,
      name: device.name,
      slot: device.slot,
      state: device.state,
      ageMs,
      peak: value.peak,
      isPeakLowerBound: value.isPeakLowerBound,
      tare: device.tareOffset,
      isTared: device.tareOffset !== 0,
      simulated: device.transport === 'sim',
      overloadAtMs: this.alarmReporter.getOverloadAtMs(deviceId),
      ...this.alarmReporter.createReport(deviceId, currentForce),
    };
  }

  createCalculationsMessage(): SenderMessage {
    return {
      type: 'calculations',
      calculations: this.listSharedCalculations().flatMap(
        calculation => this.createCalculationReport(calculation) ?? [],
      ),
    };
  }

  private createCalculationReport({
    id,
    name,
    unit,
    deviceSlots,
  }: Calculation): CalculationReport | null {
    const { calculations, devices } = this.sources;
    const value = calculations.getValue(id);
    if (!value) {
      return null;
    }
    const inputs = devices
      .listDevices()
      .filter(device => deviceSlots.includes(device.slot));
    const inputAgesMs = inputs.map(
      device => devices.getLiveValue(device.id)?.ageMs ?? 0,
    );
    const force = toTargetForce(value.grossKn, value.netKn);
    return {
      id,
      name,
      unit,
      force: value.netKn,
      isInputLost: isInputLost(inputs, deviceSlots.length),
      ageMs: Math.ceil(Math.max(0, ...inputAgesMs)),
      peak: value.peakKn,
      isPeakLowerBound: value.isPeakLowerBound,
      isTared: inputs.some(device => device.tareOffset !== 0),
      simulated: value.isSimulated,
      ...this.alarmReporter.createReport(id, force),
    };
  }
}

/** An empty slot or a manual disconnect also stops the result, while another input is in use. */
function isInputLost(inputs: readonly Device[], inputCount: number): boolean {
  const states = inputs
    .map(({ state }) => state)
    .filter(state => state !== 'disconnected');
  return (
    states.includes('lost') ||
    (states.includes('connected') && states.length < inputCount)
  );
}

function toTargetForce(
  grossKn: number | null,
  netKn: number | null,
): TargetForce | null {
  return grossKn === null || netKn === null ? null : { grossKn, netKn };
}
