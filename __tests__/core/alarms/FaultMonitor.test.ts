import { FLAG_OVERLOAD } from '../../../src/types/reading';
import { connectFakeCell } from '../../support/cells';
import { createAlarmHarness } from '../../support/createAlarmHarness';
import { createTestRuntime } from '../../support/createTestRuntime';

/** `north` has a rule and `east` has none. Both are connected. */
function createWatchedHarness() {
  const harness = createAlarmHarness();
  harness.alarms.addRule('north', { threshold: 10 });
  harness.sendForce('north', 1);
  harness.sendForce('east', 1);
  return {
    ...harness,
    listTitles: () => harness.shownToasts.map(({ title }) => title),
  };
}

describe('lost signal', () => {
  test('alerts after 3 s, and only for a device with a rule', () => {
    const { clock, listTitles, playedSounds, events } = createWatchedHarness();
    clock.advance(2900);
    expect(listTitles()).toEqual([]);

    clock.advance(200);

    expect(listTitles()).toEqual(['north: signal lost']);
    expect(playedSounds).toEqual(['fault']);
    expect(events).toMatchObject([
      { type: 'fault', fault: 'signalLost', targetId: 'north' },
    ]);
  });

  test('alerts when a rule is added to a device that is already lost', () => {
    const { alarms, clock, listTitles } = createWatchedHarness();
    clock.advance(5000);

    alarms.addRule('east', { threshold: 10 });
    clock.advance(100);

    expect(listTitles()).toContain('east: signal lost');
  });

  test('does not alert for a manual disconnect', () => {
    const { clock, devices, listTitles } = createWatchedHarness();

    devices.disconnect('north');
    clock.advance(10_000);

    expect(listTitles()).toEqual([]);
  });

  test('does not alert once fault alerts are off, also after a restart', () => {
    const { clock, faults, storage, listTitles } = createWatchedHarness();

    faults.setEnabled(false);
    clock.advance(10_000);

    expect(listTitles()).toEqual([]);
    expect(createAlarmHarness(storage).faults.store.getState().isEnabled).toBe(
      false,
    );
  });

  test('groups repeated dropouts into one entry and one sound', () => {
    const { alertHistory, clock, holdForce, playedSounds } =
      createWatchedHarness();

    for (let dropoutIndex = 0; dropoutIndex < 3; dropoutIndex++) {
      clock.advance(4000);
      holdForce('north', 1, 1000);
    }

    expect(alertHistory.listEntries()).toMatchObject([
      { occurrenceCount: 3, status: 'ended' },
    ]);
    expect(playedSounds).toEqual(['fault']);
  });

  test('sounds again when a grouped dropout lasts', () => {
    const { clock, holdForce, playedSounds } = createWatchedHarness();
    clock.advance(4000);
    holdForce('north', 1, 1000);

    clock.advance(60_000);

    expect(playedSounds).toEqual(['fault', 'fault']);
  });
});

test('a battery alerts at 10 %, and not again while its reading fluctuates', () => {
  const { alerts, holdForce, listTitles } = createWatchedHarness();
  holdForce('north', 1, 500, 11);
  expect(listTitles()).toEqual([]);

  holdForce('north', 1, 500, 10);
  alerts.acknowledgeAll();
  holdForce('north', 1, 500, 12);
  holdForce('north', 1, 500, 9);

  expect(listTitles()).toEqual(['north: battery at 10%']);
});

test('Bluetooth turned off gives one alert, which stands for its dropouts', async () => {
  const testRuntime = createTestRuntime();
  const { runtime, services, clock } = testRuntime;
  const cell = await connectFakeCell(testRuntime);
  runtime.alarms.addRule(cell.id, { threshold: 10 });

  services.bluetooth.setState('off');
  await clock.advanceAsync(5000);

  expect(runtime.alerts.store.getState().alerts).toMatchObject([
    { message: { title: 'Bluetooth is off' } },
  ]);
});

test('the overload flag alerts at once, without a rule and with fault alerts off', () => {
  const { faults, sendForce, listTitles, listAlerts } = createWatchedHarness();
  faults.setEnabled(false);

  sendForce('east', 30, { flags: FLAG_OVERLOAD });
  sendForce('east', 30, { flags: FLAG_OVERLOAD });
  sendForce('east', 20);

  expect(listTitles()).toEqual(['east: cell overloaded']);
  expect(listAlerts()).toMatchObject([
    { kind: 'alarm', status: 'ended', occurrenceCount: 1 },
  ]);
});
