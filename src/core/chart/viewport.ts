import type { TimeRange } from '../../types/analysis';

// A viewport is the part of a log's `bounds` that the chart shows, in whole milliseconds.

export function getDurationMs({ startMs, endMs }: TimeRange): number {
  return endMs - startMs;
}

export function areRangesEqual(first: TimeRange, second: TimeRange): boolean {
  return first.startMs === second.startMs && first.endMs === second.endMs;
}

export interface ViewportLimits {
  bounds: TimeRange;
  minDurationMs: number;
}

function limitDuration(
  durationMs: number,
  { bounds, minDurationMs }: ViewportLimits,
): number {
  return Math.round(
    Math.min(getDurationMs(bounds), Math.max(minDurationMs, durationMs)),
  );
}

/** A viewport of `durationMs` with `anchorMs` at `anchorRatio` of its width, as nearly as `limits` allow. */
export function createViewport(
  anchorMs: number,
  anchorRatio: number,
  durationMs: number,
  limits: ViewportLimits,
): TimeRange {
  const { bounds } = limits;
  const limitedMs = limitDuration(durationMs, limits);
  const startMs = Math.min(
    bounds.endMs - limitedMs,
    Math.max(bounds.startMs, Math.round(anchorMs - limitedMs * anchorRatio)),
  );
  return { startMs, endMs: startMs + limitedMs };
}

/** The time at `ratio` of the width of `range`. */
export function getTimeAt(range: TimeRange, ratio: number): number {
  return range.startMs + getDurationMs(range) * ratio;
}

/** A `scale` above 1 zooms in. The time at `anchorRatio` of the width stays there. */
export function zoomViewport(
  viewport: TimeRange,
  scale: number,
  anchorRatio: number,
  limits: ViewportLimits,
): TimeRange {
  return createViewport(
    getTimeAt(viewport, anchorRatio),
    anchorRatio,
    getDurationMs(viewport) / scale,
    limits,
  );
}

export function shiftViewport(
  viewport: TimeRange,
  offsetMs: number,
  limits: ViewportLimits,
): TimeRange {
  return createViewport(
    viewport.startMs + offsetMs,
    0,
    getDurationMs(viewport),
    limits,
  );
}

/** Moves one edge by `offsetMs`. The other edge stays. */
export function moveViewportEdge(
  { startMs, endMs }: TimeRange,
  edge: keyof TimeRange,
  offsetMs: number,
  limits: ViewportLimits,
): TimeRange {
  const { bounds } = limits;
  return edge === 'startMs'
    ? createViewport(
        endMs,
        1,
        endMs - Math.max(bounds.startMs, startMs + offsetMs),
        limits,
      )
    : createViewport(
        startMs,
        0,
        Math.min(bounds.endMs, endMs + offsetMs) - startMs,
        limits,
      );
}
