import type { TimeRange } from '../../types/analysis';
import type { ChartSegment } from '../../types/chart';
import { createAreaPath, createLinePath } from './paths';
import { createProjection } from './projection';
import { clipSegments, getForceExtent, widenForceRange } from './segments';

interface SparklineInput {
  width: number;
  height: number;
  segments: readonly ChartSegment[];
  timeRange: TimeRange;
}

/** Leaves room for the stroke. */
const VERTICAL_MARGIN = 2;
/** A sparkline has no axis, so noise on a steady load must not look like a swing. */
const MIN_SPAN_KN = 0.2;
const MIN_SPAN_RATIO = 0.2;

/** The SVG paths of a chart without axes. Both are empty when there is no point. */
export function computeSparklinePaths({
  width,
  height,
  segments,
  timeRange,
}: SparklineInput): { linePath: string; areaPath: string } {
  const clippedSegments = clipSegments(segments, timeRange);
  const extent = getForceExtent(clippedSegments) ?? { minKn: 0, maxKn: 0 };
  const peakKn = Math.max(-extent.minKn, extent.maxKn);
  const projection = createProjection(
    timeRange,
    widenForceRange(extent, Math.max(MIN_SPAN_KN, peakKn * MIN_SPAN_RATIO)),
    { x: 0, y: VERTICAL_MARGIN, width, height: height - 2 * VERTICAL_MARGIN },
  );
  return {
    linePath: createLinePath(clippedSegments, projection),
    areaPath: createAreaPath(clippedSegments, projection, height),
  };
}
