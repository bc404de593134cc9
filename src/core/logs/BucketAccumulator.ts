/** The held force of a device that has had no row yet. In a gap, the held force is NaN. */
export const BEFORE_FIRST_ROW = Infinity;

/** One device in one interval. A sample's force is held until the device's next row. */
export interface DeviceSummary {
  /** The force held at the start of the interval. */
  entryKn: number;
  /** The force held at its end. */
  exitKn: number;
  sampleCount: number;
  /** Infinity without a sample. */
  minKn: number;
  /** Negative infinity without a sample. */
  maxKn: number;
  /** The integral of the held force over `durationMs`. */
  sumKnMs: number;
  /** The time during which a force was held. */
  durationMs: number;
  gapMs: number;
}

export interface Bucket {
  startMs: number;
  endMs: number;
  /** Samples and gap markers. */
  rowCount: number;
  devices: DeviceSummary[];
}

/** Sums rows and smaller buckets, given in time order, into one bucket. */
export class BucketAccumulator {
  private readonly devices: DeviceSummary[];
  private readonly heldSinceMs: number[];
  private rowCount = 0;

  constructor(
    readonly startMs: number,
    heldForcesKn: readonly number[],
  ) {
    this.heldSinceMs = heldForcesKn.map(() => startMs);
    this.devices = heldForcesKn.map(heldKn => ({
      entryKn: heldKn,
      exitKn: heldKn,
      sampleCount: 0,
      minKn: Infinity,
      maxKn: -Infinity,
      sumKnMs: 0,
      durationMs: 0,
      gapMs: 0,
    }));
  }

  addRow(deviceIndex: number, t: number, forceKn: number): void {
    const device = this.holdUntil(deviceIndex, t);
    device.exitKn = forceKn;
    this.rowCount++;
    if (!Number.isNaN(forceKn)) {
      device.sampleCount++;
      if (forceKn < device.minKn) {
        device.minKn = forceKn;
      }
      if (forceKn > device.maxKn) {
        device.maxKn = forceKn;
      }
    }
  }

  addBucket(bucket: Bucket): void {
    this.rowCount += bucket.rowCount;
    bucket.devices.forEach((part, deviceIndex) => {
      const device = this.holdUntil(deviceIndex, bucket.startMs);
      this.heldSinceMs[deviceIndex] = bucket.endMs;
      device.exitKn = part.exitKn;
      device.sampleCount += part.sampleCount;
      device.minKn = Math.min(device.minKn, part.minKn);
      device.maxKn = Math.max(device.maxKn, part.maxKn);
      device.sumKnMs += part.sumKnMs;
      device.durationMs += part.durationMs;
      device.gapMs += part.gapMs;
    });
  }

  /** Nothing may be added afterward. */
  finishBucket(endMs: number): Bucket {
    const { startMs, rowCount, devices } = this;
    devices.forEach((_, deviceIndex) => this.holdUntil(deviceIndex, endMs));
    return { startMs, endMs, rowCount, devices };
  }

  private holdUntil(deviceIndex: number, t: number): DeviceSummary {
    const device = this.devices[deviceIndex];
    const heldMs = t - this.heldSinceMs[deviceIndex];
    const heldKn = device.exitKn;
    this.heldSinceMs[deviceIndex] = t;
    // False for NaN too.
    if (heldKn < BEFORE_FIRST_ROW) {
      device.sumKnMs += heldKn * heldMs;
      device.durationMs += heldMs;
    } else if (heldKn !== BEFORE_FIRST_ROW) {
      device.gapMs += heldMs;
    }
    return device;
  }
}

export function getExitForces(bucket: Bucket): number[] {
  return bucket.devices.map(device => device.exitKn);
}

/** The largest magnitude among the samples, or negative infinity without one. */
export function getPeakKn({ minKn, maxKn }: DeviceSummary): number {
  return Math.max(-minKn, maxKn);
}
