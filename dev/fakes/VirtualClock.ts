import { Emitter } from '../../src/core/events/Emitter';
import { TICK_INTERVAL_MS, type Clock } from '../../src/services/Clock';
import type { Unsubscribe } from '../../src/types/Unsubscribe';

const DEFAULT_START_WALL_TIME_MS = Date.UTC(2027, 0, 10, 14, 0, 0);
/** Longer than the longest promise chain that one tick starts on the in-memory fakes. */
const MICROTASK_TURNS_PER_TICK = 100;

/** A clock that moves only when told to. It uses no JavaScript timer. */
export class VirtualClock implements Clock {
  private readonly ticks = new Emitter();
  private monotonicMs = 0;
  private nextTickAtMs = TICK_INTERVAL_MS;

  constructor(private wallTimeOffsetMs = DEFAULT_START_WALL_TIME_MS) {}

  getMonotonicMs(): number {
    return this.monotonicMs;
  }

  getWallTimeMs(): number {
    return this.wallTimeOffsetMs + this.monotonicMs;
  }

  onTick(listener: () => void): Unsubscribe {
    return this.ticks.subscribe(listener);
  }

  setWallTimeMs(wallTimeMs: number): void {
    this.wallTimeOffsetMs = wallTimeMs - this.monotonicMs;
  }

  /** Delivers the ticks that fall due. No promise settles in between. */
  advance(durationMs: number): void {
    const endMs = this.monotonicMs + durationMs;
    while (this.nextTickAtMs <= endMs) {
      this.monotonicMs = this.nextTickAtMs;
      this.nextTickAtMs += TICK_INTERVAL_MS;
      this.ticks.emit();
    }
    this.monotonicMs = endMs;
  }

  /** Like `advance`, and lets pending promises settle before and after each tick. */
  async advanceAsync(durationMs: number): Promise<void> {
    await flushMicrotasks();
    for (
      let remainingMs = durationMs;
      remainingMs > 0;
      remainingMs -= TICK_INTERVAL_MS
    ) {
      this.advance(Math.min(remainingMs, TICK_INTERVAL_MS));
      await flushMicrotasks();
    }
  }

  /** Lets time pass without ticks, as while the process is suspended. */
  suspend(durationMs: number): void {
    this.monotonicMs += durationMs;
    this.nextTickAtMs += durationMs;
  }
}

export async function flushMicrotasks(): Promise<void> {
  for (let turn = 0; turn < MICROTASK_TURNS_PER_TICK; turn++) {
    await undefined;
  }
}
