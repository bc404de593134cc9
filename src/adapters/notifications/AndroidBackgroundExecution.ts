import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import NativeMonitoring from '@tautline/monitoring';
import type {
  BackgroundExecution,
  ServiceStatus,
} from '../../services/BackgroundExecution';
import type { Clock } from '../../services/Clock';
import { COMMON_ANDROID_OPTIONS, escapeHtml } from './androidOptions';
import { SerialQueue } from './SerialQueue';

const CHANNEL_ID = 'monitoring-v1';
const NOTIFICATION_ID = 'monitoring';
const START_TIMEOUT_MS = 5000;
/** The library does not report when a stop has completed, and a late one would end a newer start. */
const RESTART_DELAY_MS = 500;

/** Construct it while the entry point is evaluated: it registers the runner of the foreground service. */
export class AndroidBackgroundExecution implements BackgroundExecution {
  private readonly queue = new SerialQueue();
  private isStartConfirmed = false;
  /** Non-null while the service runs. */
  private resolveRunner: (() => void) | null = null;

  constructor(
    private readonly channelName: string,
    private readonly clock: Clock,
  ) {
    notifee.registerForegroundService(() => this.runService());
  }

  startService(status: ServiceStatus): Promise<void> {
    return this.queue.enqueue(async () => {
      if (this.isRunning()) {
        // After a failed update the service still runs, with its previous status.
        await this.displayStatus(status).catch(() => {});
      } else {
        await this.launchService(status);
      }
    });
  }

  stopService(): Promise<void> {
    return this.queue.enqueue(() => this.stopRunner());
  }

  beginBackgroundTask(): void {}

  endBackgroundTask(): void {}

  private isRunning(): boolean {
    return this.resolveRunner !== null;
  }

  private async launchService(status: ServiceStatus): Promise<void> {
    this.isStartConfirmed = false;
    await this.displayStatus(status);
    // The library reports success for some refused starts; only the call of the runner confirms one.
    await this.waitUntil(() => this.isRunning(), START_TIMEOUT_MS);
    this.isStartConfirmed = this.isRunning();
    if (!this.isStartConfirmed) {
      throw new Error(
        `The foreground service did not start within ${START_TIMEOUT_MS} ms`,
      );
    }
  }

  private runService(): Promise<void> {
    NativeMonitoring.acquireWakeLock();
    // A start that timed out can still complete. Its caller saw a failure and would never stop it.
    void this.queue.enqueue(async () => {
      if (!this.isStartConfirmed) {
        await this.stopRunner();
      }
    });
    return new Promise(resolve => {
      this.resolveRunner = resolve;
    });
  }

  private async stopRunner(): Promise<void> {
    if (this.resolveRunner === null) {
      return;
    }
    // Resolving the runner does not stop the service, and stopping does not resolve the runner.
    this.resolveRunner();
    this.resolveRunner = null;
    NativeMonitoring.releaseWakeLock();
    await notifee.stopForegroundService();
    await this.waitUntil(() => false, RESTART_DELAY_MS);
  }

  private async displayStatus({ title, body }: ServiceStatus): Promise<void> {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: this.channelName,
      importance: AndroidImportance.LOW,
      vibration: false,
      badge: false,
    });
    await notifee.displayNotification({
      id: NOTIFICATION_ID,
      title: escapeHtml(title),
      body: escapeHtml(body),
      android: {
        ...COMMON_ANDROID_OPTIONS,
        channelId: CHANNEL_ID,
        asForegroundService: true,
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
        ],
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
      },
    });
  }

  /** Resolves at the timeout too. Uses the native tick, because JavaScript timers stop in the background. */
  private async waitUntil(
    isDone: () => boolean,
    timeoutMs: number,
  ): Promise<void> {
    if (isDone()) {
      return;
    }
    const deadlineMs = this.clock.getMonotonicMs() + timeoutMs;
    await new Promise<void>(resolve => {
      const unsubscribe = this.clock.onTick(() => {
        if (isDone() || this.clock.getMonotonicMs() >= deadlineMs) {
          unsubscribe();
          resolve();
        }
      });
    });
  }
}
