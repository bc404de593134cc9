import { Platform } from 'react-native';
import type { Services } from '../services/Services';
import { StoreBilling } from './billing/StoreBilling';
import { BlePlxCentral } from './bluetooth/BlePlxCentral';
import { createMmkvStorage } from './createMmkvStorage';
import { phoneFileSharer } from './files/phoneFileSharer';
import {
  excludeDataFromBackups,
  phoneFileSystem,
} from './files/phoneFileSystem';
import { phoneFontLoader } from './files/phoneFontLoader';
import { phonePhotoPicker } from './files/phonePhotoPicker';
import { phoneViewCapturer } from './files/phoneViewCapturer';
import { NativeClock } from './NativeClock';
import { createNetworkInfo } from './network/createNetworkInfo';
import { phoneTcpNetwork } from './network/phoneTcpNetwork';
import { phoneWebSocketClient } from './network/phoneWebSocketClient';
import { AndroidBackgroundExecution } from './notifications/AndroidBackgroundExecution';
import { iosBackgroundExecution } from './notifications/iosBackgroundExecution';
import { NotifeeNotifier } from './notifications/NotifeeNotifier';
import { PhoneAppLifecycle } from './PhoneAppLifecycle';
import { PhoneScreenWakeLock } from './PhoneScreenWakeLock';
import { PhoneSoundPlayer } from './PhoneSoundPlayer';
import { phoneSystemSettings } from './phoneSystemSettings';
import { phoneVibrator } from './phoneVibrator';
import { createWatchChannel } from './watch/createWatchChannel';

/** Shown in Android's notification settings. */
interface ChannelNames {
  alerts: string;
  service: string;
}

/**
 * Call it once, while the entry point is evaluated: it registers the foreground
 * service runner and the handler of background notification events.
 */
export function createPhoneServices(channelNames: ChannelNames): Services {
  const isAndroid = Platform.OS === 'android';
  const appLifecycle = new PhoneAppLifecycle();
  const clock = new NativeClock();
  const storage = createMmkvStorage();
  if (!isAndroid) {
    excludeDataFromBackups().catch(error =>
      console.warn('Cannot exclude the data directories from backups', error),
    );
  }
  return {
    platform: isAndroid ? 'android' : 'ios',
    appLifecycle,
    backgroundExecution: isAndroid
      ? new AndroidBackgroundExecution(channelNames.service, clock)
      : iosBackgroundExecution,
    billing: new StoreBilling(),
    bluetooth: new BlePlxCentral(),
    clock,
    fileSharer: phoneFileSharer,
    fileSystem: phoneFileSystem,
    fontLoader: phoneFontLoader,
    networkInfo: createNetworkInfo(appLifecycle),
    notifier: new NotifeeNotifier(channelNames.alerts, storage),
    photoPicker: phonePhotoPicker,
    screenWakeLock: new PhoneScreenWakeLock(appLifecycle),
    soundPlayer: new PhoneSoundPlayer(),
    storage,
    systemSettings: phoneSystemSettings,
    tcp: phoneTcpNetwork,
    vibrator: phoneVibrator,
    viewCapturer: phoneViewCapturer,
    watchChannel: createWatchChannel(),
    webSocket: phoneWebSocketClient,
  };
}
