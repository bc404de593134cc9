import type { Page } from '@playwright/test';
import { captureScreenshots } from '../support/captureScreenshots';
import {
  expect,
  navigate,
  openTab,
  press,
  test,
  waitForToasts,
} from '../support/preview';
import { VIEWPORTS } from '../support/previewConfig';

const CELLS = [
  { name: 'North leg', forceKn: 4.2 },
  { name: 'East leg', forceKn: 6.4 },
  { name: 'South leg', forceKn: 3.9 },
  { name: 'West leg', forceKn: 3.1 },
];

/** Connects four cells named `leg-1` to `leg-4`, each with an alarm above 10 kN. */
async function connectLegs(page: Page) {
  await page.evaluate(cells => {
    const { runtime, services } = window.tautline;
    cells.forEach(({ name, forceKn }, index) => {
      const id = `leg-${index + 1}`;
      Object.assign(services.bluetooth.addCell(id).cell, {
        forceKn,
        batteryPct: 87 - 8 * index,
        getVariationKn: (t: number) =>
          0.5 * Math.sin(t / 2500 + 2 * index) + 0.03 * Math.sin(t / 130),
      });
      runtime.devices.connect({ id, name, transport: 'ble' });
      runtime.alarms.addRule(id, { threshold: 10, sound: 'none' });
    });
  }, CELLS);
  await openTab(page, 'Live');
  await expect(page.getByText('Below 10.00')).toHaveCount(4);
}

async function updateCell(page: Page, id: string, fields: object) {
  await page.evaluate(
    changes =>
      void Object.assign(
        window.tautline.services.bluetooth.peripherals.get(changes.id)!.cell,
        changes.fields,
      ),
    { id, fields },
  );
}

test('Live with simulators', async ({ page }) => {
  await openTab(page, 'Live');
  await captureScreenshots(page, 'live-empty', { small: true });
  await press(page, 'Start simulation');
  await page.waitForTimeout(3000);
  await captureScreenshots(page, 'live-simulated', {
    small: true,
    tablet: true,
  });
  await page.setViewportSize(VIEWPORTS.desktop);
  await expect(page.getByTestId('app-content')).toHaveCSS('width', '390px');
  await page.screenshot({ path: 'screenshots/preview-desktop.png' });
});

test('Multiplex and dashboard', async ({ page }) => {
  await connectLegs(page);
  await page.waitForTimeout(30_000);
  await captureScreenshots(page, 'live');
  await page.getByTestId('tile-1').click();
  await captureScreenshots(page, 'dashboard', { small: true, tablet: true });
  await press(page, 'Back');

  await page.evaluate(() =>
    window.tautline.services.bluetooth.setInRange('leg-4', false),
  );
  await updateCell(page, 'leg-2', { forceKn: 10.8 });
  await expect(page.getByTestId('tile-4')).toContainText('Lost');
  await waitForToasts(page);
  await captureScreenshots(page, 'live-alarm', { small: true });
  await navigate(page, 'Dashboard', { deviceId: 'leg-2' });
  await captureScreenshots(page, 'dashboard-alarm', { small: true });
  await press(page, 'More actions');
  await captureScreenshots(page, 'dashboard-menu');
  await press(page, 'Cancel');
  await press(page, 'Show West leg');
  await captureScreenshots(page, 'dashboard-lost');
});

test('long names, large values, tare and recording', async ({ page }) => {
  await connectLegs(page);
  await page.evaluate(() => {
    const { devices, settings } = window.tautline.runtime;
    devices.rename('leg-1', 'Downstage left bridle, upper shackle 12B');
    devices.tare('leg-1');
    settings.updateSettings({ unit: 'lbf' });
  });
  await updateCell(page, 'leg-1', { forceKn: -86, zeroKn: 0.4 });
  await updateCell(page, 'leg-3', { isMenuOpen: true });
  await expect(page.getByTestId('tile-3')).toContainText('Lost');
  await press(page, 'Acknowledge');
  await waitForToasts(page);
  await captureScreenshots(page, 'live-extremes', { small: true });
  await page.getByTestId('tile-1').click();
  await captureScreenshots(page, 'dashboard-extremes', { small: true });
  await press(page, 'Start log');
  await page.waitForTimeout(2000);
  await captureScreenshots(page, 'dashboard-recording', { small: true });
  await press(page, 'Add note');
  await press(page, 'Save');
  await captureScreenshots(page, 'dashboard-note');
});
