import { fireEvent, screen } from '@testing-library/react-native';
import { runInAct } from '../support/renderApp';
import { renderDashboardWithCell } from '../support/renderWithCell';

/** Every tap lands on the same point of the screen. */
async function tapAt(timeStamp: number, name: string | RegExp) {
  const [control] = screen.getAllByRole('button', { name });
  const nativeEvent = { pageX: 200, pageY: 700 };
  await runInAct(() => {
    fireEvent(control, 'pressIn', { timeStamp, nativeEvent });
    fireEvent.press(control);
  });
}

async function renderWithTwoAlarms() {
  const { runtime, cell, setForce } = await renderDashboardWithCell();
  await runInAct(() =>
    [5, 6].forEach(threshold => runtime.alarms.addRule(cell.id, { threshold })),
  );
  await setForce(7);
  return { listAlerts: () => runtime.alerts.store.getState().alerts };
}

test('a double tap acknowledges only one alarm', async () => {
  const { listAlerts } = await renderWithTwoAlarms();

  await tapAt(10_000, 'Acknowledge');
  await tapAt(10_150, 'Acknowledge');

  expect(listAlerts()).toHaveLength(1);
});

test('two separate taps acknowledge two alarms', async () => {
  const { listAlerts } = await renderWithTwoAlarms();

  await tapAt(20_000, 'Acknowledge');
  await tapAt(20_500, 'Acknowledge');

  expect(listAlerts()).toHaveLength(0);
});

test('a double tap on Start log leaves the log running', async () => {
  const { runtime } = await renderDashboardWithCell();

  await tapAt(30_000, 'Start log');
  await tapAt(30_150, 'Stop log');

  expect(runtime.recorder.store.getState().sessionIds).toHaveLength(1);
});

test('a control that stays in place accepts both taps', async () => {
  const { runtime, navigate } = await renderDashboardWithCell();
  await navigate('Tabs', { screen: 'Live' });

  await tapAt(40_000, /^Unit/);
  await tapAt(40_150, /^Unit/);

  expect(runtime.settings.getSettings().unit).toBe('lbf');
});
