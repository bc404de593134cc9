import type { Page } from '@playwright/test';
import type { Position } from '../../src/core/plans/geometry';
import { expect, openTab, press } from './preview';

export async function openPlans(page: Page) {
  await openTab(page, 'Live');
  await page.getByRole('radio', { name: 'Plans' }).click();
}

/** Opens the editor on the sample picture. */
export async function startPlan(page: Page) {
  await openPlans(page);
  await press(page, 'New plan');
  await press(page, 'Take photo');
  await waitForPhoto(page);
}

export async function waitForPhoto(page: Page) {
  await expect(page.getByTestId('plan-photo').locator('img')).toBeAttached();
}

export async function getBox(page: Page, testId: string, index = 0) {
  return (await page.getByTestId(testId).nth(index).boundingBox())!;
}

/** Converts a position on the photo, 0 to 1, to window coordinates. */
export async function convertToWindow(page: Page, { x, y }: Position) {
  const photo = await getBox(page, 'plan-photo');
  return { x: photo.x + x * photo.width, y: photo.y + y * photo.height };
}

export async function tapPhoto(page: Page, position: Position) {
  const { x, y } = await convertToWindow(page, position);
  await page.mouse.click(x, y);
}

export async function addPoint(page: Page, position: Position, slot?: number) {
  const dots = page.getByTestId('marker-dot');
  const dotCount = await dots.count();
  await tapPhoto(page, position);
  await expect(dots).toHaveCount(dotCount + 1);
  if (slot !== undefined) {
    await page.getByRole('radio', { name: `Slot ${slot}` }).click();
  }
}
