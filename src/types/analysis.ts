import type { LogSession, LogThreshold } from './log';

/** In the log's time. Includes `startMs` and excludes `endMs`. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface TaskOptions {
  /** Aborting rejects the task with a FileTaskError of code `canceled`. */
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1, at most once for each percent. */
  onProgress?(fraction: number): void;
}

/** One sample, or the extremes of the samples from `t` to `t + columnMs`. */
export interface ChartPoint {
  t: number;
  minKn: number;
  maxKn: number;
  /** True when no line may join this point to the previous one. */
  followsGap: boolean;
}

export interface ChartSeries {
  deviceId: string;
  /** In time order. An empty column has no point. The outer points can lie outside the requested range. */
  points: ChartPoint[];
  /** Exact for samples, and accurate to one column otherwise. */
  gaps: TimeRange[];
}

export interface ChartData {
  /** Zero when the points are single samples. */
  columnMs: number;
  /** In the order of the session's devices. */
  series: ChartSeries[];
}

export interface LogSample {
  deviceId: string;
  t: number;
  forceKn: number;
}

/** A sample's force holds until its device's next row, which is a sample or a gap marker. */
export interface DeviceStatistics {
  deviceId: string;
  sampleCount: number;
  /** Null when the range has no sample. */
  minKn: number | null;
  maxKn: number | null;
  /** Time-weighted, without gaps. */
  meanKn: number | null;
  /** The share of the range outside gaps, from 0 to 1. */
  coverage: number;
}

export interface DeviceThreshold extends LogThreshold {
  deviceId: string;
}

export interface ThresholdTime {
  deviceId: string;
  /** The time strictly past the threshold in its direction, without gaps. */
  totalMs: number;
  /** The longest continuous part of `totalMs`. A gap ends a run. */
  longestRunMs: number;
}

/**
 * A log as it was when opened; open an active log again to see its newer rows.
 * It needs no closing. Methods reject only with a FileTaskError.
 */
export interface OpenLog {
  readonly session: LogSession;
  /** The whole log. At least 1 ms long. */
  readonly range: TimeRange;
  /** True when the log has no row. */
  readonly isEmpty: boolean;
  /** Gives about `columnCount` columns at most, or single samples when there are few enough. */
  readChart(
    range: TimeRange,
    columnCount: number,
    options?: TaskOptions,
  ): Promise<ChartData>;
  /** In the order of the session's devices. */
  readStatistics(
    range: TimeRange,
    options?: TaskOptions,
  ): Promise<DeviceStatistics[]>;
  /** In the order of `thresholds`. Slow when a force stays near its threshold. */
  measureThresholds(
    range: TimeRange,
    thresholds: readonly DeviceThreshold[],
    options?: TaskOptions,
  ): Promise<ThresholdTime[]>;
  /** The sample nearest to `t` of each device that is not in a gap at `t`. */
  readSamplesAt(t: number): Promise<LogSample[]>;
  /** The first sample of largest magnitude among `deviceIds`, which defaults to all devices. */
  findPeak(
    range: TimeRange,
    deviceIds?: readonly string[],
  ): Promise<LogSample | null>;
  /** The rows that a CSV of `range` has, its header and gap markers included. */
  countCsvRows(range: TimeRange): Promise<number>;
}
