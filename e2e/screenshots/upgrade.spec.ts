import { captureScreenshots } from '../support/captureScreenshots';
import { expect, navigate, press, test } from '../support/preview';

test('upgrade', async ({ page }) => {
  await page.evaluate(() =>
    window.tautline.services.billing.grantOption('pro'),
  );
  await navigate(page, 'Upgrade');
  await expect(page.getByText(/Active until/)).toBeVisible();
  await captureScreenshots(page, 'upgrade', { small: true, tablet: true });
});

test('upgrade from a gate, with a pending purchase', async ({ page }) => {
  await page.evaluate(
    () => (window.tautline.services.billing.purchaseOutcome = 'pending'),
  );
  await navigate(page, 'Upgrade', { entitlementKey: 'multilog' });
  await press(page, /Buy Multi-Log/);
  await expect(page.getByText('Payment pending')).toBeVisible();
  await captureScreenshots(page, 'upgrade-pending');
});

test('upgrade with a slow store', async ({ page }) => {
  await page.evaluate(
    () => (window.tautline.services.billing.delayMs = 60_000),
  );
  await navigate(page, 'Upgrade');
  await captureScreenshots(page, 'upgrade-loading');
  await expect(page.getByText('Store unavailable')).toBeVisible();
  await captureScreenshots(page, 'upgrade-unavailable');
});
