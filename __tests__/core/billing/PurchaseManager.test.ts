import {
  createTestRuntime,
  grantOptions,
} from '../../support/createTestRuntime';

function createStoreUser() {
  const app = createTestRuntime();
  return {
    ...app,
    ...app.runtime,
    app,
    billing: app.services.billing,
    clock: app.clock,
  };
}

test('a purchase grants its option', async () => {
  const { purchases, entitlements } = createStoreUser();
  expect(await purchases.purchase('multilog', 'month')).toBe('purchased');
  expect(entitlements.hasEntitlement('multilog')).toBe(true);
});

test.each(['canceled', 'pending'] as const)(
  'a %s purchase grants nothing',
  async outcome => {
    const { purchases, entitlements, billing } = createStoreUser();
    billing.purchaseOutcome = outcome;
    expect(await purchases.purchase('pro', 'year')).toBe(outcome);
    expect(entitlements.hasEntitlement('pro')).toBe(false);
    expect(entitlements.hasEntitlement('watch')).toBe(false);
  },
);

test('a pending purchase blocks a second one for the same option', async () => {
  const { purchases, billing } = createStoreUser();
  billing.purchaseOutcome = 'pending';
  await purchases.purchase('pro', 'year');
  expect(await purchases.purchase('pro', 'lifetime')).toBe('refused');
});

test('a double tap starts one purchase', async () => {
  const { purchases, billing } = createStoreUser();
  await Promise.all([
    purchases.purchase('pro', 'year'),
    purchases.purchase('pro', 'year'),
  ]);
  expect(billing.purchaseCallCount).toBe(1);
});

test.each([
  ['year', 'month', 'refused'],
  ['year', 'lifetime', 'purchased'],
  ['lifetime', 'year', 'refused'],
] as const)(
  'with %s owned, buying %s is %s',
  async (ownedPeriod, period, expectedResult) => {
    const { purchases, billing } = createStoreUser();
    billing.grantOption('pro', ownedPeriod);
    expect(await purchases.purchase('pro', period)).toBe(expectedResult);
  },
);

test('no purchase starts while the store cannot say what is owned', async () => {
  const { purchases, billing } = createStoreUser();
  billing.isUnreachable = true;
  expect(await purchases.purchase('pro', 'year')).toBe('failed');
  expect(billing.purchaseCallCount).toBe(0);
});

test('a payment that the store does not list yet is unconfirmed', async () => {
  const { purchases, billing } = createStoreUser();
  jest.spyOn(billing, 'purchase').mockResolvedValue('purchased');
  expect(await purchases.purchase('pro', 'year')).toBe('unconfirmed');
});

test('a failed Restore keeps the entitlements', async () => {
  const { app, purchases, entitlements, billing } = createStoreUser();
  await grantOptions(app, 'pro');
  billing.isUnreachable = true;
  expect(await purchases.restore()).toBe('failed');
  expect(entitlements.hasEntitlement('pro')).toBe(true);
});

test('Restore reports an account without purchases', async () => {
  expect(await createStoreUser().purchases.restore()).toBe('nothingToRestore');
});

test('offers are unavailable after 5 s and loaded when they arrive', async () => {
  const { purchases, billing, clock } = createStoreUser();
  billing.delayMs = 8000;
  void purchases.loadOffers();
  await clock.advanceAsync(5000);
  expect(purchases.store.getState().offerStatus).toBe('unavailable');
  await clock.advanceAsync(3000);
  expect(purchases.store.getState().offerStatus).toBe('loaded');
});
