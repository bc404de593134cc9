import type { Clock } from '../../services/Clock';

/** Returns to the event loop. Unlike a JavaScript timer, it also resolves in the background. */
export function waitForTick(clock: Clock): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = clock.onTick(() => {
      unsubscribe();
      resolve();
    });
  });
}
