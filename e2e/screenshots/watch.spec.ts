import path from 'node:path';
import { expect, test } from '../support/preview';
import { PROJECT_DIRECTORY, VIEWPORTS } from '../support/previewConfig';

test.use({ viewport: VIEWPORTS.desktop });

test('watch', async ({ page }) => {
  const watch = page.getByTestId('watch');
  const pressOnWatch = (name: string) =>
    watch.getByRole('button', { name, exact: true }).click();
  const captureWatch = async (name: string, expectedText: string | RegExp) => {
    await expect(watch.getByText(expectedText).first()).toBeVisible();
    for (const shape of ['square', 'round']) {
      await page.getByLabel('Shape').selectOption(shape);
      await watch.screenshot({
        path: path.join(
          PROJECT_DIRECTORY,
          'screenshots',
          `watch-${name}-${shape}.png`,
        ),
      });
    }
  };

  await captureWatch('locked', 'Watch locked');
  await page.getByLabel('Owns pro').check();
  await captureWatch('no-devices', 'No devices');

  await page.evaluate(() => {
    const { settings, devices } = window.tautline.runtime;
    settings.updateSettings({ simulationOn: true, simDevices: 3 });
    devices
      .listDevices()
      .forEach(({ id }, index) =>
        devices.rename(id, ['North', 'East', 'South'][index]),
      );
  });
  await captureWatch('list', /\d\.\d\d/);
  await pressOnWatch('North');
  await captureWatch('value', /Peak/);
  await pressOnWatch('Alarms');
  await captureWatch('new-alarm', 'Add');
  await pressOnWatch('Add');
  await captureWatch('alarm-rule', 'Alarm above');
  await pressOnWatch('Raise threshold');
  await captureWatch('confirm', 'Confirm');

  await pressOnWatch('Back');
  await pressOnWatch('Start log');
  await page.evaluate(() => {
    const { settings, simLink } = window.tautline.runtime;
    settings.updateSettings({ unit: 'lbf' });
    simLink.updateParameters('sim-1', { baseKn: 90 });
  });
  await captureWatch('alert', 'Acknowledge');
  await pressOnWatch('Acknowledge');
  await captureWatch('in-alarm', /Alarm/);

  await page.evaluate(() =>
    window.tautline.runtime.simLink.updateParameters('sim-2', {
      isSignalDropped: true,
    }),
  );
  await pressOnWatch('Back');
  await captureWatch('list-lost', /Lost/);
  await pressOnWatch('South');
  await pressOnWatch('Start log');
  await captureWatch('refusal', /Multi-Log/);
  await page.getByLabel('Watch in range').uncheck();
  await captureWatch('unreachable', 'Phone unreachable');
});
