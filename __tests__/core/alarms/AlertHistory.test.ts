import { createAlarmHarness } from '../../support/createAlarmHarness';

test('an entry has the time, duration, extreme and acknowledgement of its alarm', () => {
  const { alarms, alerts, clock, storage, holdForce } = createAlarmHarness();
  alarms.addRule('north', { threshold: 3 });
  const startedAt = clock.getWallTimeMs();

  holdForce('north', 4, 1000);
  holdForce('north', 6, 500);
  holdForce('north', 1, 500);
  alerts.acknowledgeAll();

  expect(createAlarmHarness(storage).alertHistory.listEntries()).toMatchObject([
    {
      startedAt,
      durationMs: 1500,
      extremeKn: 6,
      status: 'ended',
      acknowledgedAt: startedAt + 2000,
    },
  ]);
});

test('the extreme of a below alarm is its lowest force', () => {
  const { alarms, alertHistory, sendForces } = createAlarmHarness();
  alarms.addRule('north', { threshold: 1, direction: 'below' });

  sendForces('north', 0.9, 0.2, 0.5, 2);

  expect(alertHistory.listEntries()[0].extremeKn).toBe(0.2);
});

test('the duration of an alarm inside one batch comes from the frame timestamps', () => {
  const { alarms, alertHistory, clock, sendForce } = createAlarmHarness();
  alarms.addRule('north', { threshold: 3 });
  clock.advance(100);

  sendForce('north', 4, { t: 70 });
  sendForce('north', 1, { t: 95 });

  expect(alertHistory.listEntries()[0].durationMs).toBe(25);
});

test('a banner stays after the force drops, with the extreme of all its triggers', () => {
  const { alarms, holdForce, listAlerts } = createAlarmHarness();
  alarms.addRule('north', { threshold: 3 });

  [7, 1, 4, 1].forEach(forceKn => holdForce('north', forceKn, 2000));

  expect(listAlerts()).toMatchObject([
    { status: 'ended', occurrenceCount: 2, extremeKn: 7 },
  ]);
});

test('a banner does not show a gross extreme as the net one after its rule is edited', () => {
  const { alarms, devices, sendForce, listAlerts } = createAlarmHarness();
  const { id } = alarms.addRule('north', { threshold: 3 });
  sendForce('north', 10);
  devices.tare('north');

  alarms.updateRule(id, { basis: 'net' });
  sendForce('north', 14);

  expect(listAlerts()).toMatchObject([
    { message: { basis: 'net' }, extremeKn: 4 },
  ]);
});

test('an alarm that is open at a crash keeps its entry and its banner', () => {
  const { alarms, storage, sendForce } = createAlarmHarness();
  alarms.addRule('north', { threshold: 3 });
  sendForce('north', 4);

  const restarted = createAlarmHarness(storage);

  expect(restarted.listAlerts()).toMatchObject([
    { status: 'interrupted', extremeKn: 4 },
  ]);
  restarted.alerts.acknowledgeAll();
  expect(createAlarmHarness(storage).listAlerts()).toEqual([]);
});

test('a flapping alarm is counted in one entry, with few writes and sounds', () => {
  const { alarms, alertHistory, clock, storage, sendForce, playedSounds } =
    createAlarmHarness();
  alarms.addRule('north', { threshold: 3 });
  const setString = jest.spyOn(storage, 'setString');

  for (let frameIndex = 0; frameIndex < 2000; frameIndex++) {
    sendForce('north', frameIndex % 2 === 0 ? 4 : 2);
    clock.advance(5);
  }

  expect(alertHistory.listEntries()).toMatchObject([{ occurrenceCount: 1000 }]);
  expect(setString).toHaveBeenCalledTimes(6);
  expect(playedSounds).toHaveLength(10);
});

describe('with more than 1,000 entries', () => {
  function raiseNotices(
    { alerts }: ReturnType<typeof createAlarmHarness>,
    count: number,
  ) {
    for (let index = 0; index < count; index++) {
      const message = { title: String(index), body: '' };
      alerts.raiseMomentary({ key: 'result', kind: 'notice', message });
    }
  }

  test('the oldest are deleted from the storage', () => {
    const harness = createAlarmHarness();

    raiseNotices(harness, 1005);

    const entries = createAlarmHarness(
      harness.storage,
    ).alertHistory.listEntries();
    expect(entries).toHaveLength(1000);
    expect(entries[999].message).toMatchObject({ title: '5' });
  });

  test('an old unacknowledged alarm keeps its banner', () => {
    const harness = createAlarmHarness();
    harness.alarms.addRule('north', { threshold: 3 });
    harness.sendForces('north', 4, 1);

    raiseNotices(harness, 1005);

    expect(harness.listAlerts()[0]).toMatchObject({
      kind: 'alarm',
      extremeKn: 4,
    });
  });
});
