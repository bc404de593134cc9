import { screen } from '@testing-library/react-native';
import { startSteadySimulators } from '../support/cells';
import { createTestRuntime, grantOptions } from '../support/createTestRuntime';
import { openTab, press, renderApp, runInAct } from '../support/renderApp';

async function createAverageOfTwoSimulators() {
  const testRuntime = createTestRuntime();
  await grantOptions(testRuntime, 'pro');
  const deviceIds = startSteadySimulators(testRuntime, 2, 4);
  const app = await renderApp(testRuntime);
  await openTab('Live');
  await press('Calculations', 'radio');
  await press('New calculation');
  await press('Average', 'radio');
  await press('Save');
  await app.advance(300);
  return { ...app, deviceIds };
}

test('check 8: the average of 2 kN and 4 kN shows 3.00 kN', async () => {
  await createAverageOfTwoSimulators();
  expect(screen.getByTestId('calculation-result')).toHaveTextContent('3.00');
});

test('check 9: a disconnected input shows a dash as the result and a lost tile', async () => {
  const { runtime, deviceIds, advance } = await createAverageOfTwoSimulators();
  await runInAct(() => runtime.devices.disconnect(deviceIds[0]));
  await advance(100);
  expect(screen.getByTestId('calculation-result')).toHaveTextContent('—');
  await press('Multiplex', 'radio');
  expect(screen.getByText('Lost')).toBeOnTheScreen();
});
