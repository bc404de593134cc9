import { screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../support/createTestRuntime';
import { press, renderApp } from '../../support/renderApp';

async function openUpgrade(
  configureBilling = _billing => _billing,
  params = undefined,
) {
  const testRuntime = createTestRuntime();
  configureBilling(testRuntime.services.billing);
  const app = await renderApp(testRuntime);
  await app.navigate('Upgrade', params);
  return app;
}

test("the prices are the store's, for the selected period", async () => {
  await openUpgrade();
  await press('Monthly', 'radio');
  expect(screen.getAllByText('$2.99 a month')).toHaveLength(3);
});

test('a bought option shows its end date and no buy button', async () => {
  await openUpgrade();
  await press(/Buy Pro/);
  expect(screen.getByText(/^Active until \d+ Jan 2028$/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Buy Pro/ })).toBeNull();
});

test('a pending purchase says so', async () => {
  await openUpgrade(billing => (billing.purchaseOutcome = 'pending'));
  await press(/Buy WiFi/);
  expect(screen.getByText('Payment pending')).toBeOnTheScreen();
});

test('a slow store shows loading and then "Store unavailable"', async () => {
  const app = await openUpgrade(billing => (billing.delayMs = 60_000));
  expect(screen.getAllByText('Loading price')).toHaveLength(3);
  await app.advance(5000);
  expect(screen.getByText('Store unavailable')).toBeOnTheScreen();
});

test('"Try again" recovers from a store error', async () => {
  const { services } = await openUpgrade(
    billing => (billing.isUnreachable = true),
  );
  services.billing.isUnreachable = false;
  await press('Try again');
  expect(screen.queryByText('Store unavailable')).toBeNull();
});

test('a subscriber is warned before buying lifetime', async () => {
  const { services } = await openUpgrade(billing =>
    billing.grantOption('pro', 'month'),
  );
  await press('Lifetime', 'radio');
  await press(/Buy Pro/);
  expect(services.billing.purchaseCallCount).toBe(0);
  await press('Buy lifetime');
  expect(screen.getByText(/subscription still renews/)).toBeOnTheScreen();
});

test("a subscriber can open the store's subscription management", async () => {
  const { services } = await openUpgrade(billing => billing.grantOption('pro'));
  await press('Manage subscriptions');
  expect(services.billing.managementOpenCount).toBe(1);
});

describe('opened by a gate', () => {
  test('lists the requested option first', async () => {
    await openUpgrade(undefined, { entitlementKey: 'wifi' });
    expect(
      screen.getAllByRole('button', { name: /^Buy/ })[0],
    ).toHaveAccessibleName(/Buy WiFi/);
  });

  test('returns to the previous screen after the purchase', async () => {
    const { navigationRef } = await openUpgrade(undefined, {
      entitlementKey: 'wifi',
    });
    await press(/Buy WiFi/);
    expect(navigationRef.getCurrentRoute().name).toBe('Devices');
  });
});
