import type { ChartViewStore } from '../../store/chartViewStore';
import type { OpenLog, TimeRange } from '../../types/analysis';
import {
  areRangesEqual,
  createViewport,
  getDurationMs,
  getTimeAt,
  shiftViewport,
  zoomViewport,
  type ViewportLimits,
} from './viewport';

/** The shortest viewport holds this many samples of a device. */
const MIN_SAMPLE_COUNT = 8;
const MIN_DURATION_MS = 20;
/** The time shown around a peak or an event. */
const FOCUS_DURATION_MS = 10_000;

function getMinDurationMs({ session }: OpenLog): number {
  const { sampleRateHz } = session;
  return sampleRateHz === null
    ? MIN_DURATION_MS
    : Math.max(MIN_DURATION_MS, (MIN_SAMPLE_COUNT * 1000) / sampleRateHz);
}

/** Moves the viewport and the cursor of a chart within `log`. */
export class ChartView {
  readonly limits: ViewportLimits;

  constructor(
    readonly store: ChartViewStore,
    log: OpenLog,
  ) {
    this.limits = { bounds: log.range, minDurationMs: getMinDurationMs(log) };
  }

  getViewport(): TimeRange {
    return this.store.getState().viewport ?? this.limits.bounds;
  }

  setViewport(viewport: TimeRange): void {
    const isWhole = areRangesEqual(viewport, this.limits.bounds);
    this.store.setState({ viewport: isWhole ? null : viewport });
  }

  /** A `scale` above 1 zooms in: around `anchorMs` while it is in view, and otherwise around the center. */
  zoomBy(scale: number, anchorMs = -Infinity): void {
    const viewport = this.getViewport();
    const ratio = (anchorMs - viewport.startMs) / getDurationMs(viewport);
    const anchorRatio = ratio >= 0 && ratio <= 1 ? ratio : 0.5;
    this.setViewport(zoomViewport(viewport, scale, anchorRatio, this.limits));
  }

  /** Shifts by `widthRatio` of the viewport's duration. */
  panBy(widthRatio: number): void {
    const viewport = this.getViewport();
    const offsetMs = getDurationMs(viewport) * widthRatio;
    this.setViewport(shiftViewport(viewport, offsetMs, this.limits));
  }

  centerOn(t: number, durationMs = getDurationMs(this.getViewport())): void {
    this.setViewport(createViewport(t, 0.5, durationMs, this.limits));
  }

  /** Zooms in on `t`, unless the chart is closer already, and puts the cursor there. */
  focusOn(t: number): void {
    const durationMs = getDurationMs(this.getViewport());
    this.centerOn(t, Math.min(FOCUS_DURATION_MS, durationMs));
    this.store.setState({ cursor: { t, snapMs: 0 } });
  }

  /** Shows all of `range`, with as much time again around it. */
  showRange(range: TimeRange): void {
    const durationMs = Math.max(FOCUS_DURATION_MS, 2 * getDurationMs(range));
    this.centerOn(getTimeAt(range, 0.5), durationMs);
    this.store.setState({ cursor: null });
  }

  /** Both arguments are fractions of the viewport's duration. */
  placeCursor(positionRatio: number, snapRatio: number): void {
    const viewport = this.getViewport();
    const t = getTimeAt(viewport, Math.min(1, Math.max(0, positionRatio)));
    this.store.setState({
      cursor: {
        t: Math.min(Math.round(t), viewport.endMs - 1),
        snapMs: Math.round(getDurationMs(viewport) * snapRatio),
      },
    });
  }

  reset(): void {
    this.store.setState({ viewport: null, cursor: null });
  }
}
