import { translate } from '../../i18n';
import type { NotificationPermission } from '../../services/Notifier';
import type { Services } from '../../services/Services';
import type { AlarmRule } from '../../types/alarm';
import type { Calculation } from '../../types/calculation';
import type { Device } from '../../types/device';
import { formatByteCount } from '../format/numbers';
import { listEnabledRules } from './alarmStatus';
import type { SystemStatus } from './readSystemStatus';

/** Well above the levels at which a log stops and a battery alerts, so that a job does not start near them. */
const RECOMMENDED_FREE_BYTE_COUNT = 500_000_000;
const MIN_BATTERY_PCT = 20;

export type ReadinessFix =
  | { type: 'allow' | 'retry' | 'openLogs' | 'openDevices' | 'turnOn' }
  | { type: 'settings'; page: 'notifications' | 'batteryOptimization' }
  | { type: 'addAlarm'; targetId: string };

export interface ReadinessCheck {
  title: string;
  detail: string;
  /** Null when the check passes. */
  fix: ReadinessFix | null;
}

interface ReadinessFacts {
  platform: Services['platform'];
  /** These two are null until the system answers. */
  permission: NotificationPermission | null;
  system: SystemStatus | null;
  hasServiceFailed: boolean;
  areFaultAlertsEnabled: boolean;
  devices: readonly Device[];
  batteryPcts: Readonly<Record<string, number | null | undefined>>;
  rules: readonly AlarmRule[];
  calculations: readonly Calculation[];
}

export function listReadinessChecks(facts: ReadinessFacts): ReadinessCheck[] {
  const { permission, system, platform } = facts;
  const devices = facts.devices.filter(({ state }) => state !== 'disconnected');
  const checks: (ReadinessCheck | false | null)[] = [
    permission && checkNotifications(permission),
    system && platform === 'android' && checkBatteryOptimization(system),
    facts.hasServiceFailed && createFailedCheck('service', { type: 'retry' }),
    system && checkStorage(system),
    checkSignal(devices),
    ...facts.calculations.map(calculation =>
      checkInputs(calculation, devices, facts.rules),
    ),
    checkBatteries(devices, facts.batteryPcts),
    devices.length > 0 && checkRules(devices, facts.rules),
    !facts.areFaultAlertsEnabled &&
      createFailedCheck('faultAlerts', { type: 'turnOn' }),
  ];
  return checks.filter(check => check !== false && check !== null);
}

function createFailedCheck(
  topic: 'notifications' | 'batteryOptimization' | 'service' | 'faultAlerts',
  fix: ReadinessFix,
): ReadinessCheck {
  return {
    title: translate(`alarms.readiness.${topic}.title`),
    detail: translate(`alarms.readiness.${topic}.problem`),
    fix,
  };
}

function createPassedCheck(
  topic: 'notifications' | 'batteryOptimization' | 'rules',
): ReadinessCheck {
  return {
    title: translate(`alarms.readiness.${topic}.title`),
    detail: translate(`alarms.readiness.${topic}.ok`),
    fix: null,
  };
}

function checkNotifications(
  permission: NotificationPermission,
): ReadinessCheck {
  if (permission === 'granted') {
    return createPassedCheck('notifications');
  }
  return createFailedCheck(
    'notifications',
    permission === 'denied'
      ? { type: 'settings', page: 'notifications' }
      : { type: 'allow' },
  );
}

function checkBatteryOptimization(system: SystemStatus): ReadinessCheck {
  const topic = 'batteryOptimization';
  return system.isBatteryOptimized
    ? createFailedCheck(topic, { type: 'settings', page: topic })
    : createPassedCheck(topic);
}

function checkStorage({ freeByteCount }: SystemStatus): ReadinessCheck {
  const isEnough = (freeByteCount ?? 0) >= RECOMMENDED_FREE_BYTE_COUNT;
  return {
    title: translate('alarms.readiness.storage.title'),
    detail:
      freeByteCount === null
        ? translate('alarms.readiness.storage.unknown')
        : translate(`alarms.readiness.storage.${isEnough ? 'ok' : 'problem'}`, {
            size: formatByteCount(freeByteCount),
          }),
    fix: isEnough ? null : { type: 'openLogs' },
  };
}

function checkSignal(devices: readonly Device[]): ReadinessCheck {
  const title = translate('alarms.readiness.signal.title');
  const silentDevices = devices.filter(({ state }) => state !== 'connected');
  if (devices.length > 0 && silentDevices.length === 0) {
    const detail = translate('alarms.readiness.signal.ok', {
      count: devices.length,
    });
    return { title, detail, fix: null };
  }
  return {
    title,
    detail:
      devices.length === 0
        ? translate('alarms.readiness.signal.none')
        : translate('alarms.readiness.signal.problem', {
            names: joinNames(silentDevices),
          }),
    fix: { type: 'openDevices' },
  };
}

/** Null unless the calculation has an enabled rule, and some but not all of its slots are empty. */
function checkInputs(
  { id, name, deviceSlots }: Calculation,
  devices: readonly Device[],
  rules: readonly AlarmRule[],
): ReadinessCheck | null {
  const emptySlots = deviceSlots.filter(slot =>
    devices.every(device => device.slot !== slot),
  );
  const isIncomplete =
    emptySlots.length > 0 && emptySlots.length < deviceSlots.length;
  if (!isIncomplete || listEnabledRules(rules, id).length === 0) {
    return null;
  }
  return {
    title: name,
    detail: translate('alarms.readiness.emptySlots', {
      count: emptySlots.length,
      slots: emptySlots.join(', '),
    }),
    fix: { type: 'openDevices' },
  };
}

function checkBatteries(
  devices: readonly Device[],
  batteryPcts: ReadinessFacts['batteryPcts'],
): ReadinessCheck | null {
  const batteries = devices.flatMap(({ id, name }) => {
    const batteryPct = batteryPcts[id] ?? null;
    return batteryPct === null ? [] : [{ name, batteryPct }];
  });
  if (batteries.length === 0) {
    return null;
  }
  const title = translate('alarms.readiness.batteries.title');
  const batteryPct = Math.min(...batteries.map(battery => battery.batteryPct));
  if (batteryPct > MIN_BATTERY_PCT) {
    const detail = translate('alarms.readiness.batteries.ok', { batteryPct });
    return { title, detail, fix: null };
  }
  const names = batteries
    .filter(battery => battery.batteryPct <= MIN_BATTERY_PCT)
    .map(battery => translate('alarms.readiness.batteries.device', battery))
    .join(', ');
  return {
    title,
    detail: translate('alarms.readiness.batteries.problem', { names }),
    fix: { type: 'openDevices' },
  };
}

function checkRules(
  devices: readonly Device[],
  rules: readonly AlarmRule[],
): ReadinessCheck {
  const devicesWithoutRules = devices.filter(
    ({ id }) => listEnabledRules(rules, id).length === 0,
  );
  if (devicesWithoutRules.length === 0) {
    return createPassedCheck('rules');
  }
  return {
    title: translate('alarms.readiness.rules.title'),
    detail: translate('alarms.readiness.rules.problem', {
      names: joinNames(devicesWithoutRules),
    }),
    fix: { type: 'addAlarm', targetId: devicesWithoutRules[0].id },
  };
}

function joinNames(devices: readonly Device[]): string {
  return devices.map(({ name }) => name).join(', ');
}
