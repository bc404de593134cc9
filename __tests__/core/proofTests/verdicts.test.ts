import { VERDICTS } from '../../../src/core/proofTests/verdict';
import { restartRuntime } from '../../support/createTestRuntime';
import {
  createProofHarness,
  CRITERIA,
  type ProofHarness,
} from '../../support/proofTests';

let harness: ProofHarness;
let testId: string;

beforeEach(async () => {
  harness = await createProofHarness();
  testId = await harness.startTest();
});

async function finishTest() {
  const { reason } = await harness.finishTest(testId);
  return [VERDICTS[reason], reason];
}

async function dropSignal() {
  await harness.clock.advanceAsync(1500);
}

describe('passed', () => {
  test('after one continuous hold and the release of the load', async () => {
    await harness.applyForce(10, 3000);
    await harness.applyForce(0, 500);
    expect(await finishTest()).toEqual(['passed', 'held']);
  });

  test('when a full hold follows one that fell below the band', async () => {
    await harness.applyForces([10, 9]);
    await harness.applyForce(10, 3000);
    expect(await finishTest()).toEqual(['passed', 'held']);
  });

  test('when a full hold follows a gap', async () => {
    await harness.applyForce(10, 1000);
    await dropSignal();
    await harness.applyForce(10, 3000);
    expect(await finishTest()).toEqual(['passed', 'held']);
  });

  test('at exactly the maximum', async () => {
    await harness.applyForce(12, 3000);
    expect(await finishTest()).toEqual(['passed', 'held']);
  });
});

describe('failed', () => {
  test('when one frame exceeds the maximum before a full hold', async () => {
    await harness.applyForce(12.01);
    await harness.applyForce(10, 3000);
    expect(await finishTest()).toEqual(['failed', 'maximumExceeded']);
  });

  test('when the maximum is exceeded after a full hold', async () => {
    await harness.applyForce(10, 3000);
    await harness.applyForces([12.01, 0]);
    expect(await finishTest()).toEqual(['failed', 'maximumExceeded']);
  });

  test('when the cell reports overload', async () => {
    await harness.applyForce(10, 3000);
    harness.cell.isOverloaded = true;
    await harness.applyForce(10);
    expect(await finishTest()).toEqual(['failed', 'overload']);
  });

  test('when one frame of the hold fell below the band', async () => {
    await harness.applyForce(10, 2000);
    await harness.applyForce(9.49);
    await harness.applyForce(9.9, 3000);
    expect(await finishTest()).toEqual(['failed', 'dropped']);
  });

  test('when three separate holds sum to the hold time', async () => {
    for (let index = 0; index < 3; index++) {
      await harness.applyForce(9);
      await harness.applyForce(10, 1000);
    }
    expect(await finishTest()).toEqual(['failed', 'dropped']);
  });

  test('when one hold fell below the band and a gap interrupted the last', async () => {
    await harness.applyForces([10, 9, 10]);
    await dropSignal();
    expect(await finishTest()).toEqual(['failed', 'dropped']);
  });
});

describe('inconclusive', () => {
  test('when the user stops before the target is reached', async () => {
    await harness.applyForce(9.9, 4000);
    expect(await finishTest()).toEqual(['inconclusive', 'targetNotReached']);
  });

  test('when the user stops during the hold', async () => {
    await harness.applyForce(10, 2975);
    expect(await finishTest()).toEqual(['inconclusive', 'stoppedEarly']);
  });

  test('when a dropout interrupts the hold, and the load is lower after it', async () => {
    await harness.applyForce(10, 2000);
    await dropSignal();
    await harness.applyForce(5, 500);
    expect(await finishTest()).toEqual(['inconclusive', 'gap']);
  });

  test('when the holds around a dropout sum to the hold time', async () => {
    await harness.applyForce(10, 2000);
    await dropSignal();
    await harness.applyForce(10, 2000);
    expect(await finishTest()).toEqual(['inconclusive', 'stoppedEarly']);
  });

  test('when the process was suspended for the rest of the hold', async () => {
    await harness.applyForce(10, 500);
    harness.clock.suspend(60_000);
    expect(await finishTest()).toEqual(['inconclusive', 'gap']);
  });

  test('when the wall clock jumps past the hold time', async () => {
    await harness.applyForce(10, 500);
    harness.clock.setWallTimeMs(harness.clock.getWallTimeMs() + 60_000);
    await harness.applyForce(10, 500);
    expect(await finishTest()).toEqual(['inconclusive', 'stoppedEarly']);
  });
});

describe('with a tare of 3 kN', () => {
  beforeEach(async () => {
    await harness.applyForce(3);
    await finishTest();
    harness.runtime.devices.tare(harness.cell.id);
    testId = await harness.startTest({
      criteria: { ...CRITERIA, maximumKn: 14 },
    });
  });

  test('the target uses net force', async () => {
    await harness.applyForce(12.9, 3000);
    expect(await finishTest()).toEqual(['inconclusive', 'targetNotReached']);
  });

  test('the maximum uses gross force', async () => {
    await harness.applyForce(14.01, 3000);
    expect(await finishTest()).toEqual(['failed', 'maximumExceeded']);
  });
});

describe('after a crash', () => {
  async function restartAndGetTest() {
    const { runtime } = await restartRuntime(harness);
    return runtime.proofTests.getTest(testId);
  }

  test('a test in mid-hold is inconclusive, and keeps its figures', async () => {
    await harness.applyForce(10.4, 2500);
    const test = await restartAndGetTest();
    expect(test?.reason).toBe('interrupted');
    expect(test?.measurements.peakKn).toBe(10.4);
    expect(test?.measurements.hold?.durationMs).toBeGreaterThan(1500);
  });

  test('a complete hold that was never finished is inconclusive', async () => {
    await harness.applyForce(10, 5000);
    expect((await restartAndGetTest())?.reason).toBe('interrupted');
  });

  test('a maximum exceeded in the last frame is a failure', async () => {
    await harness.applyForce(13);
    expect((await restartAndGetTest())?.reason).toBe('maximumExceeded');
  });

  test('an overload in the last frame is a failure', async () => {
    harness.cell.isOverloaded = true;
    await harness.applyForce(11);
    expect((await restartAndGetTest())?.reason).toBe('overload');
  });

  test('a finished test is unchanged', async () => {
    await harness.applyForce(10, 3000);
    const test = await harness.finishTest(testId);
    expect(await restartAndGetTest()).toEqual(test);
  });
});
