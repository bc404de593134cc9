import { translate } from '../../i18n';
import type { Services } from '../../services/Services';
import type { Unsubscribe } from '../../types/Unsubscribe';
import type { Scheduler } from '../time/Scheduler';

const NOTIFICATION_ID = 'monitoringStopped';
const NOTIFICATION_DELAY_MS = 20_000;
const RESCHEDULE_INTERVAL_MS = 5000;

interface Dependencies {
  scheduler: Scheduler;
  services: Pick<Services, 'backgroundExecution' | 'notifier'>;
}

/**
 * iOS can suspend or end a background app without telling it. While the app
 * runs, it keeps postponing a "Monitoring stopped" notification, which
 * therefore appears only when the app has stopped.
 */
export class SuspensionWatchdog {
  private stopRescheduling: Unsubscribe | null = null;
  private queue = Promise.resolve();

  constructor(private readonly dependencies: Dependencies) {
    // An earlier process may have left one scheduled.
    this.cancelNotification();
  }

  /** Armed while something is monitored in the background. */
  setArmed(isArmed: boolean): void {
    const { scheduler, services } = this.dependencies;
    if (isArmed && !this.stopRescheduling) {
      services.backgroundExecution.beginBackgroundTask();
      this.scheduleNotification();
      this.stopRescheduling = scheduler.runEvery(RESCHEDULE_INTERVAL_MS, () =>
        this.scheduleNotification(),
      );
    } else if (!isArmed && this.stopRescheduling) {
      this.stopRescheduling();
      this.stopRescheduling = null;
      this.cancelNotification();
      services.backgroundExecution.endBackgroundTask();
    }
  }

  /** A disconnect wakes the app only briefly, and the loss timeout and its alert must still run. */
  extendExecution(): void {
    if (this.stopRescheduling) {
      this.dependencies.services.backgroundExecution.beginBackgroundTask();
    }
  }

  private scheduleNotification(): void {
    this.enqueueCall(() =>
      this.dependencies.services.notifier.schedule(
        {
          id: NOTIFICATION_ID,
          title: translate('background.stopped.title'),
          body: translate('background.stopped.body'),
          sound: 'fault',
        },
        NOTIFICATION_DELAY_MS,
      ),
    );
  }

  private cancelNotification(): void {
    this.enqueueCall(() =>
      this.dependencies.services.notifier.cancel(NOTIFICATION_ID),
    );
  }

  /** In order, so that a cancel cannot overtake a reschedule. The next call supersedes a failed one. */
  private enqueueCall(call: () => Promise<void>): void {
    this.queue = this.queue.then(call).catch(() => undefined);
  }
}
