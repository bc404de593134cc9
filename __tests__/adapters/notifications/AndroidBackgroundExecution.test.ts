import { VirtualClock } from '../../../dev/fakes/VirtualClock';
import { loadNotifee } from '../support/loadNotifee';
import { loadAdapter } from '../support/loadReactNative';
import { mockTurboModule } from '../support/mockTurboModule';

const STATUS = { title: 'Monitoring 2 load cells', body: 'Recording' };
const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';
const RUNNER_COMPLETION_DELAY_MS = 200;

/** Models notifee's service: the completion of a runner arrives late, and ends whichever start is current. */
function createHarness({ startDelayMs = 100 } = {}) {
  const { native, headlessTasks } = loadNotifee('android');
  const clock = new VirtualClock();
  const phone = {
    isServiceRunning: false,
    isWakeLockHeld: false,
    runnerCount: 0,
  };
  mockTurboModule('@tautline/monitoring', {
    acquireWakeLock: () => (phone.isWakeLockHeld = true),
    releaseWakeLock: () => (phone.isWakeLockHeld = false),
  });
  const runAfter = (delayMs, callback) => {
    const deadlineMs = clock.getMonotonicMs() + delayMs;
    const unsubscribe = clock.onTick(() => {
      if (clock.getMonotonicMs() >= deadlineMs) {
        unsubscribe();
        callback();
      }
    });
  };
  const runService = async notification => {
    phone.isServiceRunning = true;
    phone.runnerCount++;
    await headlessTasks.get(SERVICE_TASK)()({ notification });
    phone.runnerCount--;
    runAfter(
      RUNNER_COMPLETION_DELAY_MS,
      () => (phone.isServiceRunning = false),
    );
  };
  native.displayNotification.mockImplementation(async notification => {
    if (!phone.isServiceRunning) {
      runAfter(startDelayMs, () => runService(notification));
    }
  });
  native.stopForegroundService.mockImplementation(
    async () => (phone.isServiceRunning = false),
  );
  const { AndroidBackgroundExecution } = loadAdapter(
    'notifications/AndroidBackgroundExecution',
  );
  const execution = new AndroidBackgroundExecution('Monitoring', clock);
  const settleCalls = async (...calls) => {
    const results = Promise.allSettled(calls);
    await clock.advanceAsync(10_000);
    return (await results).map(({ status }) => status);
  };
  return { native, phone, execution, settleCalls };
}

const RUNNING = {
  isServiceRunning: true,
  isWakeLockHeld: true,
  runnerCount: 1,
};
const STOPPED = {
  isServiceRunning: false,
  isWakeLockHeld: false,
  runnerCount: 0,
};

test('starts the service and takes the wake lock', async () => {
  const { phone, execution, settleCalls } = createHarness();
  expect(await settleCalls(execution.startService(STATUS))).toEqual([
    'fulfilled',
  ]);
  expect(phone).toEqual(RUNNING);
});

test('requests the connectedDevice type, which has no time limit', async () => {
  const { native, execution, settleCalls } = createHarness();
  await settleCalls(execution.startService(STATUS));
  expect(native.displayNotification.mock.lastCall[0].android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [16],
  });
});

test('updates the status of a running service', async () => {
  const { native, phone, execution, settleCalls } = createHarness();
  await settleCalls(
    execution.startService(STATUS),
    execution.startService({ ...STATUS, body: '1 lost' }),
  );
  expect(native.displayNotification.mock.lastCall[0].body).toBe('1 lost');
  expect(phone).toEqual(RUNNING);
});

test('a failed update is not a failed start', async () => {
  const { native, execution, settleCalls } = createHarness();
  await settleCalls(execution.startService(STATUS));
  native.displayNotification.mockRejectedValue(new Error('refused'));
  expect(await settleCalls(execution.startService(STATUS))).toEqual([
    'fulfilled',
  ]);
});

test('a stop ends the service, the runner and the wake lock', async () => {
  const { native, phone, execution, settleCalls } = createHarness();
  await settleCalls(execution.startService(STATUS), execution.stopService());
  expect(native.stopForegroundService).toHaveBeenCalledTimes(1);
  expect(phone).toEqual(STOPPED);
});

test('does not stop a service that never started', async () => {
  const { native, execution } = createHarness();
  await execution.stopService();
  expect(native.stopForegroundService).not.toHaveBeenCalled();
});

test('the late completion of a stopped runner does not end a newer start', async () => {
  const { phone, execution, settleCalls } = createHarness();
  await settleCalls(
    execution.startService(STATUS),
    execution.stopService(),
    execution.startService(STATUS),
  );
  expect(phone).toEqual(RUNNING);
});

test('rejects when the library reports success but never calls the runner', async () => {
  const { phone, execution, settleCalls } = createHarness({
    startDelayMs: Infinity,
  });
  expect(await settleCalls(execution.startService(STATUS))).toEqual([
    'rejected',
  ]);
  expect(phone).toEqual(STOPPED);
});

test('stops a service that starts after the timeout', async () => {
  const { native, phone, execution, settleCalls } = createHarness({
    startDelayMs: 6000,
  });
  await settleCalls(execution.startService(STATUS));
  expect(native.stopForegroundService).toHaveBeenCalledTimes(1);
  expect(phone).toEqual(STOPPED);
});
