import type { AlarmRule } from '../../types/alarm';
import type { Alert } from '../../types/alert';
import type { Device, LiveValue } from '../../types/device';
import type { ForceUnit } from '../../types/units';
import type { WatchDevice, WatchRule, WatchSnapshot } from '../../types/watch';
import type { AlarmManager } from '../alarms/AlarmManager';
import type { AlertCenter } from '../alarms/AlertCenter';
import { formatBannerText } from '../alarms/alertSummaryText';
import type { EntitlementManager } from '../billing/EntitlementManager';
import type { DeviceManager } from '../devices/DeviceManager';
import type { LogRecorder } from '../logs/LogRecorder';
import type { ProofTestLibrary } from '../proofTests/ProofTestLibrary';
import type { SettingsManager } from '../settings/SettingsManager';
import {
  convertFromKn,
  DISPLAY_DECIMALS,
  formatForce,
  formatMeasuredForce,
} from '../units/force';

const THRESHOLD_STEPS: Record<ForceUnit, number> = {
  kN: 0.1,
  kgf: 10,
  lbf: 20,
};
/** A new rule starts at the next multiple of this many steps above the current force. */
const SUGGESTION_STEP_COUNT = 10;
/** Keeps a snapshot far below the 65 KB message limit. The watch shows one alert at a time. */
const MAX_ALERT_COUNT = 20;

export interface WatchDependencies {
  alarms: AlarmManager;
  alerts: AlertCenter;
  devices: DeviceManager;
  entitlements: EntitlementManager;
  proofTests: ProofTestLibrary;
  recorder: LogRecorder;
  settings: SettingsManager;
}

/** Changes with each history entry, so that the watch vibrates again. */
function getAlertId({ key, startedAt }: Alert): string {
  return `${key}@${startedAt}`;
}

export function parseAlertKey(alertId: string): string {
  return alertId.slice(0, alertId.lastIndexOf('@'));
}

export function createSnapshot(dependencies: WatchDependencies): WatchSnapshot {
  const { alerts, devices, entitlements, settings } = dependencies;
  const { unit } = settings.getSettings();
  const isLocked = !entitlements.hasEntitlement('watch');
  const visibleDevices = isLocked ? [] : devices.listDevices();
  const visibleAlerts = isLocked
    ? []
    : alerts.store.getState().alerts.slice(0, MAX_ALERT_COUNT);
  return {
    type: 'snapshot',
    isLocked,
    unit,
    decimals: DISPLAY_DECIMALS[unit],
    thresholdStep: THRESHOLD_STEPS[unit],
    devices: visibleDevices.map(device =>
      describeDevice(dependencies, device, unit),
    ),
    alerts: visibleAlerts.map(alert => ({
      id: getAlertId(alert),
      ...formatBannerText(alert, unit),
    })),
  };
}

function describeDevice(
  { alarms, devices, recorder }: WatchDependencies,
  device: Device,
  unit: ForceUnit,
): WatchDevice {
  const value = devices.getLiveValue(device.id);
  const status = getStatus(device, value);
  const hasValue = value !== undefined && value.freshness !== 'none';
  const rules = alarms
    .listRules(device.id)
    .map(rule => describeRule(alarms, rule, unit));
  const suggestionInterval = THRESHOLD_STEPS[unit] * SUGGESTION_STEP_COUNT;
  const grossForce = convertFromKn(Math.max(0, value?.lastGrossKn ?? 0), unit);
  return {
    id: device.id,
    name: device.name,
    slot: device.slot,
    status,
    value: formatForce(hasValue ? value.lastValue : null, unit),
    peak: formatMeasuredForce(
      value?.peak ?? null,
      unit,
      value?.isPeakLowerBound,
    ),
    batteryPct: value?.batteryPct ?? null,
    isSimulated: device.transport === 'sim',
    isInAlarm:
      (value?.isOverloaded ?? false) ||
      rules.some(rule => rule.state !== 'idle'),
    isRecording:
      recorder.store.getState().sessionIdByDeviceId[device.id] !== undefined,
    rules,
    suggestedThreshold:
      (Math.floor(grossForce / suggestionInterval) + 1) * suggestionInterval,
  };
}

function getStatus(
  device: Device,
  value: LiveValue | undefined,
): WatchDevice['status'] {
  if (value && value.freshness !== 'none') {
    return value.freshness;
  }
  return device.state === 'connecting' ? 'connecting' : 'lost';
}

function describeRule(
  alarms: AlarmManager,
  rule: AlarmRule,
  unit: ForceUnit,
): WatchRule {
  return {
    id: rule.id,
    direction: rule.direction,
    threshold: convertFromKn(rule.threshold, unit),
    isAfterTare: rule.basis === 'net',
    enabled: rule.enabled,
    state: alarms.store.getState().ruleStates[rule.id] ?? 'idle',
  };
}
