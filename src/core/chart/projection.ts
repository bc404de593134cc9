import type { TimeRange } from '../../types/analysis';
import type { ForceRange, Rectangle } from '../../types/chart';
import type { Projection } from './paths';

/** Maps both ranges onto `plot`. It runs for every point, so it is plain arithmetic. */
export function createProjection(
  { startMs, endMs }: TimeRange,
  { minKn, maxKn }: ForceRange,
  plot: Rectangle,
): Projection {
  return {
    getX: t => plot.x + ((t - startMs) / (endMs - startMs)) * plot.width,
    getY: forceKn =>
      plot.y + ((maxKn - forceKn) / (maxKn - minKn)) * plot.height,
  };
}
