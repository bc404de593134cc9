import { STALE_AFTER_MS } from '../devices/freshness';

/** A longer time without frames is a gap. */
export const GAP_AFTER_MS = STALE_AFTER_MS;

interface ChannelOptions {
  startMs: number;
  /** Null logs every frame. */
  sampleRateHz: number | null;
  /** Called with a null `endMs` when a gap starts, and again when it ends. */
  onGap(startMs: number, endMs: number | null): void;
}

/** Turns one device's frames into rows, and buffers them until they are written. Times are the log's. */
export class DeviceChannel {
  /** The buffered rows, in time order. A gap marker has a force of NaN. */
  times: number[] = [];
  forcesKn: number[] = [];
  isDecimated = false;

  private readonly sampleRateHz: number;
  private lastFrameMs: number;
  private earliestRowMs: number;
  private gapStartMs: number | null = null;
  private intervalEndMs = -Infinity;
  /** The frame of largest magnitude in the open interval. */
  private candidateMs: number | null = null;
  private candidateKn = 0;

  constructor(private readonly options: ChannelOptions) {
    this.sampleRateHz = options.sampleRateHz ?? Infinity;
    this.lastFrameMs = options.startMs;
    this.earliestRowMs = options.startMs;
  }

  addFrame(t: number, forceKn: number, nominalRateHz: number): void {
    if (t - this.lastFrameMs > GAP_AFTER_MS || this.gapStartMs !== null) {
      this.endGap(t);
    }
    this.lastFrameMs = t;
    if (nominalRateHz > this.sampleRateHz) {
      this.decimateFrame(t, forceKn);
      return;
    }
    if (this.candidateMs !== null) {
      this.closeInterval();
    }
    this.addRow(t, forceKn);
  }

  /** Adds the rows that the passing of time makes final. */
  advanceTo(nowMs: number, watermarkMs: number): void {
    if (nowMs - this.lastFrameMs > GAP_AFTER_MS) {
      this.startGap();
    } else if (this.candidateMs !== null && this.candidateMs < watermarkMs) {
      this.closeInterval();
    }
  }

  /** The time that a gap marker would get, or Infinity in a gap. */
  getNextRowMs(): number {
    return this.gapStartMs === null ? this.lastFrameMs + 1 : Infinity;
  }

  closeInterval(): void {
    if (this.candidateMs !== null) {
      this.addRow(this.candidateMs, this.candidateKn);
      this.candidateMs = null;
    }
  }

  /** Drops the oldest `rowCount` rows. A later row is clamped to `watermarkMs`. */
  removeRows(rowCount: number, watermarkMs: number): void {
    this.times = this.times.slice(rowCount);
    this.forcesKn = this.forcesKn.slice(rowCount);
    this.earliestRowMs = Math.max(this.earliestRowMs, watermarkMs);
  }

  /** Repeats the marker of a gap that started before `startMs`, for a new file that starts then. */
  repeatGapMarker(startMs: number): void {
    this.times.unshift(startMs);
    this.forcesKn.unshift(NaN);
    this.options.onGap(startMs, null);
  }

  private decimateFrame(t: number, forceKn: number): void {
    if (t >= this.intervalEndMs) {
      const { startMs } = this.options;
      const intervalMs = 1000 / this.sampleRateHz;
      this.closeInterval();
      this.isDecimated = true;
      this.intervalEndMs =
        startMs + (Math.floor((t - startMs) / intervalMs) + 1) * intervalMs;
    }
    if (
      this.candidateMs === null ||
      Math.abs(forceKn) > Math.abs(this.candidateKn)
    ) {
      this.candidateMs = t;
      this.candidateKn = forceKn;
    }
  }

  /** Returns the time of the gap's marker. */
  private startGap(): number {
    if (this.gapStartMs === null) {
      this.closeInterval();
      this.addRow(this.lastFrameMs + 1, NaN);
      this.gapStartMs = this.earliestRowMs;
      this.options.onGap(this.gapStartMs, null);
    }
    return this.gapStartMs;
  }

  private endGap(t: number): void {
    const startMs = this.startGap();
    this.gapStartMs = null;
    this.options.onGap(startMs, Math.max(t, this.earliestRowMs));
  }

  private addRow(t: number, forceKn: number): void {
    if (t > this.earliestRowMs) {
      this.earliestRowMs = t;
    }
    // On Hermes, this is faster than `push`.
    const rowIndex = this.times.length;
    this.times[rowIndex] = this.earliestRowMs;
    this.forcesKn[rowIndex] = forceKn;
  }
}
