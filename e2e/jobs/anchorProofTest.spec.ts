import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { readPdfPages } from '../../__tests__/support/readPdf';
import { connectBluetoothCell } from '../support/bluetoothCells';
import { expect, openApp, openTab, press, test } from '../support/preview';
import { fillFields } from '../support/proofTests';

/** A stall of the browser is a gap, after which the hold starts again. */
const HOLD_TIMEOUT_MS = 60_000;

async function finishTest(page: Page, verdict: string) {
  await page
    .getByRole('button', { name: 'Finish test' })
    .click({ timeout: HOLD_TIMEOUT_MS });
  await expect(page.getByRole('heading', { name: verdict })).toBeVisible();
}

test('two anchors are tested, and one report holds both verdicts', async ({
  page,
}) => {
  test.slow();
  const setForceKn = await connectBluetoothCell(page, 'Pull tester');

  await test.step("enter the cell's details", async () => {
    await press(page, 'Actions for Pull tester');
    await press(page, 'Cell details');
    await fillFields(page, {
      'Serial number': 'LS3-20417',
      Capacity: '30',
      'Calibration due': '31 March 2099',
    });
    await press(page, 'Save');
  });

  await test.step('set up the test from the dashboard', async () => {
    await press(page, 'Open Pull tester');
    await press(page, 'More actions');
    await press(page, 'Proof test');
    await fillFields(page, {
      'Item tested': 'Anchor 1',
      'Target load': ' 7,5 ',
      'Hold seconds': '2',
      'Allowed drop': '5',
      'Maximum load (optional)': '10',
      Client: 'Théâtre du Nord',
      Tester: 'R. Müller',
    });
    await press(page, 'Start test');
  });

  await test.step('the first anchor holds', async () => {
    await expect(page.getByText('Raise the load to 7.50 kN')).toBeVisible();
    await setForceKn(7.6);
    await finishTest(page, 'Passed');
    await setForceKn(0);
  });

  await test.step('the second is pulled past the maximum', async () => {
    await press(page, 'Next item');
    await expect(
      page.getByRole('textbox', { name: 'Item tested' }),
    ).toHaveValue('Anchor 2');
    await press(page, 'Start test');
    await expect(page.getByText('Raise the load to 7.50 kN')).toBeVisible();
    await setForceKn(10.4);
    await finishTest(page, 'Failed');
    await setForceKn(0);
  });

  await test.step('share one report after a restart', async () => {
    await openApp(page);
    await openTab(page, 'Logs');
    await press(page, 'Proof tests');
    await press(page, 'Select tests for a report');
    await page.getByText('Anchor 1', { exact: true }).click();
    await page.getByText('Anchor 2', { exact: true }).click();
  });
  const download = page.waitForEvent('download', { timeout: HOLD_TIMEOUT_MS });
  await press(page, 'Share PDF of 2 tests');
  const pages = await readPdfPages(
    await readFile(await (await download).path()),
  );

  const [summary, firstTest, secondTest] = pages.map(({ lines }) => lines);
  expect(pages).toHaveLength(3);
  expect(summary).toEqual(expect.arrayContaining(['Anchor 1', 'Anchor 2']));
  expect(firstTest).toEqual(
    expect.arrayContaining(['Anchor 1', 'PASSED', 'LS3-20417', 'R. Müller']),
  );
  expect(secondTest).toEqual(
    expect.arrayContaining(['Anchor 2', 'FAILED', 'Théâtre du Nord']),
  );
  expect(pages.flatMap(({ lines }) => lines)).not.toContain('SIMULATED');
});
