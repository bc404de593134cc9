import { Emitter } from '../../../src/core/events/Emitter';
import { TICK_INTERVAL_MS, type Clock } from '../../../src/services/Clock';
import type { Unsubscribe } from '../../../src/types/Unsubscribe';

/** Answers each message after the delay that it carries. */
const TIMER_WORKER_SOURCE =
  'onmessage = event => setTimeout(() => postMessage(null), event.data);';

/** Ticks from a worker, because a browser throttles the timers of a hidden tab. */
export class BrowserClock implements Clock {
  private readonly ticks = new Emitter();

  constructor() {
    const worker = new Worker(
      URL.createObjectURL(new Blob([TIMER_WORKER_SOURCE])),
    );
    let nextTickAtMs = this.getMonotonicMs();
    worker.onmessage = () => {
      const nowMs = this.getMonotonicMs();
      nextTickAtMs = Math.max(nextTickAtMs + TICK_INTERVAL_MS, nowMs);
      worker.postMessage(nextTickAtMs - nowMs);
      this.ticks.emit();
    };
    worker.postMessage(0);
  }

  getMonotonicMs(): number {
    return performance.now();
  }

  getWallTimeMs(): number {
    return Date.now();
  }

  onTick(listener: () => void): Unsubscribe {
    return this.ticks.subscribe(listener);
  }
}
