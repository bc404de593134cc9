import type {
  ChartData,
  ChartPoint,
  TaskOptions,
  TimeRange,
} from '../../types/analysis';
import { BUCKET_DURATIONS_MS } from '../logs/summaryFormat';
import type { LogScanner } from './LogScanner';
import { MAX_ROW_SPACING_MS } from './samples';
import { SeriesBuilder } from './SeriesBuilder';
import { summarizeRange } from './statistics';

// These two limits keep one chart under 2 MB of reads.
const MAX_ROW_BYTE_LENGTH = 1_200_000;
const MAX_COLUMN_COUNT = 700;
/** A column draws two values, so this many samples cost no more. */
const MAX_SAMPLES_PER_COLUMN = 2;

interface ChartRequest extends TaskOptions {
  range: TimeRange;
  /** The whole log. */
  bounds: TimeRange;
  columnCount: number;
  deviceIds: readonly string[];
}

interface Resolution {
  /** Zero for single samples. */
  columnMs: number;
  /** Zero for rows. */
  maxBucketMs: number;
}

export async function readChartData(
  scanner: LogScanner,
  request: ChartRequest,
): Promise<ChartData> {
  const { range, bounds, deviceIds } = request;
  const { columnMs, maxBucketMs } = await chooseResolution(scanner, request);
  const wideRange = widenRange(range, columnMs);
  const startMs = Math.max(wideRange.startMs, bounds.startMs);
  const endMs = Math.min(wideRange.endMs, bounds.endMs);
  const builders = (await scanner.readHeldForces(startMs)).map(
    heldKn => new SeriesBuilder(columnMs, startMs, heldKn),
  );
  await scanner.scanRange(
    { startMs, endMs },
    {
      maxBucketMs,
      addRow: (deviceIndex, t, forceKn) =>
        builders[deviceIndex].addRow(t, forceKn),
      addBucket: bucket =>
        builders.forEach((builder, deviceIndex) =>
          builder.addBucket(bucket, bucket.devices[deviceIndex]),
        ),
    },
    request,
  );
  const series = builders.map((builder, index) => {
    const { points, ...rest } = builder.finishSeries(deviceIds[index], endMs);
    return {
      ...rest,
      points: columnMs > 0 ? points : trimPoints(points, range),
    };
  });
  return { columnMs, series };
}

/** The coarsest level that has a bucket for each column, or else rows, if they are few enough to read. */
async function chooseResolution(
  scanner: LogScanner,
  request: ChartRequest,
): Promise<Resolution> {
  const { range, signal } = request;
  const columnCount = Math.max(
    Math.min(request.columnCount, MAX_COLUMN_COUNT),
    1,
  );
  const minColumnMs = (range.endMs - range.startMs) / columnCount;
  const snapColumns = (stepMs: number, maxBucketMs: number): Resolution => ({
    columnMs: Math.max(Math.ceil(minColumnMs / stepMs), 1) * stepMs,
    maxBucketMs,
  });
  const bucketMs = BUCKET_DURATIONS_MS.filter(ms => ms <= minColumnMs).pop();
  if (bucketMs !== undefined) {
    return snapColumns(bucketMs, bucketMs);
  }
  const { startOffset, endOffset } = await scanner.findBytes(range);
  if (endOffset - startOffset > MAX_ROW_BYTE_LENGTH) {
    return snapColumns(BUCKET_DURATIONS_MS[0], BUCKET_DURATIONS_MS[0]);
  }
  const { devices } = await summarizeRange(scanner, range, { signal });
  const fitsSamples = devices.every(
    ({ sampleCount }) => sampleCount <= columnCount * MAX_SAMPLES_PER_COLUMN,
  );
  return fitsSamples ? { columnMs: 0, maxBucketMs: 0 } : snapColumns(1, 0);
}

/** Widens to whole columns, or far enough to include the samples next to the range. */
function widenRange(
  { startMs, endMs }: TimeRange,
  columnMs: number,
): TimeRange {
  return columnMs === 0
    ? {
        startMs: startMs - MAX_ROW_SPACING_MS,
        endMs: endMs + MAX_ROW_SPACING_MS,
      }
    : {
        startMs: Math.floor(startMs / columnMs) * columnMs,
        endMs: Math.ceil(endMs / columnMs) * columnMs,
      };
}

/** Keeps one point beyond each end of `range`, so that the line reaches the chart's edges. */
function trimPoints(
  points: readonly ChartPoint[],
  { startMs, endMs }: TimeRange,
): ChartPoint[] {
  return points.filter(
    (_, index) =>
      (points[index + 1]?.t ?? Infinity) >= startMs &&
      (points[index - 1]?.t ?? -Infinity) < endMs,
  );
}
