import { screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { connectFakeCell } from '../../support/cells';
import { grantOptions } from '../../support/createTestRuntime';
import { press, runInAct, typeText } from '../../support/renderApp';
import { renderDashboardWithCell } from '../../support/renderWithCell';

const getForce = () => screen.getByTestId('dashboard-force');

async function swipe(translationX: number) {
  await runInAct(() =>
    fireGestureHandler(getByGestureTestId('device-swipe'), [
      { translationX: 0 },
      { translationX },
    ]),
  );
}

test('shows the measured rate', async () => {
  const { advance } = await renderDashboardWithCell();

  await advance(4500);

  expect(screen.getByText('40 Hz')).toBeOnTheScreen();
});

test('a swipe switches to the next device and back', async () => {
  const app = await renderDashboardWithCell();
  await runInAct(() => connectFakeCell(app, { name: 'East leg', forceKn: 6 }));
  await app.advance(100);

  await swipe(-100);
  expect(getForce()).toHaveTextContent('6.00');
  await swipe(100);
  expect(getForce()).toHaveTextContent('4.00');
});

test('Tare zeroes the force until the tare is cleared', async () => {
  const { advance } = await renderDashboardWithCell();

  await press('Tare');
  await advance(100);
  expect(getForce()).toHaveTextContent('0.00');

  await press('Clear tare of 4.00 kN');
  await advance(100);
  expect(getForce()).toHaveTextContent('4.00');
});

test('Tare is unavailable while recording, and says why', async () => {
  await renderDashboardWithCell();

  await press('Start log');

  expect(screen.getByRole('button', { name: 'Tare' })).toBeDisabled();
  expect(screen.getByText(/Tare is locked/)).toBeOnTheScreen();
});

test('Tare is unavailable without a live value, and says why', async () => {
  const { cell, advance } = await renderDashboardWithCell();

  cell.isManual = true;
  await advance(1500);

  expect(screen.getByRole('button', { name: 'Tare' })).toBeDisabled();
  expect(screen.getByText('Tare needs a live value.')).toBeOnTheScreen();
});

test("the share of the limit uses the rule's gross force after a tare", async () => {
  const { runtime, cell, advance } = await renderDashboardWithCell();
  await runInAct(() => runtime.alarms.addRule(cell.id, { threshold: 10 }));

  await press('Tare');
  await advance(100);

  expect(screen.getByText('40% of alarm limit')).toBeOnTheScreen();
  expect(screen.getByText('10.00 kN before tare')).toBeOnTheScreen();
});

test('says that the value includes a zero set on the cell', async () => {
  const { cell, advance } = await renderDashboardWithCell();

  cell.zeroKn = 1.5;
  await advance(200);

  expect(
    screen.getByText(/zeroed by 1.50 kN.*includes that amount/),
  ).toBeOnTheScreen();
});

test('a note is stored in the active log', async () => {
  const { runtime } = await renderDashboardWithCell();
  await press('Start log');
  const [sessionId] = runtime.recorder.store.getState().sessionIds;

  await press('Add note');
  await typeText('Note', 'Lift off');
  await press('Save');

  expect(await runtime.logs.readEvents(sessionId)).toMatchObject([
    { type: 'note', text: 'Lift off' },
  ]);
});

test('a note keeps its text when the recording ends first', async () => {
  const { runtime } = await renderDashboardWithCell();
  await press('Start log');
  await press('Add note');
  await typeText('Note', 'Lift off');

  await runInAct(() => runtime.recorder.stopAll());
  await press('Save');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Lift off');
  expect(screen.getByTestId('toast')).toHaveTextContent(/not saved/);
});

test('the toast after Stop log opens the saved log', async () => {
  const { navigationRef, advance } = await renderDashboardWithCell();
  await press('Start log');
  await advance(1000);

  await press('Stop log');
  await press('Open');

  expect(navigationRef.getCurrentRoute()?.name).toBe('LogDetail');
});

test('Stop log asks first when the log holds other devices', async () => {
  const app = await renderDashboardWithCell();
  await runInAct(async () => {
    await connectFakeCell(app);
    await grantOptions(app, 'multilog');
    await app.runtime.recorder.startAll();
  });

  await press('Stop log');

  expect(screen.getByText(/stops for all of them/)).toBeOnTheScreen();
  expect(app.runtime.recorder.store.getState().sessionIds).toHaveLength(1);
});

test('Start log names low storage as the cause of a refusal', async () => {
  const { services } = await renderDashboardWithCell();
  services.fileSystem.freeByteCount = 10_000_000;

  await press('Start log');

  expect(screen.getByTestId('toast')).toHaveTextContent(/Less than 50 MB/);
});

test('a disconnected device leads to Devices', async () => {
  const { runtime, cell } = await renderDashboardWithCell();

  await runInAct(() => runtime.devices.disconnect(cell.id));
  await press('Go to Devices');

  expect(screen.getByRole('tab', { name: 'Devices' })).toBeSelected();
});
