import { flushMicrotasks } from '../../../dev/fakes/VirtualClock';
import { connectFakeCell, startSteadySimulators } from '../../support/cells';
import { createTestRuntime } from '../../support/createTestRuntime';

test('the service runs from the first connect to the last disconnect', async () => {
  const testRuntime = createTestRuntime();
  const { runtime, services } = testRuntime;
  await flushMicrotasks();
  expect(services.backgroundExecution.serviceStatus).toBeNull();

  const cell = await connectFakeCell(testRuntime);
  expect(services.backgroundExecution.serviceStatus?.title).toBe(
    'Monitoring 1 load cell',
  );
  runtime.devices.disconnect(cell.id);
  await flushMicrotasks();

  expect(services.backgroundExecution.serviceStatus).toBeNull();
});

test('the service continues for a lost device, and its status says so', async () => {
  const testRuntime = createTestRuntime();
  const { runtime, services, clock } = testRuntime;
  const [id] = startSteadySimulators(testRuntime, 1, 2);

  runtime.simLink.updateParameters(id, { isSignalDropped: true });
  await clock.advanceAsync(4000);

  expect(services.backgroundExecution.serviceStatus).toEqual({
    title: 'Monitoring 2 load cells',
    body: '1 lost · 2 SIM',
  });
});

test('an unchanged status is not posted again', async () => {
  const testRuntime = createTestRuntime();
  await connectFakeCell(testRuntime);

  await testRuntime.clock.advanceAsync(30_000);

  expect(testRuntime.services.backgroundExecution.startCallCount).toBe(1);
});

test('iOS starts no service', async () => {
  const testRuntime = createTestRuntime({ platform: 'ios' });

  await connectFakeCell(testRuntime);

  expect(testRuntime.services.backgroundExecution.startCallCount).toBe(0);
});

describe('a refused start', () => {
  async function refuseStartInBackground() {
    const testRuntime = createTestRuntime();
    testRuntime.services.appLifecycle.setForeground(false);
    testRuntime.services.backgroundExecution.refusesStart = true;
    await connectFakeCell(testRuntime);
    return testRuntime;
  }

  test('alerts the user', async () => {
    const { services } = await refuseStartInBackground();

    expect(services.notifier.notifications).toMatchObject([
      { title: 'Background monitoring did not start' },
    ]);
  });

  test('is retried in the foreground, and not before', async () => {
    const { runtime, services, clock } = await refuseStartInBackground();
    services.backgroundExecution.refusesStart = false;
    await clock.advanceAsync(15_000);
    expect(services.backgroundExecution.serviceStatus).toBeNull();

    services.appLifecycle.setForeground(true);
    await flushMicrotasks();

    expect(services.backgroundExecution.serviceStatus).not.toBeNull();
    expect(runtime.foregroundService.store.getState().hasFailed).toBe(false);
  });
});

test.each([
  ['stops in the background while idle', false, 0],
  ['continues in the background while monitoring', true, 20],
])('the tick %s', async (_name, hasDevice, expectedTickCount) => {
  const testRuntime = createTestRuntime();
  const onTick = jest.fn();
  if (hasDevice) {
    await connectFakeCell(testRuntime);
  }
  testRuntime.runtime.scheduler.onTick(onTick);

  testRuntime.services.appLifecycle.setForeground(false);
  testRuntime.clock.advance(1000);

  expect(onTick).toHaveBeenCalledTimes(expectedTickCount);
});

test('the tick resumes in the foreground', () => {
  const { runtime, services, clock } = createTestRuntime();
  const onTick = jest.fn();
  services.appLifecycle.setForeground(false);
  services.appLifecycle.setForeground(true);
  runtime.scheduler.onTick(onTick);

  clock.advance(1000);

  expect(onTick).toHaveBeenCalledTimes(20);
});
