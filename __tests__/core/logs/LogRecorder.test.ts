import { connectFakeCell } from '../../support/cells';
import { createTestRuntime } from '../../support/createTestRuntime';
import {
  createRecorderHarness,
  readCsvRows,
  settleFileWork,
  START_MS,
  startLog,
  stopLog,
} from '../../support/logs';

describe('starting', () => {
  test('a double tap creates one session', async () => {
    const { recorder, ids, listSessions } =
      await createRecorderHarness('multilog');
    const results = await Promise.all([
      recorder.start([ids[0]]),
      recorder.start([ids[0]]),
    ]);
    expect(results.map(result => result.status)).toEqual([
      'started',
      'alreadyRecording',
    ]);
    expect(listSessions()).toHaveLength(1);
  });

  test('needs a current value', async () => {
    const app = createTestRuntime();
    const cell = await connectFakeCell(app, { isManual: true });
    app.clock.advance(1500);
    expect(await app.runtime.recorder.start([cell.id])).toEqual({
      status: 'noCurrentValue',
    });
  });

  test('with less than 50 MB free, leaves no session, file or tare lock', async () => {
    const { app, recorder, devices, ids, listSessions } =
      await createRecorderHarness();
    app.services.fileSystem.freeByteCount = 49_999_999;
    expect(await recorder.start([ids[0]])).toEqual({ status: 'lowStorage' });
    expect(listSessions()).toEqual([]);
    expect(app.services.fileSystem.files.size).toBe(0);
    expect(devices.tare(ids[0])).toBe('changed');
  });

  test('freezes the name, tare and net thresholds of a device', async () => {
    const { app, alarms, devices, ids } = await createRecorderHarness();
    devices.rename(ids[1], 'Leg');
    devices.tare(ids[1]);
    const rule = alarms.addRule(ids[1], { threshold: 5 });
    const id = await startLog(app, [ids[1]]);
    devices.rename(ids[1], 'Renamed');
    alarms.updateRule(rule.id, { threshold: 9 });
    expect((await stopLog(app, id)).devices).toMatchObject([
      {
        name: 'Leg',
        slot: 2,
        transport: 'sim',
        tareKn: 2,
        thresholds: [{ direction: 'above', thresholdKn: 3 }],
      },
    ]);
  });

  test("converts a monotonic time to the log's time", async () => {
    const { app, recorder, ids } = await createRecorderHarness();
    const { toLogTimeMs } = await recorder.start([ids[0]]);
    app.clock.setWallTimeMs(0);
    expect(toLogTimeMs(500)).toBe(START_MS + 500);
  });
});

describe('Multi-Log', () => {
  test('without it, a second log is refused and creates nothing', async () => {
    const { app, recorder, ids, listSessions } = await createRecorderHarness();
    await startLog(app, [ids[0]]);
    expect(await recorder.start([ids[1]])).toEqual({ status: 'needsMultiLog' });
    expect(listSessions()).toHaveLength(1);
  });

  test('without it, recording all is refused', async () => {
    const { recorder } = await createRecorderHarness();
    expect(await recorder.startAll()).toEqual({ status: 'needsMultiLog' });
  });

  test('records all devices into one session', async () => {
    const { app, recorder } = await createRecorderHarness('multilog');
    const { sessionId } = await recorder.startAll();
    await app.clock.advanceAsync(100);
    await stopLog(app, sessionId);
    expect(readCsvRows(app, sessionId).map(row => row.forceKn)).toEqual([
      1, 2, 3,
    ]);
  });

  test('recording all leaves out a device that is already recording', async () => {
    const { app, recorder, ids } = await createRecorderHarness('multilog');
    const firstId = await startLog(app, [ids[1]]);
    const { sessionId } = await recorder.startAll();
    expect(recorder.store.getState().sessionIdByDeviceId).toEqual({
      [ids[0]]: sessionId,
      [ids[1]]: firstId,
      [ids[2]]: sessionId,
    });
  });

  test('a recording continues when the option expires', async () => {
    const { app, recorder, entitlements } =
      await createRecorderHarness('multilog');
    const { sessionId } = await recorder.startAll();
    await app.clock.advanceAsync(1000);
    app.services.billing.revokeOption('multilog');
    await app.clock.advanceAsync(2000);
    expect(entitlements.hasEntitlement('multilog')).toBe(false);
    expect(await stopLog(app, sessionId)).toMatchObject({
      state: 'stopped',
      sampleCount: 90,
    });
  });
});

describe('while recording', () => {
  test('the tare is locked until the stop', async () => {
    const { app, devices, ids } = await createRecorderHarness();
    const id = await startLog(app, [ids[0]]);
    expect(devices.tare(ids[0])).toBe('recording');
    await stopLog(app, id);
    expect(devices.tare(ids[0])).toBe('changed');
  });

  test('progress changes, but the list and the stored metadata do not', async () => {
    const { app, recorder, ids, listSessions } = await createRecorderHarness();
    const id = await startLog(app, [ids[0]]);
    const sessions = listSessions();
    const setString = jest.spyOn(app.services.storage, 'setString');
    await app.clock.advanceAsync(10_000);
    expect(recorder.store.getState().progress[id]).toMatchObject({
      durationMs: 10_000,
      sampleCount: 88,
      peakKn: 1,
    });
    expect(listSessions()).toBe(sessions);
    expect(setString).not.toHaveBeenCalled();
  });

  test('disconnecting the only device stops the log', async () => {
    const app = createTestRuntime();
    const cell = await connectFakeCell(app);
    const id = await startLog(app, [cell.id]);
    app.runtime.devices.disconnect(cell.id);
    await settleFileWork();
    expect(app.runtime.logs.getSession(id).state).toBe('stopped');
  });

  test('disconnecting one of several devices is a gap', async () => {
    const { app, recorder, devices, logs, ids } =
      await createRecorderHarness('multilog');
    const { sessionId } = await recorder.startAll();
    devices.disconnect(ids[2]);
    await app.clock.advanceAsync(3000);
    expect(logs.getSession(sessionId).state).toBe('recording');
    expect(await logs.readEvents(sessionId)).toMatchObject([
      { type: 'gap', deviceId: ids[2], endMs: null },
    ]);
  });

  test('low storage fails the log, and keeps every row', async () => {
    const { app, recorder, ids } = await createRecorderHarness();
    const ends = [];
    recorder.ends.subscribe(end => ends.push(end.session));
    const id = await startLog(app, [ids[0]]);
    await app.clock.advanceAsync(2500);
    app.services.fileSystem.freeByteCount = 49_999_999;
    await app.clock.advanceAsync(2000);
    expect(ends).toMatchObject([
      { id, state: 'failed', failureReason: 'lowStorage', sampleCount: 30 },
    ]);
    expect(readCsvRows(app, id)).toHaveLength(30);
  });

  test('a write that never completes fails the log before memory runs out', async () => {
    const app = createTestRuntime();
    app.runtime.settings.updateSettings({ sampleRateHz: 40 });
    const name = 'x'.repeat(100_000);
    const cell = await connectFakeCell(app, { name });
    const id = await startLog(app, [cell.id]);
    app.services.fileSystem.appendBytes = () => new Promise(() => {});
    await app.clock.advanceAsync(12_000);
    expect(app.runtime.logs.getSession(id).failureReason).toBe('writeError');
  });
});

test("a stopped session has its totals, its peak's slot and a sparkline", async () => {
  const { app, recorder } = await createRecorderHarness('multilog');
  const { sessionId } = await recorder.startAll();
  await app.clock.advanceAsync(24_000);
  const session = await stopLog(app, sessionId);
  expect(session).toMatchObject({
    endedAt: session.startedAt + 24_000,
    sampleCount: 720,
    peakKn: 3,
    peakSlot: 3,
    sparkline: expect.arrayContaining([3]),
  });
});
