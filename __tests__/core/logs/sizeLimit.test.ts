import { LogRecorder } from '../../../src/core/logs/LogRecorder';
import {
  createRecorderHarness,
  readCsvRows,
  settleFileWork,
} from '../../support/logs';

describe('at the size limit', () => {
  async function recordPastLimit(prepare = () => {}) {
    const { app, ids, listSessions } = await createRecorderHarness('multilog');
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
