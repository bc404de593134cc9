import { TICK_INTERVAL_MS, type Clock } from '../../src/services/Clock';
import type { Unsubscribe } from '../../src/types/Unsubscribe';

export class NodeClock implements Clock {
  getMonotonicMs(): number {
    return performance.now();
  }

  getWallTimeMs(): number {
    return Date.now();
  }

  onTick(listener: () => void): Unsubscribe {
    const interval = setInterval(listener, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }
}
