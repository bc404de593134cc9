import type { Page } from '@playwright/test';
import { expect, openApp, openTab, press, test } from './support/preview';
import { VIEWPORTS } from './support/previewConfig';
import { setBaseKn, startSimulatedLegs } from './support/simulatedLegs';

async function addHornAbove3Kn(page: Page) {
  await startSimulatedLegs(page, ['North leg']);
  await openTab(page, 'Alarms');
  await press(page, 'Add alarm to North leg');
  await page.getByLabel('Threshold').fill('3');
  await page.getByRole('radio', { name: 'Horn' }).click();
  await press(page, 'Save alarm');
  await expect(page.getByText('Above 3.00 kN')).toBeVisible();
}

test('an alarm shows its toast and banner, and stays in the history after a restart', async ({
  page,
}) => {
  const banner = page.getByTestId('alarm-banner');
  await addHornAbove3Kn(page);

  await setBaseKn(page, 'sim-1', 4);
  await expect(page.getByTestId('toast')).toContainText(
    'North leg (SIM): 4.00 kN',
  );
  await openTab(page, 'Logs');
  await expect(banner).toContainText('Over 3.00 kN');
  await setBaseKn(page, 'sim-1', 2);
  await expect(banner).toContainText('Was over 3.00 kN');
  await press(page, 'Acknowledge');
  await expect(banner).toBeHidden();

  await openApp(page);
  await openTab(page, 'Alarms');
  await press(page, 'Alarm history');
  await expect(page.getByText('North leg (SIM): peak 4.00 kN')).toBeVisible();
});

test('the panel shows the notification and vibration of a background alarm', async ({
  page,
}) => {
  const panel = page.getByRole('region', { name: 'Alerts' });
  await page.setViewportSize(VIEWPORTS.desktop);
  await addHornAbove3Kn(page);
  await page.getByLabel('App in the background').check();

  await setBaseKn(page, 'sim-1', 4);

  await expect(panel).toContainText('Notification: North leg (SIM): 4.00 kN');
  await expect(panel).toContainText('Vibrations: 1');
});

test('the preview loads the sound of Test alarm', async ({ page }) => {
  await openTab(page, 'Alarms');
  await page.getByRole('button', { name: /^Readiness check/ }).click();

  const [response] = await Promise.all([
    page.waitForResponse('**/sounds/siren.wav'),
    press(page, 'Test alarm'),
  ]);

  expect(response.ok()).toBe(true);
});
