import type {
  ChartData,
  DeviceStatistics,
  DeviceThreshold,
  LogSample,
  OpenLog,
  TaskOptions,
  ThresholdTime,
  TimeRange,
} from '../../types/analysis';
import type { LogSession } from '../../types/log';
import type { ByteRange } from '../logs/FileReader';
import { runFileTask } from '../logs/FileTaskError';
import { DamagedSummaryError } from '../logs/summaryFormat';
import { readChartData } from './chartData';
import type { CsvFile } from './CsvFile';
import type { LogScanner } from './LogScanner';
import {
  findNearestSamples,
  findPeakSample,
  type IndexedSample,
} from './samples';
import { computeStatistics, summarizeRange } from './statistics';
import { measureThresholdTimes } from './thresholdTimes';

/** Answers queries on one log. A query that meets a damaged summary has it repaired, and runs again. */
export class LogReader implements OpenLog {
  readonly range: TimeRange;
  readonly isEmpty: boolean;
  readonly csv: CsvFile;
  private readonly deviceIds: readonly string[];

  constructor(
    readonly session: LogSession,
    private scanner: LogScanner,
    private readonly repairSummaries: () => Promise<LogScanner>,
  ) {
    const { csv } = scanner;
    const startMs = session.startedAt;
    // The stored end would extend the last force over rows that a truncated file has lost.
    const storedEndMs =
      csv.endOffset === session.byteLength ? session.endedAt : null;
    const rowsEndMs = (csv.lastRowMs ?? startMs) + 1;
    this.range = { startMs, endMs: Math.max(rowsEndMs, storedEndMs ?? 0) };
    this.isEmpty = csv.lastRowMs === null;
    this.csv = csv;
    this.deviceIds = session.devices.map(device => device.id);
  }

  readChart(
    range: TimeRange,
    columnCount: number,
    options?: TaskOptions,
  ): Promise<ChartData> {
    return this.runQuery(scanner =>
      readChartData(scanner, {
        ...options,
        range: this.clampRange(range),
        bounds: this.range,
        columnCount,
        deviceIds: this.deviceIds,
      }),
    );
  }

  async readStatistics(
    range: TimeRange,
    options?: TaskOptions,
  ): Promise<DeviceStatistics[]> {
    const bucket = await this.runQuery(scanner =>
      summarizeRange(scanner, this.clampRange(range), options),
    );
    return bucket.devices.map((summary, index) =>
      computeStatistics(this.deviceIds[index], summary, bucket),
    );
  }

  measureThresholds(
    range: TimeRange,
    thresholds: readonly DeviceThreshold[],
    options?: TaskOptions,
  ): Promise<ThresholdTime[]> {
    const indexedThresholds = thresholds.map(threshold => ({
      ...threshold,
      deviceIndex: this.deviceIds.indexOf(threshold.deviceId),
    }));
    return this.runQuery(scanner =>
      measureThresholdTimes(
        scanner,
        this.clampRange(range),
        indexedThresholds,
        options,
      ),
    );
  }

  async readSamplesAt(t: number): Promise<LogSample[]> {
    const samples = await this.runQuery(scanner =>
      findNearestSamples(scanner, Math.round(t)),
    );
    return samples.map(sample => this.toLogSample(sample));
  }

  async findPeak(
    range: TimeRange,
    deviceIds = this.deviceIds,
  ): Promise<LogSample | null> {
    const deviceIndexes = deviceIds.map(id => this.deviceIds.indexOf(id));
    const sample = await this.runQuery(scanner =>
      findPeakSample(scanner, this.clampRange(range), deviceIndexes),
    );
    return sample && this.toLogSample(sample);
  }

  async countCsvRows(range: TimeRange): Promise<number> {
    const { rowCount } = await this.runQuery(scanner =>
      summarizeRange(scanner, this.clampRange(range)),
    );
    return rowCount + 1;
  }

  /** The exact part of the CSV that has the rows of `range`. */
  findRowBytes(range: TimeRange): Promise<ByteRange> {
    const { startMs, endMs } = this.clampRange(range);
    return this.runQuery(async scanner => ({
      startOffset: await scanner.findRowOffset(startMs),
      endOffset: await scanner.findRowOffset(endMs),
    }));
  }

  getSummaryByteLength(): number {
    const { levels } = this.scanner;
    return levels.reduce((sum, level) => sum + level.getByteLength(), 0);
  }

  /** Row times are integers, so rounding both ends up keeps the same rows. */
  private clampRange(range: TimeRange): TimeRange {
    const clampTime = (t: number, minMs: number): number =>
      Math.min(Math.max(Math.ceil(t), minMs), this.range.endMs);
    const startMs = clampTime(range.startMs, this.range.startMs);
    return { startMs, endMs: clampTime(range.endMs, startMs) };
  }

  private toLogSample({ deviceIndex, t, forceKn }: IndexedSample): LogSample {
    return { deviceId: this.deviceIds[deviceIndex], t, forceKn };
  }

  private runQuery<Result>(
    query: (scanner: LogScanner) => Promise<Result>,
  ): Promise<Result> {
    return runFileTask('readError', async () => {
      const { scanner } = this;
      try {
        return await query(scanner);
      } catch (error) {
        if (!(error instanceof DamagedSummaryError)) {
          throw error;
        }
        if (scanner === this.scanner) {
          this.scanner = await this.repairSummaries();
        }
        return query(this.scanner);
      }
    });
  }
}
