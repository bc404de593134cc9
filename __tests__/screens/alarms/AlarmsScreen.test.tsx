import { screen } from '@testing-library/react-native';
import { saveSum } from '../../support/calculations';
import { connectFakeCell } from '../../support/cells';
import {
  createTestRuntime,
  grantOptions,
  type TestRuntime,
} from '../../support/createTestRuntime';
import { openTab, press, renderApp, runInAct } from '../../support/renderApp';

async function openAlarms(testRuntime: TestRuntime) {
  const app = await renderApp(testRuntime);
  await openTab('Alarms');
  await app.advance(200);
  return app;
}

async function openReadiness(testRuntime: TestRuntime) {
  const app = await openAlarms(testRuntime);
  await press(/^Readiness check/);
  return app;
}

async function createRuntimeWithRule() {
  const testRuntime = createTestRuntime();
  const cell = await connectFakeCell(testRuntime, { name: 'North leg' });
  testRuntime.runtime.alarms.addRule(cell.id, { threshold: 3 });
  return { ...testRuntime, cell };
}

test('without devices, the screen gives the next step and says what the app is not', async () => {
  await openAlarms(createTestRuntime());

  expect(screen.getByRole('button', { name: 'Go to Devices' })).toBeVisible();
  expect(screen.getByText(/not an overload protection device/)).toBeVisible();
});

test('the rules of a disconnected device stay listed and can be switched off', async () => {
  const testRuntime = await createRuntimeWithRule();
  testRuntime.runtime.devices.disconnect(testRuntime.cell.id);
  const { runtime } = await openAlarms(testRuntime);

  await press('North leg: Above 3.00 kN', 'switch');

  expect(screen.getByText('Not connected')).toBeVisible();
  expect(runtime.alarms.listRules()[0].enabled).toBe(false);
});

test('denied notifications give a warning that leads to the system settings', async () => {
  const { services } = await openAlarms(createTestRuntime());
  services.notifier.setPermission('denied');
  await runInAct(() => services.appLifecycle.setForeground(true));

  expect(screen.getByText(/Only in-app alerts will fire/)).toBeVisible();
  await press('Settings');

  expect(services.systemSettings.openedPages).toEqual(['notifications']);
});

test('a failed background service is shown and can be retried', async () => {
  const testRuntime = createTestRuntime();
  testRuntime.services.backgroundExecution.refusesStart = true;
  await connectFakeCell(testRuntime);
  const { services } = await openAlarms(testRuntime);
  services.backgroundExecution.refusesStart = false;

  await press('Try again');

  expect(services.backgroundExecution.serviceStatus).not.toBeNull();
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

describe('readiness check', () => {
  test('passes for a connected device with a rule', async () => {
    await openAlarms(await createRuntimeWithRule());

    expect(
      screen.getByRole('button', { name: 'Readiness check, Ready' }),
    ).toBeVisible();
  });

  test('names a calculation whose alarm lacks an input', async () => {
    const testRuntime = await createRuntimeWithRule();
    const { alarms } = testRuntime.runtime;
    await grantOptions(testRuntime, 'pro');
    alarms.addRule(saveSum(testRuntime), { threshold: 40 });

    await openReadiness(testRuntime);

    expect(
      screen.getByText('Its alarm cannot fire. Slot 2 is empty.'),
    ).toBeVisible();
  });

  test('names low storage, a weak battery and a device without a rule', async () => {
    const testRuntime = createTestRuntime();
    const cell = await connectFakeCell(testRuntime, { name: 'North leg' });
    cell.batteryPct = 16;
    testRuntime.services.fileSystem.freeByteCount = 120_000_000;

    await openReadiness(testRuntime);

    expect(
      screen.getByText('Only 120 MB free. Delete old logs.'),
    ).toBeVisible();
    expect(screen.getByText('Charge North leg (16%).')).toBeVisible();
    expect(screen.getByText('None is on for North leg.')).toBeVisible();
  });

  test('checks battery saving again after its fix', async () => {
    const testRuntime = await createRuntimeWithRule();
    testRuntime.services.systemSettings.isBatteryOptimized = true;
    const { services } = await openReadiness(testRuntime);

    await press('Battery saving: Settings');
    await runInAct(() => services.appLifecycle.setForeground(false));
    services.systemSettings.isBatteryOptimized = false;
    await runInAct(() => services.appLifecycle.setForeground(true));

    expect(services.systemSettings.openedPages).toEqual([
      'batteryOptimization',
    ]);
    expect(
      screen.getByText('Android lets Tautline keep running'),
    ).toBeVisible();
  });

  test('states the limits of iOS there', async () => {
    await openReadiness(createTestRuntime({ platform: 'ios' }));

    expect(screen.getByText(/A muted iPhone/)).toBeVisible();
    expect(screen.getByText(/Simulated and WiFi-only cells/)).toBeVisible();
  });

  test('Test alarm sounds and vibrates', async () => {
    const { services } = await openReadiness(createTestRuntime());

    await press('Test alarm');

    expect(services.soundPlayer.playedSounds).toEqual(['siren']);
    expect(services.vibrator.vibrations).toEqual(['alarm']);
  });

  test('the delayed test reaches a phone in the background', async () => {
    const { services, advance } = await openReadiness(
      await createRuntimeWithRule(),
    );

    await press('Test in 10 s');
    await runInAct(() => services.appLifecycle.setForeground(false));
    await advance(10_000);

    expect(services.notifier.notifications).toMatchObject([
      { title: 'Test alarm' },
    ]);
  });
});
