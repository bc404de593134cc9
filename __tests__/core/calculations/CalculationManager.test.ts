import fc from 'fast-check';
import { flushMicrotasks } from '../../../dev/fakes/VirtualClock';
import {
  CalculationManager,
  MAX_CALCULATION_COUNT,
} from '../../../src/core/calculations/CalculationManager';
import { wireBilling } from '../../../src/runtime/wireBilling';
import { createDeviceHarness } from '../../support/createDeviceHarness';

const TOTAL = {
  name: 'Total',
  op: 'sum',
  deviceSlots: [1, 2],
  anglesDeg: [0, 0],
  unit: 'kN',
  isPinned: false,
};

async function createCalculation(fields = {}) {
  const harness = createDeviceHarness();
  const { entitlements } = wireBilling(harness);
  const calculations = new CalculationManager({ ...harness, entitlements });
  harness.services.billing.grantOption('pro');
  await flushMicrotasks();
  harness.connectDevices('a', 'b', 'c');
  const { id } = calculations.saveCalculation({ ...TOTAL, ...fields });
  const results = [];
  calculations.samples.subscribe(result => results.push(result));
  const sendForces = (...forcesKn) => {
    harness.clock.advance(25);
    forcesKn.forEach((forceKn, index) =>
      harness.sendForce('abc'[index], forceKn),
    );
  };
  return {
    ...harness,
    entitlements,
    calculations,
    id,
    results,
    sendForces,
    getValue: () => calculations.getValue(id),
  };
}

describe('result', () => {
  test.each([
    ['sum', 15],
    ['difference', 5],
    ['average', 5],
    ['min', 2],
    ['max', 10],
  ])('%s of slots 3, 1 and 2 is %d', async (op, expectedKn) => {
    const { sendForces, getValue } = await createCalculation({
      op,
      deviceSlots: [3, 1, 2],
      anglesDeg: [0, 0, 0],
    });
    sendForces(2, 3, 10);
    expect(getValue().netKn).toBe(expectedKn);
  });

  test('is the vertical load when legs have angles', async () => {
    const { sendForces, getValue } = await createCalculation({
      anglesDeg: [45, 45],
    });
    sendForces(10, 10);
    expect(getValue().netKn).toBeCloseTo(14.142, 3);
  });

  test("includes each leg's share of the vertical load", async () => {
    const { sendForces, getValue } = await createCalculation({
      anglesDeg: [0, 60],
    });
    sendForces(6, 4);
    expect(getValue().shares).toEqual([
      expect.closeTo(0.75),
      expect.closeTo(0.25),
    ]);
  });

  test('is net of tare, while the gross result is not', async () => {
    const { sendForces, getValue, devices } = await createCalculation();
    sendForces(2, 4);
    devices.tare('a');
    sendForces(3, 4);
    expect(getValue()).toMatchObject({ netKn: 5, grossKn: 7 });
  });

  test('is absent until every input has a value', async () => {
    const { sendForces, getValue, clock } = await createCalculation();
    sendForces(2);
    clock.advance(100);
    expect(getValue().netKn).toBeNull();
  });

  test('is absent while one input is stale, and returns with it', async () => {
    const { sendForces, getValue } = await createCalculation();
    sendForces(2, 4);
    for (let index = 0; index < 45; index++) {
      sendForces(2);
    }
    expect(getValue().netKn).toBeNull();
    sendForces(2, 5);
    expect(getValue().netKn).toBe(7);
  });

  test('is absent as soon as an input is disconnected', async () => {
    const { sendForces, getValue, devices } = await createCalculation();
    sendForces(2, 4);
    devices.disconnect('b');
    expect(getValue().netKn).toBeNull();
  });
});

describe('peak', () => {
  test('reads a shock that arrives in separate batches at its full height', async () => {
    const { sendForce, clock, getValue } = await createCalculation();
    clock.advance(100);
    for (const id of ['a', 'b']) {
      [0, 30, 0].forEach((forceKn, index) =>
        sendForce(id, forceKn, { t: 50 + index * 10 }),
      );
    }
    expect(getValue().peakKn).toBe(60);
  });

  test('does not add two shocks that happened at different times', async () => {
    const { sendForce, clock, getValue } = await createCalculation();
    clock.advance(100);
    [0, 0, 30].forEach((forceKn, index) =>
      sendForce('a', forceKn, { t: 50 + index * 10 }),
    );
    [30, 0, 0].forEach((forceKn, index) =>
      sendForce('b', forceKn, { t: 50 + index * 10 }),
    );
    expect(getValue().peakKn).toBe(30);
  });

  test('survives a rename', async () => {
    const { sendForces, getValue, calculations, id } =
      await createCalculation();
    sendForces(5, 5);
    calculations.saveCalculation({ ...TOTAL, name: 'Bridle' }, id);
    expect(getValue().peakKn).toBe(10);
  });

  test('restarts when an input is tared', async () => {
    const { sendForces, getValue, devices } = await createCalculation();
    sendForces(5, 5);
    devices.tare('a');
    sendForces(5, 5);
    expect(getValue().peakKn).toBe(5);
  });
});

test('results do not depend on the order in which two streams arrive', async () => {
  const forcePairs = fc.array(fc.tuple(fc.nat(50), fc.nat(50)), {
    minLength: 1,
    maxLength: 40,
  });
  await fc.assert(
    fc.asyncProperty(
      forcePairs,
      fc.infiniteStream(fc.nat(1)),
      async (pairs, inputOrder) => {
        const { sendForce, results } = await createCalculation();
        const sentCounts = [0, 0];
        while (Math.min(...sentCounts) < pairs.length) {
          const inputIndex = inputOrder.next().value;
          const t = sentCounts[inputIndex]++;
          if (t < pairs.length) {
            sendForce('ab'[inputIndex], pairs[t][inputIndex], { t });
          }
        }
        expect(results.map(({ grossKn }) => grossKn)).toEqual(
          pairs.map(([first, second]) => first + second),
        );
      },
    ),
  );
});

describe('without Pro', () => {
  async function createExpiredUser() {
    const harness = await createCalculation();
    harness.services.billing.revokeOption('pro');
    await flushMicrotasks();
    return harness;
  }

  test('saving is refused', async () => {
    const { calculations } = await createExpiredUser();
    expect(calculations.saveCalculation(TOTAL)).toEqual({ status: 'needsPro' });
  });

  test('a saved calculation keeps running', async () => {
    const { sendForces, results } = await createExpiredUser();
    sendForces(2, 4);
    expect(results).toMatchObject([{ grossKn: 6 }]);
  });
});

test('a calculation past the limit is refused', async () => {
  const { calculations } = await createCalculation();
  for (let count = 1; count < MAX_CALCULATION_COUNT; count++) {
    calculations.saveCalculation(TOTAL);
  }
  expect(calculations.saveCalculation(TOTAL)).toEqual({ status: 'tooMany' });
});

test('a calculation is loaded at launch', async () => {
  const harness = await createCalculation();
  expect(new CalculationManager(harness).listCalculations()).toEqual([
    { ...TOTAL, id: harness.id },
  ]);
});

test('deleting a calculation releases the slot of its disconnected input', async () => {
  const { calculations, devices, id } = await createCalculation();
  devices.disconnect('b');
  expect(devices.getDevice('b').state).toBe('disconnected');
  calculations.deleteCalculation(id);
  expect(devices.getDevice('b')).toBeUndefined();
});
