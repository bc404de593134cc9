import type { VibrationPattern, Vibrator } from '../../src/services/Vibrator';

export class FakeVibrator implements Vibrator {
  /** Oldest first. */
  readonly vibrations: VibrationPattern[] = [];

  vibrate(pattern: VibrationPattern): void {
    this.vibrations.push(pattern);
  }
}
