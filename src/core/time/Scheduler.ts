import { TICK_INTERVAL_MS, type Clock } from '../../services/Clock';
import type { Unsubscribe } from '../../types/Unsubscribe';
import { Emitter } from '../events/Emitter';

const PUBLISH_INTERVAL_MS = 100;

type TimeListener = (nowMs: number) => void;

/**
 * Timers on the clock's native tick, which continues in the background.
 * Listeners receive the monotonic time.
 */
export class Scheduler {
  private readonly ticks = new Emitter<number>();
  private readonly publications = new Emitter<number>();
  private stopTick: Unsubscribe | null = null;
  private nextPublishAtMs = -Infinity;

  constructor(private readonly clock: Clock) {
    this.setRunning(true);
  }

  /** Pausing saves battery while the app is idle in the background. */
  setRunning(shouldRun: boolean): void {
    if (shouldRun) {
      this.stopTick ??= this.clock.onTick(() => this.runTick());
    } else {
      this.stopTick?.();
      this.stopTick = null;
    }
  }

  /** Runs one tick now, so that nothing computed before a suspension is shown after it. */
  runTick(): void {
    const nowMs = this.clock.getMonotonicMs();
    this.ticks.emit(nowMs);
    if (nowMs >= this.nextPublishAtMs) {
      this.nextPublishAtMs = getNextDeadline(
        this.nextPublishAtMs,
        PUBLISH_INTERVAL_MS,
        nowMs,
      );
      this.publications.emit(nowMs);
    }
  }

  onTick(listener: TimeListener): Unsubscribe {
    return this.ticks.subscribe(listener);
  }

  /** Ten times a second, after the tick's listeners: the moment to write live values to a store. */
  onPublish(listener: TimeListener): Unsubscribe {
    return this.publications.subscribe(listener);
  }

  runAfter(delayMs: number, listener: TimeListener): Unsubscribe {
    const cancel = this.runEvery(delayMs, nowMs => {
      cancel();
      listener(nowMs);
    });
    return cancel;
  }

  /** Does not drift, and does not repeat calls missed during a suspension. */
  runEvery(intervalMs: number, listener: TimeListener): Unsubscribe {
    let deadlineMs = this.clock.getMonotonicMs() + intervalMs;
    const unsubscribe = this.onTick(nowMs => {
      if (nowMs >= deadlineMs) {
        deadlineMs = getNextDeadline(deadlineMs, intervalMs, nowMs);
        listener(nowMs);
      }
    });
    return () => {
      // An earlier listener of the current tick can cancel this one.
      deadlineMs = Infinity;
      unsubscribe();
    };
  }
}

/** Keeps the phase through ordinary tick jitter, and restarts it after a longer delay. */
function getNextDeadline(
  deadlineMs: number,
  intervalMs: number,
  nowMs: number,
): number {
  const isOnSchedule = nowMs - deadlineMs < TICK_INTERVAL_MS;
  return (isOnSchedule ? deadlineMs : nowMs) + intervalMs;
}
