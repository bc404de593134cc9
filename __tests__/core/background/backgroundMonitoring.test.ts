import { flushMicrotasks } from '../../../dev/fakes/VirtualClock';
import {
  connectFakeCell,
  sendForce,
  startSteadySimulators,
} from '../../support/cells';
import {
  createTestRuntime,
  type TestRuntime,
} from '../../support/createTestRuntime';

// No screen is mounted in this file, and JavaScript timers never fire.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startLog({ runtime, services }: TestRuntime, deviceId: string) {
  await runtime.recorder.start([deviceId], { name: 'Lift' });
  const [sessionId] = runtime.recorder.store.getState().sessionIds;
  const { fileSystem } = services;
  const path = `${fileSystem.dataDirectory}/${runtime.logs.getSession(sessionId)?.filePath}`;
  return {
    countRows: () => fileSystem.getContent(path).trim().split('\n').length - 1,
  };
}

test.each(['android', 'ios'] as const)(
  'check 4: on %s, an alarm notifies with timers frozen and no screen',
  async platform => {
    const testRuntime = createTestRuntime({ platform });
    const { runtime, services, clock } = testRuntime;
    const [id] = startSteadySimulators(testRuntime, 2);
    runtime.devices.rename(id, 'North leg');
    runtime.alarms.addRule(id, { threshold: 3 });
    services.appLifecycle.setForeground(false);

    runtime.simLink.updateParameters(id, { baseKn: 4 });
    await clock.advanceAsync(200);

    expect(services.notifier.notifications).toMatchObject([
      { title: 'North leg (SIM): 4.00 kN' },
    ]);
  },
);

test('a log keeps reaching its file in the background', async () => {
  const testRuntime = createTestRuntime();
  const [id] = startSteadySimulators(testRuntime, 2);
  const log = await startLog(testRuntime, id);
  testRuntime.services.appLifecycle.setForeground(false);

  await testRuntime.clock.advanceAsync(10_000);

  expect(log.countRows()).toBeGreaterThanOrEqual(80);
});

test.each([
  [
    'leaving the foreground',
    ({ services }: TestRuntime) => services.appLifecycle.setForeground(false),
  ],
  [
    'a disconnect event',
    ({ services }: TestRuntime) =>
      services.bluetooth.setInRange('cell-1', false),
  ],
])('%s flushes the buffered rows', async (_name, causeFlush) => {
  const testRuntime = createTestRuntime();
  const cell = await connectFakeCell(testRuntime);
  const log = await startLog(testRuntime, cell.id);
  await testRuntime.clock.advanceAsync(500);
  expect(log.countRows()).toBe(0);

  causeFlush(testRuntime);
  await flushMicrotasks();

  expect(log.countRows()).toBeGreaterThanOrEqual(4);
});

test('a recording device without a rule alerts on loss, and reconnects', async () => {
  const testRuntime = createTestRuntime();
  const { runtime, services, clock } = testRuntime;
  const cell = await connectFakeCell(testRuntime, { name: 'North leg' });
  await startLog(testRuntime, cell.id);
  services.appLifecycle.setForeground(false);

  services.bluetooth.setInRange(cell.id, false);
  await clock.advanceAsync(4000);
  services.bluetooth.setInRange(cell.id, true);
  await clock.advanceAsync(6000);

  expect(services.notifier.notifications).toMatchObject([
    { title: 'North leg: signal lost' },
  ]);
  expect(runtime.devices.getDevice(cell.id)?.state).toBe('connected');
});

test('a failed log notifies, and alarms continue', async () => {
  const testRuntime = createTestRuntime();
  const { runtime, services, clock } = testRuntime;
  const cell = await connectFakeCell(testRuntime, { name: 'North leg' });
  runtime.alarms.addRule(cell.id, { threshold: 3 });
  await startLog(testRuntime, cell.id);
  services.appLifecycle.setForeground(false);

  services.fileSystem.freeByteCount = 10_000_000;
  await clock.advanceAsync(15_000);
  sendForce(cell, 4);

  expect(services.notifier.notifications).toMatchObject([
    {
      title: 'Recording stopped: Lift',
      body: expect.stringContaining('50 MB'),
    },
    { title: 'North leg: 4.00 kN' },
  ]);
});

test('the repeater alone keeps the service running', async () => {
  const { runtime, services } = createTestRuntime();

  runtime.repeater.startReceiver({ host: '192.168.1.20', port: 8765 });
  await flushMicrotasks();
  expect(services.backgroundExecution.serviceStatus?.body).toBe(
    'Watching another phone',
  );
  runtime.repeater.stop();
  await flushMicrotasks();

  expect(services.backgroundExecution.serviceStatus).toBeNull();
});
