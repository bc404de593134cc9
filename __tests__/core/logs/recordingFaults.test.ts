import fc from 'fast-check';
import { FakeFileSystem } from '../../../dev/fakes/FakeFileSystem';
import { FakeStorage } from '../../../dev/fakes/FakeStorage';
import { VirtualClock } from '../../../dev/fakes/VirtualClock';
import { FileTaskError } from '../../../src/core/logs/FileTaskError';
import { METHOD_NAMES } from '../../faults/support/injectFault';
import {
  collectSamples,
  connectFakeCell,
  sendForce,
} from '../../support/cells';
import {
  createTestRuntime,
  grantOptions,
  restartRuntime,
} from '../../support/createTestRuntime';
import {
  decodeUtf8,
  parseCsv,
  readCsvText,
  settleFileWork,
  START_MS,
  startLog,
  stopLog,
} from '../../support/logs';

/** Relaunches, and returns the only session with its exported CSV and its statistics. */
async function recoverLog(app, overrides) {
  const { runtime, services } = await restartRuntime(app, overrides);
  await settleFileWork();
  const { sessions } = runtime.logs.store.getState();
  expect(sessions).toHaveLength(1);
  const [session] = sessions;
  const file = await runtime.csvExporter.exportCsv(session.id, null);
  const log = await runtime.analysis.openLog(session.id);
  const statistics = await log.readStatistics(log.range);
  const text = decodeUtf8(services.fileSystem.getContent(file.path));
  const sampleCount = parseCsv(text).filter(row => row.forceKn !== null).length;
  expect(text.endsWith('\n')).toBe(true);
  expect(session.sampleCount).toBe(sampleCount);
  expect(statistics.reduce((sum, row) => sum + row.sampleCount, 0)).toBe(
    sampleCount,
  );
  return { session, text };
}

describe.each([1, 40])('ending the process at a log rate of %d Hz', rateHz => {
  /** Records 70 s, keeping the state of the disk before each append and after each tick. */
  async function recordDiskStates() {
    const app = createTestRuntime();
    const { runtime, services, clock } = app;
    await grantOptions(app, 'multilog');
    runtime.settings.updateSettings({ sampleRateHz: rateHz });
    const cells = [
      await connectFakeCell(app, { name: 'Süd' }),
      await connectFakeCell(app, { name: 'Nord' }),
    ];
    const id = await startLog(
      app,
      cells.map(cell => cell.id),
    );
    const idleStates = [];
    const writingStates = [];
    const getState = () => ({
      nowMs: clock.getWallTimeMs(),
      files: [...services.fileSystem.files],
      values: [...services.storage.values],
    });
    const { fileSystem } = services;
    const appendBytes = fileSystem.appendBytes.bind(fileSystem);
    fileSystem.appendBytes = (path, bytes) => {
      writingStates.push({ ...getState(), append: { path, bytes } });
      return appendBytes(path, bytes);
    };
    for (let step = 0; step < 1400; step++) {
      cells[0].forceKn = 2 + Math.sin(step / 7);
      cells[1].isManual = step % 300 > 250;
      await clock.advanceAsync(50);
      idleStates.push(getState());
    }
    const states = { idleStates, writingStates: [...writingStates] };
    await stopLog(app, id);
    return { app, ...states, fullText: readCsvText(app, id) };
  }

  test('loses at most the last 3 s, at 100 random points including in mid-write', async () => {
    const { app, idleStates, writingStates, fullText } =
      await recordDiskStates();
    const fullRows = parseCsv(fullText);
    const stateArbitrary = fc.oneof(
      fc.constantFrom(...idleStates),
      fc.constantFrom(...writingStates),
    );
    await fc.assert(
      fc.asyncProperty(stateArbitrary, fc.nat(100), async (state, percent) => {
        const fileSystem = new FakeFileSystem(app.clock);
        const storage = new FakeStorage();
        app.services.fileSystem.directories.forEach(path =>
          fileSystem.directories.add(path),
        );
        state.files.forEach(([path, file]) => fileSystem.files.set(path, file));
        state.values.forEach(([key, text]) => storage.setString(key, text));
        if (state.append) {
          const { path, bytes } = state.append;
          const writtenBytes = bytes.slice(0, (bytes.length * percent) / 100);
          await fileSystem.appendBytes(path, writtenBytes);
        }

        const { session, text } = await recoverLog(app, {
          fileSystem,
          storage,
        });

        const firstLostRow = fullRows[parseCsv(text).length];
        expect(session.failureReason).toBe('interrupted');
        expect(fullText.startsWith(text)).toBe(true);
        expect(firstLostRow.t).toBeGreaterThanOrEqual(state.nowMs - 3000);
      }),
      { numRuns: 100 },
    );
  });
});

describe('one failing call', () => {
  const STORAGE_METHODS = ['getString', 'setString', 'listKeys'];

  const FAULTS = {
    rejects: () => Promise.reject(new Error('EIO')),
    throws: () => {
      throw new Error('EIO');
    },
    'resolves without writing': async () => {},
    'writes half and rejects': async (append, path, bytes) => {
      await append(path, bytes.slice(0, bytes.length / 2));
      throw new Error('ENOSPC');
    },
  };

  /** Records, opens and exports, with call `faultIndex` of `methodNames` replaced by `fault`. */
  async function runWithFault(serviceName, methodNames, fault, faultIndex) {
    const clock = new VirtualClock();
    const services = {
      fileSystem: new FakeFileSystem(clock),
      storage: new FakeStorage(),
    };
    const service = services[serviceName];
    let callCount = 0;
    for (const name of methodNames) {
      const method = service[name].bind(service);
      service[name] = (...values) =>
        callCount++ === faultIndex
          ? fault(method, ...values)
          : method(...values);
    }
    const app = createTestRuntime({ clock, ...services });
    const { recorder, analysis, csvExporter, alarms, logs } = app.runtime;
    const cell = await connectFakeCell(app, { forceKn: 2 });
    alarms.addRule(cell.id, { threshold: 5 });
    const samples = collectSamples(app);
    const ends = [];
    recorder.ends.subscribe(end => ends.push(end.session));

    const { sessionId } = await recorder.start([cell.id], {
      shouldLogEveryFrame: true,
    });
    await clock.advanceAsync(2000);
    await recorder.addNote(sessionId, 'Note');
    await clock.advanceAsync(2000);
    sendForce(cell, 6);
    await stopLog(app, sessionId);
    const results = await Promise.allSettled([
      analysis.openLog(sessionId).then(log => log.readChart(log.range, 100)),
      csvExporter.exportCsv(sessionId, null),
      csvExporter.exportCsv(sessionId, {
        startMs: START_MS + 500,
        endMs: START_MS + 1500,
      }),
      logs.readEvents(sessionId),
    ]);
    methodNames.forEach(name => delete service[name]);
    const hasFaulted = callCount > faultIndex;
    return { app, cell, sessionId, samples, ends, results, hasFaulted };
  }

  async function expectSafeOutcome({
    app,
    cell,
    sessionId,
    samples,
    ends,
    results,
  }) {
    expect(app.runtime.alarms.store.getState().triggerCounts[cell.id]).toBe(1);
    expect(app.runtime.devices.getDevice(cell.id).isTareLocked).toBe(false);
    results
      .filter(result => result.status === 'rejected')
      .forEach(({ reason }) => expect(reason).toBeInstanceOf(FileTaskError));
    if (sessionId === undefined) {
      expect(app.runtime.logs.store.getState().sessions).toEqual([]);
      return;
    }
    const { session } = await recoverLog(app);
    expect(ends).toHaveLength(1);
    expect(session.sampleCount).toBeGreaterThanOrEqual(ends[0].sampleCount);
    if (ends[0].state === 'stopped') {
      expect(session.sampleCount).toBe(samples.length);
    } else {
      expect(ends[0].failureReason).toBe('writeError');
    }
  }

  test.each([
    ['fileSystem', 'rejects', METHOD_NAMES.fileSystem],
    ['fileSystem', 'resolves without writing', ['appendBytes']],
    ['fileSystem', 'writes half and rejects', ['appendBytes']],
    ['storage', 'throws', STORAGE_METHODS],
  ])(
    'when each %s call in turn %s, the log is complete or visibly failed, and alarms continue',
    async (serviceName, faultName, methodNames) => {
      let faultIndex = 0;
      let run;
      do {
        run = await runWithFault(
          serviceName,
          methodNames,
          FAULTS[faultName],
          faultIndex++,
        );
        await expectSafeOutcome(run);
      } while (run.hasFaulted);
      expect(faultIndex).toBeGreaterThan(10);
    },
  );
});
