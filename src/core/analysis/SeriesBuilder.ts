import type { ChartPoint, ChartSeries, TimeRange } from '../../types/analysis';
import type { DeviceSummary } from '../logs/BucketAccumulator';

/** Collects one device's chart points and gaps from rows and buckets in time order. */
export class SeriesBuilder {
  private readonly points: ChartPoint[] = [];
  private readonly gaps: TimeRange[] = [];
  private gapStartMs: number | null;
  private lastPoint: ChartPoint | null = null;
  private followsGap = false;

  /** `columnMs` is zero for one point a sample. Columns start at its epoch multiples. */
  constructor(
    private readonly columnMs: number,
    startMs: number,
    heldKn: number,
  ) {
    this.gapStartMs = Number.isNaN(heldKn) ? startMs : null;
  }

  addRow(t: number, forceKn: number): void {
    if (Number.isNaN(forceKn)) {
      this.gapStartMs ??= t;
    } else {
      this.endGap(t);
      this.addExtremes(t, forceKn, forceKn);
    }
  }

  /** The bucket lies inside one column. It has its gaps' total length, but not their positions. */
  addBucket({ startMs, endMs }: TimeRange, summary: DeviceSummary): void {
    const { sampleCount, gapMs, minKn, maxKn } = summary;
    const startsInGap = this.gapStartMs !== null;
    const endsInGap = Number.isNaN(summary.exitKn);
    const edgeGapMs = startsInGap && endsInGap ? gapMs / 2 : gapMs;
    if (sampleCount > 0) {
      this.endGap(startMs + edgeGapMs);
      this.addExtremes(startMs, minKn, maxKn);
    }
    if (endsInGap) {
      this.gapStartMs ??= endMs - edgeGapMs;
    } else if (!startsInGap && gapMs > 0) {
      this.gapStartMs = (startMs + endMs - gapMs) / 2;
      this.endGap(this.gapStartMs + gapMs);
    }
  }

  finishSeries(deviceId: string, endMs: number): ChartSeries {
    this.endGap(endMs);
    return { deviceId, points: this.points, gaps: this.gaps };
  }

  private endGap(endMs: number): void {
    if (this.gapStartMs !== null) {
      this.gaps.push({ startMs: this.gapStartMs, endMs });
      this.gapStartMs = null;
      this.followsGap = true;
    }
  }

  private addExtremes(t: number, minKn: number, maxKn: number): void {
    const { columnMs, lastPoint } = this;
    const pointMs = columnMs === 0 ? t : Math.floor(t / columnMs) * columnMs;
    if (columnMs > 0 && lastPoint?.t === pointMs) {
      lastPoint.minKn = minKn < lastPoint.minKn ? minKn : lastPoint.minKn;
      lastPoint.maxKn = maxKn > lastPoint.maxKn ? maxKn : lastPoint.maxKn;
      return;
    }
    this.lastPoint = { t: pointMs, minKn, maxKn, followsGap: this.followsGap };
    this.points.push(this.lastPoint);
    this.followsGap = false;
  }
}
