import { screen } from '@testing-library/react-native';
import { createSession } from '../../../src/core/logs/sessions';
import { startSteadySimulators } from '../../support/cells';
import { createTestRuntime } from '../../support/createTestRuntime';
import { START_MS, startLog } from '../../support/logs';
import { pressAndSettle } from '../../support/logScreens';
import { openTab, press, renderApp, typeText } from '../../support/renderApp';

// Keeps the timers of lists and tabs from firing outside act().
jest.useFakeTimers();

const DAY_MS = 86_400_000;
const DEVICE = {
  id: 'cell-1',
  name: 'North leg',
  csvLabel: 'North leg',
  slot: 1,
  transport: 'ble',
  tareKn: 0,
  thresholds: [],
  isDecimated: false,
};

/** Opens the Logs tab with one stopped log for each of `overrides`. */
async function openList(...overrides) {
  const testRuntime = createTestRuntime();
  overrides.forEach((fields, index) =>
    testRuntime.runtime.logs.addSession({
      ...createSession({
        id: `log-${index}`,
        name: 'Lift',
        startedAt: START_MS,
        devices: [DEVICE],
        sampleRateHz: 10,
      }),
      state: 'stopped',
      endedAt: START_MS + 761_000,
      sampleCount: 60_880,
      peakKn: 10.91,
      diskByteLength: 2_100_000,
      sparkline: [],
      ...fields,
    }),
  );
  const app = await renderApp(testRuntime);
  await openTab('Logs');
  return app;
}

async function renderRecording() {
  const testRuntime = createTestRuntime();
  const deviceIds = startSteadySimulators(testRuntime, 2);
  const sessionId = await startLog(testRuntime, deviceIds);
  return { ...(await renderApp(testRuntime)), sessionId };
}

async function search(query) {
  await press('Search logs');
  await typeText('Name, device or date', query);
}

test('an empty list leads to the live values', async () => {
  const app = await openList();
  expect(screen.getByText('No recordings yet')).toBeOnTheScreen();

  await press('Go to live values');

  expect(app.navigationRef.getCurrentRoute().name).toBe('Live');
});

test('a row shows its devices, peak, duration and sample count', async () => {
  await openList({});

  expect(screen.getByTestId('log-row')).toHaveTextContent(
    /North leg.*10\.91.*kN peak.*12 min 41 s · 60,880 samples/,
  );
});

test('logs are grouped under one heading a day', async () => {
  await openList({}, {}, { startedAt: START_MS - DAY_MS });

  expect(screen.getAllByText(/^(Today|Yesterday)$/)).toHaveLength(2);
});

test('the list shows the storage that its logs use', async () => {
  await openList({}, {});

  expect(screen.getByText('2 logs · 4.2 MB used')).toBeOnTheScreen();
});

test.each([
  ['SIM', { devices: [{ ...DEVICE, transport: 'sim' }] }],
  ['Failed', { state: 'failed', failureReason: 'lowStorage' }],
  ['Recovered', { state: 'failed', failureReason: 'interrupted' }],
])('a row has the mark %s', async (mark, fields) => {
  await openList(fields);

  expect(screen.getByText(mark)).toBeOnTheScreen();
});

test.each([' BUHNE  links ', 'stage left', '(a+b', '2 jan'])(
  'the search "%s" finds one log',
  async query => {
    await openList(
      { startedAt: new Date(2027, 0, 12, 14, 2).getTime() },
      {
        name: 'Bühne links (A+B)',
        description: 'Stage left',
        startedAt: new Date(2027, 0, 2, 12).getTime(),
      },
    );

    await search(query);

    expect(screen.getByTestId('log-row')).toHaveTextContent(/Bühne/);
  },
);

test('a search without a match can be cleared', async () => {
  await openList({});
  await search('anchor');

  await press('Clear search');

  expect(screen.getByTestId('log-row')).toBeOnTheScreen();
});

test('a renamed log shows its new name', async () => {
  await openList({});
  await press('More actions for Lift');
  await press('Rename');

  await typeText('Name', ' Anchor A7 ');
  await press('Save');

  expect(screen.getByRole('button', { name: 'Anchor A7' })).toBeOnTheScreen();
});

test('a rename that cannot be saved keeps the typed name', async () => {
  const app = await openList({});
  await press('More actions for Lift');
  await press('Rename');
  jest.spyOn(app.runtime.records, 'write').mockReturnValue(false);

  await typeText('Name', 'Anchor A7');
  await press('Save');

  expect(screen.getByText(/^The changes could not be/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Anchor A7');
});

test('a canceled deletion keeps the log', async () => {
  await openList({});
  await press('More actions for Lift');
  await press('Delete');

  await press('Cancel');

  expect(screen.getByTestId('log-row')).toBeOnTheScreen();
});

test('Stop moves an active recording into the list', async () => {
  const app = await renderRecording();
  await openTab('Logs');
  await app.advance(3000);

  await pressAndSettle(app, 'Stop recording Simulator 1');

  expect(screen.getByTestId('log-row')).toHaveTextContent(/30 samples/);
  expect(screen.queryByText('Recording Simulator 1')).toBeNull();
});

test('a note added while recording is listed in the log', async () => {
  const app = await renderRecording();
  await openTab('Logs');
  await app.advance(3000);

  await press(/^Add note/);
  await typeText('Note', 'Load is clear');
  await pressAndSettle(app, 'Save');
  await pressAndSettle(app, 'Simulator 1');

  expect(screen.getByText('Load is clear')).toBeOnTheScreen();
});

test('the recording indicator opens the recording from another screen', async () => {
  const app = await renderRecording();
  await app.navigate('Settings');

  await pressAndSettle(app, 'Recording Simulator 1');

  expect(app.navigationRef.getCurrentRoute()).toMatchObject({
    name: 'LogDetail',
    params: { sessionId: app.sessionId },
  });
});

test('an active recording offers no Delete', async () => {
  const app = await renderRecording();
  await pressAndSettle(app, 'Recording Simulator 1');

  await press('More actions');

  expect(screen.getByRole('button', { name: 'Rename' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});
