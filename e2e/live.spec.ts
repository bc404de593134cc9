import { expect, openApp, openTab, press, test } from './support/preview';
import { VIEWPORTS } from './support/previewConfig';

test.beforeEach(async ({ page }) => {
  await openTab(page, 'Live');
  await press(page, 'Start simulation');
});

test('a swipe on the dashboard shows the next device', async ({ page }) => {
  await page.getByTestId('tile-1').click();
  await expect(
    page.getByRole('heading', { name: 'Simulator 1' }),
  ).toBeVisible();

  await page.mouse.move(320, 180);
  await page.mouse.down();
  await page.mouse.move(100, 180, { steps: 8 });
  await page.mouse.up();

  await expect(
    page.getByRole('heading', { name: 'Simulator 2' }),
  ).toBeVisible();
});

test('a small phone shows all four forces without scrolling', async ({
  page,
}) => {
  await page.setViewportSize(VIEWPORTS.small);

  await expect(page.getByTestId('tile-force-4')).toBeInViewport({ ratio: 1 });
});

test('the app fits the phone frame of a desktop window', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.desktop);
  await openApp(page);

  await expect(page.getByTestId('app-content')).toHaveCSS('width', '390px');
});

test('a tap beside a sheet closes it', async ({ page }) => {
  await page.getByTestId('tile-1').click();
  await press(page, 'More actions');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.mouse.click(195, 100);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a small phone keeps the force in view under an alarm banner', async ({
  page,
}) => {
  await page.setViewportSize(VIEWPORTS.small);
  await page.getByTestId('tile-1').click();
  await press(page, 'Start log');

  await page.evaluate(() => {
    const { alarms, devices } = window.tautline.runtime;
    devices.rename('sim-1', 'Northeast mainstage truss bridle point 1');
    [0.5, 1].forEach(threshold => alarms.addRule('sim-1', { threshold }));
  });

  await expect(page.getByTestId('alarm-banner')).toBeVisible();
  await expect(page.getByTestId('dashboard-force')).toBeInViewport({
    ratio: 1,
  });
});
