import { isAlarmActive } from '../../core/alarms/alarmStatus';
import { formatDuration } from '../../core/format/durations';
import { formatForce, formatForceWithUnit } from '../../core/units/force';
import { translate } from '../../i18n';
import type { ColorRole } from '../../theme/colors';
import type { AlarmLevel, AlarmRule } from '../../types/alarm';
import type { Device, Freshness, LiveValue } from '../../types/device';
import type { ForceUnit } from '../../types/units';
import type { IconName } from '../Icon';

/** From this fraction of an alarm limit, the bar and its label are amber. */
const NEAR_LIMIT_FRACTION = 0.9;

/** What a tile or the dashboard shows of a local or remote device. */
export interface DeviceSnapshot {
  device: Pick<Device, 'name' | 'slot' | 'transport' | 'state' | 'tareOffset'>;
  value: LiveValue | undefined;
  alarm: {
    level: AlarmLevel;
    fraction: number | null;
    rule: Pick<AlarmRule, 'direction' | 'threshold' | 'basis'> | null;
  };
}

export interface Status {
  icon: IconName;
  label: string;
  color: ColorRole;
}

/** The device's state changes up to 100 ms before its published value does, so both must agree. */
export function getShownFreshness({
  device,
  value,
}: DeviceSnapshot): Freshness {
  return device.state === 'connected' && value ? value.freshness : 'none';
}

export function isLost({ device }: DeviceSnapshot): boolean {
  return device.state === 'lost' || device.state === 'disconnected';
}

export function isInAlarm({ alarm, value }: DeviceSnapshot): boolean {
  return isAlarmActive(alarm.level) || value?.isOverloaded === true;
}

export function getConnectionStatus(snapshot: DeviceSnapshot): Status {
  if (isLost(snapshot)) {
    return {
      icon: 'link-slash',
      label: translate('live.state.lost'),
      color: 'textSecondary',
    };
  }
  if (snapshot.device.state === 'connecting') {
    return {
      icon: 'link',
      label: translate('live.state.connecting'),
      color: 'textSecondary',
    };
  }
  return getShownFreshness(snapshot) === 'stale'
    ? { icon: 'clock', label: translate('live.state.stale'), color: 'warning' }
    : {
        icon: 'circle',
        label: translate('live.state.connected'),
        color: 'accent',
      };
}

/** Null when a rule is armed and there is no live value to call safe. */
export function getLimitStatus(
  snapshot: DeviceSnapshot,
  unit: ForceUnit,
): Status | null {
  const { device, value, alarm } = snapshot;
  const { rule } = alarm;
  if (value?.isOverloaded) {
    return {
      icon: 'triangle-exclamation',
      label: translate('live.alarm.overload'),
      color: 'danger',
    };
  }
  const limit = rule
    ? formatLimit(rule, device.tareOffset, formatForce(rule.threshold, unit))
    : '';
  if (isInAlarm(snapshot)) {
    const label = rule
      ? translate(`live.alarm.passed.${rule.direction}`, { limit })
      : translate('live.alarm.active');
    return { icon: 'triangle-exclamation', label, color: 'danger' };
  }
  if (getShownFreshness(snapshot) !== 'live') {
    return null;
  }
  if (alarm.level === 'none') {
    return {
      icon: 'bell-slash',
      label: translate('live.alarm.none'),
      color: 'textSecondary',
    };
  }
  const label = rule
    ? translate(`live.alarm.armed.${rule.direction}`, { limit })
    : translate('live.alarm.set');
  return (alarm.fraction ?? 0) >= NEAR_LIMIT_FRACTION
    ? { icon: 'circle-exclamation', label, color: 'warning' }
    : { icon: 'circle-check', label, color: 'accent' };
}

/** On a tared device, adds whether the rule compares the force before or after the tare. */
export function formatLimit(
  { basis }: Pick<AlarmRule, 'basis'>,
  tareKn: number,
  force: string,
): string {
  return tareKn === 0
    ? force
    : translate(`alarms.forceWithBasis.${basis}`, { force });
}

/** The lines that stand in for a missing value: the last one with its age, then the cause. */
export function describeMissingValue(
  { device, value }: DeviceSnapshot,
  unit: ForceUnit,
): string {
  const lines: string[] = [];
  if (
    device.state !== 'connected' &&
    value &&
    value.lastValue !== null &&
    value.ageMs !== null
  ) {
    lines.push(
      translate('live.missing.lastValue', {
        force: formatForceWithUnit(value.lastValue, unit),
        age: formatDuration(value.ageMs),
      }),
    );
  }
  if (device.state === 'disconnected') {
    lines.push(translate('live.missing.disconnected'));
  } else if (device.state === 'lost') {
    const isCellSilent = value?.isSilent && device.transport !== 'sim';
    lines.push(
      translate(
        isCellSilent ? 'live.missing.silent' : 'live.missing.reconnecting',
      ),
    );
  } else if (device.state === 'connecting') {
    lines.push(translate('live.missing.waiting'));
  }
  return lines.join('\n');
}
