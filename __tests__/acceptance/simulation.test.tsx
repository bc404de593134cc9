import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { startSteadySimulators } from '../support/cells';
import { createTestRuntime } from '../support/createTestRuntime';
import { press, renderApp, runInAct, typeText } from '../support/renderApp';

async function openSimulation() {
  const context = createTestRuntime();
  startSteadySimulators(context, 1, 2);
  const app = await renderApp(context);
  await press('Simulation parameters');
  const listForces = async () => {
    await app.advance(200);
    return ['sim-1', 'sim-2'].map(
      id => app.runtime.devices.getLiveValue(id)?.lastValue,
    );
  };
  return { ...app, listForces };
}

test('one tap on a fresh install starts four devices labelled SIM', async () => {
  const app = await renderApp();
  await press('Simulation', 'switch');
  await app.advance(200);
  expect(screen.getAllByText('SIM')).toHaveLength(4);
  expect(screen.getAllByText(/^[12]\.\d\d$/)).toHaveLength(4);
});

test('an edit applies at once, to the chosen device only', async () => {
  const { listForces } = await openSimulation();
  await press(/^Device to edit/);
  await runInAct(() =>
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'sim-2', 1),
  );
  await press('Done');
  await typeText('Base', '4,5');
  expect(await listForces()).toEqual([1, 4.5]);
  expect(screen.getByText('4.50')).toBeVisible();
});

test('an invalid edit names its cause and changes nothing', async () => {
  const { listForces } = await openSimulation();
  await typeText('Amplitude', '-3');
  expect(screen.getByText('Enter a value from 0 to 1000.')).toBeVisible();
  expect(await listForces()).toEqual([1, 2]);
});

test('forces are typed in the display unit', async () => {
  const { runtime, listForces } = await openSimulation();
  await runInAct(() => runtime.settings.updateSettings({ unit: 'kgf' }));
  await typeText('Base', '10197');
  expect(await listForces()).toEqual([100, 2]);
});

test('a preset fills in its values and keeps the base', async () => {
  await openSimulation();
  await press('Drop', 'radio');
  expect(screen.getByLabelText('Amplitude')).toHaveDisplayValue('6');
  expect(screen.getByLabelText('Base')).toHaveDisplayValue('1');
});

test('lowering the count asks first when it ends a recording', async () => {
  const { runtime, listForces } = await openSimulation();
  await runInAct(() => runtime.recorder.start(['sim-2']));
  await press('1 simulated device', 'radio');
  expect(await listForces()).toEqual([1, 2]);
  await press('Disconnect');
  expect(await listForces()).toEqual([1, undefined]);
});

test('a disconnected simulator can be connected again', async () => {
  const context = createTestRuntime();
  const [id] = startSteadySimulators(context, 1);
  context.runtime.devices.disconnect(id);
  const app = await renderApp(context);
  await press('Connect Simulator 1');
  await app.advance(200);
  expect(screen.getByText('1.00')).toBeVisible();
});
