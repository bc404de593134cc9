import fc from 'fast-check';
import { createTestRuntime } from '../../support/createTestRuntime';
import { parseCsv, readCsvRows, storeLog } from '../../support/logs';

// Each property compares a query with a plain pass over the rows that Papa Parse reads.

const stepArbitrary = fc.oneof(
  { weight: 2, arbitrary: fc.constantFrom(0, 1, 500, 1000, 8000) },
  { weight: 6, arbitrary: fc.nat(1500) },
  { weight: 1, arbitrary: fc.nat(150_000) },
);
const forceArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.constantFrom(2, 2.5, 3) },
  {
    weight: 2,
    arbitrary: fc.integer({ min: -5e6, max: 5e6 }).map(value => value / 1e5),
  },
  { weight: 1, arbitrary: fc.constant(NaN) },
);
const fractionArbitrary = fc.nat(1000).map(value => value / 1000);

const scenarioArbitrary = fc.record({
  deviceCount: fc.integer({ min: 1, max: 4 }),
  steps: fc.array(fc.tuple(stepArbitrary, forceArbitrary, fc.nat(3)), {
    maxLength: 400,
    size: 'max',
  }),
  startFraction: fractionArbitrary,
  spanFraction: fractionArbitrary,
  /** Aligns the range with bucket boundaries. */
  alignmentMs: fc.constantFrom(1, 1, 1000, 64_000),
});

async function openScenario(scenario) {
  const { deviceCount, steps, startFraction, spanFraction, alignmentMs } =
    scenario;
  const app = createTestRuntime();
  let offsetMs = 0;
  const id = await storeLog(
    app,
    steps.map(([stepMs, forceKn, deviceNumber]) => [
      (offsetMs += stepMs),
      forceKn,
      deviceNumber % deviceCount,
    ]),
    { deviceCount },
  );
  const log = await app.runtime.analysis.openLog(id);
  const bounds = log.range;
  const pickTime = (fromMs, fraction) =>
    Math.floor((fromMs + (bounds.endMs - fromMs) * fraction) / alignmentMs) *
    alignmentMs;
  const startMs = Math.min(
    Math.max(pickTime(bounds.startMs, startFraction), bounds.startMs),
    bounds.endMs - 1,
  );
  const endMs = Math.max(pickTime(startMs, spanFraction), startMs + 1);
  const rows = readCsvRows(app, id);
  const rowsByDevice = log.session.devices.map(device =>
    rows.filter(row => row.device === device.id),
  );
  return { app, id, log, range: { startMs, endMs }, rows, rowsByDevice };
}

function checkProperty(check, extraArbitrary = fc.constant(null)) {
  return fc.assert(
    fc.asyncProperty(
      scenarioArbitrary,
      extraArbitrary,
      async (scenario, extra) => check(await openScenario(scenario), extra),
    ),
    { numRuns: 200 },
  );
}

const isInRange =
  ({ startMs, endMs }) =>
  ({ t }) =>
    t >= startMs && t < endMs;
const isSample = row => row.forceKn !== null;
const sumValues = values => values.reduce((sum, value) => sum + value, 0);
const sumHeldMs = holds => sumValues(holds.map(hold => hold.heldMs));

/** Each row with the part of `range` during which it is its device's latest. */
function listHolds(rows, { startMs, endMs }) {
  return rows.map((row, index) => ({
    ...row,
    heldMs: Math.max(
      Math.min(rows[index + 1]?.t ?? Infinity, endMs) -
        Math.max(row.t, startMs),
      0,
    ),
  }));
}

test('statistics equal a brute-force pass', () =>
  checkProperty(async ({ log, range, rowsByDevice }) => {
    const expected = rowsByDevice.map(rows => {
      const forcesKn = rows
        .filter(isInRange(range))
        .filter(isSample)
        .map(row => row.forceKn);
      const holds = listHolds(rows, range);
      const durationMs = sumHeldMs(holds.filter(isSample));
      const gapMs = sumHeldMs(holds) - durationMs;
      const integral = sumValues(holds.map(hold => hold.forceKn * hold.heldMs));
      const hasSamples = forcesKn.length > 0;
      return {
        sampleCount: forcesKn.length,
        minKn: hasSamples ? Math.min(...forcesKn) : null,
        maxKn: hasSamples ? Math.max(...forcesKn) : null,
        meanKn:
          durationMs > 0 ? expect.closeTo(integral / durationMs, 9) : null,
        coverage:
          hasSamples || durationMs > 0
            ? 1 - gapMs / (range.endMs - range.startMs)
            : 0,
      };
    });
    expect(await log.readStatistics(range)).toMatchObject(expected);
  }));

test('time past a threshold and the longest run equal a brute-force pass', () =>
  checkProperty(
    async ({ log, range, rowsByDevice }, threshold) => {
      const sign = threshold.direction === 'above' ? 1 : -1;
      const isPast = row =>
        isSample(row) && sign * (row.forceKn - threshold.thresholdKn) > 0;
      const expected = rowsByDevice.map(rows => {
        const runsMs = [0];
        for (const hold of listHolds(rows, range)) {
          if (isPast(hold)) {
            runsMs[runsMs.length - 1] += hold.heldMs;
          } else if (isSample(hold) || hold.heldMs > 0) {
            runsMs.push(0);
          }
        }
        return {
          totalMs: sumValues(runsMs),
          longestRunMs: Math.max(...runsMs),
        };
      });
      const thresholds = log.session.devices.map(({ id }) => ({
        ...threshold,
        deviceId: id,
      }));
      expect(await log.measureThresholds(range, thresholds)).toMatchObject(
        expected,
      );
    },
    fc.record({
      direction: fc.constantFrom('above', 'below'),
      thresholdKn: fc.constantFrom(-60, 0, 2, 2.5, 2.7, 60),
    }),
  ));

test("each chart column has its samples' extremes, and no sample lacks a point", () =>
  checkProperty(
    async ({ log, range, rowsByDevice }, columnCount) => {
      const { columnMs, series } = await log.readChart(range, columnCount);
      series.forEach(({ points }, deviceIndex) => {
        const samples = rowsByDevice[deviceIndex].filter(isSample);
        const visibleSamples = samples.filter(isInRange(range));
        if (columnMs === 0) {
          expect(points.filter(isInRange(range))).toMatchObject(
            visibleSamples.map(({ t, forceKn }) => ({
              t,
              minKn: forceKn,
              maxKn: forceKn,
            })),
          );
          return;
        }
        const isInColumn = ({ t }) =>
          isInRange({ startMs: t, endMs: t + columnMs });
        for (const point of points) {
          const forcesKn = samples
            .filter(isInColumn(point))
            .map(row => row.forceKn);
          expect(point).toMatchObject({
            minKn: Math.min(...forcesKn),
            maxKn: Math.max(...forcesKn),
          });
        }
        expect(points.length).toBeLessThanOrEqual(columnCount + 1);
        expect(
          visibleSamples.filter(
            sample => !points.some(point => isInColumn(point)(sample)),
          ),
        ).toEqual([]);
      });
    },
    fc.constantFrom(1, 3, 10, 40, 350),
  ));

test('the peak is the first sample of largest magnitude', () =>
  checkProperty(async ({ log, range, rows }) => {
    const samples = rows.filter(isInRange(range)).filter(isSample);
    const peakKn = Math.max(...samples.map(row => Math.abs(row.forceKn)));
    const row = samples.find(({ forceKn }) => Math.abs(forceKn) === peakKn);
    expect(await log.findPeak(range)).toEqual(
      row ? { deviceId: row.device, t: row.t, forceKn: row.forceKn } : null,
    );
  }));

test('a range export has exactly the rows of the range, as counted beforehand', () =>
  checkProperty(async ({ app, id, log, range, rows }) => {
    const expectedRows = rows.filter(isInRange(range));
    const { path } = await app.runtime.csvExporter.exportCsv(id, range);
    expect(parseCsv(app.services.fileSystem.getContent(path))).toEqual(
      expectedRows,
    );
    expect(await log.countCsvRows(range)).toBe(expectedRows.length + 1);
  }));
