import type {
  TaskOptions,
  ThresholdTime,
  TimeRange,
} from '../../types/analysis';
import type { LogThreshold } from '../../types/log';
import { BEFORE_FIRST_ROW, type Bucket } from '../logs/BucketAccumulator';
import type { LogScanner } from './LogScanner';

interface IndexedThreshold extends LogThreshold {
  deviceId: string;
  deviceIndex: number;
}

/** Times one device's runs past one threshold. */
class RunTimer {
  totalMs = 0;
  longestRunMs = 0;
  private runMs = 0;
  private isHeldPast: boolean;

  constructor(
    readonly threshold: IndexedThreshold,
    private heldSinceMs: number,
    heldKn: number,
  ) {
    this.isHeldPast = this.isPast(heldKn);
  }

  addRow(t: number, forceKn: number): void {
    this.holdUntil(t);
    this.isHeldPast = this.isPast(forceKn);
    if (!this.isHeldPast && !Number.isNaN(forceKn)) {
      this.runMs = 0;
    }
  }

  /** True when only some of the bucket is past the threshold. */
  isStraddledBy({ devices, startMs, endMs }: Bucket): boolean {
    const { entryKn, minKn, maxKn, sampleCount, durationMs } =
      devices[this.threshold.deviceIndex];
    const forcesKn = sampleCount > 0 ? [entryKn, minKn, maxKn] : [entryKn];
    const pastCount = forcesKn.filter(forceKn => this.isPast(forceKn)).length;
    return (
      pastCount > 0 &&
      (pastCount < forcesKn.length || durationMs < endMs - startMs)
    );
  }

  holdUntil(t: number): void {
    const heldMs = t - this.heldSinceMs;
    this.heldSinceMs = t;
    if (this.isHeldPast) {
      this.totalMs += heldMs;
      this.runMs += heldMs;
      if (this.runMs > this.longestRunMs) {
        this.longestRunMs = this.runMs;
      }
    } else if (heldMs > 0) {
      this.runMs = 0;
    }
  }

  private isPast(forceKn: number): boolean {
    const { direction, thresholdKn } = this.threshold;
    return direction === 'above'
      ? forceKn > thresholdKn && forceKn !== BEFORE_FIRST_ROW
      : forceKn < thresholdKn;
  }
}

/** Reads rows only where a bucket straddles a threshold. Any other bucket leaves each timer's state as it is. */
export async function measureThresholdTimes(
  scanner: LogScanner,
  range: TimeRange,
  thresholds: readonly IndexedThreshold[],
  options?: TaskOptions,
): Promise<ThresholdTime[]> {
  const heldForcesKn = await scanner.readHeldForces(range.startMs);
  const timers = thresholds.map(
    threshold =>
      new RunTimer(
        threshold,
        range.startMs,
        heldForcesKn[threshold.deviceIndex],
      ),
  );
  const timersByDevice = heldForcesKn.map((_, deviceIndex) =>
    timers.filter(timer => timer.threshold.deviceIndex === deviceIndex),
  );
  await scanner.scanRange(
    range,
    {
      shouldSplit: bucket => timers.some(timer => timer.isStraddledBy(bucket)),
      addRow(deviceIndex, t, forceKn) {
        const deviceTimers = timersByDevice[deviceIndex];
        for (let index = 0; index < deviceTimers.length; index++) {
          deviceTimers[index].addRow(t, forceKn);
        }
      },
    },
    options,
  );
  return timers.map(timer => {
    timer.holdUntil(range.endMs);
    const { totalMs, longestRunMs } = timer;
    return { deviceId: timer.threshold.deviceId, totalMs, longestRunMs };
  });
}
