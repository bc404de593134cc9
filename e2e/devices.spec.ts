import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import Papa from 'papaparse';
import { expect, openApp, openTab, press, test } from './support/preview';
import { VIEWPORTS } from './support/previewConfig';

const RECORDING_MS = 3000;

async function connectDemoCell(page: Page) {
  await press(page, 'Scan');
  await press(page, 'Connect LineScale 3 6C:05');
  await expect(page.getByLabel('Battery 86%')).toBeVisible();
}

/** Records from the device's dashboard, exports the log, and returns the downloaded rows. */
async function recordCsv(page: Page, deviceName: string) {
  await press(page, `Open ${deviceName}`);
  await press(page, 'Start log');
  await page.waitForTimeout(RECORDING_MS);
  await page
    .getByRole('button', { name: /^Stop log/ })
    .first()
    .click();
  await press(page, 'Back');
  await openTab(page, 'Logs');
  await press(page, new RegExp(`^${deviceName}`));
  const download = page.waitForEvent('download');
  await press(page, 'Export CSV');

  const csv = await readFile(await (await download).path(), 'utf8');
  const { data, meta } = Papa.parse<Record<string, string>>(csv, {
    header: true,
    skipEmptyLines: true,
  });
  expect(meta.fields).toEqual(['timestamp_iso', 'device', 'force_kN']);
  // A stalled test machine causes a gap marker, which has no force.
  return data.filter(row => row.force_kN !== '');
}

test('from a fresh install to a CSV, with a simulator', async ({ page }) => {
  await page.getByRole('switch', { name: 'Simulation' }).click();

  const rows = await recordCsv(page, 'Simulator 1');

  expect(rows.length).toBeGreaterThan(15);
  for (const row of rows) {
    expect(new Date(row.timestamp_iso).toISOString()).toBe(row.timestamp_iso);
    expect(row.device).toMatch(/Simulator 1.*SIM/);
    expect(Math.abs(Number(row.force_kN) - 2)).toBeLessThan(0.6);
  }
});

test('from a fresh install to a CSV, with a LineScale', async ({ page }) => {
  await connectDemoCell(page);

  const rows = await recordCsv(page, 'LineScale 3');

  expect(rows.length).toBeGreaterThan(15);
  for (const row of rows) {
    expect(row.device).toBe('LineScale 3');
    expect(Math.abs(Number(row.force_kN) - 4.8)).toBeLessThan(0.2);
  }
});

test('a connected cell reconnects after a restart', async ({ page }) => {
  await connectDemoCell(page);

  await openApp(page);

  await expect(page.getByLabel('Battery 86%')).toBeVisible();
});

test('the panel drops and restores the signal of a cell', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.desktop);
  await connectDemoCell(page);
  const controls = page.locator('details', { hasText: 'LineScale 3 6C:05' });
  await controls.locator('summary').click();

  await controls.getByLabel('Signal drop').check();
  await expect(page.getByText('Lost · reconnecting…')).toBeVisible();
  await controls.getByLabel('Signal drop').uncheck();

  await expect(page.getByLabel('Battery 86%')).toBeVisible();
});
