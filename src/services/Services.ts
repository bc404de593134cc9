import type { AppLifecycle } from './AppLifecycle';
import type { BackgroundExecution } from './BackgroundExecution';
import type { Billing } from './Billing';
import type { BluetoothCentral } from './BluetoothCentral';
import type { Clock } from './Clock';
import type { FileSharer } from './FileSharer';
import type { FileSystem } from './FileSystem';
import type { FontLoader } from './FontLoader';
import type { KeyValueStorage } from './KeyValueStorage';
import type { NetworkInfo } from './NetworkInfo';
import type { Notifier } from './Notifier';
import type { PhotoPicker } from './PhotoPicker';
import type { ScreenWakeLock } from './ScreenWakeLock';
import type { SoundPlayer } from './SoundPlayer';
import type { SystemSettings } from './SystemSettings';
import type { TcpNetwork } from './TcpNetwork';
import type { Vibrator } from './Vibrator';
import type { ViewCapturer } from './ViewCapturer';
import type { WatchChannel } from './WatchChannel';
import type { WebSocketClient } from './WebSocketClient';

/** Everything outside the JavaScript process. An entry point passes it to `createRuntime`. */
export interface Services {
  platform: 'android' | 'ios';
  appLifecycle: AppLifecycle;
  backgroundExecution: BackgroundExecution;
  billing: Billing;
  bluetooth: BluetoothCentral;
  clock: Clock;
  fileSharer: FileSharer;
  fileSystem: FileSystem;
  fontLoader: FontLoader;
  networkInfo: NetworkInfo;
  notifier: Notifier;
  photoPicker: PhotoPicker;
  screenWakeLock: ScreenWakeLock;
  soundPlayer: SoundPlayer;
  storage: KeyValueStorage;
  systemSettings: SystemSettings;
  tcp: TcpNetwork;
  vibrator: Vibrator;
  viewCapturer: ViewCapturer;
  watchChannel: WatchChannel;
  webSocket: WebSocketClient;
}
