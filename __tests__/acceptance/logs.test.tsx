import { screen } from '@testing-library/react-native';
import { startSteadySimulators } from '../support/cells';
import { createTestRuntime } from '../support/createTestRuntime';
import {
  createRows,
  decodeUtf8,
  getPaths,
  settleFileWork,
  storeLog,
} from '../support/logs';
import { pressAndSettle } from '../support/logScreens';
import { openTab, press, renderApp } from '../support/renderApp';

// Keeps the timers of lists and tabs from firing outside act().
jest.useFakeTimers();

test('check 5: a 10-second session exports a header and about 100 rows with ISO timestamps', async () => {
  const testRuntime = createTestRuntime();
  const [deviceId] = startSteadySimulators(testRuntime, 2);
  const app = await renderApp(testRuntime);
  await app.navigate('Dashboard', { deviceId });

  await press('Start log');
  await app.advance(10_000);
  await pressAndSettle(app, /^Stop log/);
  await app.navigate('Tabs', { screen: 'Logs' });
  await pressAndSettle(app, 'Simulator 1');
  await pressAndSettle(app, 'Export CSV');

  const [file] = app.services.fileSharer.sharedFiles;
  const [header, ...rows] = decodeUtf8(file.bytes).trimEnd().split('\n');
  expect(header).toBe('timestamp_iso,device,force_kN');
  expect(Math.abs(rows.length - 100)).toBeLessThanOrEqual(1);
  for (const row of rows) {
    expect(row).toMatch(
      /^2027-01-10T14:00:\d\d\.\d{3}Z,Simulator 1 \(SIM\),2\.0000$/,
    );
  }
});

test('check 11: deleting one of two logs leaves one and removes its file', async () => {
  const testRuntime = createTestRuntime();
  await settleFileWork();
  for (const id of ['first', 'second']) {
    await storeLog(
      testRuntime,
      createRows(1000, () => 1),
      { id },
    );
    testRuntime.runtime.logs.updateDetails(id, { name: `The ${id} log` });
  }
  const app = await renderApp(testRuntime);
  await openTab('Logs');

  await press('More actions for The first log');
  await press('Delete');
  expect(screen.getByText('Delete “The first log”?')).toBeOnTheScreen();
  await pressAndSettle(app, 'Delete');

  const { files } = app.services.fileSystem;
  expect(screen.getByTestId('log-row')).toHaveTextContent(/The second log/);
  expect(files.has(getPaths(app, 'first').csv)).toBe(false);
  expect(files.has(getPaths(app, 'second').csv)).toBe(true);
});
