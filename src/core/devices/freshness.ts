import type { Freshness } from '../../types/device';

export const STALE_AFTER_MS = 1000;
export const LOST_AFTER_MS = 3000;

/** `ageMs` is the time since the last frame, or null before the first. */
export function getFreshness(ageMs: number | null): Freshness {
  if (ageMs === null || ageMs >= LOST_AFTER_MS) {
    return 'none';
  }
  return ageMs > STALE_AFTER_MS ? 'stale' : 'live';
}
