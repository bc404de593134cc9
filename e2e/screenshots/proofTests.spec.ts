import { captureScreenshots } from '../support/captureScreenshots';
import { expect, navigate, press, test } from '../support/preview';
import {
  applyPreset,
  fillFields,
  startRestingSimulator,
} from '../support/proofTests';

const HOLD_TIMEOUT_MS = 40_000;

test('proof tests', async ({ page }) => {
  await navigate(page, 'ProofTests');
  await captureScreenshots(page, 'proof-tests-empty');

  await startRestingSimulator(page);
  await press(page, 'New test');
  await press(page, 'Cell details');
  await fillFields(page, {
    'Serial number': 'LS3-204917',
    Capacity: '30',
    'Calibration due': '2025-06-30',
  });
  await captureScreenshots(page, 'cell-details');

  await press(page, 'Save');
  await fillFields(page, {
    'Item tested': 'Anchor 1',
    'Target load': '5.5',
    'Hold seconds': '15',
    'Allowed drop': '10',
    'Maximum load (optional)': '7',
    Client: 'Harbour Arena Ltd',
  });
  await press(page, 'Add photo');
  await press(page, 'Take photo');
  await captureScreenshots(page, 'proof-setup-photo');
  await page
    .getByRole('button', { name: 'Cell details' })
    .scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'proof-setup', { small: true });

  await press(page, 'Start test');
  await applyPreset(page, 'rampAndHold');
  await expect(page.getByTestId('hold-timer')).toHaveText('0:04', {
    timeout: HOLD_TIMEOUT_MS,
  });
  await captureScreenshots(page, 'proof-holding', { small: true });

  await expect(page.getByRole('button', { name: 'Finish test' })).toBeVisible({
    timeout: HOLD_TIMEOUT_MS,
  });
  await applyPreset(page, 'steady');
  await captureScreenshots(page, 'proof-complete');

  await press(page, 'Finish test');
  await captureScreenshots(page, 'proof-passed', { small: true });

  await press(page, 'Next item');
  await fillFields(page, { 'Maximum load (optional)': '5.8' });
  await press(page, 'Start test');
  await applyPreset(page, 'rampAndHold');
  await expect(page.getByText(/^Failed: maximum/)).toBeVisible({
    timeout: HOLD_TIMEOUT_MS,
  });
  await captureScreenshots(page, 'proof-maximum-exceeded');

  await press(page, /^Acknowledge/);
  await press(page, 'Finish test');
  await captureScreenshots(page, 'proof-failed');

  await press(page, 'Back');
  await captureScreenshots(page, 'proof-tests', { small: true });

  await press(page, 'Select tests for a report');
  await page.getByRole('checkbox', { name: 'Anchor 1' }).click();
  await captureScreenshots(page, 'proof-tests-selection');
});
