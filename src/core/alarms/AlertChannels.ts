import type { Services } from '../../services/Services';
import type { SoundName } from '../../services/SoundPlayer';
import type { AlertKind } from '../../types/alert';
import type { ToastMessage } from '../../types/toast';
import type { Emitter } from '../events/Emitter';
import type { SettingsManager } from '../settings/SettingsManager';
import { formatAlertMessage } from './alarmText';
import type { AlertRequest } from './AlertRequest';
import type { NotificationAccess } from './NotificationAccess';

const DEFAULT_SOUNDS: Record<AlertKind, SoundName> = {
  alarm: 'siren',
  fault: 'fault',
  notice: 'chime',
};

const TOAST_TONES: Record<AlertKind, ToastMessage['tone']> = {
  alarm: 'danger',
  fault: 'warning',
  notice: 'success',
};

interface Dependencies {
  services: Pick<
    Services,
    'platform' | 'appLifecycle' | 'notifier' | 'soundPlayer' | 'vibrator'
  >;
  notificationAccess: NotificationAccess;
  settings: SettingsManager;
  toasts: Emitter<ToastMessage>;
}

/** Turns an alert into sound, vibration, toast and notification, as far as the platform allows. */
export class AlertChannels {
  constructor(private readonly dependencies: Dependencies) {}

  /** A repetition shows no toast, because the banner is already visible. */
  signal(request: AlertRequest, isRepetition = false): void {
    const { services, notificationAccess, settings, toasts } =
      this.dependencies;
    const { key, kind, vibrate = true, notify = true } = request;
    const soundChoice = request.sound ?? DEFAULT_SOUNDS[kind];
    const sound = soundChoice === 'none' ? undefined : soundChoice;
    const isForeground = services.appLifecycle.isForeground();
    // In the iOS background, only a notification can sound or vibrate.
    if (isForeground || services.platform === 'android') {
      if (sound) {
        services.soundPlayer.play(sound);
      }
      if (vibrate) {
        services.vibrator.vibrate(kind === 'alarm' ? 'alarm' : 'pulse');
      }
    }
    const { unit } = settings.getSettings();
    const text = formatAlertMessage(request.message, unit);
    if (isForeground && !isRepetition) {
      toasts.emit({ tone: TOAST_TONES[kind], alertKey: key, ...text });
    } else if (!isForeground && notify) {
      void notificationAccess.notify({ id: key, ...text, sound });
    }
  }

  cancelNotification(key: string): void {
    // A notification that stays in the tray is harmless.
    this.dependencies.services.notifier.cancel(key).catch(() => undefined);
  }

  stopSounds(): void {
    this.dependencies.services.soundPlayer.stopAll();
  }
}
