import type { TimeRange } from '../../types/analysis';
import { getPeakKn } from '../logs/BucketAccumulator';
import type { LogScanner } from './LogScanner';

/** Outside gaps. At 1 Hz, two rows can come from the opposite ends of their intervals. */
export const MAX_ROW_SPACING_MS = 2000;

export interface IndexedSample {
  deviceIndex: number;
  t: number;
  forceKn: number;
}

export async function findNearestSamples(
  scanner: LogScanner,
  cursorMs: number,
): Promise<IndexedSample[]> {
  const heldForcesKn = await scanner.readHeldForces(cursorMs + 1);
  const samples: (IndexedSample | null)[] = heldForcesKn.map(() => null);
  await scanner.scanRange(
    {
      startMs: cursorMs - MAX_ROW_SPACING_MS,
      endMs: cursorMs + MAX_ROW_SPACING_MS,
    },
    {
      maxBucketMs: 0,
      addRow(deviceIndex, t, forceKn) {
        const nearestMs = samples[deviceIndex]?.t ?? Infinity;
        const isNearer =
          Math.abs(t - cursorMs) < Math.abs(nearestMs - cursorMs);
        if (isNearer && !Number.isNaN(forceKn)) {
          samples[deviceIndex] = { deviceIndex, t, forceKn };
        }
      },
    },
  );
  return samples
    .filter(sample => sample !== null)
    .filter(({ deviceIndex }) => !Number.isNaN(heldForcesKn[deviceIndex]));
}

/** Finds the first bucket or row with the largest magnitude, and then searches inside that bucket. */
export async function findPeakSample(
  scanner: LogScanner,
  range: TimeRange,
  deviceIndexes: readonly number[],
  maxBucketMs = Infinity,
): Promise<IndexedSample | null> {
  let peakKn = -Infinity;
  const peak: { sample?: IndexedSample; bucket?: TimeRange } = {};
  await scanner.scanRange(range, {
    maxBucketMs,
    addBucket(bucket) {
      for (const deviceIndex of deviceIndexes) {
        if (getPeakKn(bucket.devices[deviceIndex]) > peakKn) {
          peakKn = getPeakKn(bucket.devices[deviceIndex]);
          peak.bucket = bucket;
        }
      }
    },
    addRow(deviceIndex, t, forceKn) {
      if (Math.abs(forceKn) > peakKn && deviceIndexes.includes(deviceIndex)) {
        peakKn = Math.abs(forceKn);
        peak.sample = { deviceIndex, t, forceKn };
        peak.bucket = undefined;
      }
    },
  });
  const { bucket, sample = null } = peak;
  if (!bucket) {
    return sample;
  }
  const finerThanMs = bucket.endMs - bucket.startMs - 1;
  return findPeakSample(scanner, bucket, deviceIndexes, finerThanMs);
}
