import type { ChartData, ChartSeries, TimeRange } from '../../types/analysis';
import type { ChartMark, ChartSegment, SegmentPoint } from '../../types/chart';
import type { LogEvent } from '../../types/log';

/** About one column per point of a phone's plot. */
export const CHART_COLUMN_COUNT = 360;

/** Splits a device's points at its gaps. A column is drawn at its center, or as near to it as `range` allows. */
export function getLogSegments(
  { points }: ChartSeries,
  columnMs: number,
  range: TimeRange,
): ChartSegment[] {
  const segments: SegmentPoint[][] = [];
  for (const { t, minKn, maxKn, followsGap } of points) {
    if (followsGap || segments.length === 0) {
      segments.push([]);
    }
    const centerMs = t + columnMs / 2;
    // Clipping would cut the peak of an edge column whose center is outside the range.
    const overlapsRange = t < range.endMs && t + columnMs > range.startMs;
    segments[segments.length - 1].push({
      t: overlapsRange
        ? Math.max(range.startMs, Math.min(centerMs, range.endMs))
        : centerMs,
      minKn,
      maxKn,
    });
  }
  return segments;
}

/** The gaps of every device, in time order. */
export function getLogGaps({ series }: ChartData): TimeRange[] {
  return series
    .flatMap(({ gaps }) => gaps)
    .sort((first, second) => first.startMs - second.startMs);
}

export function getLogMarks(events: readonly LogEvent[]): ChartMark[] {
  return events.flatMap(({ type, t }) =>
    type === 'alarm' || type === 'note' ? [{ t, kind: type }] : [],
  );
}
