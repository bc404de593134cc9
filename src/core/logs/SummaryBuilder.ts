import type { BinaryString, FileSystem } from '../../services/FileSystem';
import {
  BEFORE_FIRST_ROW,
  BucketAccumulator,
  getExitForces,
} from './BucketAccumulator';
import { getSummaryPath, type LogPaths } from './logPaths';
import { BUCKET_DURATIONS_MS, encodeRecord } from './summaryFormat';

interface Level {
  readonly bucketMs: number;
  openBucket: BucketAccumulator | null;
  recordCount: number;
  pendingBytes: BinaryString;
}

/** Turns rows into summary records, both while recording and in a rebuild. */
export class SummaryBuilder {
  private readonly levels: Level[] = BUCKET_DURATIONS_MS.map(bucketMs => ({
    bucketMs,
    openBucket: null,
    recordCount: 0,
    pendingBytes: '',
  }));
  private heldForcesKn: number[];
  private finestBucket: BucketAccumulator | null = null;
  private finestBucketEndMs = -Infinity;

  constructor(deviceCount: number) {
    this.heldForcesKn = new Array<number>(deviceCount).fill(BEFORE_FIRST_ROW);
  }

  /** `rowOffset` is the position in the CSV at which the row starts. */
  addRow(
    deviceIndex: number,
    t: number,
    forceKn: number,
    rowOffset: number,
  ): void {
    if (this.finestBucket === null || t >= this.finestBucketEndMs) {
      this.finestBucket = this.advanceBuckets(t, rowOffset);
      this.finestBucketEndMs =
        this.finestBucket.startMs + BUCKET_DURATIONS_MS[0];
    }
    this.finestBucket.addRow(deviceIndex, t, forceKn);
  }

  /** Returns the records completed since the last call, for each level. */
  takeRecords(): BinaryString[] {
    return this.levels.map(level => {
      const bytes = level.pendingBytes;
      level.pendingBytes = '';
      return bytes;
    });
  }

  /** Closes the buckets that end by `t`, opens those that contain it, and returns the finest. */
  private advanceBuckets(t: number, endOffset: number): BucketAccumulator {
    this.levels.forEach((level, levelIndex) => {
      const { openBucket, bucketMs } = level;
      if (openBucket && t >= openBucket.startMs + bucketMs) {
        const bucket = openBucket.finishBucket(openBucket.startMs + bucketMs);
        level.pendingBytes += encodeRecord(
          { ...bucket, endOffset },
          level.recordCount++,
        );
        level.openBucket = null;
        this.heldForcesKn = getExitForces(bucket);
        this.levels[levelIndex + 1]?.openBucket?.addBucket(bucket);
      }
    });
    const [finestBucket] = this.levels.map(
      level =>
        (level.openBucket ??= new BucketAccumulator(
          Math.floor(t / level.bucketMs) * level.bucketMs,
          this.heldForcesKn,
        )),
    );
    return finestBucket;
  }
}

/** `records` comes from `takeRecords`. */
export async function appendSummaryRecords(
  fileSystem: FileSystem,
  paths: LogPaths,
  records: readonly BinaryString[],
): Promise<void> {
  for (const [levelIndex, bytes] of records.entries()) {
    if (bytes !== '') {
      const path = getSummaryPath(paths, BUCKET_DURATIONS_MS[levelIndex]);
      await fileSystem.appendBytes(path, bytes);
    }
  }
}
