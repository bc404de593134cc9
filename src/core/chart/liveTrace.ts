import type { TimeRange } from '../../types/analysis';
import type { ChartSegment, SegmentPoint } from '../../types/chart';
import type { LiveValue } from '../../types/device';
import { TRACE_DURATION_MS } from '../devices/ForceTrace';
import { STALE_AFTER_MS } from '../devices/freshness';

export type LiveTrace = Pick<LiveValue, 'trace' | 'ageMs'>;

interface TraceLayout {
  timeRange: TimeRange;
  segments: ChartSegment[];
  gaps: TimeRange[];
}

/** Splits a trace at its gaps. The range ends now, so the line of a silent device moves away from the edge. */
export function layOutTrace({ trace, ageMs }: LiveTrace): TraceLayout {
  const segments: SegmentPoint[][] = [];
  const gaps: TimeRange[] = [];
  let previousT: number | undefined;
  for (const bucket of trace) {
    if (previousT === undefined) {
      segments.push([]);
    } else if (bucket.t - previousT > STALE_AFTER_MS) {
      segments.push([]);
      gaps.push({ startMs: previousT, endMs: bucket.t });
    }
    segments[segments.length - 1].push(bucket);
    previousT = bucket.t;
  }
  let endMs = previousT ?? 0;
  if (previousT !== undefined && ageMs !== null && ageMs > STALE_AFTER_MS) {
    endMs += Math.round(ageMs);
    gaps.push({ startMs: previousT, endMs });
  }
  return {
    timeRange: { startMs: endMs - TRACE_DURATION_MS, endMs },
    segments,
    gaps,
  };
}
