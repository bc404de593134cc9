import { flushMicrotasks } from '../../../dev/fakes/VirtualClock';
import type { RuleSettings } from '../../../src/types/alarm';
import { connectFakeCell, sendForce, sendForces } from '../../support/cells';
import { createTestRuntime } from '../../support/createTestRuntime';

async function triggerAlarm(
  platform: 'android' | 'ios',
  isForeground: boolean,
  settings: Partial<RuleSettings> = {},
) {
  const testRuntime = createTestRuntime({ platform });
  const { runtime, services } = testRuntime;
  const cell = await connectFakeCell(testRuntime, { name: 'North leg' });
  const onToast = jest.fn();
  runtime.toasts.subscribe(onToast);
  runtime.alarms.addRule(cell.id, { threshold: 3, sound: 'horn', ...settings });
  services.appLifecycle.setForeground(isForeground);
  sendForce(cell, 4);
  const countOutputs = () => ({
    sounds: services.soundPlayer.playedSounds.length,
    vibrations: services.vibrator.vibrations.length,
    toasts: onToast.mock.calls.length,
    notifications: services.notifier.notifications.length,
  });
  return { ...testRuntime, cell, countOutputs };
}

test.each([
  ['android', true, { sounds: 1, vibrations: 1, toasts: 1, notifications: 0 }],
  ['ios', true, { sounds: 1, vibrations: 1, toasts: 1, notifications: 0 }],
  ['android', false, { sounds: 1, vibrations: 1, toasts: 0, notifications: 1 }],
  ['ios', false, { sounds: 0, vibrations: 0, toasts: 0, notifications: 1 }],
] as const)(
  'on %s with isForeground %s, an alarm gives %o',
  async (platform, isForeground, expected) => {
    const { countOutputs } = await triggerAlarm(platform, isForeground);

    expect(countOutputs()).toEqual(expected);
  },
);

test('the notification carries the sound of the rule', async () => {
  const { services } = await triggerAlarm('ios', false);

  expect(services.notifier.notifications).toMatchObject([
    { title: 'North leg: 4.00 kN', body: 'Over 3.00 kN', sound: 'horn' },
  ]);
});

test('a rule with every channel off still gets its banner', async () => {
  const { runtime, countOutputs } = await triggerAlarm('android', false, {
    sound: 'none',
    vibrate: false,
    notify: false,
  });

  expect(countOutputs()).toEqual({
    sounds: 0,
    vibrations: 0,
    toasts: 0,
    notifications: 0,
  });
  expect(runtime.alerts.store.getState().alerts).toHaveLength(1);
});

test('a lasting alarm signals once', async () => {
  const { clock, countOutputs } = await triggerAlarm('android', true);

  clock.advance(20_000);

  expect(countOutputs()).toMatchObject({ sounds: 1, vibrations: 1, toasts: 1 });
});

test('a repeating alarm signals every 5 s until acknowledged, also after the force drops', async () => {
  const { runtime, clock, cell, countOutputs } = await triggerAlarm(
    'android',
    true,
    { repeat: true },
  );
  sendForce(cell, 1);

  clock.advance(10_000);
  runtime.alerts.acknowledgeAll();
  clock.advance(10_000);

  expect(countOutputs()).toMatchObject({ sounds: 3, vibrations: 3, toasts: 1 });
});

test('acknowledging stops the sound and removes the notification', async () => {
  const { runtime, services } = await triggerAlarm('android', false);

  runtime.alerts.acknowledgeAll();

  expect(services.soundPlayer.stopCount).toBe(1);
  expect(services.notifier.listDisplayed()).toEqual([]);
});

test('one frame past the threshold at 640 Hz sounds in the call that delivers it', async () => {
  const testRuntime = createTestRuntime();
  const cell = await connectFakeCell(testRuntime, { isManual: true });
  testRuntime.runtime.alarms.addRule(cell.id, { threshold: 3 });
  const forcesKn = Array.from({ length: 64 }, (_, index) =>
    index === 20 ? 3.01 : 1,
  );

  sendForces(testRuntime, cell, forcesKn, { rateHz: 640, batchSize: 64 });

  expect(testRuntime.services.soundPlayer.playedSounds).toEqual(['siren']);
});

describe('notification permission', () => {
  async function createUnaskedRuntime() {
    const testRuntime = createTestRuntime();
    testRuntime.services.notifier.setPermission('undetermined');
    testRuntime.services.appLifecycle.setForeground(true);
    await flushMicrotasks();
    return testRuntime;
  }

  test('is requested once, when the first rule needs it', async () => {
    const { runtime, services } = await createUnaskedRuntime();
    runtime.alarms.addRule('north', { threshold: 1, notify: false });
    expect(services.notifier.requestCount).toBe(0);

    runtime.alarms.addRule('north', { threshold: 2 });
    runtime.alarms.addRule('north', { threshold: 3 });

    expect(services.notifier.requestCount).toBe(1);
  });

  test('counts as denied after a notification fails', async () => {
    const { runtime, services, cell, clock } = await triggerAlarm(
      'android',
      false,
    );
    jest
      .spyOn(services.notifier, 'notify')
      .mockRejectedValue(new Error('No channel'));

    sendForce(cell, 1);
    await clock.advanceAsync(2000);
    sendForce(cell, 4);
    await flushMicrotasks();

    expect(runtime.notificationAccess.store.getState().permission).toBe(
      'denied',
    );
  });
});
