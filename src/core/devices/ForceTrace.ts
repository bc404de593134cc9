import type { TraceBucket } from '../../types/device';

export const TRACE_DURATION_MS = 30_000;
const BUCKET_DURATION_MS = 100;
/** Old buckets are dropped in bulk, because `shift` is slow on Hermes. */
const TRIM_INTERVAL_MS = 2000;

/** The recent extremes of a force, for sparklines and the live chart. Its size is bounded. */
export class ForceTrace {
  private closedBuckets: TraceBucket[] = [];
  private openBucket: TraceBucket | null = null;

  addForce(t: number, forceKn: number): void {
    const bucket = this.openBucket;
    if (bucket === null || t >= bucket.t + BUCKET_DURATION_MS) {
      this.startBucket(t, forceKn);
    } else if (forceKn > bucket.maxKn) {
      bucket.maxKn = forceKn;
    } else if (forceKn < bucket.minKn) {
      bucket.minKn = forceKn;
    }
  }

  shiftForces(offsetKn: number): void {
    const shiftBucket = ({ t, minKn, maxKn }: TraceBucket): TraceBucket => ({
      t,
      minKn: minKn + offsetKn,
      maxKn: maxKn + offsetKn,
    });
    this.closedBuckets = this.closedBuckets.map(shiftBucket);
    this.openBucket = this.openBucket && shiftBucket(this.openBucket);
  }

  /** Returns a snapshot that later forces do not change. */
  getBuckets(): TraceBucket[] {
    return this.openBucket
      ? this.closedBuckets.concat({ ...this.openBucket })
      : [];
  }

  private startBucket(t: number, forceKn: number): void {
    const buckets = this.closedBuckets;
    if (this.openBucket) {
      buckets.push(this.openBucket);
    }
    const startMs = t - TRACE_DURATION_MS;
    if (buckets.length > 0 && buckets[0].t < startMs - TRIM_INTERVAL_MS) {
      this.closedBuckets = buckets.filter(bucket => bucket.t >= startMs);
    }
    this.openBucket = {
      t: Math.floor(t / BUCKET_DURATION_MS) * BUCKET_DURATION_MS,
      minKn: forceKn,
      maxKn: forceKn,
    };
  }
}
