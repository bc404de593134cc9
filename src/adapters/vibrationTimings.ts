import type { VibrationPattern } from '../services/Vibrator';

/** Pauses and pulses alternate, starting with a pause. */
export const VIBRATION_TIMINGS_MS: Record<VibrationPattern, number[]> = {
  alarm: [0, 500, 250, 500, 250, 500],
  pulse: [0, 200],
};
