import { flushMicrotasks } from '../../../dev/fakes/VirtualClock';
import { startSteadySimulators } from '../../support/cells';
import { createTestRuntime } from '../../support/createTestRuntime';
import {
  createRows,
  createStoredLog,
  getRange,
  openRows,
  START_MS,
  startLog,
} from '../../support/logs';

const HOUR_MS = 3_600_000;

const listThresholds = thresholdKn => [
  { deviceId: 'A', direction: 'above', thresholdKn },
];

function spyOnReads(fileSystem) {
  const readBytes = jest.spyOn(fileSystem, 'readBytes');
  const listLengths = () => readBytes.mock.calls.map(call => call[2]);
  const countBytes = () =>
    listLengths().reduce((sum, length) => sum + length, 0);
  return { listLengths, countBytes };
}

describe('statistics', () => {
  const rows = [
    [0, 1],
    [100, 5],
    [1000, 5],
    [1001, NaN],
    [3000, 5],
    [3999, 5],
  ];

  test('the mean is time-weighted and excludes a gap', async () => {
    const log = await openRows(rows);
    const [{ meanKn }] = await log.readStatistics(log.range);
    expect(meanKn).toBeCloseTo((100 * 1 + 1901 * 5) / 2001, 9);
  });

  test('coverage is the share of time outside gaps', async () => {
    const log = await openRows(rows);
    const [{ coverage }] = await log.readStatistics(log.range);
    expect(coverage).toBeCloseTo(2001 / 4000, 9);
  });

  test('a gap ends a run and is not time over the threshold', async () => {
    const log = await openRows(rows);
    expect(await log.measureThresholds(log.range, listThresholds(3))).toEqual([
      { deviceId: 'A', totalMs: 1901, longestRunMs: 1000 },
    ]);
  });

  test('row spacing alone is no gap', async () => {
    const log = await openRows([
      [0, 1],
      [1990, 1],
    ]);
    expect((await log.readStatistics(log.range))[0].coverage).toBe(1);
  });

  test('a constant force at the threshold is never over it', async () => {
    const log = await openRows(createRows(100_000, () => 2));
    const [{ totalMs }] = await log.measureThresholds(
      log.range,
      listThresholds(2),
    );
    expect(totalMs).toBe(0);
  });
});

describe('chart', () => {
  test('zoomed in, a gap is exact and breaks the line', async () => {
    const log = await openRows([
      [0, 1],
      [100, 1],
      [101, NaN],
      [2000, 2],
    ]);
    const [{ points, gaps }] = (await log.readChart(log.range, 300)).series;
    expect(points.map(point => point.followsGap)).toEqual([false, false, true]);
    expect(gaps).toEqual([getRange(101, 2000)]);
  });

  test('zoomed out, a gap keeps its position and breaks the line once', async () => {
    const rows = createRows(HOUR_MS, offsetMs =>
      offsetMs === 600_000 ? NaN : 1,
    ).filter(([offsetMs]) => offsetMs <= 600_000 || offsetMs >= 900_000);
    const log = await openRows(rows);
    const [{ points, gaps }] = (await log.readChart(log.range, 300)).series;
    expect(gaps).toEqual([getRange(600_000, 900_000)]);
    expect(points.filter(point => point.followsGap)).toHaveLength(1);
  });

  test('between two samples, it has both, so that the line crosses the view', async () => {
    const log = await openRows([
      [0, 1],
      [1000, 2],
      [2000, 3],
      [3000, 4],
    ]);
    const [{ points }] = (await log.readChart(getRange(1200, 1300), 300))
      .series;
    expect(points.map(point => point.maxKn)).toEqual([2, 3]);
  });

  test('the cursor gives the nearest sample, and none in a gap', async () => {
    const log = await openRows([
      [0, 1],
      [100, 2],
      [101, NaN],
      [2000, 3],
    ]);
    expect(await log.readSamplesAt(START_MS + 60)).toEqual([
      { deviceId: 'A', t: START_MS + 100, forceKn: 2 },
    ]);
    expect(await log.readSamplesAt(START_MS + 1900)).toEqual([]);
  });
});

describe('reading', () => {
  const stepRows = createRows(HOUR_MS, offsetMs =>
    offsetMs < 1_234_500 ? 1 : 5,
  );

  test('a chart and statistics of an hour read a small part of it', async () => {
    const { fileSystem, openLog } = await createStoredLog(stepRows);
    const reads = spyOnReads(fileSystem);
    const log = await openLog();
    await log.readChart(log.range, 350);
    await log.readStatistics(log.range);
    expect(reads.countBytes()).toBeLessThan(log.session.byteLength / 5);
  });

  test('time over a threshold reads only the buckets that straddle it', async () => {
    const { fileSystem, openLog } = await createStoredLog(stepRows);
    const reads = spyOnReads(fileSystem);
    const log = await openLog();
    const [{ totalMs }] = await log.measureThresholds(
      getRange(0, 2_000_000),
      listThresholds(3),
    );
    expect(totalMs).toBe(765_500);
    expect(reads.countBytes()).toBeLessThan(log.session.byteLength / 5);
  });

  test('a log that is still recording opens with the rows written so far', async () => {
    const app = createTestRuntime();
    const id = await startLog(app, startSteadySimulators(app, 2));
    await app.clock.advanceAsync(20_000);
    const log = await app.runtime.analysis.openLog(id);
    await app.clock.advanceAsync(5000);
    expect(await log.readStatistics(log.range)).toMatchObject([
      { sampleCount: 188, maxKn: 2 },
    ]);
  });
});

describe('timing a force that stays near the threshold', () => {
  async function openNoisyLog() {
    const { app, fileSystem, openLog } = await createStoredLog(
      createRows(HOUR_MS, offsetMs => (offsetMs % 200) / 100),
    );
    const log = await openLog();
    const measure = options =>
      log.measureThresholds(log.range, listThresholds(0.5), options);
    return { clock: app.clock, reads: spyOnReads(fileSystem), measure };
  }

  test('reads at most 64 KiB at a time', async () => {
    const { reads, measure } = await openNoisyLog();
    await measure();
    expect(Math.max(...reads.listLengths())).toBe(65_536);
  });

  test('reports rising progress up to 1', async () => {
    const { measure } = await openNoisyLog();
    const fractions = [];
    await measure({ onProgress: fraction => fractions.push(fraction) });
    expect(fractions.length).toBeGreaterThan(10);
    expect(fractions).toEqual(
      [...fractions].sort((first, second) => first - second),
    );
    expect(fractions.at(-1)).toBe(1);
  });

  test('can be canceled', async () => {
    const { measure } = await openNoisyLog();
    const controller = new AbortController();
    await expect(
      measure({
        signal: controller.signal,
        onProgress: () => controller.abort(),
      }),
    ).rejects.toMatchObject({ code: 'canceled' });
  });

  test('waits for an overdue tick, on which alarms depend', async () => {
    const { clock, reads, measure } = await openNoisyLog();
    clock.suspend(200);
    const result = measure();
    await flushMicrotasks();
    expect(reads.countBytes()).toBe(0);
    clock.advance(50);
    expect((await result)[0].totalMs).toBeGreaterThan(0);
  });
});
