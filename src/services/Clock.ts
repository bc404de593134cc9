import type { Unsubscribe } from '../types/Unsubscribe';

export const TICK_INTERVAL_MS = 50;

export interface Clock {
  /** Milliseconds from an arbitrary origin. Counts sleep, and never decreases. */
  getMonotonicMs(): number;
  /** Epoch milliseconds. Jumps when the user or the network sets the clock. */
  getWallTimeMs(): number;
  /**
   * Calls `listener` about every TICK_INTERVAL_MS, also while JavaScript timers
   * are stopped in the background. The tick runs only while it has a listener.
   */
  onTick(listener: () => void): Unsubscribe;
}
