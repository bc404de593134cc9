import { translate } from '../../i18n';
import type { AlarmEvent } from '../../types/alarm';
import type { AlertMessage } from '../../types/alert';
import type { AlarmManager } from '../alarms/AlarmManager';
import { formatAlertMessage } from '../alarms/alarmText';
import type { CalculationManager } from '../calculations/CalculationManager';
import type { DeviceManager } from '../devices/DeviceManager';
import type { SettingsManager } from '../settings/SettingsManager';
import type { LogRecorder } from './LogRecorder';

/** A force that oscillates around a threshold can trigger its rule hundreds of times a second. */
const MIN_TRIGGER_INTERVAL_MS = 1000;

interface Dependencies {
  alarms: AlarmManager;
  calculations: CalculationManager;
  devices: DeviceManager;
  recorder: LogRecorder;
  settings: SettingsManager;
}

/** Adds triggers, cell overloads and acknowledgements to the active logs. A calculation's go to the logs of its inputs. */
export function logAlarmEvents({
  alarms,
  calculations,
  devices,
  recorder,
  settings,
}: Dependencies): void {
  const lastTriggerTimesMs = new Map<string, number>();

  const addEvent = (
    type: 'alarm' | 'acknowledgement',
    { targetId, t }: { targetId: string; t: number },
    text: string,
  ): void => {
    const slots = calculations.getCalculation(targetId)?.deviceSlots;
    const deviceIds = devices
      .listDevices()
      .filter(({ id, slot }) => id === targetId || slots?.includes(slot))
      .map(device => device.id);
    const deviceId = slots ? null : targetId;
    recorder.addEvent(deviceIds, { type, t, deviceId, text });
  };

  const addAlarm = (
    key: string,
    event: AlarmEvent & { message: AlertMessage },
  ): void => {
    const lastTriggerMs = lastTriggerTimesMs.get(key) ?? -Infinity;
    if (event.t - lastTriggerMs >= MIN_TRIGGER_INTERVAL_MS) {
      lastTriggerTimesMs.set(key, event.t);
      const { unit } = settings.getSettings();
      const { title, body } = formatAlertMessage(event.message, unit);
      addEvent('alarm', event, translate('logs.event.alarm', { title, body }));
    }
  };

  alarms.events.subscribe(event => {
    if (event.type === 'acknowledge') {
      const target =
        devices.getDevice(event.targetId) ??
        calculations.getCalculation(event.targetId);
      const text = translate('logs.event.acknowledged', {
        name: target?.name ?? event.targetId,
      });
      addEvent('acknowledgement', event, text);
    } else if (event.type === 'trigger') {
      addAlarm(event.rule.id, event);
    } else if (event.type === 'fault' && event.fault === 'overload') {
      // The CSV has no flag column, so only this event says that its forces are lower bounds.
      addAlarm(event.targetId, event);
    }
  });
}
