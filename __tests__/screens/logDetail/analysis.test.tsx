import { screen } from '@testing-library/react-native';
import { encodeEvent } from '../../../src/core/logs/eventFormat';
import { startSteadySimulators } from '../../support/cells';
import { createTestRuntime } from '../../support/createTestRuntime';
import { createRows, getPaths, START_MS, startLog } from '../../support/logs';
import {
  openLogDetail,
  openStoredLog,
  pressAndSettle,
  readStatistic,
  settleAnalysis,
} from '../../support/logScreens';
import { press, runInAct, typeText } from '../../support/renderApp';

// Keeps the timers of lists and tabs from firing outside act().
jest.useFakeTimers();

/** 60 s at 2 kN, with 6 kN from 5 s to 8 s and a one-sample spike at 50 s. */
const ROWS = createRows(60_000, offsetMs => {
  if (offsetMs === 50_000) {
    return 9;
  }
  return offsetMs >= 5000 && offsetMs < 8000 ? 6 : 2;
});

const addAlarmAt5Kn = ({ runtime }, sessionId) =>
  runtime.logs.updateSession(sessionId, {
    devices: runtime.logs.getSession(sessionId).devices.map(device => ({
      ...device,
      thresholds: [{ direction: 'above', thresholdKn: 5 }],
    })),
  });

const addEvents = events => (testRuntime, sessionId) =>
  testRuntime.services.fileSystem.appendBytes(
    getPaths(testRuntime, sessionId).events,
    events.map(encodeEvent).join(''),
  );

test('the statistics describe the whole log', async () => {
  await openStoredLog(ROWS);

  expect(['Max', 'Min', 'Mean', 'Coverage'].map(readStatistic)).toEqual([
    '9.00 kN',
    '2.00 kN',
    '2.21 kN',
    '100 %',
  ]);
});

test('the statistics of a decimated log say what a sample is', async () => {
  await openStoredLog(ROWS, {
    prepare: ({ runtime }, sessionId) =>
      runtime.logs.updateSession(sessionId, {
        devices: runtime.logs
          .getSession(sessionId)
          .devices.map(device => ({ ...device, isDecimated: true })),
      }),
  });

  expect(
    screen.getByText(/Logged at 40 Hz.*largest force in its interval/),
  ).toBeOnTheScreen();
});

test('the statistics follow the zoomed range', async () => {
  const app = await openStoredLog(ROWS);

  await pressAndSettle(app, 'Zoom in');

  expect(readStatistic('Max')).toBe('2.00 kN');
});

test('Reset returns to the whole log', async () => {
  const app = await openStoredLog(ROWS);
  await pressAndSettle(app, 'Zoom in');

  await pressAndSettle(app, 'Reset chart');

  expect(readStatistic('Max')).toBe('9.00 kN');
});

test('the legend selects the device of the statistics', async () => {
  const rows = [
    [0, 1, 0],
    [0, 4, 1],
  ];
  const app = await openStoredLog(rows, { deviceCount: 2 });

  await pressAndSettle(app, 'B', 'radio');

  expect(readStatistic('Max')).toBe('4.00 kN');
});

test('the threshold defaults to the rule at recording time', async () => {
  await openStoredLog(ROWS, { prepare: addAlarmAt5Kn });

  expect(readStatistic('Over 5.00 kN')).toBe('3.1 s');
  expect(readStatistic('Longest over')).toBe('3 s');
});

test('an edited threshold is measured again', async () => {
  const app = await openStoredLog(ROWS, { prepare: addAlarmAt5Kn });

  await press(/^Edit threshold/);
  await typeText('Threshold', '7,5');
  await pressAndSettle(app, 'Apply');

  expect(readStatistic('Over 7.50 kN')).toBe('100 ms');
});

test('a slow measurement of time over threshold can be canceled', async () => {
  const app = await openStoredLog(ROWS, {
    prepare: async (testRuntime, sessionId) => {
      addAlarmAt5Kn(testRuntime, sessionId);
      const { analysis } = testRuntime.runtime;
      const log = await analysis.openLog(sessionId);
      jest.spyOn(analysis, 'openLog').mockResolvedValue(log);
      jest
        .spyOn(log, 'measureThresholds')
        .mockImplementation((_range, _thresholds, { onProgress }) => {
          onProgress(0.4);
          return new Promise(() => {});
        });
    },
  });
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });

  await pressAndSettle(app, 'Cancel');

  expect(readStatistic('Over 5.00 kN')).toBe('—');
  expect(readStatistic('Max')).toBe('9.00 kN');
});

test('Jump to peak puts the cursor on the peak sample', async () => {
  const app = await openStoredLog(ROWS);

  await pressAndSettle(app, 'Jump to peak');

  expect(screen.getByTestId('chart-readout')).toHaveTextContent(
    /:50\.000.*9\.00/,
  );
});

test('an event moves the chart to its time', async () => {
  const app = await openStoredLog(ROWS, {
    prepare: addEvents([{ type: 'note', t: START_MS + 6000, text: 'Lifted' }]),
  });

  await pressAndSettle(app, 'Lifted');

  expect(screen.getByTestId('chart-readout')).toHaveTextContent(
    /:06\.000.*6\.00/,
  );
  expect(readStatistic('Max')).toBe('6.00 kN');
});

test('of 5,000 events, only the first rows render', async () => {
  const notes = Array.from({ length: 5000 }, (_, index) => ({
    type: 'note',
    t: START_MS + index,
    text: 'Lifted',
  }));

  await openStoredLog(ROWS, { prepare: addEvents(notes) });

  expect(screen.getByText('5,000')).toBeOnTheScreen();
  expect(screen.getAllByText('Lifted').length).toBeLessThan(50);
});

test('a saved description shows in the log', async () => {
  await openStoredLog(ROWS);
  await press('More actions');
  await press('Rename');

  await typeText('Description', 'Second attempt');
  await press('Save');

  expect(screen.getByText('Second attempt')).toBeOnTheScreen();
});

test('a log that is still recording shows its new samples', async () => {
  const testRuntime = createTestRuntime();
  const [deviceId] = startSteadySimulators(testRuntime, 2);
  const sessionId = await startLog(testRuntime, [deviceId]);
  const app = await openLogDetail(testRuntime, sessionId);
  expect(screen.getByText('Waiting for the first samples')).toBeOnTheScreen();

  await runInAct(() =>
    app.runtime.simLink.updateParameters(deviceId, { baseKn: 5 }),
  );
  await app.advance(5000);
  await settleAnalysis(app);

  expect(readStatistic('Max')).toBe('5.00 kN');
});

test('a log that keeps one sample an interval says so', async () => {
  const testRuntime = createTestRuntime();
  testRuntime.runtime.settings.updateSettings({ sampleRateHz: 1 });
  const deviceIds = startSteadySimulators(testRuntime, 2);
  const sessionId = await startLog(testRuntime, deviceIds);
  await testRuntime.clock.advanceAsync(5000);

  await openLogDetail(testRuntime, sessionId);

  expect(screen.getByText(/^Logged at 1 Hz/)).toBeOnTheScreen();
});
