import type {
  DeviceStatistics,
  TaskOptions,
  TimeRange,
} from '../../types/analysis';
import {
  BucketAccumulator,
  type Bucket,
  type DeviceSummary,
} from '../logs/BucketAccumulator';
import type { LogScanner } from './LogScanner';

export async function summarizeRange(
  scanner: LogScanner,
  range: TimeRange,
  options?: TaskOptions,
): Promise<Bucket> {
  const heldForcesKn = await scanner.readHeldForces(range.startMs);
  const accumulator = new BucketAccumulator(range.startMs, heldForcesKn);
  await scanner.scanRange(range, accumulator, options);
  return accumulator.finishBucket(range.endMs);
}

export function computeStatistics(
  deviceId: string,
  summary: DeviceSummary,
  { startMs, endMs }: TimeRange,
): DeviceStatistics {
  const { sampleCount, minKn, maxKn, sumKnMs, durationMs, gapMs } = summary;
  const hasSamples = sampleCount > 0;
  return {
    deviceId,
    sampleCount,
    minKn: hasSamples ? minKn : null,
    maxKn: hasSamples ? maxKn : null,
    meanKn: durationMs > 0 ? sumKnMs / durationMs : null,
    coverage: hasSamples || durationMs > 0 ? 1 - gapMs / (endMs - startMs) : 0,
  };
}
