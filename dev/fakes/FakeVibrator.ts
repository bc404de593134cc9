import type { Vibrator } from '../../src/services/Vibrator';

export class FakeVibrator implements Vibrator {
  vibrate(): void {}
}
