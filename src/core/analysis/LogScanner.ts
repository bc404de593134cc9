import type { BinaryString } from '../../services/FileSystem';
import type { TaskOptions, TimeRange } from '../../types/analysis';
import {
  BEFORE_FIRST_ROW,
  getExitForces,
  type Bucket,
} from '../logs/BucketAccumulator';
import { CSV_HEADER } from '../logs/csvFormat';
import type { ByteRange } from '../logs/FileReader';
import type { SummaryRecord } from '../logs/summaryFormat';
import { createProgressReporter } from './createProgressReporter';
import type { CsvFile } from './CsvFile';
import type { SummaryFile } from './SummaryFile';

/** Receives each row of a range once, in time order: by itself, or inside a bucket. */
export interface LogVisitor {
  /** The longest bucket to offer. Zero gives only rows. */
  readonly maxBucketMs?: number;
  /** True asks for the bucket's parts instead. It may be called ahead of earlier rows. */
  shouldSplit?(bucket: Bucket): boolean;
  addBucket?(bucket: Bucket): void;
  /** A gap marker has a force of NaN. */
  addRow(deviceIndex: number, t: number, forceKn: number): void;
}

interface Scan {
  visitor: LogVisitor;
  signal?: AbortSignal;
  reportTime(t: number): void;
}

/** Covers a time range with the coarsest buckets that fit, finer ones at its edges, and CSV rows for the rest. */
export class LogScanner {
  constructor(
    readonly csv: CsvFile,
    /** Finest first. */
    readonly levels: readonly SummaryFile[],
    /** By the CSV's device field. */
    readonly deviceIndexes: ReadonlyMap<BinaryString, number>,
  ) {}

  async scanRange(
    range: TimeRange,
    visitor: LogVisitor,
    options: TaskOptions = {},
  ): Promise<void> {
    const { maxBucketMs = Infinity } = visitor;
    const levels = this.levels.filter(level => level.bucketMs <= maxBucketMs);
    const { startMs, endMs } = range;
    const reportTime = createProgressReporter(options, startMs, endMs);
    const scan = { visitor, signal: options.signal, reportTime };
    await this.scanLevel(levels.length - 1, range, scan);
    reportTime(endMs);
  }

  /** The force that each device holds after the rows before `t`. */
  async readHeldForces(t: number): Promise<number[]> {
    const record = await this.readRecordBefore(t);
    const forcesKn = record
      ? getExitForces(record)
      : [...this.deviceIndexes].map(() => BEFORE_FIRST_ROW);
    await this.scanRange(
      { startMs: record?.endMs ?? 0, endMs: t },
      {
        maxBucketMs: 0,
        addRow: (deviceIndex, _, forceKn) => {
          forcesKn[deviceIndex] = forceKn;
        },
      },
    );
    return forcesKn;
  }

  /** The position of the first row at or after `t`. */
  async findRowOffset(t: number): Promise<number> {
    let offset = this.csv.endOffset;
    const { startOffset } = await this.findBytes({ startMs: t, endMs: t });
    await this.csv.readRows(
      { startOffset, endOffset: offset },
      {
        onRow: (row, rowOffset) => {
          if (row.t >= t) {
            offset = rowOffset;
          }
          return row.t < t;
        },
      },
    );
    return offset;
  }

  /** The part of the CSV that has the rows of `range`, and at most one more bucket on each side. */
  async findBytes({ startMs, endMs }: TimeRange): Promise<ByteRange> {
    const [finest] = this.levels;
    const previous = await this.readRecordBefore(startMs);
    const lastIndex = await finest.countRecordsBefore(endMs - 1);
    const last =
      lastIndex < finest.recordCount
        ? await finest.readRecord(lastIndex)
        : this.csv;
    return {
      startOffset: previous?.endOffset ?? CSV_HEADER.length,
      endOffset: last.endOffset,
    };
  }

  private async readRecordBefore(t: number): Promise<SummaryRecord | null> {
    const [finest] = this.levels;
    const recordCount = await finest.countRecordsBefore(t);
    return recordCount > 0 ? finest.readRecord(recordCount - 1) : null;
  }

  private async scanLevel(
    levelIndex: number,
    range: TimeRange,
    scan: Scan,
  ): Promise<void> {
    if (range.startMs >= range.endMs) {
      return;
    }
    if (levelIndex < 0) {
      return this.scanRows(range, scan);
    }
    const level = this.levels[levelIndex];
    const { bucketMs } = level;
    const innerStartMs = Math.ceil(range.startMs / bucketMs) * bucketMs;
    const endIndex = await level.countRecordsBefore(range.endMs);
    let index = await level.countRecordsBefore(innerStartMs);
    // Consecutive split buckets are read together, from `visitedMs` on.
    let visitedMs = range.startMs;
    let hasSkippedRows = innerStartMs > range.startMs;
    while (index < endIndex) {
      const buckets = await level.readRecords(index, endIndex, scan.signal);
      for (const bucket of buckets) {
        if (scan.visitor.shouldSplit?.(bucket)) {
          hasSkippedRows = true;
          continue;
        }
        if (hasSkippedRows) {
          const skipped = { startMs: visitedMs, endMs: bucket.startMs };
          await this.scanLevel(levelIndex - 1, skipped, scan);
          hasSkippedRows = false;
        }
        scan.visitor.addBucket?.(bucket);
        visitedMs = bucket.endMs;
      }
      index += buckets.length;
      scan.reportTime(visitedMs);
    }
    const rest = { startMs: visitedMs, endMs: range.endMs };
    await this.scanLevel(levelIndex - 1, rest, scan);
  }

  private async scanRows(range: TimeRange, scan: Scan): Promise<void> {
    const { startMs, endMs } = range;
    const { visitor, signal } = scan;
    const { deviceIndexes } = this;
    let visitedMs = startMs;
    await this.csv.readRows(await this.findBytes(range), {
      signal,
      onRow: ({ t, deviceField, forceKn }) => {
        const deviceIndex = deviceIndexes.get(deviceField);
        if (t >= startMs && t < endMs && deviceIndex !== undefined) {
          visitor.addRow(deviceIndex, t, forceKn);
          visitedMs = t;
        }
        return t < endMs;
      },
      onBlock: () => scan.reportTime(visitedMs),
    });
  }
}
