import type {
  LocalNotification,
  NotificationPermission,
} from '../../services/Notifier';
import type { Services } from '../../services/Services';
import { createNotificationAccessStore } from '../../store/notificationAccessStore';

type Dependencies = Pick<
  Services,
  'appLifecycle' | 'notifier' | 'systemSettings'
>;

/** Tracks whether notifications reach the user. A failed call counts as a denial, so that the user is warned. */
export class NotificationAccess {
  readonly store = createNotificationAccessStore();
  private hasRequested = false;

  constructor(private readonly services: Dependencies) {
    const refreshPermission = (): void =>
      void this.trackPermission(services.notifier.getPermission());
    refreshPermission();
    services.appLifecycle.onChange(isForeground => {
      if (isForeground) {
        refreshPermission();
      }
    });
  }

  /** Prompts at most once per launch, and only in the foreground, where a prompt can appear. */
  async requestIfNeeded(): Promise<void> {
    if (
      !this.hasRequested &&
      this.store.getState().permission !== 'granted' &&
      this.services.appLifecycle.isForeground()
    ) {
      await this.requestPermission();
    }
  }

  /** The user's fix: the prompt while the system still offers it, and otherwise the system settings. */
  async enableNotifications(): Promise<void> {
    if (this.store.getState().permission === 'denied') {
      await this.services.systemSettings.openNotificationSettings();
    } else {
      await this.requestPermission();
    }
  }

  /** Never rejects. */
  async notify(notification: LocalNotification): Promise<void> {
    await this.trackPermission(
      this.services.notifier
        .notify(notification)
        .then(result => (result === 'posted' ? 'granted' : 'denied')),
    );
  }

  private async requestPermission(): Promise<void> {
    this.hasRequested = true;
    await this.trackPermission(this.services.notifier.requestPermission());
  }

  private async trackPermission(
    answer: Promise<NotificationPermission>,
  ): Promise<void> {
    const permission = await answer.catch(() => 'denied' as const);
    this.store.setState({ permission });
  }
}
