import { translate } from '../../i18n';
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

/** Adds triggers and acknowledgements to the active logs. A calculation's go to the logs of its inputs. */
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
      const lastTriggerMs = lastTriggerTimesMs.get(event.rule.id) ?? -Infinity;
      if (event.t - lastTriggerMs >= MIN_TRIGGER_INTERVAL_MS) {
        lastTriggerTimesMs.set(event.rule.id, event.t);
        const { unit } = settings.getSettings();
        const { title, body } = formatAlertMessage(event.message, unit);
        addEvent(
          'alarm',
          event,
          translate('logs.event.alarm', { title, body }),
        );
      }
    }
  });
}
