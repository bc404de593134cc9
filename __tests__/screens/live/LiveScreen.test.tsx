import { screen } from '@testing-library/react-native';
import { startSteadySimulators } from '../../support/cells';
import {
  createTestRuntime,
  grantOptions,
} from '../../support/createTestRuntime';
import { openTab, press, renderApp, runInAct } from '../../support/renderApp';
import { renderLiveWithCell } from '../../support/renderWithCell';

const getTile = () => screen.getByTestId('tile-1');
const getForce = () => screen.getByTestId('tile-force-1');
const RED_FILL = { backgroundColor: '#c62828' };

describe('the empty state', () => {
  test('starts four simulators in one tap', async () => {
    await renderApp();
    await openTab('Live');

    await press('Start simulation');

    expect(screen.getAllByTestId(/^tile-\d$/)).toHaveLength(4);
  });

  test('restarts simulators that were disconnected manually', async () => {
    const testRuntime = createTestRuntime();
    const [id] = startSteadySimulators(testRuntime, 2);
    testRuntime.runtime.devices.disconnect(id);
    await renderApp(testRuntime);
    await openTab('Live');

    await press('Start simulation');

    expect(getTile()).toBeOnTheScreen();
  });
});

describe('a tile', () => {
  test('converts its force when the unit pill is tapped', async () => {
    await renderLiveWithCell();

    await press(/^Unit: kN/);

    expect(getForce()).toHaveTextContent('408');
  });

  test('says that a value older than 1 s is delayed, and no longer calls it safe', async () => {
    const { runtime, services, cell, advance } = await renderLiveWithCell();
    await runInAct(() => runtime.alarms.addRule(cell.id, { threshold: 10 }));
    expect(getTile()).toHaveTextContent(/Below 10.00/);

    await runInAct(() => services.bluetooth.setInRange(cell.id, false));
    await advance(1500);

    expect(getTile()).toHaveTextContent(/Delayed/);
    expect(getTile()).not.toHaveTextContent(/Below 10.00/);
  });

  test('shows a dash with the last value and its age when the device is lost', async () => {
    const { services, cell, advance } = await renderLiveWithCell();

    await runInAct(() => services.bluetooth.setInRange(cell.id, false));
    await advance(4500);

    expect(getForce()).toHaveTextContent('—');
    expect(getTile()).toHaveTextContent(
      /Last 4.00 kN, 4 s ago.*Reconnecting.*Lost/,
    );
  });

  test('names the open menu when a connected cell is silent', async () => {
    const { cell, advance } = await renderLiveWithCell();

    cell.isMenuOpen = true;
    await advance(3500);

    expect(getTile()).toHaveTextContent(/Close the menu on the cell/);
  });

  test('shows no old value after a suspension', async () => {
    const { services, clock, cell } = await renderLiveWithCell();
    await runInAct(() => services.appLifecycle.setForeground(false));
    expect(getForce()).toHaveTextContent('—');

    cell.isManual = true;
    clock.suspend(60_000);
    await runInAct(() => services.appLifecycle.setForeground(true));

    expect(getForce()).toHaveTextContent('—');
  });

  test('stays red after an acknowledgement, until the rule rearms', async () => {
    const { runtime, cell, setForce } = await renderLiveWithCell();
    await runInAct(() => runtime.alarms.addRule(cell.id, { threshold: 10 }));
    await setForce(11);

    await press('Acknowledge');
    expect(getTile()).toHaveStyle(RED_FILL);
    expect(getTile()).toHaveTextContent(/Over 10.00/);

    await setForce(9);
    expect(getTile()).not.toHaveStyle(RED_FILL);
  });

  test('keeps the alarm text when the device is lost during an alarm', async () => {
    const { runtime, services, cell, setForce, advance } =
      await renderLiveWithCell();
    await runInAct(() => runtime.alarms.addRule(cell.id, { threshold: 10 }));
    await setForce(11);

    await runInAct(() => services.bluetooth.setInRange(cell.id, false));
    await advance(3500);

    expect(getTile()).toHaveTextContent(/Over 10.00.*Lost/);
  });

  test('shows the tare, and that the limit applies before it', async () => {
    const { runtime, cell, advance } = await renderLiveWithCell();

    await runInAct(() => {
      runtime.alarms.addRule(cell.id, { threshold: 10 });
      runtime.devices.tare(cell.id);
    });
    await advance(100);

    expect(getTile()).toHaveTextContent(/Tare4.00.*Below 10.00 before tare/);
  });

  test("marks the force as a lower bound during the cell's overload", async () => {
    const { cell, setForce } = await renderLiveWithCell();

    cell.isOverloaded = true;
    await setForce(30);

    expect(getForce()).toHaveTextContent('≥30.00');
    expect(getTile()).toHaveTextContent(/Cell overload/);
  });

  test('of a retained slot stays after a disconnect until it is dismissed', async () => {
    const { runtime, cell } = await renderLiveWithCell();
    await runInAct(() => {
      runtime.devices.retainSlots([1, 2]);
      runtime.devices.disconnect(cell.id);
    });
    expect(getForce()).toHaveTextContent('—');
    expect(getTile()).toHaveTextContent(/Lost/);

    await press('Dismiss North leg');

    expect(screen.queryByTestId('tile-1')).toBeNull();
  });
});

describe('Record all', () => {
  async function renderTwoSimulators(hasMultiLog: boolean) {
    const testRuntime = createTestRuntime();
    startSteadySimulators(testRuntime, 2, 4);
    if (hasMultiLog) {
      await grantOptions(testRuntime, 'multilog');
    }
    const app = await renderApp(testRuntime);
    await openTab('Live');
    return app;
  }

  test('opens Upgrade without Multi-Log', async () => {
    await renderTwoSimulators(false);

    await press('Record all');

    expect(screen.getByRole('heading', { name: 'Upgrade' })).toBeOnTheScreen();
  });

  test('records every device in one log until Stop all is confirmed', async () => {
    const { runtime, advance } = await renderTwoSimulators(true);

    await press('Record all');
    await advance(1000);
    await press('Stop all');
    await press('Stop');

    expect(runtime.logs.store.getState().sessions).toMatchObject([
      { state: 'stopped', devices: [{ slot: 1 }, { slot: 2 }] },
    ]);
  });
});

test('the display stays awake only while a live view is open', async () => {
  const { services, cell, navigate } = await renderLiveWithCell();
  expect(services.screenWakeLock.isKeptAwake).toBe(true);

  await navigate('Dashboard', { deviceId: cell.id });
  expect(services.screenWakeLock.isKeptAwake).toBe(true);

  await navigate('Tabs', { screen: 'More' });
  expect(services.screenWakeLock.isKeptAwake).toBe(false);
});
