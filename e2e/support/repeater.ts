import type { Page } from '@playwright/test';
import { navigate, openApp, press } from './preview';

/** Starts the sender with four simulators, and returns the address on its screen. */
export async function startSender(page: Page) {
  await page.evaluate(() => {
    const { runtime, services } = window.tautline;
    services.billing.grantOption('wifi');
    runtime.settings.updateSettings({ simulationOn: true, simDevices: 4 });
  });
  await navigate(page, 'Repeater');
  await page.getByRole('radio', { name: 'Sender' }).click();
  await press(page, 'Start sender');
  return page.getByTestId('sender-address').innerText();
}

export async function openSecondPhone(firstPhone: Page) {
  const page = await firstPhone.context().newPage();
  await openApp(page, 2);
  return page;
}

export async function connectReceiver(page: Page, address: string) {
  await navigate(page, 'Repeater');
  await page.getByLabel('Sender’s IP address').fill(address);
  await press(page, 'Connect');
}

export async function setOnline(page: Page, isOnline: boolean) {
  await page.evaluate(
    value => window.tautline.services.tcp.setOnline(value),
    isOnline,
  );
}
