import type { Clock } from '../../src/services/Clock';
import type { Services } from '../../src/services/Services';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeBackgroundExecution } from './FakeBackgroundExecution';
import { FakeBilling } from './FakeBilling';
import { FakeBluetoothCentral } from './FakeBluetoothCentral';
import { FakeFileSharer } from './FakeFileSharer';
import { FakeFileSystem } from './FakeFileSystem';
import { FakeFontLoader } from './FakeFontLoader';
import { FakeNetworkInfo } from './FakeNetworkInfo';
import { FakeNotifier } from './FakeNotifier';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakeScreenWakeLock } from './FakeScreenWakeLock';
import { FakeSoundPlayer } from './FakeSoundPlayer';
import { FakeStorage } from './FakeStorage';
import { FakeSystemSettings } from './FakeSystemSettings';
import { FakeTcpNetwork } from './FakeTcpNetwork';
import { FakeVibrator } from './FakeVibrator';
import { FakeViewCapturer } from './FakeViewCapturer';
import { FakeWatchChannel } from './FakeWatchChannel';
import { FakeWebSocketClient } from './FakeWebSocketClient';

export interface FakeServices<
  FakeClock extends Clock = Clock,
> extends Services {
  clock: FakeClock;
  appLifecycle: FakeAppLifecycle;
  backgroundExecution: FakeBackgroundExecution;
  billing: FakeBilling;
  bluetooth: FakeBluetoothCentral;
  fileSharer: FakeFileSharer;
  fileSystem: FakeFileSystem;
  fontLoader: FakeFontLoader;
  networkInfo: FakeNetworkInfo;
  notifier: FakeNotifier;
  photoPicker: FakePhotoPicker;
  screenWakeLock: FakeScreenWakeLock;
  soundPlayer: FakeSoundPlayer;
  storage: FakeStorage;
  systemSettings: FakeSystemSettings;
  tcp: FakeTcpNetwork;
  vibrator: FakeVibrator;
  viewCapturer: FakeViewCapturer;
  watchChannel: FakeWatchChannel;
  webSocket: FakeWebSocketClient;
}

/** A stand-in for every service. Runs under Node, Hermes and in a browser. */
export function createFakeServices<FakeClock extends Clock>(
  clock: FakeClock,
  overrides: Partial<FakeServices<FakeClock>> = {},
): FakeServices<FakeClock> {
  const { fileSystem = new FakeFileSystem(clock), tcp = new FakeTcpNetwork() } =
    overrides;
  return {
    platform: 'android',
    clock,
    appLifecycle: new FakeAppLifecycle(),
    backgroundExecution: new FakeBackgroundExecution(),
    billing: new FakeBilling(clock),
    bluetooth: new FakeBluetoothCentral(clock),
    fileSharer: new FakeFileSharer(fileSystem),
    fileSystem,
    fontLoader: new FakeFontLoader(),
    networkInfo: new FakeNetworkInfo(),
    notifier: new FakeNotifier(clock),
    photoPicker: new FakePhotoPicker(fileSystem),
    screenWakeLock: new FakeScreenWakeLock(),
    soundPlayer: new FakeSoundPlayer(),
    storage: new FakeStorage(),
    systemSettings: new FakeSystemSettings(),
    tcp,
    vibrator: new FakeVibrator(),
    viewCapturer: new FakeViewCapturer(fileSystem),
    watchChannel: new FakeWatchChannel(),
    webSocket: new FakeWebSocketClient(tcp),
    ...overrides,
  };
}
