import { readFileSync } from 'node:fs';
import { readPdfPages } from '../__tests__/support/readPdf';
import { expect, openTab, press, test } from './support/preview';
import {
  applyPreset,
  fillFields,
  startRestingSimulator,
} from './support/proofTests';

const RAMP_AND_HOLD_TIMEOUT_MS = 30_000;

test('the ramp-and-hold simulator passes a test, and its PDF downloads', async ({
  page,
}) => {
  await startRestingSimulator(page);
  await openTab(page, 'More');
  await press(page, /^Proof/);
  await press(page, 'New test');
  await fillFields(page, {
    'Item tested': 'Anchor 1',
    'Target load': '5,5',
    'Hold seconds': '3',
    'Allowed drop': '5',
    Client: 'Société Générale',
  });
  await press(page, 'Add photo');
  await press(page, 'Take photo');
  await expect(
    page.getByRole('button', { name: 'Remove photo' }),
  ).toBeVisible();
  await press(page, 'Start test');
  await expect(page.getByText('Raise the load to 5.50 kN')).toBeVisible();

  await applyPreset(page, 'rampAndHold');
  await page
    .getByRole('button', { name: 'Finish test' })
    .click({ timeout: RAMP_AND_HOLD_TIMEOUT_MS });
  await expect(page.getByRole('heading', { name: 'Passed' })).toBeVisible();

  const downloadStart = page.waitForEvent('download');
  await press(page, 'Share PDF');
  const download = await downloadStart;
  const pages = await readPdfPages(readFileSync(await download.path()));

  expect(download.suggestedFilename()).toMatch(/^Anchor_1_.*_SIM\.pdf$/);
  expect(pages[0].lines).toEqual(
    expect.arrayContaining(['PASSED', 'Société Générale', 'SIMULATED']),
  );
  expect(pages.flatMap(({ images }) => images)).toHaveLength(1);
});
