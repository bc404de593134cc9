import type { Page } from '@playwright/test';
import { captureScreenshots } from '../support/captureScreenshots';
import { expect, press, test } from '../support/preview';

/** The next row moves under the pointer, and the app ignores a click that follows there within 300 ms. */
const CLICK_INTERVAL_MS = 400;

async function connectCells(page: Page, ...names: string[]) {
  await press(page, 'Scan');
  for (const name of names) {
    await page
      .getByRole('button', { name: /^Connect Line/ })
      .first()
      .click();
    await page.evaluate(newName => {
      const { devices } = window.tautline.runtime;
      devices.rename(devices.listDevices().at(-1)!.id, newName);
    }, name);
    await page.waitForTimeout(CLICK_INTERVAL_MS);
  }
}

test('Devices', async ({ page }) => {
  await captureScreenshots(page, 'devices-empty', { small: true });
  await connectCells(page, 'North leg', 'East leg');
  await page.evaluate(() =>
    window.tautline.runtime.settings.updateSettings({
      simulationOn: true,
      simDevices: 1,
    }),
  );
  await captureScreenshots(page, 'devices', { small: true, tablet: true });
  await press(page, 'Actions for Simulator 1');
  await captureScreenshots(page, 'devices-menu');
});

test('Devices with problems', async ({ page }) => {
  await connectCells(
    page,
    'Upstage left bridle leg of the main truss',
    'East leg',
    'South leg',
  );
  await page.evaluate(() => {
    const { runtime, services } = window.tautline;
    const [north, east, south] = services.bluetooth.peripherals.values();
    runtime.settings.updateSettings({ unit: 'lbf' });
    north.cell.forceKn = -90;
    east.cell.isMenuOpen = true;
    services.bluetooth.setInRange(south.id, false);
  });
  await expect(page.getByText(/Close the menu/).first()).toBeVisible();
  await captureScreenshots(page, 'devices-problems', { small: true });
  await page.evaluate(() => window.tautline.services.bluetooth.setState('off'));
  await captureScreenshots(page, 'devices-bluetooth-off');
});

test('WiFi cells', async ({ page }) => {
  await page.getByRole('radio', { name: 'WiFi' }).click();
  await captureScreenshots(page, 'devices-wifi-locked', { small: true });
  await page.evaluate(() => {
    window.tautline.services.billing.grantOption('wifi');
    window.tautline.runtime.wifiLink.addCell('192.0.2.51', 8899);
  });
  await press(page, 'Add cell');
  await page.getByLabel('Host').fill('192.0.2.50');
  await press(page, 'Connect');
  await captureScreenshots(page, 'devices-wifi-add', { small: true });
  await page.getByLabel('Port').fill('8899');
  await press(page, 'Connect');
  await captureScreenshots(page, 'devices-wifi', { small: true });
});

test('Simulation', async ({ page }) => {
  await page.getByRole('switch', { name: 'Simulation' }).click();
  await press(page, 'Simulation parameters');
  await captureScreenshots(page, 'simulation', { small: true });
  await page.getByLabel('Loses 1% every').fill('0');
  await captureScreenshots(page, 'simulation-error', { small: true });
});
