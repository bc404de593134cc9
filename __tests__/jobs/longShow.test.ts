import { connectFakeCell } from '../support/cells';
import { createTestRuntime, grantOptions } from '../support/createTestRuntime';
import { readCsvRows, startLog, stopLog } from '../support/logs';

const MINUTE_MS = 60_000;
const SHOW_DURATION_MS = 120 * MINUTE_MS;
const DROPOUT_INTERVAL_MS = 10 * MINUTE_MS;
const DROPOUT_DURATION_MS = 20_000;
const DROPOUT_COUNT = SHOW_DURATION_MS / DROPOUT_INTERVAL_MS;
const SHOCK_DROPOUT_INDEX = 7;
const SHOCK_KN = 13.5;

/**
 * Two hours in the Android background, with no screen and no JavaScript timer.
 * The cell on the left is out of range for 20 s in every 10 min. During one of
 * its dropouts, the cell on the right takes a shock that lasts one frame.
 */
async function runShow() {
  const app = createTestRuntime({ platform: 'android' });
  const { runtime, services, clock } = app;
  await grantOptions(app, 'multilog');
  const left = await connectFakeCell(app, { name: 'Left', forceKn: 6 });
  const right = await connectFakeCell(app, { name: 'Right', forceKn: 7 });
  [left, right].forEach(({ id }) =>
    runtime.alarms.addRule(id, { threshold: 10 }),
  );
  runtime.settings.updateSettings({ sampleRateHz: 1 });
  const sessionId = await startLog(app, [left.id, right.id]);
  services.appLifecycle.setForeground(false);

  const connectedMs = (DROPOUT_INTERVAL_MS - DROPOUT_DURATION_MS) / 2;
  for (let index = 0; index < DROPOUT_COUNT; index++) {
    await advanceBySeconds(clock, connectedMs);
    services.bluetooth.setInRange(left.id, false);
    await advanceBySeconds(clock, DROPOUT_DURATION_MS);
    if (index === SHOCK_DROPOUT_INDEX) {
      right.sendForces([SHOCK_KN]);
    }
    services.bluetooth.setInRange(left.id, true);
    await advanceBySeconds(clock, connectedMs);
  }

  const { serviceStatus } = services.backgroundExecution;
  services.appLifecycle.setForeground(true);
  return { app, serviceStatus, session: await stopLog(app, sessionId) };
}

/** Settles promises once a second, which is much faster than once a tick. */
async function advanceBySeconds(clock, durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 1000) {
    clock.advance(1000);
    await clock.advanceAsync(0);
  }
}

describe('a two-hour show in the background with one unreliable cell', () => {
  let show: Awaited<ReturnType<typeof runShow>>;
  const listRows = (deviceName: string) =>
    readCsvRows(show.app, show.session.id).filter(
      ({ device }) => device === deviceName,
    );

  beforeAll(async () => {
    jest.useFakeTimers();
    show = await runShow();
  });

  afterAll(() => jest.useRealTimers());

  test('the foreground service monitors both cells to the end', () => {
    expect(show.serviceStatus).toMatchObject({
      title: 'Monitoring 2 load cells',
    });
  });

  test('each dropout and the shock post one notification', () => {
    const expectedTitles = Array(DROPOUT_COUNT).fill('Left: signal lost');
    expectedTitles.splice(SHOCK_DROPOUT_INDEX + 1, 0, 'Right: 13.50 kN');

    expect(
      show.app.services.notifier.notifications.map(({ title }) => title),
    ).toEqual(expectedTitles);
  });

  test('the user returns to one banner for the shock and one for all dropouts', () => {
    expect(show.app.runtime.alerts.store.getState().alerts).toMatchObject([
      { kind: 'alarm', extremeKn: SHOCK_KN, status: 'ended' },
      { kind: 'fault', occurrenceCount: DROPOUT_COUNT, status: 'ended' },
    ]);
  });

  test('the unreliable cell has one gap marker per dropout', () => {
    const markers = listRows('Left').filter(({ forceKn }) => forceKn === null);

    expect(markers).toHaveLength(DROPOUT_COUNT);
  });

  test('the reliable cell has a row for every second', () => {
    const samples = listRows('Right').filter(({ forceKn }) => forceKn !== null);
    const loggedSeconds = new Set(
      samples.map(({ t }) => Math.floor((t - show.session.startedAt) / 1000)),
    );

    expect(loggedSeconds.size).toBeGreaterThanOrEqual(SHOW_DURATION_MS / 1000);
  });

  test('the statistics keep the shock and exclude the dropouts', async () => {
    const { id, startedAt, endedAt } = show.session;
    const log = await show.app.runtime.analysis.openLog(id);

    const [left, right] = await log.readStatistics({
      startMs: startedAt,
      endMs: endedAt,
    });

    expect(right).toMatchObject({ maxKn: SHOCK_KN, coverage: 1 });
    expect(left.meanKn).toBeCloseTo(6);
    expect(left.coverage).toBeCloseTo(
      1 - DROPOUT_DURATION_MS / DROPOUT_INTERVAL_MS,
      1,
    );
    expect(left.coverage).toBeLessThan(
      1 - DROPOUT_DURATION_MS / DROPOUT_INTERVAL_MS,
    );
  });
});
