import {
  connectFakeCell,
  connectFakeWifiCell,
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
  readCsvText,
  START_MS,
  startLog,
  stopLog,
} from '../../support/logs';

async function startManualLog({ sampleRateHz = 40, name = 'Anchor' } = {}) {
  const app = createTestRuntime();
  app.runtime.settings.updateSettings({ sampleRateHz });
  const cell = await connectFakeCell(app, { name, isManual: true });
  const id = await startLog(app, [cell.id]);
  const stopAndReadRows = async () => {
    await stopLog(app, id);
    return readCsvRows(app, id);
  };
  return { app, cell, id, stopAndReadRows };
}

const listForces = rows => rows.map(row => row.forceKn);
const createRamp = length => Array.from({ length }, (_, index) => index / 100);

describe('CSV text', () => {
  test('has the header, UTC milliseconds and 4 decimals', async () => {
    const { app, cell, id } = await startManualLog();
    sendForces(app, cell, [2.04, -0.5]);
    await stopLog(app, id);
    expect(readCsvText(app, id)).toBe(
      'timestamp_iso,device,force_kN\n' +
        '2027-01-10T14:00:00.025Z,Anchor,2.0400\n' +
        '2027-01-10T14:00:00.050Z,Anchor,-0.5000\n',
    );
  });

  test.each([
    ['Süd, "Träger" 🏗', 'Süd, "Träger" 🏗'],
    ['=SUM(A1)', "'=SUM(A1)"],
    ['+1', "'+1"],
    ['-1', "'-1"],
    ['@home', "'@home"],
    ['\tTab', "'\tTab"],
    ['\rReturn', "'\rReturn"],
    ['Two\nlines', 'Two lines'],
  ])('keeps the device name %j as text', async (name, expectedText) => {
    const { app, cell, id, stopAndReadRows } = await startManualLog({ name });
    sendForces(app, cell, [1]);
    expect((await stopAndReadRows())[0].device).toBe(expectedText);
    expect(app.runtime.logs.getSession(id).sampleCount).toBe(1);
  });

  test('marks a simulated device as SIM', async () => {
    const app = createTestRuntime();
    const id = await startLog(app, startSteadySimulators(app, 2));
    await app.clock.advanceAsync(200);
    await stopLog(app, id);
    expect(readCsvRows(app, id)[0].device).toMatch(/ \(SIM\)$/);
  });

  test('keeps two devices apart whose names are equal once escaped', async () => {
    const app = createTestRuntime();
    await grantOptions(app, 'multilog');
    const first = await connectFakeCell(app, { name: '=A' });
    const second = await connectFakeCell(app, { name: "'=A" });
    const id = await startLog(app, [first.id, second.id]);
    await app.clock.advanceAsync(200);
    await stopLog(app, id);
    expect(new Set(readCsvRows(app, id).map(row => row.device)).size).toBe(2);
  });

  test('holds the net force', async () => {
    const app = createTestRuntime();
    const cell = await connectFakeCell(app, { forceKn: 1, isManual: true });
    app.runtime.devices.tare(cell.id);
    const id = await startLog(app, [cell.id]);
    sendForces(app, cell, [3.5]);
    await stopLog(app, id);
    expect(listForces(readCsvRows(app, id))).toEqual([2.5]);
  });
});

describe('log rate', () => {
  test('logs every frame of a link at the log rate, despite jitter', async () => {
    const { app, cell, stopAndReadRows } = await startManualLog();
    sendForces(app, cell, createRamp(120), { batchSize: 3 });
    expect(listForces(await stopAndReadRows())).toEqual(createRamp(120));
  });

  test('logs the frame of largest magnitude in each interval of a faster link', async () => {
    const { app, cell, stopAndReadRows } = await startManualLog({
      sampleRateHz: 10,
    });
    sendForces(app, cell, [1, 3, 2, 1, -5, 4, 2, 0.5]);
    expect(await stopAndReadRows()).toMatchObject([
      { t: START_MS + 50, forceKn: 3 },
      { t: START_MS + 125, forceKn: -5 },
      { t: START_MS + 200, forceKn: 0.5 },
    ]);
  });

  test.each([1, 10, 40, 640])(
    'keeps the live peak of a 640 Hz link at %d Hz',
    async sampleRateHz => {
      const app = createTestRuntime();
      await grantOptions(app, 'wifi');
      app.runtime.settings.updateSettings({ sampleRateHz });
      const cell = await connectFakeWifiCell(app, { isManual: true });
      const id = await startLog(app, [cell.id]);
      const forcesKn = new Array(1920).fill(1).fill(9.87, 777, 778);
      sendForces(app, cell, forcesKn, { batchSize: 32 });
      const session = await stopLog(app, id);
      expect(listForces(readCsvRows(app, id))).toContain(9.87);
      expect(session.devices[0].isDecimated).toBe(sampleRateHz < 640);
    },
  );

  test('never duplicates the samples of a slower link', async () => {
    const app = createTestRuntime();
    app.runtime.settings.updateSettings({ sampleRateHz: 40 });
    const id = await startLog(app, startSteadySimulators(app, 2));
    await app.clock.advanceAsync(3000);
    expect((await stopLog(app, id)).sampleCount).toBe(30);
  });

  test('logs every frame on request, whatever the setting', async () => {
    const app = createTestRuntime();
    const cell = await connectFakeCell(app, { isManual: true });
    const id = await startLog(app, [cell.id], { shouldLogEveryFrame: true });
    sendForces(app, cell, createRamp(80));
    expect((await stopLog(app, id)).sampleCount).toBe(80);
  });
});

describe('gaps', () => {
  test('writes one marker 1 ms after the last frame', async () => {
    const { app, cell, stopAndReadRows } = await startManualLog();
    sendForces(app, cell, [1]);
    await app.clock.advanceAsync(2500);
    sendForce(cell, 2);
    expect(await stopAndReadRows()).toMatchObject([
      { t: START_MS + 25, forceKn: 1 },
      { t: START_MS + 26, forceKn: null },
      { t: START_MS + 2525, forceKn: 2 },
    ]);
  });

  test.each([
    [1000, [1, 2]],
    [1001, [1, null, 2]],
  ])('%d ms without frames gives the rows %j', async (silenceMs, expected) => {
    const { app, cell, stopAndReadRows } = await startManualLog();
    sendForces(app, cell, [1]);
    app.clock.advance(silenceMs);
    sendForce(cell, 2);
    expect(listForces(await stopAndReadRows())).toEqual(expected);
  });

  test("writes the open interval's peak before the marker", async () => {
    const { app, cell, stopAndReadRows } = await startManualLog({
      sampleRateHz: 1,
    });
    sendForces(app, cell, [1, 8, 2]);
    await app.clock.advanceAsync(5000);
    expect(listForces(await stopAndReadRows())).toEqual([8, null]);
  });

  test('writes a marker for a suspension', async () => {
    const { app, cell, stopAndReadRows } = await startManualLog();
    sendForces(app, cell, [1]);
    app.clock.suspend(3_600_000);
    await app.clock.advanceAsync(100);
    sendForces(app, cell, [2]);
    expect(listForces(await stopAndReadRows())).toEqual([1, null, 2]);
  });
});

describe('time order', () => {
  async function startBatchedLog() {
    const app = createTestRuntime();
    await grantOptions(app, 'multilog', 'wifi');
    app.runtime.settings.updateSettings({ sampleRateHz: 640 });
    const steadyCell = await connectFakeCell(app);
    const batchedCell = await connectFakeWifiCell(app, { isManual: true });
    const id = await startLog(app, [steadyCell.id, batchedCell.id]);
    const stopAndReadTimes = async () => {
      await stopLog(app, id);
      return readCsvRows(app, id).map(row => row.t);
    };
    return { app, batchedCell, id, stopAndReadTimes };
  }

  const sortTimes = times => [...times].sort((first, second) => first - second);

  test('holds when batches span the writes', async () => {
    const { app, batchedCell, stopAndReadTimes } = await startBatchedLog();
    sendForces(app, batchedCell, new Array(4480).fill(1), { batchSize: 448 });
    const times = await stopAndReadTimes();
    expect(times).toEqual(sortTimes(times));
  });

  test('holds, and loses no frame, when a batch is older than the watermark', async () => {
    const { app, batchedCell, id, stopAndReadTimes } = await startBatchedLog();
    sendForces(app, batchedCell, new Array(3200).fill(7), { batchSize: 1600 });
    const times = await stopAndReadTimes();
    expect(times).toEqual(sortTimes(times));
    expect(readCsvRows(app, id).filter(row => row.forceKn === 7)).toHaveLength(
      3200,
    );
  });

  test("ignores a change of the phone's clock", async () => {
    const { app, cell, stopAndReadRows } = await startManualLog();
    sendForces(app, cell, [1]);
    app.clock.setWallTimeMs(START_MS - 3_600_000);
    sendForces(app, cell, [2]);
    expect((await stopAndReadRows()).map(row => row.t - START_MS)).toEqual([
      25, 50,
    ]);
  });
});

describe('writes', () => {
  test('each second, takes the rows older than 1 s plus one interval', async () => {
    const app = createTestRuntime();
    const id = await startLog(app, startSteadySimulators(app, 2));
    await app.clock.advanceAsync(5000);
    expect(readCsvRows(app, id).at(-1).t).toBe(START_MS + 100 + 3800);
  });

  test('a flush takes the newest rows too', async () => {
    const { app, cell, id } = await startManualLog();
    sendForces(app, cell, [1, 2]);
    await app.runtime.recorder.flush();
    expect(listForces(readCsvRows(app, id))).toEqual([1, 2]);
  });

  test('a flush does not move the marker of a gap that has just begun', async () => {
    const { app, cell, stopAndReadRows } = await startManualLog();
    sendForces(app, cell, [1]);
    app.clock.advance(600);
    await app.runtime.recorder.flush();
    app.clock.advance(2000);
    expect((await stopAndReadRows())[1].t).toBe(START_MS + 26);
  });
});
