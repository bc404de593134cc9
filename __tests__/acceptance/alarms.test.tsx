import { screen, within } from '@testing-library/react-native';
import { startSteadySimulators } from '../support/cells';
import { createTestRuntime } from '../support/createTestRuntime';
import {
  openTab,
  press,
  renderApp,
  runInAct,
  typeText,
} from '../support/renderApp';

async function setAlarmAbove3Kn() {
  const testRuntime = createTestRuntime();
  const [deviceId] = startSteadySimulators(testRuntime, 2);
  testRuntime.runtime.devices.rename(deviceId, 'North leg');
  const app = await renderApp(testRuntime);
  await openTab('Alarms');
  await press('Add alarm to North leg');
  await typeText('Threshold', '3');
  await press('Save alarm');
  const holdBase = async (baseKn: number) => {
    await runInAct(() =>
      app.runtime.simLink.updateParameters(deviceId, { baseKn }),
    );
    await app.advance(2000);
  };
  return { ...app, holdBase };
}

test('check 3: a foreground alarm fires once, and again only after dropping below 2.94 kN', async () => {
  const { runtime, services, holdBase } = await setAlarmAbove3Kn();
  const onToast = jest.fn();
  runtime.toasts.subscribe(onToast);
  const countSignals = () => [
    services.soundPlayer.playedSounds.length,
    services.vibrator.vibrations.length,
    onToast.mock.calls.length,
  ];

  await holdBase(4);
  expect(countSignals()).toEqual([1, 1, 1]);
  expect(
    within(screen.getByTestId('toast')).getByText('North leg (SIM): 4.00 kN'),
  ).toBeOnTheScreen();

  await holdBase(2.95);
  await holdBase(4);
  expect(countSignals()).toEqual([1, 1, 1]);

  await holdBase(2.93);
  await holdBase(4);
  expect(countSignals()).toEqual([2, 2, 2]);
});

test('check 4: a background alarm posts a notification with the device and value', async () => {
  const { services, holdBase } = await setAlarmAbove3Kn();

  await runInAct(() => services.appLifecycle.setForeground(false));
  await holdBase(4);

  expect(services.notifier.notifications).toMatchObject([
    { title: 'North leg (SIM): 4.00 kN', body: 'Over 3.00 kN' },
  ]);
});
