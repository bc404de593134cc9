import { FakeStorage } from '../../../dev/fakes/FakeStorage';
import { loadNotifee } from '../support/loadNotifee';
import { loadAdapter } from '../support/loadReactNative';

const NOTIFICATION = {
  id: 'rule-1',
  title: 'Leg A',
  body: '3.20 kN',
  sound: 'siren',
};

function createHarness(platform, apiLevel) {
  const { native } = loadNotifee(platform, apiLevel);
  const { NotifeeNotifier } = loadAdapter('notifications/NotifeeNotifier');
  const storage = new FakeStorage();
  const createNotifier = () => new NotifeeNotifier('Alarms', storage);
  const denyPermission = () =>
    native.getNotificationSettings.mockResolvedValue({
      authorizationStatus: 0,
    });
  return { native, createNotifier, denyPermission, notifier: createNotifier() };
}

test('on iOS, posts a time-sensitive notification with its sound file', async () => {
  const { native, notifier } = createHarness('ios');
  expect(await notifier.notify(NOTIFICATION)).toBe('posted');
  expect(native.displayNotification.mock.lastCall[0].ios).toMatchObject({
    sound: 'siren.wav',
    interruptionLevel: 'timeSensitive',
  });
});

test('on Android, posts to a silent channel of high importance', async () => {
  const { native, notifier } = createHarness('android');
  await notifier.notify(NOTIFICATION);
  const [channel] = native.createChannel.mock.lastCall;
  expect(channel).toMatchObject({
    name: 'Alarms',
    importance: 4,
    vibration: false,
  });
  expect(channel.sound).toBeUndefined();
  expect(native.displayNotification.mock.lastCall[0].android.channelId).toBe(
    channel.id,
  );
});

test('on Android, keeps markup in a device name as text', async () => {
  const { native, notifier } = createHarness('android');
  await notifier.notify({ ...NOTIFICATION, title: 'A&B <top>' });
  expect(native.displayNotification.mock.lastCall[0].title).toBe(
    'A&amp;B &lt;top>',
  );
});

test.each(['android', 'ios'])(
  'on %s, posts without a body or a sound',
  async platform => {
    const { notifier } = createHarness(platform);
    expect(await notifier.notify({ id: 'a', title: 'Lost', body: '' })).toBe(
      'posted',
    );
  },
);

test('reports a denial, which the library does not', async () => {
  const { notifier, denyPermission } = createHarness('ios');
  denyPermission();
  expect(await notifier.notify(NOTIFICATION)).toBe('denied');
});

test('treats a blocked alarm channel as denied', async () => {
  const { native, notifier } = createHarness('android');
  native.isChannelBlocked.mockResolvedValue(true);
  expect(await notifier.getPermission()).toBe('denied');
});

test.each([
  [32, 'denied'],
  [33, 'undetermined'],
])(
  'on API level %i, a missing permission before any request is %s',
  async (apiLevel, permission) => {
    const { notifier, denyPermission } = createHarness('android', apiLevel);
    denyPermission();
    expect(await notifier.getPermission()).toBe(permission);
  },
);

test('on Android, a refused request is still denied after a restart', async () => {
  const { notifier, createNotifier, denyPermission } = createHarness('android');
  denyPermission();
  await notifier.requestPermission();
  expect(await createNotifier().getPermission()).toBe('denied');
});

test('on iOS, schedules a notification after the delay', async () => {
  const { native, notifier } = createHarness('ios');
  const getNow = jest.spyOn(Date, 'now').mockReturnValue(1_000_000);
  await notifier.schedule(NOTIFICATION, 20_000);
  getNow.mockRestore();
  expect(native.createTriggerNotification.mock.lastCall[1].timestamp).toBe(
    1_020_000,
  );
});

test('a cancel does not overtake the notification before it', async () => {
  const { native, notifier } = createHarness('ios');
  void notifier.notify(NOTIFICATION);
  await notifier.cancel(NOTIFICATION.id);
  expect(native.cancelNotification.mock.invocationCallOrder[0]).toBeGreaterThan(
    native.displayNotification.mock.invocationCallOrder[0],
  );
});

test('a failed notification does not block the next', async () => {
  const { native, notifier } = createHarness('ios');
  native.displayNotification.mockRejectedValueOnce(new Error('unavailable'));
  await expect(notifier.notify(NOTIFICATION)).rejects.toThrow('unavailable');
  expect(await notifier.notify(NOTIFICATION)).toBe('posted');
});
