export type VibrationPattern = 'alarm' | 'pulse';

export interface Vibrator {
  /** On Android it works with the screen off; on iOS only in the foreground. */
  vibrate(pattern: VibrationPattern): void;
}
