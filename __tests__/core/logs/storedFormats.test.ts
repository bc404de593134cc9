import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { FakeFileSystem } from '../../../dev/fakes/FakeFileSystem';
import { FakeStorage } from '../../../dev/fakes/FakeStorage';
import { VirtualClock } from '../../../dev/fakes/VirtualClock';
import { createTestRuntime } from '../../support/createTestRuntime';

// Files that version 1 wrote. Never regenerate them: users' phones hold such files.
const FIXTURE_DIRECTORY = path.join(__dirname, '../../fixtures/log-v1');

async function launchOnFixture() {
  const clock = new VirtualClock();
  const fileSystem = new FakeFileSystem(clock);
  const storage = new FakeStorage();
  for (const directory of ['logs', 'log-events', 'log-summaries/fixture']) {
    await fileSystem.createDirectory(`/data/${directory}`);
    const source = path.join(FIXTURE_DIRECTORY, 'data', directory);
    for (const name of readdirSync(source)) {
      const bytes = readFileSync(path.join(source, name), 'latin1');
      fileSystem.setContent(`/data/${directory}/${name}`, bytes);
    }
  }
  storage.setString(
    'log/fixture',
    readFileSync(path.join(FIXTURE_DIRECTORY, 'session.json'), 'utf8'),
  );
  return createTestRuntime({ clock, fileSystem, storage });
}

test('a version 1 session is listed', async () => {
  const { runtime } = await launchOnFixture();
  expect(runtime.logs.store.getState().sessions).toMatchObject([
    { name: 'Träger, Süd', state: 'stopped', sampleCount: 7, peakKn: 4.25 },
  ]);
});

test('a version 1 CSV and its summaries open without a rebuild', async () => {
  const { runtime, services } = await launchOnFixture();
  const appendBytes = jest.spyOn(services.fileSystem, 'appendBytes');
  const log = await runtime.analysis.openLog('fixture');
  expect(await log.readStatistics(log.range)).toMatchObject([
    { sampleCount: 7, minKn: 1, maxKn: 4.25 },
  ]);
  expect(appendBytes).not.toHaveBeenCalled();
});

test('version 1 events are read', async () => {
  const { runtime } = await launchOnFixture();
  expect(await runtime.logs.readEvents('fixture')).toMatchObject([
    { type: 'alarm' },
    { type: 'acknowledgement' },
    { type: 'note', text: 'Schäkel replaced' },
    { type: 'gap', t: 1799589603001, endMs: 1799589665225 },
  ]);
});
