import type { Page } from '@playwright/test';
import { connectBluetoothCell } from '../support/bluetoothCells';
import { expect, openTab, press, test } from '../support/preview';
import { openSecondPhone } from '../support/repeater';

const LEG_NAMES = ['North leg', 'East leg', 'South leg', 'West leg'];

async function saveAlarm(page: Page, threshold: string) {
  await page.getByRole('textbox', { name: 'Threshold' }).fill(threshold);
  await press(page, 'Save alarm');
}

async function openRepeater(page: Page) {
  await openTab(page, 'More');
  await press(page, 'Repeater');
}

async function expectTotal(page: Page, text: string) {
  await expect(page.getByTestId('calculation-result')).toHaveText(text);
}

test('a lift that overloads the total but no leg alarms the rigger and the observer', async ({
  page: rigger,
}) => {
  test.slow();
  const legs = [];
  const loadLegs = (forceKn: number) =>
    Promise.all(legs.map(setForceKn => setForceKn(forceKn)));

  await test.step('connect four legs, each with a 12 kN limit', async () => {
    for (const name of LEG_NAMES) {
      legs.push(await connectBluetoothCell(rigger, name));
    }
    await openTab(rigger, 'Alarms');
    await press(rigger, 'Add alarm to North leg');
    await rigger.getByRole('switch', { name: /^Copy/ }).click();
    await saveAlarm(rigger, '12');
    await expect(rigger.getByText('Above 12.00 kN')).toHaveCount(4);
  });

  await test.step('buy Pro and add a total with a 40 kN limit', async () => {
    await openTab(rigger, 'Live');
    await rigger.getByRole('radio', { name: 'Calculations' }).click();
    await press(rigger, 'Unlock with Pro');
    await press(rigger, /^Buy Pro/);
    await press(rigger, 'New calculation');
    await press(rigger, 'Save');
    await press(rigger, 'Actions for Total load');
    await press(rigger, 'Add alarm');
    await saveAlarm(rigger, '40');
  });

  const address = await test.step('buy WiFi and start the sender', async () => {
    await openRepeater(rigger);
    await rigger.getByRole('radio', { name: 'Sender' }).click();
    await press(rigger, 'Unlock with WiFi');
    await press(rigger, /^Buy WiFi/);
    await press(rigger, 'Start sender');
    const text = await rigger.getByTestId('sender-address').innerText();
    await press(rigger, 'Back');
    return text;
  });

  const observer = await openSecondPhone(rigger);
  await test.step('connect the observer', async () => {
    await openRepeater(observer);
    await observer.getByLabel('Sender’s IP address').fill(address);
    await press(observer, 'Connect');
    await expectTotal(observer, '0.00');
  });

  await test.step('buy Multi-Log and record', async () => {
    await openTab(rigger, 'Live');
    await rigger.getByRole('radio', { name: 'Multiplex' }).click();
    await press(rigger, 'Record all');
    await press(rigger, /^Buy Multi-Log/);
    await press(rigger, 'Record all');
    await expect(rigger.getByText('Recording 4 devices')).toBeVisible();
  });

  await test.step('lift within the limits', async () => {
    await loadLegs(9);
    await expectTotal(rigger, '36.00');
    await expectTotal(observer, '36.00');
  });

  const riggerAlarm = rigger.getByText('Total load: peak 44.00 kN');
  const observerAlarm = observer.getByText(/^Total load \(remote\): peak/);
  await test.step('snag the load', async () => {
    await loadLegs(11);
    await expect(riggerAlarm).toBeVisible();
    await expect(observerAlarm).toBeVisible();
    await expectTotal(observer, '44.00');
    await expect(rigger.getByText('Below 12.00')).toHaveCount(4);
  });

  await test.step('lower it, and acknowledge on each phone', async () => {
    await loadLegs(0);
    await expectTotal(observer, '0.00');
    await observer.getByRole('button', { name: 'Acknowledge' }).first().click();
    await expect(observerAlarm).toBeHidden();
    await expect(riggerAlarm).toBeVisible();
    await rigger.getByRole('button', { name: 'Acknowledge' }).first().click();
    await expect(riggerAlarm).toBeHidden();
  });

  await test.step('find the alarm in the log', async () => {
    await press(rigger, 'Stop all');
    await press(rigger, 'Stop');
    await openTab(rigger, 'Logs');
    await rigger.getByTestId('log-row').click();
    await expect(
      rigger.getByText(/^Total load: 4\d\.00 kN\. Over 40\.00 kN/),
    ).toBeVisible();
  });
});
