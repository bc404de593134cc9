import { captureScreenshots } from '../support/captureScreenshots';
import { expect, navigate, openTab, press, test } from '../support/preview';
import { setBaseKn, startSimulatedLegs } from '../support/simulatedLegs';

test('empty alarm screens', async ({ page }) => {
  await openTab(page, 'Alarms');
  await captureScreenshots(page, 'alarms-empty');
  await press(page, 'Alarm history');
  await captureScreenshots(page, 'alarm-history-empty');
});

test('rules, banners, form, history and readiness', async ({ page }) => {
  await startSimulatedLegs(page, [
    'North leg',
    'East leg',
    'South bridle leg at the downstage truss',
  ]);
  await page.evaluate(() => {
    const { runtime, services } = window.tautline;
    services.notifier.setPermission('denied');
    services.systemSettings.isBatteryOptimized = true;
    services.appLifecycle.setForeground(true);
    runtime.alarms.addRule('sim-1', { threshold: 10 });
    runtime.alarms.addRule('sim-1', {
      threshold: 0.5,
      direction: 'below',
      sound: 'beep',
      vibrate: false,
      notify: false,
      enabled: false,
    });
    runtime.alarms.addRule('sim-2', { threshold: 10, sound: 'horn' });
  });
  await openTab(page, 'Alarms');
  await setBaseKn(page, 'sim-2', 10.64);
  await expect(page.getByTestId('toast')).toBeVisible();
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureScreenshots(page, 'alarms', { small: true, tablet: true });

  await page.evaluate(() => {
    const { alarms, simLink } = window.tautline.runtime;
    alarms.addRule('sim-3', { threshold: 1 });
    simLink.updateParameters('sim-1', { isSignalDropped: true });
  });
  await expect(page.getByText(/^2 more/)).toBeVisible();
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureScreenshots(page, 'alarm-banners', { small: true });
  await press(page, /^2 more/);
  await captureScreenshots(page, 'alarm-banners-expanded', { small: true });
  await press(page, 'Acknowledge all');

  await navigate(page, 'AlarmHistory');
  await captureScreenshots(page, 'alarm-history', { small: true });
  await press(page, 'Back');
  await navigate(page, 'Readiness');
  await captureScreenshots(page, 'readiness', { small: true });
  await press(page, 'Back');

  await page.evaluate(() => window.tautline.runtime.devices.tare('sim-2'));
  await press(page, /^Edit East leg/);
  await captureScreenshots(page, 'alarm-rule', { small: true });
  await page.getByLabel('Hysteresis').fill('12');
  await press(page, 'Save alarm');
  await captureScreenshots(page, 'alarm-rule-error');
  await page.getByRole('switch', { name: 'Copy to the other devices' }).click();
  await captureScreenshots(page, 'alarm-rule-options', { small: true });
});
