import { LOG_SESSION_RECORD } from '../../../src/types/log';
import { startSteadySimulators } from '../../support/cells';
import {
  createTestRuntime,
  restartRuntime,
} from '../../support/createTestRuntime';
import {
  getPaths,
  readCsvRows,
  settleFileWork,
  startLog,
  stopLog,
} from '../../support/logs';

async function recordForFiveSeconds() {
  const app = createTestRuntime();
  const id = await startLog(app, startSteadySimulators(app, 2));
  await app.clock.advanceAsync(5000);
  return { app, id, logs: app.runtime.logs };
}

async function relaunch(app) {
  const restarted = await restartRuntime(app);
  await settleFileWork();
  return restarted.runtime.logs;
}

const throwError = () => {
  throw new Error('EIO');
};

describe('editing', () => {
  test('a name and description given while recording survive the stop and a restart', async () => {
    const { app, id, logs } = await recordForFiveSeconds();
    const details = { name: 'Anchor 3', description: 'North wall' };
    logs.updateDetails(id, details);
    await stopLog(app, id);
    expect((await relaunch(app)).getSession(id)).toMatchObject(details);
  });

  test('a name that cannot be saved is reported and not shown', async () => {
    const { app, id, logs } = await recordForFiveSeconds();
    app.services.storage.setString = throwError;
    expect(logs.updateDetails(id, { name: 'Anchor 3' })).toBe(false);
    expect(logs.getSession(id).name).not.toBe('Anchor 3');
  });
});

describe('deleting', () => {
  test('removes the session and all its files', async () => {
    const { app, id, logs } = await recordForFiveSeconds();
    await app.runtime.recorder.addNote(id, 'Note');
    await stopLog(app, id);
    expect(await logs.deleteSession(id)).toBe('deleted');
    expect(app.services.fileSystem.files.size).toBe(0);
    expect((await relaunch(app)).store.getState().sessions).toEqual([]);
  });

  test('is refused for an active session', async () => {
    const { id, logs } = await recordForFiveSeconds();
    expect(await logs.deleteSession(id)).toBe('recording');
  });

  test('keeps the session when its file cannot be deleted', async () => {
    const { app, id, logs } = await recordForFiveSeconds();
    await stopLog(app, id);
    app.services.fileSystem.deletePath = async () => throwError();
    expect(await logs.deleteSession(id)).toBe('failed');
    expect(logs.getSession(id)).toBeDefined();
  });
});

describe('at launch', () => {
  test('a session that was recording is failed, with the totals of its rows', async () => {
    const { app, id } = await recordForFiveSeconds();
    const rows = readCsvRows(app, id);
    await app.services.fileSystem.appendBytes(
      getPaths(app, id).csv,
      '2027-01-10T14:00:04.000Z,Simulator 1 (SIM),9',
    );
    expect((await relaunch(app)).getSession(id)).toMatchObject({
      state: 'failed',
      failureReason: 'interrupted',
      sampleCount: rows.length,
      peakKn: 2,
      endedAt: rows.at(-1).t + 1,
    });
  });

  test.each([
    ['lost', (values, key) => values.delete(key)],
    ['damaged', (values, key) => values.set(key, '{"version":1,"data":{}}')],
  ])(
    'a file whose metadata is %s is listed as recovered',
    async (_, damage) => {
      const { app, id } = await recordForFiveSeconds();
      const { devices } = await stopLog(app, id);
      damage(app.services.storage.values, `log/${id}`);
      expect((await relaunch(app)).store.getState().sessions).toMatchObject([
        {
          id,
          failureReason: 'metadataLost',
          startedAt: readCsvRows(app, id)[0].t,
          sampleCount: 50,
          devices: [{ name: devices[0].name, transport: 'sim' }],
        },
      ]);
    },
  );

  test('a failure to list the records does not replace them with recovered ones', async () => {
    const { app, id } = await recordForFiveSeconds();
    const session = await stopLog(app, id);
    app.services.storage.listKeys = throwError;
    expect((await relaunch(app)).store.getState().sessions).toEqual([session]);
  });

  test('a session whose file is missing stays listed', async () => {
    const { app, id } = await recordForFiveSeconds();
    await app.services.fileSystem.deletePath(getPaths(app, id).csv);
    expect((await relaunch(app)).getSession(id).state).toBe('failed');
  });

  describe('with 2,000 sessions', () => {
    async function launchWithManySessions() {
      const { app, id } = await recordForFiveSeconds();
      const session = await stopLog(app, id);
      for (let age = 1; age < 2000; age++) {
        const startedAt = session.startedAt - age * 60_000;
        const copy = { ...session, id: startedAt.toString(36), startedAt };
        app.runtime.records.write(LOG_SESSION_RECORD, copy, copy.id);
      }
      const { runtime, clock } = await restartRuntime(app);
      return { logs: runtime.logs, clock, newest: session };
    }

    test('only the newest are read at once', async () => {
      const { logs, newest } = await launchWithManySessions();
      const { sessions, isLoading } = logs.store.getState();
      expect(sessions[0]).toEqual(newest);
      expect(sessions).toHaveLength(50);
      expect(isLoading).toBe(true);
    });

    test('the others follow within 2 s', async () => {
      const { logs, clock } = await launchWithManySessions();
      await clock.advanceAsync(2000);
      expect(logs.store.getState().sessions).toHaveLength(2000);
      expect(logs.store.getState().isLoading).toBe(false);
    });

    test('an old one is found before it is listed', async () => {
      const { logs, newest } = await launchWithManySessions();
      const id = (newest.startedAt - 1999 * 60_000).toString(36);
      expect(logs.getSession(id).id).toBe(id);
    });
  });
});
