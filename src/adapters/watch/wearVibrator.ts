import { Vibration } from 'react-native';
import type { Vibrator } from '../../services/Vibrator';
import { VIBRATION_TIMINGS_MS } from '../vibrationTimings';

/** The Wear OS app does not link `@tautline/monitoring`, and vibrates only in the foreground. */
export const wearVibrator: Vibrator = {
  vibrate: pattern => Vibration.vibrate(VIBRATION_TIMINGS_MS[pattern]),
};
