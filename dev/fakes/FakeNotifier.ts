import type { Clock } from '../../src/services/Clock';
import type {
  LocalNotification,
  NotificationPermission,
  Notifier,
} from '../../src/services/Notifier';

interface ScheduledNotification {
  notification: LocalNotification;
  dueAtMs: number;
}

export class FakeNotifier implements Notifier {
  /** Every notification that `notify` posted, oldest first. */
  readonly notifications: LocalNotification[] = [];
  permission: NotificationPermission = 'granted';
  /** What the user answers to the prompt, which appears only while `permission` is `undetermined`. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  requestCount = 0;
  /** A posted notification is one that is already due. */
  private readonly tray = new Map<string, ScheduledNotification>();

  constructor(private readonly clock: Clock) {}

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    this.requestCount++;
    if (this.permission === 'undetermined') {
      this.setPermission(this.promptAnswer);
    }
    return this.permission;
  }

  async notify(notification: LocalNotification): Promise<'posted' | 'denied'> {
    if (this.permission !== 'granted') {
      return 'denied';
    }
    this.notifications.push(notification);
    await this.schedule(notification, 0);
    return 'posted';
  }

  async schedule(
    notification: LocalNotification,
    delayMs: number,
  ): Promise<void> {
    const dueAtMs = this.clock.getMonotonicMs() + delayMs;
    this.tray.set(notification.id, { notification, dueAtMs });
  }

  async cancel(id: string): Promise<void> {
    this.tray.delete(id);
  }

  setPermission(permission: NotificationPermission): void {
    this.permission = permission;
  }

  /** What the user sees now. A scheduled notification appears even while the app is suspended. */
  listDisplayed(): LocalNotification[] {
    const nowMs = this.clock.getMonotonicMs();
    return [...this.tray.values()]
      .filter(({ dueAtMs }) => dueAtMs <= nowMs)
      .map(({ notification }) => notification);
  }
}
