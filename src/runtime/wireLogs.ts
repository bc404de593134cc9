import { listNetThresholds } from '../core/alarms/alarmStatus';
import { FileReader } from '../core/logs/FileReader';
import { logAlarmEvents } from '../core/logs/logAlarmEvents';
import { LogLibrary } from '../core/logs/LogLibrary';
import { LogRecorder } from '../core/logs/LogRecorder';
import { translate } from '../i18n';
import type { Foundation } from './createFoundation';
import type { AlarmsFeature } from './wireAlarms';
import type { BillingFeature } from './wireBilling';
import type { CalculationsFeature } from './wireCalculations';
import type { DevicesFeature } from './wireDevices';

export interface LogsFeature {
  fileReader: FileReader;
  logs: LogLibrary;
  recorder: LogRecorder;
}

export function wireLogs(
  runtime: Foundation &
    BillingFeature &
    DevicesFeature &
    CalculationsFeature &
    AlarmsFeature,
): LogsFeature {
  const { alarms, clock, scheduler, toasts } = runtime;
  const { fileSystem } = runtime.services;
  const fileReader = new FileReader(fileSystem, clock, scheduler);
  const logs = new LogLibrary({ ...runtime, fileReader });
  const recorder = new LogRecorder({
    ...runtime,
    fileSystem,
    logs,
    getThresholds: ({ id, tareOffset }) =>
      listNetThresholds(alarms.listRules(), id, tareOffset).map(
        ({ rule, thresholdKn }) => ({ direction: rule.direction, thresholdKn }),
      ),
  });
  logAlarmEvents({ ...runtime, recorder });
  recorder.ends.subscribe(({ session, nextSessionId }) => {
    if (nextSessionId !== null) {
      toasts.emit({
        tone: 'warning',
        title: translate('logs.continuedTitle'),
        body: translate('logs.continuedBody', { name: session.name }),
      });
    }
  });
  return { fileReader, logs, recorder };
}
