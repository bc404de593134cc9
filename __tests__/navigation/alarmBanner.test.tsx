import { screen } from '@testing-library/react-native';
import * as LiveReadoutModule from '../../src/screens/dashboard/LiveReadout';
import { press, runInAct } from '../support/renderApp';
import { renderDashboardWithCell } from '../support/renderWithCell';

afterEach(() => jest.restoreAllMocks());

async function renderDashboardWithRule() {
  const app = await renderDashboardWithCell();
  await runInAct(() =>
    app.runtime.alarms.addRule(app.cell.id, { threshold: 10 }),
  );
  return app;
}

test('an alarm can be acknowledged while a dialog is open', async () => {
  const { runtime, setForce } = await renderDashboardWithRule();
  await press('More actions');
  await setForce(11);

  await press('Acknowledge');

  expect(runtime.alerts.store.getState().alerts).toEqual([]);
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
});

test('an alarm shows while a screen has failed to render', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(LiveReadoutModule, 'LiveReadout').mockImplementation(() => {
    throw new Error('render failure');
  });
  const { setForce } = await renderDashboardWithRule();

  await setForce(11);

  expect(screen.getByText('This screen ran into a problem')).toBeOnTheScreen();
  expect(screen.getByTestId('alarm-banner')).toHaveTextContent(/North leg/);
});

test('the Alarms tab marks an acknowledged alarm until its rule rearms', async () => {
  const { setForce } = await renderDashboardWithRule();
  await press('Back');
  await setForce(11);

  await press('Acknowledge');
  expect(screen.getByHintText('An alarm is active')).toBeOnTheScreen();

  await setForce(9);
  expect(screen.queryByHintText('An alarm is active')).toBeNull();
});
