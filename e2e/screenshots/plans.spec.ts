import type { Page } from '@playwright/test';
import { captureScreenshots } from '../support/captureScreenshots';
import { addPoint, openPlans, startPlan } from '../support/plans';
import { expect, press, test, waitForToasts } from '../support/preview';

const CELLS = [
  { name: 'North leg', forceKn: 4.21 },
  { name: 'East leg', forceKn: 6.4 },
  { name: 'South leg', forceKn: 3.87 },
];

async function connectCells(page: Page) {
  await page.evaluate(cells => {
    const { runtime, services } = window.tautline;
    services.billing.grantOption('pro');
    cells.forEach(({ name, forceKn }, index) => {
      const id = `leg-${index + 1}`;
      services.bluetooth.addCell(id).cell.forceKn = forceKn;
      runtime.devices.connect({ id, name, transport: 'ble' });
    });
  }, CELLS);
}

async function submitName(page: Page, name: string) {
  await page.getByRole('textbox').fill(name);
  await page.keyboard.press('Enter');
}

async function renamePoint(page: Page, name: string) {
  await press(page, /^Rename Point/);
  await submitName(page, name);
}

test('a plan with live values, and the list', async ({ page }) => {
  await connectCells(page);
  await startPlan(page);
  await press(page, 'More actions');
  await press(page, 'Rename plan');
  await submitName(page, 'Main truss');
  await addPoint(page, { x: 0.8, y: 0.36 }, 3);
  await renamePoint(page, 'Stage right');
  await addPoint(page, { x: 0.5, y: 0.68 }, 2);
  await renamePoint(page, 'Bridle');
  await addPoint(page, { x: 0.2, y: 0.36 }, 1);
  await renamePoint(page, 'Stage left');
  await captureScreenshots(page, 'plan-editor', { small: true, tablet: true });

  await press(page, 'Save plan');
  await press(page, 'Back');
  await startPlan(page);
  await press(page, 'Back');
  await waitForToasts(page);
  await captureScreenshots(page, 'plans', { small: true });
});

test('markers in alarm, lost, simulated and unlinked, at the edges', async ({
  page,
}) => {
  await connectCells(page);
  await startPlan(page);
  await addPoint(page, { x: 0.01, y: 0.01 }, 1);
  await renamePoint(page, 'Upstage left chain hoist, secondary line');
  await addPoint(page, { x: 0.5, y: 0.68 }, 2);
  await addPoint(page, { x: 0.99, y: 0.01 }, 3);
  await addPoint(page, { x: 0.99, y: 0.99 }, 4);
  await addPoint(page, { x: 0.01, y: 0.99 });
  await page.evaluate(() => {
    const { runtime, services } = window.tautline;
    runtime.settings.updateSettings({ simulationOn: true, simDevices: 1 });
    runtime.alarms.addRule('leg-2', { threshold: 6, sound: 'none' });
    services.bluetooth.setInRange('leg-3', false);
  });
  await expect(page.getByTestId('plan-frame').getByText('Lost')).toBeVisible();
  await waitForToasts(page);
  await captureScreenshots(page, 'plan-editor-states', { small: true });
});

test('no plans, denied access and a missing photo', async ({ page }) => {
  await openPlans(page);
  await captureScreenshots(page, 'plans-empty', { small: true });

  await page.evaluate(() => {
    window.tautline.services.photoPicker.outcome = 'denied';
  });
  await press(page, 'New plan');
  await press(page, 'Take photo');
  await captureScreenshots(page, 'plans-denied', { small: true });
  await press(page, 'Cancel');

  await page.evaluate(() => {
    const { runtime, services } = window.tautline;
    const path = 'plan-drafts/damaged.jpg';
    void services.fileSystem.createDirectory('/data/plan-drafts');
    services.fileSystem.setContent(`/data/${path}`, 'damaged');
    runtime.plans.createDraft({ path, width: 1600, height: 1000 });
  });
  await press(page, 'Plan 1');
  await expect(page.getByText('The photo is missing.')).toBeVisible();
  await captureScreenshots(page, 'plan-editor-missing', { small: true });
});
