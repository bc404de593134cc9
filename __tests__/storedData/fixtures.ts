import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { FakeBilling } from '../../dev/fakes/FakeBilling';
import { FakeFileSystem } from '../../dev/fakes/FakeFileSystem';
import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { VirtualClock } from '../../dev/fakes/VirtualClock';
import { createTestRuntime } from '../support/createTestRuntime';
import { settleFileWork } from '../support/logs';
import { createFontLoader } from '../support/proofTests';

// Never edit or regenerate a fixture: users' phones hold such data.
const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures');

const fontLoader = createFontLoader();

/** Returns `[relative path, content]` for each file under `directory`. */
export function readFiles(directory: string, encoding: BufferEncoding) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(name => statSync(path.join(directory, name)).isFile())
    .map(name => [
      name.replaceAll(path.sep, '/'),
      readFileSync(path.join(directory, name), encoding),
    ]);
}

/** The text of each version 1 record, by storage key. */
export const RECORD_FIXTURES: Record<string, string> = Object.fromEntries([
  ...readFiles(`${FIXTURE_DIRECTORY}/records-v1`, 'utf8').map(
    ([name, text]) => [name.replace(/\.json$/, ''), text],
  ),
  [
    'log/fixture',
    readFileSync(`${FIXTURE_DIRECTORY}/log-v1/session.json`, 'utf8'),
  ],
]);

/** The bytes of each version 1 file, by its path on the phone. */
export const FILE_FIXTURES: Record<string, string> = Object.fromEntries(
  ['log-v1', 'photos-v1']
    .flatMap(name => readFiles(`${FIXTURE_DIRECTORY}/${name}/data`, 'latin1'))
    .map(([name, bytes]) => [`/data/${name}`, bytes]),
);

/** A phone that holds every fixture. Its store is unreachable, so the cached entitlements apply. */
export async function createFixtureServices() {
  const clock = new VirtualClock(Date.UTC(2027, 1, 1));
  const storage = new FakeStorage();
  const fileSystem = new FakeFileSystem(clock);
  const billing = new FakeBilling(clock);
  billing.isUnreachable = true;
  for (const [key, text] of Object.entries(RECORD_FIXTURES)) {
    storage.setString(key, text);
  }
  for (const [filePath, bytes] of Object.entries(FILE_FIXTURES)) {
    await fileSystem.createDirectory(path.posix.dirname(filePath));
    fileSystem.setContent(filePath, bytes);
  }
  return { clock, storage, fileSystem, billing, fontLoader };
}

/** Returns when the work that follows the launch has finished. */
export async function launchOnFixtures(services?) {
  const app = createTestRuntime(services ?? (await createFixtureServices()));
  await settleFileWork();
  return app;
}

/** The keys and paths of the fixtures whose stored content has changed. */
export function listChangedFixtures({ storage, fileSystem }) {
  return [
    ...Object.keys(RECORD_FIXTURES).filter(
      key =>
        !isSameJson(storage.values.get(key) ?? 'null', RECORD_FIXTURES[key]),
    ),
    ...Object.keys(FILE_FIXTURES).filter(
      name => fileSystem.files.get(name)?.bytes !== FILE_FIXTURES[name],
    ),
  ];
}

function isSameJson(firstText: string, secondText: string) {
  return isDeepStrictEqual(JSON.parse(firstText), JSON.parse(secondText));
}
