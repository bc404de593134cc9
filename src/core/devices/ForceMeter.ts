import type { LiveValue } from '../../types/device';
import { FLAG_OVERLOAD, type Reading } from '../../types/reading';
import { ForceTrace } from './ForceTrace';
import { getFreshness, STALE_AFTER_MS } from './freshness';

const RATE_WINDOW_MS = 2000;

/** One device's measurements: its last reading, tare, peak, rate and trace. */
export class ForceMeter {
  lastReading: Reading | null = null;
  private peakKn: number | null = null;
  private isPeakLowerBound = false;
  private readonly trace = new ForceTrace();
  private rateWindowStartMs = 0;
  private rateWindowFrameCount = 0;
  private measuredRateHz: number | null = null;

  constructor(private tareKn: number) {}

  /** Returns the net force. */
  addReading(reading: Reading): number {
    const netKn = reading.force - this.tareKn;
    this.countFrame(reading.t);
    this.lastReading = reading;
    this.updatePeak(reading);
    this.trace.addForce(reading.t, netKn);
    return netKn;
  }

  /** Returns the gross force, or null unless it is live. */
  getLiveGrossKn(nowMs: number): number | null {
    const reading = this.lastReading;
    return reading && getFreshness(nowMs - reading.t) === 'live'
      ? reading.force
      : null;
  }

  setTare(tareKn: number, nowMs: number): void {
    this.trace.shiftForces(this.tareKn - tareKn);
    this.tareKn = tareKn;
    this.resetPeak(nowMs);
  }

  /** Restarts the peak from the live value, or from the next frame when there is none. */
  resetPeak(nowMs: number): void {
    this.peakKn = null;
    this.isPeakLowerBound = false;
    if (this.lastReading && this.getLiveGrossKn(nowMs) !== null) {
      this.updatePeak(this.lastReading);
    }
  }

  getLiveValue(nowMs: number): Omit<LiveValue, 'isSilent'> {
    const reading = this.lastReading;
    const ageMs = reading && nowMs - reading.t;
    const freshness = getFreshness(ageMs);
    return {
      freshness,
      lastValue: reading && reading.force - this.tareKn,
      lastGrossKn: reading && reading.force,
      ageMs,
      peak: this.peakKn,
      isPeakLowerBound: this.isPeakLowerBound,
      isOverloaded:
        reading !== null && freshness !== 'none' && isOverloaded(reading),
      batteryPct: reading && reading.battery,
      unit: reading && reading.unit,
      cellZeroKn: reading?.cellZeroKn ?? 0,
      measuredRateHz: freshness === 'live' ? this.measuredRateHz : null,
      trace: this.trace.getBuckets(),
    };
  }

  private updatePeak(reading: Reading): void {
    const magnitudeKn = Math.abs(reading.force - this.tareKn);
    if (this.peakKn === null || magnitudeKn > this.peakKn) {
      this.peakKn = magnitudeKn;
    }
    if (isOverloaded(reading)) {
      this.isPeakLowerBound = true;
    }
  }

  private countFrame(t: number): void {
    this.rateWindowFrameCount++;
    const windowMs = t - this.rateWindowStartMs;
    const followsGap =
      this.lastReading === null || t - this.lastReading.t > STALE_AFTER_MS;
    if (followsGap || windowMs >= RATE_WINDOW_MS) {
      this.measuredRateHz = followsGap
        ? null
        : (this.rateWindowFrameCount * 1000) / windowMs;
      this.rateWindowStartMs = t;
      this.rateWindowFrameCount = 0;
    }
  }
}

export function isOverloaded(reading: Reading): boolean {
  return (reading.flags & FLAG_OVERLOAD) !== 0;
}
