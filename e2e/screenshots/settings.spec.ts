import { captureScreenshots } from '../support/captureScreenshots';
import { expect, navigate, openTab, press, test } from '../support/preview';

test('more, settings and about', async ({ page }) => {
  await openTab(page, 'More');
  await captureScreenshots(page, 'more', { small: true });
  await press(page, 'Settings');
  await expect(page.getByText('Appearance')).toBeVisible();
  await captureScreenshots(page, 'settings', { small: true });
  await navigate(page, 'About');
  await captureScreenshots(page, 'about');
});
