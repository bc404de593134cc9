import type { LiveValue } from '../../types/device';
import type { Reading } from '../../types/reading';
import { ForceTrace } from './ForceTrace';
import { getFreshness, STALE_AFTER_MS } from './freshness';

const RATE_WINDOW_MS = 2000;

/** One device's measurements: its last reading, tare, peak, rate and trace. */
export class ForceMeter {
  private lastReading: Reading | null = null;
  private peakKn: number | null = null;
  private isOverloaded = false;
  private isPeakLowerBound = false;
  private readonly trace = new ForceTrace();
  private rateWindowStartMs = 0;
  private rateWindowFrameCount = 0;
  private measuredRateHz: number | null = null;

  constructor(private tareKn: number) {}

  /** Returns the net force. */
  addReading(reading: Reading, isOverloaded: boolean): number {
    const netKn = reading.force - this.tareKn;
    this.countFrame(reading.t);
    this.lastReading = reading;
    this.isOverloaded = isOverloaded;
    this.updatePeak(netKn);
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
    const grossKn = this.getLiveGrossKn(nowMs);
    if (grossKn !== null) {
      this.updatePeak(grossKn - this.tareKn);
    }
  }

  getLiveValue(
    nowMs: number,
    isConnected: boolean,
    isLinkOpen: boolean,
  ): LiveValue {
    const reading = this.lastReading;
    const ageMs = reading && nowMs - reading.t;
    const freshness = isConnected ? getFreshness(ageMs) : 'none';
    return {
      freshness,
      lastValue: reading && reading.force - this.tareKn,
      lastGrossKn: reading && reading.force,
      ageMs,
      peak: this.peakKn,
      isPeakLowerBound: this.isPeakLowerBound,
      isOverloaded: this.isOverloaded && freshness !== 'none',
      batteryPct: reading && reading.battery,
      unit: reading && reading.unit,
      cellZeroKn: reading?.cellZeroKn ?? 0,
      measuredRateHz: freshness === 'live' ? this.measuredRateHz : null,
      isSilent: isLinkOpen && freshness !== 'live',
      trace: this.trace.getBuckets(),
    };
  }

  private updatePeak(netKn: number): void {
    const magnitudeKn = netKn < 0 ? -netKn : netKn;
    if (this.peakKn === null || magnitudeKn > this.peakKn) {
      this.peakKn = magnitudeKn;
    }
    if (this.isOverloaded) {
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
