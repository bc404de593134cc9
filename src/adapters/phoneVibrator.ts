import NativeMonitoring from '@tautline/monitoring';
import type { Vibrator } from '../services/Vibrator';
import { VIBRATION_TIMINGS_MS } from './vibrationTimings';

export const phoneVibrator: Vibrator = {
  vibrate: pattern => NativeMonitoring.vibrate(VIBRATION_TIMINGS_MS[pattern]),
};
