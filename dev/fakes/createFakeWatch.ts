import { WatchClient } from '../../src/core/watch/WatchClient';
import type { FakeServices } from './createFakeServices';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeVibrator } from './FakeVibrator';

export interface FakeWatch {
  client: WatchClient;
  appLifecycle: FakeAppLifecycle;
  vibrator: FakeVibrator;
}

/** The real watch client, paired with the phone that has these services. Its app starts closed. */
export function createFakeWatch({
  clock,
  watchChannel,
}: FakeServices): FakeWatch {
  const appLifecycle = new FakeAppLifecycle();
  const vibrator = new FakeVibrator();
  appLifecycle.setForeground(false);
  const client = new WatchClient({
    appLifecycle,
    channel: watchChannel.watchEnd,
    clock,
    vibrator,
  });
  return { client, appLifecycle, vibrator };
}
