import { render, screen } from '@testing-library/react-native';
import { createFakeWatch } from '../../dev/fakes/createFakeWatch';
import { WearApp } from '../../src/wear/WearApp';
import { startSteadySimulators } from '../support/cells';
import { createTestRuntime, grantOptions } from '../support/createTestRuntime';
import { press, runInAct } from '../support/renderApp';

async function renderWatch({
  forcesKn = [4.21, 6.38],
  options = ['pro'],
} = {}) {
  const phone = createTestRuntime();
  await grantOptions(phone, ...options);
  const deviceIds =
    forcesKn.length > 0 ? startSteadySimulators(phone, ...forcesKn) : [];
  deviceIds.forEach((id, index) =>
    phone.runtime.devices.rename(id, ['North', 'East'][index]),
  );
  const watch = createFakeWatch(phone.services);
  render(<WearApp client={watch.client} />);
  await runInAct(() => watch.appLifecycle.setForeground(true));
  const advance = durationMs =>
    runInAct(() => phone.clock.advanceAsync(durationMs));
  return { ...phone, watch, deviceIds, advance };
}

async function openRule(threshold) {
  const app = await renderWatch();
  const rule =
    threshold && app.runtime.alarms.addRule(app.deviceIds[0], { threshold });
  await app.advance(500);
  await press('North');
  await press('Alarms');
  return { ...app, getRule: () => app.runtime.alarms.getRule(rule.id) };
}

describe('values', () => {
  test('the list shows each device with its value and SIM mark', async () => {
    await renderWatch();
    expect(screen.getByRole('button', { name: 'East' })).toHaveTextContent(
      /SIM.*6\.38/,
    );
  });

  test("a value follows the phone's display unit", async () => {
    const { runtime, advance } = await renderWatch();
    await press('North');
    runtime.settings.updateSettings({ unit: 'kgf' });
    await advance(500);
    expect(screen.getByTestId('watch-value')).toHaveTextContent('429');
  });

  test('a lost device shows a dash', async () => {
    const { runtime, deviceIds, advance } = await renderWatch();
    await press('North');
    runtime.simLink.updateParameters(deviceIds[0], { isSignalDropped: true });
    await advance(3500);
    expect(screen.getByTestId('watch-value')).toHaveTextContent('—');
    expect(screen.getByText('Lost · SIM')).toBeOnTheScreen();
  });

  test('without devices it says so', async () => {
    await renderWatch({ forcesKn: [] });
    expect(screen.getByText('No devices')).toBeOnTheScreen();
  });

  test('without a paid option it is locked', async () => {
    await renderWatch({ options: [] });
    expect(screen.getByText('Watch locked')).toBeOnTheScreen();
  });
});

describe('when the phone goes out of range', () => {
  test('values are marked stale after 1 s', async () => {
    const { services, advance } = await renderWatch();
    services.watchChannel.isInRange = false;
    await advance(1050);
    expect(screen.getAllByText('No signal · SIM')).toHaveLength(2);
  });

  test('no value is shown after 3 s', async () => {
    const { services, advance } = await renderWatch();
    services.watchChannel.isInRange = false;
    await advance(3000);
    expect(screen.getByText('Phone unreachable')).toBeOnTheScreen();
    expect(screen.queryByText('4.21')).toBeNull();
  });

  test('the watch reconnects by itself', async () => {
    const { services, advance } = await renderWatch();
    services.watchChannel.isInRange = false;
    await advance(20_000);
    services.watchChannel.isInRange = true;
    await advance(2000);
    expect(screen.getByText('4.21')).toBeOnTheScreen();
  });

  test('a toggle does not move until the repeated command is confirmed', async () => {
    const { services, advance } = await openRule(10);
    services.watchChannel.isInRange = false;
    await press('Alarm on', 'switch');
    expect(screen.getByRole('switch')).toBeChecked();
    services.watchChannel.isInRange = true;
    await advance(500);
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test('an unanswered command is reported', async () => {
    const { services, advance } = await openRule(10);
    services.watchChannel.isInRange = false;
    await press('Alarm on', 'switch');
    await advance(3500);
    services.watchChannel.isInRange = true;
    await advance(2000);
    expect(screen.getByText(/The phone did not answer/)).toBeOnTheScreen();
  });
});

test('a value from before the watch app paused is not shown on return', async () => {
  const { watch, services } = await renderWatch();
  await runInAct(() => watch.appLifecycle.setForeground(false));
  services.watchChannel.isInRange = false;
  await runInAct(() => watch.appLifecycle.setForeground(true));
  expect(screen.getByText('Connecting…')).toBeOnTheScreen();
});

describe('alarms', () => {
  test('a threshold changes only with the confirming tap', async () => {
    const { getRule } = await openRule(10);
    await press('Raise threshold');
    await press('Raise threshold');
    expect(getRule().threshold).toBe(10);
    await press('Confirm');
    expect(getRule().threshold).toBe(10.2);
  });

  test('a device without a rule can get one above its current force', async () => {
    const { runtime, deviceIds } = await openRule(null);
    await press('Add');
    expect(runtime.alarms.listRules(deviceIds[0])).toMatchObject([
      { threshold: 5, direction: 'above', enabled: true },
    ]);
  });

  test('an alarm vibrates the watch once', async () => {
    const { runtime, deviceIds, watch, advance } = await renderWatch();
    runtime.alarms.addRule(deviceIds[0], { threshold: 3 });
    await advance(2000);
    expect(watch.vibrator.vibrations).toEqual(['alarm']);
  });

  test('Acknowledge acknowledges the alarm on the phone', async () => {
    const { runtime, deviceIds, advance } = await renderWatch();
    const rule = runtime.alarms.addRule(deviceIds[0], { threshold: 3 });
    await advance(500);
    await press('Acknowledge');
    expect(runtime.alarms.store.getState().ruleStates[rule.id]).toBe(
      'acknowledged',
    );
    expect(screen.getByText('Alarm · SIM')).toBeOnTheScreen();
  });
});

describe('recording', () => {
  test('the record button starts and stops a log on the phone', async () => {
    const { runtime, advance } = await renderWatch();
    await press('North');
    await press('Start log');
    const [sessionId] = runtime.recorder.store.getState().sessionIds;
    await advance(2000);
    await press('Stop log');
    expect(runtime.logs.getSession(sessionId)).toMatchObject({
      state: 'stopped',
      sampleCount: 20,
    });
  });

  test('a second log meets the Multi-Log gate', async () => {
    const { runtime, deviceIds } = await renderWatch();
    await runInAct(() => runtime.recorder.start([deviceIds[1]]));
    await press('North');
    await press('Start log');
    expect(screen.getByText(/needs Multi-Log/)).toBeOnTheScreen();
    expect(runtime.recorder.store.getState().sessionIds).toHaveLength(1);
  });
});
