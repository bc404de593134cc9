import { SLOTS, type Slot } from '../../../types/device';
import { FLAG_OVERLOAD } from '../../../types/reading';
import type {
  RemoteAlarmStatus,
  RemoteCalculation,
  RemoteDevice,
} from '../../../types/repeater';
import {
  MAX_REMOTE_DEVICE_COUNT,
  MAX_REMOTE_NAME_LENGTH,
  type CalculationReport,
  type DeviceMessage,
  type TargetReport,
} from '../../../types/repeaterProtocol';
import { ForceTrace } from '../../devices/ForceTrace';
import { getFreshness, LOST_AFTER_MS } from '../../devices/freshness';
import { normalizeLine } from '../../forms/fieldSchemas';

interface DeviceEntry {
  message: DeviceMessage;
  slot: Slot;
  /** When the force was measured, on the local clock. */
  measuredAtMs: number;
  peakKn: number | null;
  trace: ForceTrace;
}

/** The latest report of each remote device and calculation. Values age on the local clock. */
export class RemoteTargets {
  /** True when the sender has listed no devices, as opposed to not having reported yet. */
  isSenderEmpty = false;
  private readonly devices = new Map<string, DeviceEntry>();
  private calculations: readonly CalculationReport[] = [];
  private calculationsSentAtMs = 0;

  hasTarget(id: string): boolean {
    return (
      this.devices.has(id) || this.calculations.some(item => item.id === id)
    );
  }

  /** Ignores a new device while MAX_REMOTE_DEVICE_COUNT others are still reporting. */
  updateDevice(message: DeviceMessage, sentAtMs: number): void {
    const previous = this.devices.get(message.deviceId);
    if (!previous && !this.ensureCapacity(sentAtMs)) {
      return;
    }
    const measuredAtMs = sentAtMs - message.ageMs;
    const trace = previous?.trace ?? new ForceTrace();
    if (previous && previous.message.tare !== message.tare) {
      trace.shiftForces(previous.message.tare - message.tare);
    }
    if (message.type === 'frame') {
      trace.addForce(measuredAtMs, message.force);
    }
    this.devices.set(message.deviceId, {
      message,
      slot: message.slot ?? previous?.slot ?? this.findFreeSlot(),
      measuredAtMs,
      peakKn:
        message.peak === undefined
          ? Math.max(previous?.peakKn ?? 0, Math.abs(message.force ?? 0))
          : message.peak,
      trace,
    });
  }

  setCalculations(reports: CalculationReport[], sentAtMs: number): void {
    this.calculations = reports;
    this.calculationsSentAtMs = sentAtMs;
  }

  retainTargets(deviceIds: string[], calculationIds: string[]): void {
    this.isSenderEmpty = deviceIds.length === 0;
    [...this.devices.keys()]
      .filter(id => !deviceIds.includes(id))
      .forEach(id => this.devices.delete(id));
    this.calculations = this.calculations.filter(({ id }) =>
      calculationIds.includes(id),
    );
  }

  listDevices(nowMs: number): RemoteDevice[] {
    return [...this.devices.values()]
      .sort((first, second) => first.slot - second.slot)
      .map(entry => describeDevice(entry, nowMs));
  }

  listCalculations(nowMs: number): RemoteCalculation[] {
    return this.calculations.map(report => {
      const ageMs = nowMs - this.calculationsSentAtMs + report.ageMs;
      const isLive = getFreshness(ageMs) === 'live';
      return {
        id: report.id,
        name: getRemoteName(report, report.id),
        unit: report.unit,
        netKn: isLive ? report.force : null,
        peakKn: report.peak ?? null,
        isPeakLowerBound: report.isPeakLowerBound,
        isSimulated: report.simulated,
        isTared: report.isTared,
        alarm: describeAlarm(report, isLive),
      };
    });
  }

  /** A sender without `targets` messages never removes a device, so a lost one is evicted. Returns false when none is lost. */
  private ensureCapacity(nowMs: number): boolean {
    if (this.devices.size < MAX_REMOTE_DEVICE_COUNT) {
      return true;
    }
    const lostEntry = [...this.devices.values()].find(
      entry => nowMs - entry.measuredAtMs >= LOST_AFTER_MS,
    );
    return !!lostEntry && this.devices.delete(lostEntry.message.deviceId);
  }

  private findFreeSlot(): Slot {
    const usedSlots = [...this.devices.values()].map(entry => entry.slot);
    return SLOTS.filter(slot => !usedSlots.includes(slot))[0];
  }
}

/** One line of bounded length. A target without a name is shown by its id. */
export function getRemoteName({ name }: TargetReport, id: string): string {
  return (normalizeLine(name) || id).slice(0, MAX_REMOTE_NAME_LENGTH);
}

function describeDevice(entry: DeviceEntry, nowMs: number): RemoteDevice {
  const { message } = entry;
  const { deviceId, force, state, tare } = message;
  const ageMs = force === null ? null : nowMs - entry.measuredAtMs;
  const freshness = state === 'connected' ? getFreshness(ageMs) : 'none';
  const hasValue = freshness !== 'none';
  return {
    device: {
      id: deviceId,
      name: getRemoteName(message, deviceId),
      transport: message.simulated ? 'sim' : 'wifi',
      slot: entry.slot,
      state: state === 'connected' && !hasValue ? 'lost' : state,
      tareOffset: tare,
      isTareLocked: true,
    },
    value: {
      freshness,
      lastValue: force,
      lastGrossKn: force === null ? null : force + tare,
      ageMs,
      peak: entry.peakKn,
      isPeakLowerBound: message.isPeakLowerBound,
      isOverloaded: hasValue && (message.flags & FLAG_OVERLOAD) !== 0,
      batteryPct: message.battery === null ? null : Math.round(message.battery),
      unit: null,
      cellZeroKn: 0,
      measuredRateHz: null,
      isSilent: false,
      trace: entry.trace.getBuckets(),
    },
    alarm: describeAlarm(message, hasValue),
  };
}

function describeAlarm(
  { alarm, limit, limitFraction }: TargetReport,
  hasValue: boolean,
): RemoteAlarmStatus {
  return {
    level: alarm,
    rule: limit,
    fraction: hasValue ? limitFraction : null,
  };
}
