import { flushMicrotasks } from '../../../dev/fakes/VirtualClock';
import { connectFakeCell } from '../../support/cells';
import { createTestRuntime } from '../../support/createTestRuntime';

async function monitorInIosBackground() {
  const testRuntime = createTestRuntime({ platform: 'ios' });
  const cell = await connectFakeCell(testRuntime);
  testRuntime.services.appLifecycle.setForeground(false);
  await flushMicrotasks();
  return { ...testRuntime, cell };
}

test('"Monitoring stopped" does not appear while the app runs', async () => {
  const { services, clock } = await monitorInIosBackground();

  await clock.advanceAsync(60_000);

  expect(services.notifier.listDisplayed()).toEqual([]);
});

test('"Monitoring stopped" appears within 20 s of a suspension', async () => {
  const { services, clock } = await monitorInIosBackground();
  await clock.advanceAsync(10_000);

  clock.suspend(20_000);

  expect(services.notifier.listDisplayed()).toMatchObject([
    { title: 'Monitoring stopped' },
  ]);
});

test('a slow reschedule cannot overtake the cancel in the foreground', async () => {
  const { services, clock } = await monitorInIosBackground();
  const schedule = services.notifier.schedule.bind(services.notifier);
  jest
    .spyOn(services.notifier, 'schedule')
    .mockImplementation(async (...args) => {
      await flushMicrotasks();
      await schedule(...args);
    });

  clock.advance(5000);
  services.appLifecycle.setForeground(true);
  await clock.advanceAsync(1000);
  clock.suspend(60_000);

  expect(services.notifier.listDisplayed()).toEqual([]);
});

test('the background task lasts until the app returns', async () => {
  const { services } = await monitorInIosBackground();
  expect(services.backgroundExecution.hasBackgroundTask).toBe(true);

  services.appLifecycle.setForeground(true);

  expect(services.backgroundExecution.hasBackgroundTask).toBe(false);
});

test('a disconnect event asks for time to raise the loss alert', async () => {
  const { services, cell } = await monitorInIosBackground();

  services.bluetooth.setInRange(cell.id, false);
  await flushMicrotasks();

  expect(services.backgroundExecution.backgroundTaskCount).toBe(2);
});

test('an idle app schedules nothing', async () => {
  const { services, clock } = createTestRuntime({ platform: 'ios' });

  services.appLifecycle.setForeground(false);
  await clock.advanceAsync(30_000);

  expect(services.notifier.listDisplayed()).toEqual([]);
});
