import { Emitter } from '../../src/core/events/Emitter';
import type { VibrationPattern, Vibrator } from '../../src/services/Vibrator';

export class FakeVibrator implements Vibrator {
  readonly changes = new Emitter();
  /** Oldest first. */
  readonly vibrations: VibrationPattern[] = [];

  vibrate(pattern: VibrationPattern): void {
    this.vibrations.push(pattern);
    this.changes.emit();
  }
}
