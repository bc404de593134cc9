import { LogRecorder } from '../../../src/core/logs/LogRecorder';
import {
  connectFakeCell,
  sendForce,
  sendForces,
  startSteadySimulators,
} from '../../support/cells';
import {
  createTestRuntime,
  grantOptions,
} from '../../support/createTestRuntime';
import {
  readCsvRows,
  settleFileWork,
  START_MS,
  startLog,
  stopLog,
} from '../../support/logs';

async function createApp(...options) {
  const app = createTestRuntime();
  await grantOptions(app, ...options);
  const ids = startSteadySimulators(app, 1, 2, 3);
  const listSessions = () => app.runtime.logs.store.getState().sessions;
  return { app, ids, listSessions, ...app.runtime };
}

describe('starting', () => {
  test('a double tap creates one session', async () => {
    const { recorder, ids, listSessions } = await createApp('multilog');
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
    const { app, recorder, devices, ids, listSessions } = await createApp();
    app.services.fileSystem.freeByteCount = 49_999_999;
    expect(await recorder.start([ids[0]])).toEqual({ status: 'lowStorage' });
    expect(listSessions()).toEqual([]);
    expect(app.services.fileSystem.files.size).toBe(0);
    expect(devices.tare(ids[0])).toBe('changed');
  });

  test('freezes the name, tare and net thresholds of a device', async () => {
    const { app, alarms, devices, ids } = await createApp();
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
    const { app, recorder, ids } = await createApp();
    const { toLogTimeMs } = await recorder.start([ids[0]]);
    app.clock.setWallTimeMs(0);
    expect(toLogTimeMs(500)).toBe(START_MS + 500);
  });
});

describe('Multi-Log', () => {
  test('without it, a second log is refused and creates nothing', async () => {
    const { app, recorder, ids, listSessions } = await createApp();
    await startLog(app, [ids[0]]);
    expect(await recorder.start([ids[1]])).toEqual({ status: 'needsMultiLog' });
    expect(listSessions()).toHaveLength(1);
  });

  test('without it, recording all is refused', async () => {
    const { recorder } = await createApp();
    expect(await recorder.startAll()).toEqual({ status: 'needsMultiLog' });
  });

  test('records all devices into one session', async () => {
    const { app, recorder } = await createApp('multilog');
    const { sessionId } = await recorder.startAll();
    await app.clock.advanceAsync(100);
    await stopLog(app, sessionId);
    expect(readCsvRows(app, sessionId).map(row => row.forceKn)).toEqual([
      1, 2, 3,
    ]);
  });

  test('recording all leaves out a device that is already recording', async () => {
    const { app, recorder, ids } = await createApp('multilog');
    const firstId = await startLog(app, [ids[1]]);
    const { sessionId } = await recorder.startAll();
    expect(recorder.store.getState().sessionIdByDeviceId).toEqual({
      [ids[0]]: sessionId,
      [ids[1]]: firstId,
      [ids[2]]: sessionId,
    });
  });

  test('a recording continues when the option expires', async () => {
    const { app, recorder, entitlements } = await createApp('multilog');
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
    const { app, devices, ids } = await createApp();
    const id = await startLog(app, [ids[0]]);
    expect(devices.tare(ids[0])).toBe('recording');
    await stopLog(app, id);
    expect(devices.tare(ids[0])).toBe('changed');
  });

  test('progress changes, but the list and the stored metadata do not', async () => {
    const { app, recorder, ids, listSessions } = await createApp();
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
    const { app, recorder, devices, logs, ids } = await createApp('multilog');
    const { sessionId } = await recorder.startAll();
    devices.disconnect(ids[2]);
    await app.clock.advanceAsync(3000);
    expect(logs.getSession(sessionId).state).toBe('recording');
    expect(await logs.readEvents(sessionId)).toMatchObject([
      { type: 'gap', deviceId: ids[2], endMs: null },
    ]);
  });

  test('low storage fails the log, and keeps every row', async () => {
    const { app, recorder, ids } = await createApp();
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
  const { app, recorder } = await createApp('multilog');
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

describe('events', () => {
  async function startManualLog() {
    const app = createTestRuntime();
    const cell = await connectFakeCell(app, { name: 'Leg', isManual: true });
    const id = await startLog(app, [cell.id]);
    const stopAndReadEvents = async () => {
      await stopLog(app, id);
      return app.runtime.logs.readEvents(id);
    };
    return { app, cell, id, stopAndReadEvents, ...app.runtime };
  }

  test('a gap has its start and end', async () => {
    const { app, cell, stopAndReadEvents } = await startManualLog();
    sendForces(app, cell, [1]);
    await app.clock.advanceAsync(2500);
    sendForce(cell, 1);
    expect(await stopAndReadEvents()).toEqual([
      {
        type: 'gap',
        deviceId: cell.id,
        t: START_MS + 26,
        endMs: START_MS + 2525,
      },
    ]);
  });

  test('an alarm and its acknowledgement are stored', async () => {
    const { app, cell, alarms, stopAndReadEvents } = await startManualLog();
    alarms.addRule(cell.id, { threshold: 3 });
    sendForces(app, cell, [1, 4, 4]);
    app.runtime.alerts.acknowledgeAll();
    expect(await stopAndReadEvents()).toMatchObject([
      {
        type: 'alarm',
        t: START_MS + 50,
        text: expect.stringContaining('4.00 kN'),
      },
      { type: 'acknowledgement', t: START_MS + 75, deviceId: cell.id },
    ]);
  });

  test("the cell's own overload is stored, without a rule", async () => {
    const { app, cell, stopAndReadEvents } = await startManualLog();
    cell.isOverloaded = true;
    sendForces(app, cell, [30, 30]);
    expect(await stopAndReadEvents()).toEqual([
      {
        type: 'alarm',
        t: START_MS + 25,
        deviceId: cell.id,
        text: 'Leg: cell overloaded. Load is beyond its range',
      },
    ]);
  });

  test('an oscillating force stores one alarm a second', async () => {
    const { app, cell, alarms, stopAndReadEvents } = await startManualLog();
    alarms.addRule(cell.id, { threshold: 3 });
    sendForces(app, cell, new Array(60).fill([1, 4]).flat());
    expect(await stopAndReadEvents()).toHaveLength(3);
  });

  test("a calculation's alarm is stored in the log of an input", async () => {
    const { app, alarms, calculations, logs, ids } = await createApp('pro');
    calculations.saveCalculation({
      name: 'Total',
      op: 'sum',
      deviceSlots: [1, 2],
      anglesDeg: [0, 0],
      unit: 'kN',
      isPinned: false,
    });
    const id = await startLog(app, [ids[0]]);
    alarms.addRule(calculations.listCalculations()[0].id, { threshold: 2.5 });
    await app.clock.advanceAsync(1000);
    expect(await logs.readEvents(id)).toMatchObject([
      { type: 'alarm', deviceId: null, text: expect.stringContaining('Total') },
    ]);
  });

  test('a note is on disk at once, with its text intact', async () => {
    const { id, recorder, logs } = await startManualLog();
    const text = 'Schäkel "B" 🔩';
    expect(await recorder.addNote(id, text)).toBe(true);
    expect(await logs.readEvents(id)).toEqual([
      { type: 'note', t: START_MS, text },
    ]);
  });

  test('a note after the stop is refused', async () => {
    const { app, id, recorder } = await startManualLog();
    await stopLog(app, id);
    expect(await recorder.addNote(id, 'Late')).toBe(false);
  });
});

describe('at the size limit', () => {
  async function recordPastLimit(prepare = () => {}) {
    const { app, ids, listSessions } = await createApp('multilog');
    const recorder = new LogRecorder({
      ...app.runtime,
      fileSystem: app.services.fileSystem,
      getThresholds: () => [],
      maxCsvByteLength: 4000,
    });
    await recorder.start([ids[0], ids[1]], { name: 'Show' });
    prepare(app, ids);
    await app.clock.advanceAsync(12_000);
    await recorder.stopAll();
    await settleFileWork();
    return { app, sessions: [...listSessions()].reverse() };
  }

  test('the recording continues in a new session, without losing a row', async () => {
    const { app, sessions } = await recordPastLimit();
    const rows = sessions.flatMap(({ id }) => readCsvRows(app, id));
    expect(sessions.slice(0, 2)).toMatchObject([
      { name: 'Show', state: 'stopped', endedAt: sessions[1].startedAt },
      { name: 'Show (part 2)', state: 'stopped' },
    ]);
    expect(rows).toHaveLength(240);
  });

  test('the new session repeats the marker of an open gap', async () => {
    const { app, sessions } = await recordPastLimit(({ runtime }, ids) =>
      runtime.simLink.updateParameters(ids[1], { isSignalDropped: true }),
    );
    expect(readCsvRows(app, sessions[1].id)).toContainEqual({
      t: sessions[1].startedAt,
      device: sessions[1].devices[1].csvLabel,
      forceKn: null,
    });
  });
});
