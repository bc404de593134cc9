import fc from 'fast-check';
import { estimateLabelWidth } from '../../../src/core/chart/axes';
import { computeChartGeometry } from '../../../src/core/chart/chartGeometry';
import { layOutTrace } from '../../../src/core/chart/liveTrace';

const START_MS = new Date(2027, 0, 10, 14, 0).getTime();

const createSample = (offsetMs, forceKn) => ({
  t: START_MS + offsetMs,
  minKn: forceKn,
  maxKn: forceKn,
});

const createRange = (startOffsetMs, endOffsetMs) => ({
  startMs: START_MS + startOffsetMs,
  endMs: START_MS + endOffsetMs,
});

function computeGeometry(segments, overrides = {}) {
  return computeChartGeometry({
    width: 334,
    height: 224,
    unit: 'kN',
    timeAxis: 'clock',
    timeRange: createRange(0, 10_000),
    series: [{ segments }],
    ...overrides,
  });
}

function parseVertices(path) {
  return [...path.matchAll(/[ML](\S+) ([\d.-]+)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
}

test('the line reaches both extremes of any signal', () => {
  const forces = fc.array(fc.integer({ min: -3000, max: 3000 }), {
    minLength: 1,
    maxLength: 3000,
    size: 'max',
  });
  fc.assert(
    fc.property(forces, centiKn => {
      const forcesKn = centiKn.map(force => force / 100);
      const { lines, getY } = computeGeometry([
        forcesKn.map((forceKn, index) => createSample(index, forceKn)),
      ]);
      const ys = parseVertices(lines[0].linePath).map(({ y }) => y);
      expect(Math.min(...ys)).toBeCloseTo(getY(Math.max(...forcesKn)), 0);
      expect(Math.max(...ys)).toBeCloseTo(getY(Math.min(...forcesKn)), 0);
    }),
  );
});

test('the line has at most two vertices per column', () => {
  const samples = Array.from({ length: 10_000 }, (_, index) =>
    createSample(index, index % 7),
  );
  const { lines, plot } = computeGeometry([samples]);
  expect(parseVertices(lines[0].linePath).length).toBeLessThanOrEqual(
    2 * (plot.width + 1),
  );
});

test('the line breaks between segments', () => {
  const { lines } = computeGeometry([
    [createSample(0, 1), createSample(1000, 1)],
    [createSample(5000, 1), createSample(6000, 1)],
  ]);
  expect(lines[0].linePath.match(/M/g)).toHaveLength(2);
});

test('a line that crosses the range ends on the edges of the plot', () => {
  const { lines, plot } = computeGeometry([
    [createSample(-5000, 1), createSample(15_000, 2)],
  ]);
  expect(parseVertices(lines[0].linePath).map(({ x }) => x)).toEqual([
    plot.x,
    plot.x + plot.width,
  ]);
});

test('a single sample is drawn as a dot', () => {
  const { lines } = computeGeometry([[createSample(5000, 1)]]);
  expect(parseVertices(lines[0].dotsPath)).toHaveLength(1);
});

test('a constant force lies inside the plot when the axis fits the lines', () => {
  const { getY, plot } = computeGeometry(
    [[createSample(0, 2), createSample(10_000, 2)]],
    { shouldFitLines: true },
  );
  expect(getY(2)).toBeCloseTo(plot.y + plot.height / 2);
});

test('force ticks are round in the display unit', () => {
  const { forceTicks } = computeGeometry([[createSample(0, 8.5)]], {
    unit: 'lbf',
  });
  expect(forceTicks.map(({ label }) => label)).toEqual([
    '0',
    '500',
    '1000',
    '1500',
    '2000',
  ]);
});

test('time labels never overlap or repeat', () => {
  const durations = fc.integer({ min: 4, max: 27 }).map(power => 2 ** power);
  fc.assert(
    fc.property(fc.nat(1e7), durations, (offsetMs, durationMs) => {
      const { timeTicks } = computeGeometry([], {
        timeRange: createRange(offsetMs, offsetMs + durationMs),
      });
      expect(timeTicks.length).toBeGreaterThan(0);
      timeTicks.slice(1).forEach(({ labelX, label }, index) => {
        expect(label).not.toBe(timeTicks[index].label);
        expect(labelX - timeTicks[index].labelX).toBeGreaterThanOrEqual(
          estimateLabelWidth(label),
        );
      });
    }),
  );
});

test('the force axis spans a threshold above the lines', () => {
  const { thresholds } = computeGeometry([[createSample(0, 2)]], {
    thresholds: [{ forceKn: 10, label: 'Alarm' }],
  });
  expect(thresholds).toHaveLength(1);
});

test('the labels of close thresholds do not overlap', () => {
  const { thresholds } = computeGeometry([], {
    thresholds: [
      { forceKn: 10, label: 'First' },
      { forceKn: 9.9, label: 'Second' },
    ],
  });
  expect(thresholds[1].labelY - thresholds[0].labelY).toBeGreaterThan(12);
});

test('thousands of gaps and marks reduce to the width of the plot', () => {
  const offsetsMs = Array.from({ length: 5000 }, (_, index) => index * 2);
  const { gaps, marks, plot } = computeGeometry([], {
    gaps: offsetsMs.map(offsetMs => createRange(offsetMs, offsetMs + 1)),
    marks: offsetsMs.map(offsetMs => ({
      t: START_MS + offsetMs,
      kind: 'note',
    })),
  });
  expect(gaps.length + marks.length).toBeLessThan(plot.width);
});

test('a live trace breaks after more than 1 s without frames', () => {
  const trace = [0, 100, 2000].map(offsetMs => createSample(offsetMs, 1));
  const { segments, gaps } = layOutTrace({ trace, ageMs: 0 });
  expect(segments.map(segment => segment.length)).toEqual([2, 1]);
  expect(gaps).toEqual([createRange(100, 2000)]);
});

test('the trace of a silent device ends before now', () => {
  const { timeRange } = layOutTrace({
    trace: [createSample(0, 1)],
    ageMs: 5000,
  });
  expect(timeRange).toEqual(createRange(-25_000, 5000));
});
