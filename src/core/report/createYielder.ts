import { TICK_INTERVAL_MS, type Clock } from '../../services/Clock';
import { FileTaskError } from '../logs/FileTaskError';
import { waitForTick } from '../time/waitForTick';

/** Await it between steps of long work. Rejects with a FileTaskError once the work is canceled. */
export type Yielder = () => Promise<void>;

/**
 * Alarms share the JavaScript thread, so work that has run for a tick's
 * interval waits for the next tick.
 */
export function createYielder(clock: Clock, signal?: AbortSignal): Yielder {
  let resumedAtMs = clock.getMonotonicMs();
  return async () => {
    if (clock.getMonotonicMs() - resumedAtMs > TICK_INTERVAL_MS) {
      await waitForTick(clock);
      resumedAtMs = clock.getMonotonicMs();
    }
    if (signal?.aborted) {
      throw new FileTaskError('canceled');
    }
  };
}
