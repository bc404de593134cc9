import { captureScreenshots } from '../support/captureScreenshots';
import { expect, navigate, press, test } from '../support/preview';
import {
  connectReceiver,
  openSecondPhone,
  setOnline,
  startSender,
} from '../support/repeater';

test('repeater setup', async ({ page }) => {
  await navigate(page, 'Repeater');
  await captureScreenshots(page, 'repeater-receiver-form', { small: true });
  await page.getByRole('radio', { name: 'Sender' }).click();
  await captureScreenshots(page, 'repeater-locked', { small: true });
  await page.evaluate(async () => {
    const { billing, networkInfo, tcp } = window.tautline.services;
    billing.grantOption('wifi');
    networkInfo.setIpAddress(null);
    await tcp.listen(8765, () => {});
  });
  await press(page, 'Start sender');
  await captureScreenshots(page, 'repeater-sender-errors', { small: true });
});

test('repeater running', async ({ page: sender }) => {
  const address = await startSender(sender);
  const receiver = await openSecondPhone(sender);
  await connectReceiver(receiver, address);
  await sender.evaluate(async () => {
    const { runtime, services } = window.tautline;
    services.billing.grantOption('pro');
    await runtime.entitlements.refresh();
    ['North leg', 'East leg', 'South leg', 'West leg'].forEach(
      (name, index) => {
        runtime.devices.rename(`sim-${index + 1}`, name);
        runtime.alarms.addRule(`sim-${index + 1}`, { threshold: 5 });
      },
    );
    runtime.calculations.saveCalculation({
      name: 'Total load',
      op: 'sum',
      deviceSlots: [1, 2, 3, 4],
      anglesDeg: [0, 0, 0, 0],
      unit: 'kN',
      isPinned: true,
    });
  });
  await captureScreenshots(sender, 'repeater-sender', { small: true });
  await receiver.waitForTimeout(8000);
  await captureScreenshots(receiver, 'repeater-receiver', { small: true });

  await sender.evaluate(() =>
    window.tautline.runtime.simLink.updateParameters('sim-2', { baseKn: 6 }),
  );
  await receiver.getByRole('switch', { name: 'Mute alarms' }).click();
  await receiver.waitForTimeout(5000);
  await captureScreenshots(receiver, 'repeater-receiver-alarm');

  await receiver.evaluate(() =>
    window.tautline.runtime.alerts.acknowledgeAll(),
  );
  await setOnline(sender, false);
  const advice = receiver.getByText(/^Still trying/);
  await expect(advice).toBeVisible();
  await advice.scrollIntoViewIfNeeded();
  await receiver.waitForTimeout(5000);
  await captureScreenshots(receiver, 'repeater-unreachable', { small: true });
});
