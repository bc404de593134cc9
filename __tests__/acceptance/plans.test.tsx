import { screen } from '@testing-library/react-native';
import { startSteadySimulators } from '../support/cells';
import {
  createTestRuntime,
  grantOptions,
  restartRuntime,
} from '../support/createTestRuntime';
import { openPlan, startPlan, tapPhoto } from '../support/plans';
import { press, renderApp } from '../support/renderApp';

const POINTS = [
  { x: 0.2, y: 0.25, deviceSlot: 1 },
  { x: 0.8, y: 0.25, deviceSlot: 2 },
  { x: 0.5, y: 0.75, deviceSlot: 3 },
];

test('check 7: a saved plan reopens after a restart with its points at the same relative positions', async () => {
  const testRuntime = createTestRuntime();
  await grantOptions(testRuntime, 'pro');
  await renderApp(testRuntime);
  await startPlan();
  for (const point of POINTS) {
    await tapPhoto(point);
    await press(new RegExp(`^Slot ${point.deviceSlot}`), 'radio');
  }
  await press('Save plan');
  screen.unmount();

  const restarted = await restartRuntime(testRuntime);
  startSteadySimulators(restarted, 1, 2, 3);
  const app = await renderApp(restarted);
  await openPlan('Plan 1');
  await app.advance(100);

  expect(restarted.runtime.plans.store.getState().plans).toMatchObject([
    { points: POINTS },
  ]);
  expect(screen.getByTestId('plan-image').props.source.uri).toMatch(/^data:/);
  expect(
    screen.getAllByTestId('marker-force').map(text => text.props.children),
  ).toEqual(['1.00', '2.00', '3.00']);
});
