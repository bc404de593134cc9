import { flushMicrotasks } from '../../../dev/fakes/VirtualClock';
import type { Slot } from '../../../src/types/device';
import { createAlarmHarness } from '../../support/createAlarmHarness';

/** A sum named Total with a rule above 40 kN. */
async function createTotalHarness(deviceSlots: Slot[] = [1, 2]) {
  const harness = createAlarmHarness();
  harness.services.billing.grantOption('pro');
  await flushMicrotasks();
  harness.calculations.saveCalculation({
    name: 'Total',
    op: 'sum',
    deviceSlots,
    anglesDeg: deviceSlots.map(() => 0),
    unit: 'kN',
    isPinned: false,
  });
  const { id: calculationId } = harness.calculations.listCalculations()[0];
  harness.alarms.addRule(calculationId, { threshold: 40 });
  return { ...harness, calculationId };
}

test('four legs at 11 kN trigger a 40 kN total and none of their 12 kN limits', async () => {
  const { alarms, connectDevices, sendForce, shownToasts } =
    await createTotalHarness([1, 2, 3, 4]);
  const legIds = ['north', 'east', 'south', 'west'];
  connectDevices(...legIds);
  legIds.forEach(id => alarms.addRule(id, { threshold: 12 }));

  legIds.forEach(id => sendForce(id, 11));

  expect(shownToasts).toMatchObject([
    { title: 'Total: 44.00 kN', body: 'Over 40.00 kN' },
  ]);
});

test.each([
  ['a shock on both legs at once triggers the total', [1, 30, 1, 1], 1],
  ['shocks at different times do not trigger it', [1, 1, 1, 30], 0],
])('with frames in batches, %s', async (_name, eastForcesKn, expectedCount) => {
  const { clock, sendForce, countTriggers } = await createTotalHarness();
  clock.advance(100);

  [1, 30, 1, 1].forEach((forceKn, index) =>
    sendForce('north', forceKn, { t: index * 25 }),
  );
  eastForcesKn.forEach((forceKn, index) =>
    sendForce('east', forceKn, { t: index * 25 }),
  );

  expect(countTriggers()).toBe(expectedCount);
});

test('a tared input cannot hide an overload of the total', async () => {
  const { clock, devices, sendForce, shownToasts } = await createTotalHarness();
  sendForce('north', 15);
  devices.tare('north');
  clock.advance(50);

  sendForce('north', 21);
  sendForce('east', 21);

  expect(shownToasts).toMatchObject([{ title: 'Total: 42.00 kN before tare' }]);
});

test('an alarm uses the unit of its calculation', async () => {
  const { settings, sendForce, shownToasts } = await createTotalHarness();
  settings.updateSettings({ unit: 'lbf' });

  sendForce('north', 21);
  sendForce('east', 21);

  expect(shownToasts[0].title).toBe('Total: 42.00 kN');
});

test('an unavailable result raises a fault, which ends when the input returns', async () => {
  const { sendForce, holdForce, listAlerts } = await createTotalHarness();
  sendForce('east', 1);

  holdForce('north', 1, 3500);
  expect(listAlerts()).toMatchObject([
    { message: { title: 'Total: no result' }, status: 'ongoing' },
  ]);
  sendForce('east', 1);
  holdForce('north', 1, 300);

  expect(listAlerts()).toMatchObject([{ status: 'ended' }]);
});

test('an empty input slot raises a fault while another input is in use', async () => {
  const { holdForce, shownToasts } = await createTotalHarness([1, 3]);

  holdForce('north', 1, 3000);

  expect(shownToasts).toMatchObject([{ title: 'Total: no result' }]);
});

test('inputs that are still connecting raise no fault', async () => {
  const { holdForce, listAlerts } = await createTotalHarness();

  holdForce('north', 1, 10_000);

  expect(listAlerts()).toEqual([]);
});

test('deleting a calculation deletes its rules', async () => {
  const { alarms, calculations, calculationId } = await createTotalHarness();

  calculations.deleteCalculation(calculationId);

  expect(alarms.listRules()).toEqual([]);
});

test('a total that is past its limit fires again after an input is reconnected manually', async () => {
  const { devices, connectDevices, sendForce, countTriggers } =
    await createTotalHarness();
  sendForce('north', 21);
  sendForce('east', 21);

  devices.disconnect('east');
  connectDevices('east');
  sendForce('north', 21);
  sendForce('east', 21);

  expect(countTriggers()).toBe(2);
});

test("a total's latch survives a dropout of an input", async () => {
  const { sendForce, holdForce, countTriggers } = await createTotalHarness();
  sendForce('east', 21);

  holdForce('north', 21, 3500);
  sendForce('east', 21);
  holdForce('north', 21, 300);

  expect(countTriggers()).toBe(1);
});

test('an edited formula that is past the limit fires again', async () => {
  const { calculations, calculationId, sendForce, countTriggers } =
    await createTotalHarness();
  sendForce('north', 50);
  sendForce('east', 50);

  calculations.saveCalculation(
    { ...calculations.getCalculation(calculationId), op: 'max' },
    calculationId,
  );
  sendForce('north', 50);
  sendForce('east', 50);

  expect(countTriggers()).toBe(2);
});
