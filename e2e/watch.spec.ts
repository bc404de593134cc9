import { expect, openTab, test } from './support/preview';
import { VIEWPORTS } from './support/previewConfig';

test.use({ viewport: VIEWPORTS.desktop });

test('a log recorded from the watch appears on the phone', async ({ page }) => {
  const watch = page.getByTestId('watch');
  await page.getByLabel('Owns pro').check();
  await page.getByRole('switch', { name: 'Simulation' }).click();
  await watch.getByRole('button').first().click();
  await watch.getByRole('button', { name: 'Start log' }).click();

  await openTab(page, 'Logs');
  await expect(page.getByText(/\d\d\ssamples/)).toBeVisible();
  await watch.getByRole('button', { name: 'Stop log' }).click();
  await expect(page.getByText('Today')).toBeVisible();
});
