import type { Page } from '@playwright/test';
import { expect, press } from './preview';

/**
 * Switches on an unloaded fake LineScale, then connects and names it on the
 * Devices tab. Returns a function that sets the force on it.
 */
export async function connectBluetoothCell(page: Page, name: string) {
  const id = await page.evaluate(() => {
    const { bluetooth } = window.tautline.services;
    const address = `D4:36:39:00:00:0${bluetooth.peripherals.size}`;
    bluetooth.addCell(address);
    return address;
  });
  const connectButton = page.getByRole('button', {
    name: `Connect LineScale 3 ${id.slice(-5)}`,
  });
  const scanButton = page.getByRole('button', { name: 'Scan', exact: true });
  // An earlier scan may still be running, and may end at any moment.
  await expect(async () => {
    if (await scanButton.isVisible()) {
      await scanButton.click({ timeout: 5000 });
    }
    await expect(connectButton).toBeVisible({ timeout: 5000 });
  }).toPass();
  await connectButton.click();
  await press(page, 'Actions for LineScale 3');
  await press(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await press(page, 'Save');

  return (forceKn: number) =>
    page.evaluate(
      load => {
        const { peripherals } = window.tautline.services.bluetooth;
        peripherals.get(load.id)!.cell.forceKn = load.forceKn;
      },
      { id, forceKn },
    );
}
