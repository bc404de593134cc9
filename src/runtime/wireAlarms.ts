import { AlarmManager } from '../core/alarms/AlarmManager';
import { AlarmMonitor } from '../core/alarms/AlarmMonitor';
import { formatTargetLabel } from '../core/alarms/alarmText';
import { AlertCenter } from '../core/alarms/AlertCenter';
import { AlertChannels } from '../core/alarms/AlertChannels';
import { AlertHistory } from '../core/alarms/AlertHistory';
import { NotificationAccess } from '../core/alarms/NotificationAccess';
import type { Foundation } from './createFoundation';
import type { CalculationsFeature } from './wireCalculations';
import type { DevicesFeature } from './wireDevices';

export interface AlarmsFeature {
  alarms: AlarmManager;
  alerts: AlertCenter;
  alertHistory: AlertHistory;
  notificationAccess: NotificationAccess;
}

export function wireAlarms(
  runtime: Foundation & DevicesFeature & CalculationsFeature,
): AlarmsFeature {
  const { services, records, scheduler, devices } = runtime;
  const notificationAccess = new NotificationAccess(services);
  const alertHistory = new AlertHistory(records, scheduler);
  const channels = new AlertChannels({ ...runtime, notificationAccess });
  const alerts = new AlertCenter({ ...runtime, alertHistory, channels });
  const alarms = new AlarmManager({ ...runtime, alerts });
  const getTargetLabel = (id: string): string => {
    const device = devices.getDevice(id);
    return device
      ? formatTargetLabel(device.name, device.transport === 'sim')
      : id;
  };
  const monitor = new AlarmMonitor({
    alarms,
    alerts,
    scheduler,
    getTargetLabel,
  });
  devices.samples.subscribe(sample =>
    monitor.evaluate(sample.deviceId, sample.t, sample.grossKn, sample.netKn),
  );
  devices.stateChanges.subscribe(({ device }) => {
    if (device.state === 'disconnected') {
      monitor.resetTarget(device.id);
    }
  });
  return { alarms, alerts, alertHistory, notificationAccess };
}
