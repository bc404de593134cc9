import { screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../support/createTestRuntime';
import { createRows, getPaths } from '../../support/logs';
import {
  openLogDetail,
  openStoredLog,
  pressAndSettle,
  readStatistic,
} from '../../support/logScreens';

// Keeps the timers of lists and tabs from firing outside act().
jest.useFakeTimers();

const ROWS = createRows(20_000, () => 2);

test('an empty log says that it has no samples', async () => {
  await openStoredLog([]);

  expect(screen.getByText('No samples in this log')).toBeOnTheScreen();
});

test.each([
  ['a single sample', [[0, 2]]],
  ['a constant value', ROWS],
])('%s gives finite coordinates and its force', async (_name, rows) => {
  const app = await openStoredLog(rows);

  await pressAndSettle(app, 'Jump to peak');

  expect(readStatistic('Max')).toBe('2.00 kN');
  const paths = screen.UNSAFE_root.findAll(node => node.props.d !== undefined);
  expect(paths.map(path => path.props.d).join()).toMatch(/^[MLZhvz\d\s.,-]+$/);
});

test('a truncated last row is left out', async () => {
  await openStoredLog(ROWS, {
    prepare: (testRuntime, sessionId) =>
      testRuntime.services.fileSystem.appendBytes(
        getPaths(testRuntime, sessionId).csv,
        '2027-01-10T14:00:20.000Z,A,99',
      ),
  });

  expect(readStatistic('Max')).toBe('2.00 kN');
});

test('a log without its summaries opens', async () => {
  await openStoredLog(ROWS, {
    prepare: (testRuntime, sessionId) =>
      testRuntime.services.fileSystem.deletePath(
        getPaths(testRuntime, sessionId).summaryDirectory,
      ),
  });

  expect(readStatistic('Mean')).toBe('2.00 kN');
});

test('a missing file is reported, and its log stays listed', async () => {
  const app = await openStoredLog(ROWS, {
    prepare: (testRuntime, sessionId) =>
      testRuntime.services.fileSystem.deletePath(
        getPaths(testRuntime, sessionId).csv,
      ),
  });

  expect(screen.getByText(/is no longer on the phone/)).toBeOnTheScreen();
  expect(app.runtime.logs.getSession(app.sessionId)).toBeDefined();
});

test('a log opens on Try again after a read error', async () => {
  const app = await openStoredLog(ROWS, {
    prepare: ({ services }) =>
      jest
        .spyOn(services.fileSystem, 'readBytes')
        .mockRejectedValue(new Error('EIO')),
  });
  app.services.fileSystem.readBytes.mockRestore();

  await pressAndSettle(app, 'Try again');

  expect(readStatistic('Max')).toBe('2.00 kN');
});

test('a link to a deleted log says that it no longer exists', async () => {
  await openLogDetail(createTestRuntime(), 'deleted');

  expect(screen.getByText('This log no longer exists')).toBeOnTheScreen();
});
