import { captureScreenshots } from '../support/captureScreenshots';
import { expect, openTab, press, test } from '../support/preview';

test('calculations', async ({ page }) => {
  await page.evaluate(() =>
    window.tautline.runtime.settings.updateSettings({ simulationOn: true }),
  );
  await openTab(page, 'Live');
  await page.getByRole('radio', { name: 'Calculations' }).click();
  await captureScreenshots(page, 'calculations-locked');

  await page.evaluate(() =>
    window.tautline.services.billing.grantOption('pro'),
  );
  await captureScreenshots(page, 'calculations-empty');

  await press(page, 'New calculation');
  await press(page, 'Remove slot 4');
  await page.getByLabel('Slot 1 angle').fill('30');
  await captureScreenshots(page, 'calculation-editor', { small: true });

  await press(page, 'Save');
  await captureScreenshots(page, 'calculations', { small: true });

  await page.evaluate(() => {
    const { alarms, calculations } = window.tautline.runtime;
    alarms.addRule(calculations.listCalculations()[0].id, {
      threshold: 1,
      sound: 'none',
    });
  });
  await press(page, /^Acknowledge/);
  await captureScreenshots(page, 'calculations-alarm');

  await page.evaluate(() => {
    const { alarms, devices } = window.tautline.runtime;
    alarms.deleteRule(alarms.listRules()[0].id);
    devices.disconnect(devices.listDevices()[0].id);
  });
  await expect(page.getByText('Input lost')).toBeVisible();
  await captureScreenshots(page, 'calculations-lost');
});
