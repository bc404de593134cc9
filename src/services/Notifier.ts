import type { SoundName } from './SoundPlayer';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /**
   * Played by the notification on iOS, where an app cannot start a sound in the
   * background. Android notifications are silent: SoundPlayer and Vibrator work
   * there in the background, and silent mode does not mute them.
   */
  sound?: SoundName;
}

/** Local notifications. There is no push server. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  notify(notification: LocalNotification): Promise<'posted' | 'denied'>;
  /** iOS only. Replaces a notification scheduled with the same id. */
  schedule(notification: LocalNotification, delayMs: number): Promise<void>;
  /** Removes a displayed or scheduled notification. */
  cancel(id: string): Promise<void>;
}
