import type { TimeRange } from '../../types/analysis';
import type { ChartSegment, ForceRange, SegmentPoint } from '../../types/chart';

function interpolatePoint(
  from: SegmentPoint,
  to: SegmentPoint,
  t: number,
): SegmentPoint {
  const ratio = (t - from.t) / (to.t - from.t);
  return {
    t,
    minKn: from.minKn + (to.minKn - from.minKn) * ratio,
    maxKn: from.maxKn + (to.maxKn - from.maxKn) * ratio,
  };
}

function clipSegment(
  segment: ChartSegment,
  { startMs, endMs }: TimeRange,
): ChartSegment {
  const clipped: SegmentPoint[] = [];
  segment.forEach((point, index) => {
    const previous = index > 0 ? segment[index - 1] : point;
    if (previous.t < startMs && point.t > startMs) {
      clipped.push(interpolatePoint(previous, point, startMs));
    }
    if (point.t >= startMs && point.t <= endMs) {
      clipped.push(point);
    }
    if (previous.t < endMs && point.t > endMs) {
      clipped.push(interpolatePoint(previous, point, endMs));
    }
  });
  return clipped;
}

/** Keeps the parts inside `timeRange`. A line that crosses an edge ends on it. */
export function clipSegments(
  segments: readonly ChartSegment[],
  timeRange: TimeRange,
): ChartSegment[] {
  return segments
    .map(segment => clipSegment(segment, timeRange))
    .filter(segment => segment.length > 0);
}

/** Returns null when there is no point. */
export function getForceExtent(
  segments: readonly ChartSegment[],
): ForceRange | null {
  let minKn = Infinity;
  let maxKn = -Infinity;
  for (const segment of segments) {
    for (const point of segment) {
      minKn = Math.min(minKn, point.minKn);
      maxKn = Math.max(maxKn, point.maxKn);
    }
  }
  return minKn <= maxKn ? { minKn, maxKn } : null;
}

/** Widens `range` around its center to at least `minSpanKn`. */
export function widenForceRange(
  { minKn, maxKn }: ForceRange,
  minSpanKn: number,
): ForceRange {
  const paddingKn = Math.max(0, minSpanKn - (maxKn - minKn)) / 2;
  return { minKn: minKn - paddingKn, maxKn: maxKn + paddingKn };
}
