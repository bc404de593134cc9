import { TICK_INTERVAL_MS, type Clock } from '../../services/Clock';

/** For the Wear OS app, which works only in the foreground, where JavaScript timers run. */
export const timerClock: Clock = {
  getMonotonicMs: () => performance.now(),
  getWallTimeMs: () => Date.now(),
  onTick(listener) {
    const interval = setInterval(listener, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  },
};
