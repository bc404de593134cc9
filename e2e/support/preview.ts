import { test as baseTest, expect, type Page } from '@playwright/test';
import type {} from '../../dev/preview/PreviewContext';
import type { StackParamList } from '../../src/types/navigation';

const BUNDLE_TIMEOUT_MS = 280_000;

export { expect };

/** `page` is a fresh install of the app. A console error or an uncaught exception fails the test. */
export const test = baseTest.extend({
  page: async ({ page, context }, runTest) => {
    const errors: string[] = [];
    context.on('weberror', webError =>
      errors.push(String(webError.error().stack)),
    );
    context.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    try {
      await openApp(page);
      await runTest(page);
    } finally {
      expect.soft(errors, 'console errors').toEqual([]);
    }
  },
});

/** Loads the app, which on an open page is a restart. Each `phoneNumber` has its own stored data. */
export async function openApp(page: Page, phoneNumber = 1) {
  await page.goto(`/?phone=${phoneNumber}`, { timeout: BUNDLE_TIMEOUT_MS });
  await expect(page.getByRole('tablist')).toBeVisible();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function press(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function navigate<Route extends keyof StackParamList>(
  page: Page,
  name: Route,
  params?: StackParamList[Route],
) {
  await page.evaluate(
    payload =>
      window.tautline.navigationRef.dispatch({ type: 'NAVIGATE', payload }),
    { name: name as string, params: params as object | undefined, pop: true },
  );
}

export async function waitForToasts(page: Page) {
  await expect(page.getByTestId('toast')).toBeHidden({ timeout: 30_000 });
}
