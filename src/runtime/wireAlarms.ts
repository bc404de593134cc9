import { AlarmManager } from '../core/alarms/AlarmManager';
import { AlarmMonitor } from '../core/alarms/AlarmMonitor';
import { AlertCenter } from '../core/alarms/AlertCenter';
import { AlertChannels } from '../core/alarms/AlertChannels';
import { AlertHistory } from '../core/alarms/AlertHistory';
import { FaultMonitor } from '../core/alarms/FaultMonitor';
import { NotificationAccess } from '../core/alarms/NotificationAccess';
import { OverloadMonitor } from '../core/alarms/OverloadMonitor';
import type { Foundation } from './createFoundation';
import type { CalculationsFeature } from './wireCalculations';
import type { DevicesFeature } from './wireDevices';

export interface AlarmsFeature {
  alarms: AlarmManager;
  alerts: AlertCenter;
  alertChannels: AlertChannels;
  alertHistory: AlertHistory;
  faults: FaultMonitor;
  notificationAccess: NotificationAccess;
}

export function wireAlarms(
  runtime: Foundation &
    Pick<DevicesFeature, 'devices' | 'bleLink'> &
    CalculationsFeature,
): AlarmsFeature {
  const { services, records, scheduler, devices, calculations } = runtime;
  const notificationAccess = new NotificationAccess(services);
  const alertHistory = new AlertHistory(records, scheduler);
  const channels = new AlertChannels({ ...runtime, notificationAccess });
  const alerts = new AlertCenter({ ...runtime, alertHistory, channels });
  const alarms = new AlarmManager({ ...runtime, alerts });
  const dependencies = { ...runtime, alarms, alerts };
  const monitor = new AlarmMonitor(dependencies);
  const overloads = new OverloadMonitor(dependencies);
  const faults = new FaultMonitor(dependencies);

  devices.samples.subscribe(sample => {
    monitor.evaluate(sample.deviceId, sample.t, sample.grossKn, sample.netKn);
    overloads.evaluate(sample);
  });
  devices.stateChanges.subscribe(({ device }) => {
    if (device.state === 'disconnected') {
      monitor.resetTarget(device.id);
      overloads.resetDevice(device.id);
    }
  });
  calculations.samples.subscribe(({ calculationId, t, grossKn, netKn }) =>
    monitor.evaluate(calculationId, t, grossKn, netKn),
  );
  calculations.resets.subscribe(id => monitor.resetTarget(id));
  calculations.removals.subscribe(id =>
    alarms.listRules(id).forEach(rule => alarms.deleteRule(rule.id)),
  );
  alarms.store.subscribe(({ rules }, previous) => {
    if (
      rules !== previous.rules &&
      rules.some(rule => rule.enabled && rule.notify)
    ) {
      void notificationAccess.requestIfNeeded();
    }
  });
  return {
    alarms,
    alerts,
    alertChannels: channels,
    alertHistory,
    faults,
    notificationAccess,
  };
}
