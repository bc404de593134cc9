import type {
  ProofCriteria,
  ProofMeasurements,
  ProofProgress,
} from '../../types/proofTest';
import type { Sample } from '../../types/reading';
import { GAP_AFTER_MS } from '../logs/DeviceChannel';
import { FORCE_TOLERANCE_KN, getBandMinKn } from './criteria';

type Frame = Pick<Sample, 't' | 'netKn' | 'grossKn' | 'isOverloaded'>;

interface OpenHold {
  startMs: number;
  durationMs: number;
  lowestKn: number;
}

/**
 * Measures one test from every frame. Times are monotonic. Only a frame
 * extends a hold; the passing of time can only end it.
 */
export class HoldEvaluator {
  readonly measurements: ProofMeasurements = {
    phase: 'loading',
    holdCount: 0,
    hasDropped: false,
    hold: null,
    lowestKn: null,
    peakKn: null,
    peakGrossKn: null,
    hasExceededMaximum: false,
    hasOverloaded: false,
    gapCount: 0,
  };

  private readonly bandMinKn: number;
  private openHold: OpenHold | null = null;
  private lastFrameMs: number;
  private isInGap = false;

  constructor(
    private readonly criteria: ProofCriteria,
    readonly startMs: number,
  ) {
    this.bandMinKn = getBandMinKn(criteria);
    this.lastFrameMs = startMs;
  }

  /** A copy, which later frames do not change. */
  getProgress(): ProofProgress {
    return { ...this.measurements, heldMs: this.openHold?.durationMs ?? 0 };
  }

  /** `nowMs` is the frame's arrival time, which follows `frame.t` for a batch. */
  addFrame(frame: Frame, nowMs: number): void {
    this.advanceTo(nowMs);
    this.checkLimits(frame);
    // The first batch can hold frames from before the start.
    const t = Math.max(frame.t, this.startMs);
    this.lastFrameMs = t;
    // The log may have marked a gap over a frame that arrives this late.
    if (nowMs - t > GAP_AFTER_MS) {
      return;
    }
    this.isInGap = false;
    if (this.openHold) {
      this.continueHold(this.openHold, t - this.startMs, frame.netKn);
    } else if (
      this.measurements.phase !== 'complete' &&
      frame.netKn >= this.criteria.targetKn - FORCE_TOLERANCE_KN
    ) {
      this.startHold(t - this.startMs, frame.netKn);
    }
  }

  /** Detects a gap. */
  advanceTo(nowMs: number): void {
    if (!this.isInGap && nowMs - this.lastFrameMs > GAP_AFTER_MS) {
      this.isInGap = true;
      this.measurements.gapCount++;
      this.endHold('gap');
    }
  }

  private checkLimits({ netKn, grossKn, isOverloaded }: Frame): void {
    const { measurements } = this;
    const { maximumKn } = this.criteria;
    measurements.peakKn = Math.max(measurements.peakKn ?? 0, Math.abs(netKn));
    measurements.peakGrossKn = Math.max(
      measurements.peakGrossKn ?? 0,
      Math.abs(grossKn),
    );
    measurements.hasOverloaded ||= isOverloaded;
    measurements.hasExceededMaximum ||=
      maximumKn !== null && Math.abs(grossKn) > maximumKn + FORCE_TOLERANCE_KN;
  }

  private startHold(elapsedMs: number, netKn: number): void {
    this.openHold = { startMs: elapsedMs, durationMs: 0, lowestKn: netKn };
    this.measurements.phase = 'holding';
    this.measurements.holdCount++;
    this.continueHold(this.openHold, elapsedMs, netKn);
  }

  private continueHold(hold: OpenHold, elapsedMs: number, netKn: number): void {
    const { measurements } = this;
    // After the hold time, a falling force is the release of the load.
    if (measurements.phase === 'holding') {
      hold.lowestKn = Math.min(hold.lowestKn, netKn);
      measurements.lowestKn = Math.min(measurements.lowestKn ?? netKn, netKn);
    }
    if (netKn < this.bandMinKn - FORCE_TOLERANCE_KN) {
      this.endHold('dropped');
      return;
    }
    const { startMs } = hold;
    const durationMs = elapsedMs - startMs;
    hold.durationMs = durationMs;
    if (durationMs > (measurements.hold?.durationMs ?? -1)) {
      measurements.hold = { startMs, durationMs };
    }
    if (durationMs >= this.criteria.holdMs) {
      measurements.phase = 'complete';
      measurements.lowestKn = hold.lowestKn;
    }
  }

  private endHold(cause: 'dropped' | 'gap'): void {
    this.openHold = null;
    if (this.measurements.phase === 'holding') {
      this.measurements.phase = cause;
      this.measurements.hasDropped ||= cause === 'dropped';
    }
  }
}
