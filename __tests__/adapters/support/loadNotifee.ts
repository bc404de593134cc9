import { loadReactNative } from './loadReactNative';

/** Runs notifee's JavaScript, with its option validators, against a mock of its native module. */
export function loadNotifee(platform, apiLevel = 36) {
  const native = {
    ANDROID_API_LEVEL: apiLevel,
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
    requestPermission: jest.fn(async () => ({})),
    isChannelBlocked: jest.fn(async () => false),
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    cancelNotification: jest.fn(async () => {}),
    stopForegroundService: jest.fn(async () => {}),
  };
  const { AppRegistry } = loadReactNative(
    platform,
    { NotifeeApiModule: native },
    apiLevel,
  );
  const headlessTasks = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, createTask) =>
      headlessTasks.set(name, createTask),
    );
  return { native, headlessTasks };
}
