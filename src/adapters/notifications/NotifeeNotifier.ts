import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import type {
  LocalNotification,
  NotificationPermission,
  Notifier,
} from '../../services/Notifier';
import { COMMON_ANDROID_OPTIONS, escapeHtml } from './androidOptions';
import { SerialQueue } from './SerialQueue';

/** The sound and vibration of a channel are immutable; changing them needs a new id. */
const CHANNEL_ID = 'alerts-v1';
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';
const ANDROID_13_API_LEVEL = 33;

export class NotifeeNotifier implements Notifier {
  /** Keeps a `cancel` from overtaking the `notify` or `schedule` before it. */
  private readonly queue = new SerialQueue();

  constructor(
    private readonly channelName: string,
    private readonly storage: KeyValueStorage,
  ) {
    // A press only opens the app, but the library requires a handler.
    notifee.onBackgroundEvent(async () => {});
  }

  async getPermission(): Promise<NotificationPermission> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    switch (authorizationStatus) {
      case AuthorizationStatus.NOT_DETERMINED:
        return 'undetermined';
      case AuthorizationStatus.DENIED:
        return this.isAndroidPromptUnused() ? 'undetermined' : 'denied';
      default:
        return (await notifee.isChannelBlocked(CHANNEL_ID))
          ? 'denied'
          : 'granted';
    }
  }

  async requestPermission(): Promise<NotificationPermission> {
    await notifee.requestPermission();
    this.storage.setString(PERMISSION_REQUESTED_KEY, 'true');
    return this.getPermission();
  }

  notify(notification: LocalNotification): Promise<'posted' | 'denied'> {
    return this.queue.enqueue(async () => {
      // `displayNotification` resolves even without permission.
      if ((await this.getPermission()) !== 'granted') {
        return 'denied';
      }
      await this.createChannel();
      await notifee.displayNotification(convertNotification(notification));
      return 'posted';
    });
  }

  async schedule(
    notification: LocalNotification,
    delayMs: number,
  ): Promise<void> {
    if (Platform.OS === 'ios') {
      await this.queue.enqueue(() =>
        notifee.createTriggerNotification(convertNotification(notification), {
          type: TriggerType.TIMESTAMP,
          timestamp: Date.now() + delayMs,
        }),
      );
    }
  }

  cancel(id: string): Promise<void> {
    return this.queue.enqueue(() => notifee.cancelNotification(id));
  }

  /** Android reports a permission that was never requested as denied. */
  private isAndroidPromptUnused(): boolean {
    return (
      Platform.OS === 'android' &&
      Platform.Version >= ANDROID_13_API_LEVEL &&
      this.storage.getString(PERMISSION_REQUESTED_KEY) === undefined
    );
  }

  /** Does nothing on iOS. The channel is silent, because the app itself sounds and vibrates on Android. */
  private async createChannel(): Promise<void> {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: this.channelName,
      importance: AndroidImportance.HIGH,
      visibility: AndroidVisibility.PUBLIC,
      vibration: false,
    });
  }
}

function convertNotification({
  id,
  title,
  body,
  sound,
}: LocalNotification): Notification {
  if (Platform.OS === 'ios') {
    return {
      id,
      title,
      body,
      ios: {
        interruptionLevel: 'timeSensitive',
        ...(sound && { sound: `${sound}.wav` }),
      },
    };
  }
  const bodyHtml = escapeHtml(body);
  return {
    id,
    title: escapeHtml(title),
    body: bodyHtml,
    android: {
      ...COMMON_ANDROID_OPTIONS,
      channelId: CHANNEL_ID,
      category: AndroidCategory.ALARM,
      importance: AndroidImportance.HIGH,
      showTimestamp: true,
      // The library rejects a style with empty text.
      ...(body !== '' && {
        style: { type: AndroidStyle.BIGTEXT, text: bodyHtml },
      }),
    },
  };
}
