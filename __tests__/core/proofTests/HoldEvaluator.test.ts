import fc from 'fast-check';
import { getDropPct } from '../../../src/core/proofTests/criteria';
import { HoldEvaluator } from '../../../src/core/proofTests/HoldEvaluator';
import { decideReason } from '../../../src/core/proofTests/verdict';
import { CRITERIA } from '../../support/proofTests';

type Frame = [t: number, netKn: number, arrivalMs?: number];

function evaluateFrames(frames: Frame[], criteria = CRITERIA) {
  const evaluator = new HoldEvaluator(criteria, 0);
  for (const [t, netKn, arrivalMs = t] of frames) {
    evaluator.addFrame(
      { t, netKn, grossKn: netKn, isOverloaded: false },
      arrivalMs,
    );
  }
  return evaluator;
}

/** One frame every 500 ms, from `startMs` to `endMs` inclusive. */
function createFrames(startMs: number, endMs: number, netKn: number) {
  return Array.from(
    { length: (endMs - startMs) / 500 + 1 },
    (_, index): Frame => [startMs + index * 500, netKn],
  );
}

test('a force inside the band starts no hold until it has reached the target', () => {
  const { measurements } = evaluateFrames(createFrames(0, 5000, 9.99));
  expect(measurements).toMatchObject({ phase: 'loading', hold: null });
});

test('a hold continues exactly on the edge of the band', () => {
  const { measurements } = evaluateFrames([
    [0, 10],
    ...createFrames(500, 3000, 9.5),
  ]);
  expect(measurements.phase).toBe('complete');
});

test('a hold is not complete 1 ms before the hold time', () => {
  const { measurements } = evaluateFrames([
    ...createFrames(0, 2500, 10),
    [2999, 10],
  ]);
  expect(measurements.phase).toBe('holding');
});

test('time without frames does not complete a hold', () => {
  const evaluator = evaluateFrames(createFrames(0, 2500, 10));
  evaluator.advanceTo(3400);
  expect(evaluator.getProgress()).toMatchObject({
    phase: 'holding',
    heldMs: 2500,
  });
});

test('a frame below the band does not complete a hold', () => {
  const { measurements } = evaluateFrames([
    ...createFrames(0, 2500, 10),
    [3000, 9.49],
  ]);
  expect(measurements).toMatchObject({ phase: 'dropped', lowestKn: 9.49 });
});

test('a gap ends a hold even when no tick fell into it', () => {
  const { measurements } = evaluateFrames([
    ...createFrames(0, 2000, 10),
    [3001, 9.8],
  ]);
  expect(measurements).toMatchObject({ phase: 'gap', gapCount: 1 });
});

test('frames that arrive more than 1 s late do not bridge a gap', () => {
  const lateBatch = createFrames(2000, 4000, 10).map(([t, netKn]): Frame => [
    t,
    netKn,
    4000,
  ]);
  const { measurements } = evaluateFrames([
    ...createFrames(0, 1500, 10),
    ...lateBatch,
  ]);
  expect(measurements).toMatchObject({ phase: 'holding', gapCount: 1 });
});

test('a frame that arrives late still counts toward the maximum', () => {
  const { measurements } = evaluateFrames([[0, 13, 2000]]);
  expect(measurements.hasExceededMaximum).toBe(true);
});

test('a frame from before the start adds no time to the hold', () => {
  const { measurements } = evaluateFrames([
    [-500, 10, 0],
    ...createFrames(0, 2500, 10),
  ]);
  expect(measurements.hold).toEqual({ startMs: 0, durationMs: 2500 });
});

test('a negative force starts no hold', () => {
  const { measurements } = evaluateFrames(createFrames(0, 5000, -11));
  expect(measurements.phase).toBe('loading');
});

test('a negative force counts toward the maximum by its magnitude', () => {
  const { measurements } = evaluateFrames([[0, -12.01]]);
  expect(measurements.hasExceededMaximum).toBe(true);
});

test('the rounding of gross minus tare does not hide a reached target', () => {
  const { measurements } = evaluateFrames([[0, 0.3 - 0.1]], {
    ...CRITERIA,
    targetKn: 0.2,
  });
  expect(measurements.phase).toBe('holding');
});

test('the drop of a complete hold excludes earlier holds and the release', () => {
  const { measurements } = evaluateFrames([
    [0, 10],
    [500, 8],
    [1000, 10],
    ...createFrames(1500, 4000, 9.8),
    [4500, 9.6],
    [5000, 0],
  ]);
  expect(measurements).toMatchObject({
    lowestKn: 9.8,
    hold: { startMs: 1000, durationMs: 3500 },
  });
});

test.each([
  [10.4, 0],
  [9.5, 5],
  [9.4999, 5.01],
])('a lowest force of %d kN is a drop of %d percent', (lowestKn, dropPct) => {
  expect(getDropPct(CRITERIA, lowestKn)).toBe(dropPct);
});

test('a test passes exactly when a search of all frames finds a full hold and no excess', () => {
  const step = fc.tuple(
    fc.constantFrom(25, 500, 1000, 1000, 1000, 1001),
    fc.oneof(
      { weight: 12, arbitrary: fc.constantFrom(9.5, 9.99, 10, 12) },
      { weight: 1, arbitrary: fc.constantFrom(0, 9.49, 12.01) },
    ),
  );
  fc.assert(
    fc.property(fc.array(step, { maxLength: 20, size: 'max' }), steps => {
      let t = 0;
      const frames = steps.map(([intervalMs, netKn]): Frame => [
        (t += intervalMs),
        netKn,
      ]);
      const isHold = (first: number, last: number) =>
        frames[first][1] >= 10 &&
        frames[last][0] - frames[first][0] >= 3000 &&
        steps
          .slice(first + 1, last + 1)
          .every(([intervalMs, netKn]) => intervalMs <= 1000 && netKn >= 9.5);
      const indices = [...frames.keys()];
      const isExpectedToPass =
        frames.every(([, netKn]) => netKn <= 12) &&
        indices.some(first => indices.some(last => isHold(first, last)));

      const reason = decideReason(
        evaluateFrames(frames).measurements,
        'stopped',
      );

      expect(reason === 'held').toBe(isExpectedToPass);
    }),
    { numRuns: 1000 },
  );
});
