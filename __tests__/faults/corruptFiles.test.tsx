import { screen } from '@testing-library/react-native';
import {
  createFixtureServices,
  FILE_FIXTURES,
  launchOnFixtures,
  listChangedFixtures,
} from '../storedData/fixtures';
import { parseCsv, decodeUtf8 } from '../support/logs';
import { renderApp } from '../support/renderApp';
import { collectUnhandledRejections } from './support/collectUnhandledRejections';
import { visitScreens } from './support/visitScreens';

const CSV_PATH = '/data/logs/fixture.csv';
const EVENTS_PATH = '/data/log-events/fixture.v1.jsonl';
const SUMMARY_PATHS = Object.keys(FILE_FIXTURES).filter(path =>
  path.endsWith('.bin'),
);

const DERIVED_FROM_CSV = ['log/fixture', ...SUMMARY_PATHS];

const getFirstHalf = (bytes: string) => bytes.slice(0, bytes.length / 2);

/** Null deletes the file. */
const CORRUPTIONS: Record<string, (bytes: string) => string | null> = {
  missing: () => null,
  empty: () => '',
  truncated: getFirstHalf,
  'half filled with NUL': bytes =>
    getFirstHalf(bytes).padEnd(bytes.length, '\0'),
  'overwritten with other bytes': bytes =>
    Array.from(bytes, (_, index) =>
      String.fromCharCode((index * 151 + 7) % 256),
    ).join(''),
};
const CORRUPTION_NAMES = Object.keys(CORRUPTIONS);

async function launchWithCorruptFile(path: string, corruptionName: string) {
  const services = await createFixtureServices();
  const bytes = CORRUPTIONS[corruptionName](FILE_FIXTURES[path]);
  if (bytes === null) {
    await services.fileSystem.deletePath(path);
  } else {
    services.fileSystem.setContent(path, bytes);
  }
  return { ...(await launchOnFixtures(services)), bytes };
}

async function readStatistics({ runtime }) {
  const log = await runtime.analysis.openLog('fixture');
  await log.readChart(log.range, 100);
  const [statistics] = await log.readStatistics(log.range);
  return statistics;
}

describe.each(SUMMARY_PATHS)('the summary %s', path => {
  test.each(CORRUPTION_NAMES)('%s changes no statistic', async name => {
    const expected = await readStatistics(await launchOnFixtures());
    const app = await launchWithCorruptFile(path, name);
    expect(await readStatistics(app)).toEqual(expected);
  });
});

describe('the CSV', () => {
  test('missing is reported when the log is opened', async () => {
    const app = await launchWithCorruptFile(CSV_PATH, 'missing');
    await expect(readStatistics(app)).rejects.toMatchObject({
      code: 'missingFile',
    });
  });

  test.each(CORRUPTION_NAMES.filter(name => name !== 'missing'))(
    '%s is reported on the screen of its log',
    async name => {
      const app = await renderApp(await launchWithCorruptFile(CSV_PATH, name));
      await app.navigate('LogDetail', { sessionId: 'fixture' });
      expect(await screen.findByText(/this log is damaged/)).toBeVisible();
    },
  );

  test.each(['truncated', 'half filled with NUL'])(
    '%s is analyzed by its remaining rows',
    async name => {
      const app = await launchWithCorruptFile(CSV_PATH, name);
      expect(await readStatistics(app)).toMatchObject({ sampleCount: 3 });
    },
  );

  test('truncated is exported with its remaining rows', async () => {
    const app = await launchWithCorruptFile(CSV_PATH, 'truncated');
    const { path } = await app.runtime.csvExporter.exportCsv('fixture', null);
    const rows = parseCsv(decodeUtf8(app.services.fileSystem.getContent(path)));
    expect(rows.map(row => row.forceKn)).toEqual([2, 2, 4.25]);
  });
});

test.each([
  ['missing', []],
  ['empty', []],
  ['truncated', ['alarm']],
  ['half filled with NUL', ['alarm']],
  ['overwritten with other bytes', []],
])('the event file %s gives its remaining events', async (name, types) => {
  const { runtime } = await launchWithCorruptFile(EVENTS_PATH, name);
  const events = await runtime.logs.readEvents('fixture');
  expect(events.map(event => event.type)).toEqual(types);
});

describe.each(
  Object.keys(FILE_FIXTURES).filter(path => !SUMMARY_PATHS.includes(path)),
)('the file %s', path => {
  test.each(CORRUPTION_NAMES)(
    '%s is kept as it is, and the other files and records stay intact',
    async name => {
      const app = await launchWithCorruptFile(path, name);
      await Promise.allSettled([readStatistics(app)]);
      const { files } = app.services.fileSystem;
      expect(files.get(path)?.bytes ?? null).toBe(app.bytes);
      expect(
        listChangedFixtures(app.services).filter(
          other => !DERIVED_FROM_CSV.includes(other),
        ),
      ).toEqual([path]);
    },
  );

  test.each(['missing', 'overwritten with other bytes'])(
    '%s lets the screens render',
    async name => {
      const rejections = await collectUnhandledRejections(async () =>
        visitScreens(await renderApp(await launchWithCorruptFile(path, name))),
      );
      expect(rejections).toEqual([]);
    },
  );
});
