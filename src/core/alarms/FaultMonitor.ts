import type { StoreApi } from 'zustand/vanilla';
import { translate } from '../../i18n';
import {
  createFaultAlertStore,
  type FaultAlertStoreState,
} from '../../store/faultAlertStore';
import { FAULT_ALERTS_RECORD, type FaultKind } from '../../types/alarm';
import type { Calculation } from '../../types/calculation';
import { LOW_BATTERY_PCT, type Device } from '../../types/device';
import { LOST_AFTER_MS, STALE_AFTER_MS } from '../devices/freshness';
import type { BleLink } from '../links/BleLink';
import type { RecordStorage } from '../storage/RecordStorage';
import type { Scheduler } from '../time/Scheduler';
import type { AlarmManager } from './AlarmManager';
import type { AlertCenter } from './AlertCenter';
import { describeTarget, type TargetSources } from './describeTarget';

/** A battery reading sags under load and recovers, which must not alert again. */
const RECOVERED_BATTERY_PCT = 15;
/** A result is unavailable once an input is stale, so its alert coincides with that input's loss. */
const UNAVAILABLE_GRACE_MS = LOST_AFTER_MS - STALE_AFTER_MS;

interface Fault {
  kind: FaultKind;
  /** Absent when the fault concerns the phone. */
  targetId?: string;
  batteryPct?: number;
}

interface Dependencies extends TargetSources {
  alarms: AlarmManager;
  alerts: AlertCenter;
  bleLink: Pick<BleLink, 'store'>;
  records: RecordStorage;
  scheduler: Scheduler;
}

/**
 * Alerts when an enabled rule or an active log is affected by a fault. It compares
 * conditions, not events, so a rule added to a lost device alerts too.
 */
export class FaultMonitor {
  readonly store: StoreApi<FaultAlertStoreState>;
  private activeKeys = new Set<string>();
  private recordingIds: readonly string[] = [];
  private unavailableSinceMs = new Map<string, number>();

  constructor(private readonly dependencies: Dependencies) {
    const { records, scheduler } = dependencies;
    this.store = createFaultAlertStore(
      records.read(FAULT_ALERTS_RECORD)?.isEnabled ?? true,
    );
    scheduler.onPublish(nowMs => {
      if (this.activeKeys.size > 0 || this.isFaultPossible()) {
        this.updateAlerts(nowMs);
      }
    });
  }

  setEnabled(isEnabled: boolean): void {
    this.store.setState({ isEnabled });
    this.dependencies.records.write(FAULT_ALERTS_RECORD, { isEnabled });
  }

  setRecordingDevices(deviceIds: readonly string[]): void {
    this.recordingIds = deviceIds;
  }

  /** A cheap test that skips the full one in the usual case. */
  private isFaultPossible(): boolean {
    const { calculations, devices } = this.dependencies;
    return (
      this.isBluetoothOff() ||
      calculations.listCalculations().length > 0 ||
      devices
        .listDevices()
        .some(
          ({ id, state }) =>
            state === 'lost' || this.getBatteryPct(id) <= LOW_BATTERY_PCT,
        )
    );
  }

  private updateAlerts(nowMs: number): void {
    const faults = this.store.getState().isEnabled
      ? [...this.findDeviceFaults(), ...this.findCalculationFaults(nowMs)]
      : [];
    const previousKeys = this.activeKeys;
    this.activeKeys = new Set(faults.map(getAlertKey));
    previousKeys.forEach(key => {
      if (!this.activeKeys.has(key)) {
        this.dependencies.alerts.resolve(key);
      }
    });
    faults
      .filter(fault => !previousKeys.has(getAlertKey(fault)))
      .forEach(fault => this.raiseFault(fault, nowMs));
  }

  private findDeviceFaults(): Fault[] {
    const devices = this.dependencies.devices
      .listDevices()
      .filter(
        ({ id, state }) =>
          state !== 'disconnected' &&
          (this.hasEnabledRule(id) || this.recordingIds.includes(id)),
      );
    const faults = devices.flatMap(device => [
      ...this.findSignalFault(device),
      ...this.findBatteryFault(device),
    ]);
    if (
      this.isBluetoothOff() &&
      devices.some(({ transport }) => transport === 'ble')
    ) {
      faults.push({ kind: 'bluetoothOff' });
    }
    return faults;
  }

  /** One "Bluetooth is off" alert stands for the dropouts that it causes. */
  private findSignalFault({ id, state, transport }: Device): Fault[] {
    const fault: Fault = { kind: 'signalLost', targetId: id };
    const isExplained =
      transport === 'ble' && this.isBluetoothOff() && !this.isActive(fault);
    return state === 'lost' && !isExplained ? [fault] : [];
  }

  private findBatteryFault({ id }: Device): Fault[] {
    const batteryPct = this.getBatteryPct(id);
    const fault: Fault = { kind: 'lowBattery', targetId: id, batteryPct };
    const isLow = this.isActive(fault)
      ? batteryPct < RECOVERED_BATTERY_PCT
      : batteryPct <= LOW_BATTERY_PCT;
    return isLow ? [fault] : [];
  }

  private findCalculationFaults(nowMs: number): Fault[] {
    const { calculations } = this.dependencies;
    this.unavailableSinceMs = new Map(
      calculations
        .listCalculations()
        .filter(
          calculation =>
            this.hasEnabledRule(calculation.id) &&
            this.isResultExpected(calculation) &&
            calculations.getValue(calculation.id)?.netKn === null,
        )
        .map(({ id }) => [id, this.unavailableSinceMs.get(id) ?? nowMs]),
    );
    return [...this.unavailableSinceMs]
      .filter(([, sinceMs]) => nowMs - sinceMs >= UNAVAILABLE_GRACE_MS)
      .map(([targetId]) => ({ kind: 'calculationUnavailable', targetId }));
  }

  /** False while no input is in use, as between jobs, and while an input is connecting and none is lost. */
  private isResultExpected({ deviceSlots }: Calculation): boolean {
    const states = this.dependencies.devices
      .listDevices()
      .filter(
        ({ slot, state }) =>
          deviceSlots.includes(slot) && state !== 'disconnected',
      )
      .map(({ state }) => state);
    const isStarting =
      states.includes('connecting') && !states.includes('lost');
    return states.length > 0 && !isStarting;
  }

  private raiseFault(fault: Fault, t: number): void {
    const { alarms, alerts } = this.dependencies;
    const { kind, targetId, batteryPct = 0 } = fault;
    const name =
      targetId === undefined
        ? ''
        : describeTarget(this.dependencies, targetId).targetLabel;
    const message = {
      title: translate(`alarms.faults.${kind}.title`, { name, batteryPct }),
      body: translate(`alarms.faults.${kind}.body`),
    };
    alerts.raise({ key: getAlertKey(fault), kind: 'fault', targetId, message });
    if (targetId !== undefined) {
      alarms.events.emit({ type: 'fault', fault: kind, targetId, t, message });
    }
  }

  /** Infinity before the first frame. */
  private getBatteryPct(deviceId: string): number {
    const { values } = this.dependencies.devices.liveStore.getState();
    return values[deviceId]?.batteryPct ?? Infinity;
  }

  private isBluetoothOff(): boolean {
    return this.dependencies.bleLink.store.getState().state === 'off';
  }

  private hasEnabledRule(targetId: string): boolean {
    return this.dependencies.alarms
      .listRules(targetId)
      .some(rule => rule.enabled);
  }

  private isActive(fault: Fault): boolean {
    return this.activeKeys.has(getAlertKey(fault));
  }
}

function getAlertKey({ kind, targetId }: Fault): string {
  return targetId === undefined ? kind : `${kind}/${targetId}`;
}
