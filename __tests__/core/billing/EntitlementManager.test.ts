import { flushMicrotasks } from '../../../dev/fakes/VirtualClock';
import {
  createTestRuntime,
  grantOptions,
  restartRuntime,
} from '../../support/createTestRuntime';

const getStoreStatus = runtime =>
  runtime.entitlements.store.getState().storeStatus;

async function createProUser() {
  const app = createTestRuntime();
  await grantOptions(app, 'pro');
  return app;
}

test.each(['pro', 'multilog', 'wifi'] as const)(
  '%s also grants the watch',
  async option => {
    const app = createTestRuntime();
    expect(app.runtime.entitlements.hasEntitlement('watch')).toBe(false);
    await grantOptions(app, option);
    expect(app.runtime.entitlements.hasEntitlement('watch')).toBe(true);
  },
);

test('a launch with no network uses the cache', async () => {
  const app = await createProUser();
  app.services.billing.isUnreachable = true;
  const { runtime } = await restartRuntime(app);
  expect(runtime.entitlements.hasEntitlement('pro')).toBe(true);
  expect(getStoreStatus(runtime)).toBe('unavailable');
});

test('a store slower than 5 s is unavailable and the cache stays', async () => {
  const { runtime, services, clock } = await createProUser();
  services.billing.delayMs = 8000;
  services.billing.revokeOption('pro');
  await clock.advanceAsync(4950);
  expect(getStoreStatus(runtime)).toBe('available');
  await clock.advanceAsync(50);
  expect(getStoreStatus(runtime)).toBe('unavailable');
  expect(runtime.entitlements.hasEntitlement('pro')).toBe(true);
});

test('an answer after the timeout still applies', async () => {
  const { runtime, services, clock } = createTestRuntime();
  services.billing.delayMs = 8000;
  services.billing.grantOption('wifi');
  await clock.advanceAsync(8000);
  expect(runtime.entitlements.hasEntitlement('wifi')).toBe(true);
  expect(getStoreStatus(runtime)).toBe('available');
});

test('a late answer does not replace a newer one', async () => {
  const { runtime, services, clock } = createTestRuntime();
  services.billing.delayMs = 8000;
  void runtime.entitlements.refresh();
  services.billing.delayMs = 0;
  services.billing.grantOption('pro');
  await clock.advanceAsync(9000);
  expect(runtime.entitlements.hasEntitlement('pro')).toBe(true);
});

test('an expiry is picked up on return to the foreground', async () => {
  const { runtime, services, clock } = await createProUser();
  clock.setWallTimeMs(Date.UTC(2029, 0));
  expect(runtime.entitlements.hasEntitlement('pro')).toBe(true);
  services.appLifecycle.setForeground(true);
  await flushMicrotasks();
  expect(runtime.entitlements.hasEntitlement('pro')).toBe(false);
});

test('a revocation reaches the cache', async () => {
  const app = await createProUser();
  app.services.billing.revokeOption('pro');
  await flushMicrotasks();
  app.services.billing.isUnreachable = true;
  const { runtime } = await restartRuntime(app);
  expect(runtime.entitlements.hasEntitlement('pro')).toBe(false);
});
