import { flushMicrotasks } from '../../../dev/fakes/VirtualClock';
import { loadAdapter, loadReactNative } from '../support/loadReactNative';
import { createTurboEvent, mockTurboModule } from '../support/mockTurboModule';

const PRO_YEAR = { productId: 'pro_year', state: 'purchased' };
const UNACKNOWLEDGED = { ...PRO_YEAR, unacknowledgedToken: 'token-1' };
const PRO_ENTITLEMENT = {
  key: 'pro',
  period: 'year',
  active: true,
  expiresAt: null,
};

function createHarness(...purchases) {
  loadReactNative('android');
  const native = mockTurboModule('@tautline/billing', {
    getPurchases: jest.fn(async () => JSON.stringify(purchases)),
    getProducts: jest.fn(async productIds =>
      JSON.stringify(
        productIds.map(productId => ({ productId, displayPrice: '2,99 €' })),
      ),
    ),
    purchase: jest.fn(),
    acknowledgePurchase: jest.fn(async () => {}),
    syncPurchases: jest.fn(async () => {}),
    startObserving: jest.fn(),
    onPurchasesChanged: createTurboEvent(),
  });
  const { StoreBilling } = loadAdapter('billing/StoreBilling');
  return { native, purchases, billing: new StoreBilling() };
}

describe('entitlements', () => {
  test('take their option and period from the product id', async () => {
    expect(await createHarness(PRO_YEAR).billing.getEntitlements()).toEqual([
      PRO_ENTITLEMENT,
    ]);
  });

  test('stay active past their expiry while the store lists them', async () => {
    const { billing } = createHarness({
      ...PRO_YEAR,
      expiresAtMs: Date.UTC(2020, 0, 1),
    });
    expect(await billing.getEntitlements()).toEqual([
      { ...PRO_ENTITLEMENT, expiresAt: '2020-01-01T00:00:00.000Z' },
    ]);
  });

  test('are inactive while pending', async () => {
    const { billing } = createHarness({ ...PRO_YEAR, state: 'pending' });
    expect(await billing.getEntitlements()).toEqual([
      { ...PRO_ENTITLEMENT, active: false },
    ]);
  });

  test.each([
    { state: 'suspended' },
    { state: 'revoked' },
    { state: 'unknown' },
    { productId: 'watch_year' },
  ])('omit a purchase with %j', async fields => {
    expect(
      await createHarness({ ...PRO_YEAR, ...fields }).billing.getEntitlements(),
    ).toEqual([]);
  });

  test('reject when the store fails, because an empty list would revoke them', async () => {
    const { native, billing } = createHarness();
    native.getPurchases.mockRejectedValue(new Error('unreachable'));
    await expect(billing.getEntitlements()).rejects.toThrow('unreachable');
  });
});

describe('acknowledgement', () => {
  test('follows a purchase', async () => {
    const { native, billing } = createHarness(UNACKNOWLEDGED);
    native.purchase.mockResolvedValue('purchased');
    expect(await billing.purchase('pro', 'year')).toBe('purchased');
    await flushMicrotasks();
    expect(native.acknowledgePurchase).toHaveBeenCalledWith('token-1');
  });

  test('is retried by the next query, without withholding the entitlement', async () => {
    const { native, billing } = createHarness(UNACKNOWLEDGED);
    native.acknowledgePurchase.mockRejectedValue(new Error('unreachable'));
    expect(await billing.getEntitlements()).toEqual([PRO_ENTITLEMENT]);
    await billing.getEntitlements();
    expect(native.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });

  test.each(['pending', 'suspended'])('skips a %s purchase', async state => {
    const { native, billing } = createHarness({ ...UNACKNOWLEDGED, state });
    await billing.getEntitlements();
    expect(native.acknowledgePurchase).not.toHaveBeenCalled();
  });
});

describe('a purchase', () => {
  test.each([
    ['month', 'wifi_month', true],
    ['lifetime', 'wifi_lifetime', false],
  ])('of period %s buys %s', async (period, productId, isSubscription) => {
    const { native, billing } = createHarness();
    native.purchase.mockResolvedValue('canceled');
    expect(await billing.purchase('wifi', period)).toBe('canceled');
    expect(native.purchase).toHaveBeenCalledWith(productId, isSubscription);
  });

  test('that the App Store leaves pending is listed until it is approved', async () => {
    const { native, purchases, billing } = createHarness();
    native.purchase.mockResolvedValue('pending');
    await billing.purchase('pro', 'year');
    expect(await billing.getEntitlements()).toEqual([
      { ...PRO_ENTITLEMENT, active: false },
    ]);
    purchases.push(PRO_YEAR);
    expect(await billing.getEntitlements()).toEqual([PRO_ENTITLEMENT]);
  });

  test('that is pending and unlisted is cleared by Restore', async () => {
    const { native, billing } = createHarness();
    native.purchase.mockResolvedValue('pending');
    await billing.purchase('pro', 'year');
    expect(await billing.restore()).toEqual([]);
  });

  test.each(['purchased', 'pending'])(
    'of an owned product in state %s has that outcome',
    async state => {
      const { native, billing } = createHarness({ ...PRO_YEAR, state });
      native.purchase.mockResolvedValue('alreadyOwned');
      expect(await billing.purchase('pro', 'year')).toBe(state);
    },
  );

  test('of an owned product that grants nothing rejects', async () => {
    const { native, billing } = createHarness();
    native.purchase.mockResolvedValue('alreadyOwned');
    await expect(billing.purchase('pro', 'year')).rejects.toThrow(
      'already owned',
    );
  });
});

test('offers cover nine products, queried by type', async () => {
  const { native, billing } = createHarness();
  expect(await billing.getOffers()).toHaveLength(9);
  expect(native.getProducts).toHaveBeenCalledWith(
    ['pro_lifetime', 'multilog_lifetime', 'wifi_lifetime'],
    false,
  );
});

test('offers omit the products that the store does not know', async () => {
  const { native, billing } = createHarness();
  native.getProducts.mockResolvedValue(
    '[{"productId":"pro_month","displayPrice":"$2.99"}]',
  );
  expect(await billing.getOffers()).toEqual([
    { key: 'pro', period: 'month', displayPrice: '$2.99' },
  ]);
});

test('only Restore synchronizes, which can prompt for a sign-in', async () => {
  const { native, billing } = createHarness(PRO_YEAR);
  await billing.getEntitlements();
  await billing.restore();
  expect(native.syncPurchases).toHaveBeenCalledTimes(1);
});

test('receives a change that the store reports as soon as observing starts', () => {
  const { native, billing } = createHarness();
  const listener = jest.fn();
  native.startObserving.mockImplementation(() =>
    native.onPurchasesChanged.emit(),
  );
  billing.onChange(listener);
  expect(listener).toHaveBeenCalledTimes(1);
});
