import { screen } from '@testing-library/react-native';
import { SLOTS } from '../../src/types/device';
import { startSteadySimulators } from '../support/cells';
import { createTestRuntime } from '../support/createTestRuntime';
import { openTab, press, renderApp, runInAct } from '../support/renderApp';

const getText = (testID: string) => screen.getByTestId(testID).props.children;

test('check 1: four simulated devices show four tiles that change about 10 times a second', async () => {
  const { runtime, advance } = await renderApp();

  await press('Simulation', 'switch');
  await openTab('Live');
  // Two successive values can round to the same text in kN.
  await runInAct(() => runtime.settings.updateSettings({ unit: 'lbf' }));
  await advance(200);
  const changeCounts = SLOTS.map(() => 0);
  for (let tickIndex = 0; tickIndex < 40; tickIndex++) {
    const previousTexts = SLOTS.map(slot => getText(`tile-force-${slot}`));
    await advance(50);
    SLOTS.forEach((slot, index) => {
      changeCounts[index] += Number(
        getText(`tile-force-${slot}`) !== previousTexts[index],
      );
    });
  }

  expect(screen.getAllByText('SIM')).toHaveLength(4);
  for (const changeCount of changeCounts) {
    expect(changeCount / 2).toBeGreaterThanOrEqual(8);
    expect(changeCount / 2).toBeLessThanOrEqual(10);
  }
});

test('check 2: Reset peak sets the peak to the current value, from which it rises again', async () => {
  const testRuntime = createTestRuntime();
  const [id] = startSteadySimulators(testRuntime, 5.2);
  const { runtime, advance } = await renderApp(testRuntime);
  const setForce = async (baseKn: number) => {
    await runInAct(() => runtime.simLink.updateParameters(id, { baseKn }));
    await advance(300);
  };
  await openTab('Live');
  await setForce(2);
  await press(/^Simulator 1/);
  expect(getText('dashboard-peak')).toBe('5.20');

  await press('Reset peak');
  await advance(100);
  expect(getText('dashboard-peak')).toBe('2.00');
  expect(getText('dashboard-force')).toBe('2.00');

  await setForce(3.1);
  expect(getText('dashboard-peak')).toBe('3.10');
});

test('check 6: a second log without Multi-Log opens Upgrade and creates no session', async () => {
  const testRuntime = createTestRuntime();
  startSteadySimulators(testRuntime, 2, 4);
  const { runtime, advance } = await renderApp(testRuntime);
  await openTab('Live');
  await press(/^Simulator 1/);
  await press('Start log');
  await advance(1000);

  await press('Show Simulator 2');
  await press('Start log');

  expect(screen.getByRole('heading', { name: 'Upgrade' })).toBeOnTheScreen();
  expect(runtime.logs.store.getState().sessions).toHaveLength(1);
  expect(runtime.recorder.store.getState().sessionIds).toHaveLength(1);
});
