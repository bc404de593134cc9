import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { expect, navigate, openTab, press, test } from './support/preview';

test('buying Multi-Log records four devices into one CSV', async ({ page }) => {
  await page.getByRole('switch', { name: 'Simulation' }).click();
  await openTab(page, 'Live');
  await press(page, 'Record all');
  await press(page, /^Buy Multi-Log/);
  await press(page, 'Record all');

  await openTab(page, 'Logs');
  await expect(page.getByText(/\d{3}\ssamples/)).toBeVisible();
  const [sessionId] = await page.evaluate(
    () => window.tautline.runtime.recorder.store.getState().sessionIds,
  );
  await press(page, /^Stop/);
  await navigate(page, 'LogDetail', { sessionId });
  const download = page.waitForEvent('download');
  await press(page, 'Export CSV');

  const csv = await readFile(await (await download).path(), 'utf8');
  const { data: rows } = Papa.parse<Record<string, string>>(csv, {
    header: true,
    skipEmptyLines: true,
  });
  const timestamps = rows.map(row => row.timestamp_iso);
  expect(new Set(rows.map(row => row.device)).size).toBe(4);
  expect(timestamps).toEqual([...timestamps].sort());
});
