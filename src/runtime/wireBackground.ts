import {
  formatServiceStatus,
  isMonitoring,
  summarizeActivity,
} from '../core/background/activity';
import { ForegroundService } from '../core/background/ForegroundService';
import { SuspensionWatchdog } from '../core/background/SuspensionWatchdog';
import { translate } from '../i18n';
import type { Foundation } from './createFoundation';
import type { AlarmsFeature } from './wireAlarms';
import type { DevicesFeature } from './wireDevices';
import type { LogsFeature } from './wireLogs';
import type { RepeaterFeature } from './wireRepeater';

type Dependencies = Foundation &
  DevicesFeature &
  AlarmsFeature &
  LogsFeature &
  RepeaterFeature;

export interface BackgroundFeature {
  foregroundService: ForegroundService;
}

/** Keeps the process running while something is monitored, and pauses the tick otherwise. */
export function wireBackground(runtime: Dependencies): BackgroundFeature {
  const { services, scheduler, devices, bleLink, repeater } = runtime;
  const { alerts, alertHistory, recorder } = runtime;
  const foregroundService = new ForegroundService(runtime);
  const watchdog =
    services.platform === 'ios' ? new SuspensionWatchdog(runtime) : null;

  const followActivity = (): void => {
    const activity = summarizeActivity(
      devices.listDevices(),
      recorder.store.getState().sessionIds.length > 0,
      repeater.store.getState().mode,
    );
    const isActive = isMonitoring(activity);
    const isForeground = services.appLifecycle.isForeground();
    if (watchdog) {
      watchdog.setArmed(isActive && !isForeground);
    } else {
      foregroundService.setStatus(
        isActive ? formatServiceStatus(activity) : null,
      );
    }
    scheduler.setRunning(isForeground || isActive || alerts.isRepeating());
  };
  const flushRecords = (): void => {
    alertHistory.flush();
    void recorder.flush();
  };

  devices.store.subscribe(followActivity);
  recorder.store.subscribe((state, previous) => {
    if (state.sessionIds !== previous.sessionIds) {
      followActivity();
    }
  });
  repeater.store.subscribe((state, previous) => {
    if (state.mode !== previous.mode) {
      followActivity();
    }
  });
  services.appLifecycle.onChange(() => {
    followActivity();
    flushRecords();
  });
  bleLink.unexpectedDisconnects.subscribe(() => {
    watchdog?.extendExecution();
    flushRecords();
  });
  followActivity();
  wireLogAlerts(runtime);
  return { foregroundService };
}

/** A log gets the fault alerts of a rule, and its failure raises an alert, which also signals in the background. */
function wireLogAlerts(runtime: Dependencies): void {
  const { alerts, faults, notificationAccess, recorder } = runtime;
  recorder.store.subscribe(({ sessionIds, sessionIdByDeviceId }, previous) => {
    if (sessionIdByDeviceId !== previous.sessionIdByDeviceId) {
      faults.setRecordingDevices(Object.keys(sessionIdByDeviceId));
    }
    if (sessionIds.length > previous.sessionIds.length) {
      void notificationAccess.requestIfNeeded();
    }
  });
  recorder.ends.subscribe(({ session: { id, name, failureReason } }) => {
    if (failureReason !== null) {
      alerts.raiseMomentary({
        key: `logFailed/${id}`,
        kind: 'fault',
        message: {
          title: translate('background.logFailed', { name }),
          body: translate(`logs.failure.${failureReason}`),
        },
      });
    }
  });
}
