import path from 'node:path';
import type { Page } from '@playwright/test';
import { PROJECT_DIRECTORY, VIEWPORTS } from './previewConfig';

/** Time for a layout pass and a toast's slide to finish. */
const SETTLE_MS = 400;

interface CaptureOptions {
  small?: boolean;
  tablet?: boolean;
}

/** Writes the page's current state to `screenshots/<name>-<viewport>-<theme>.png`, in both themes. */
export async function captureScreenshots(
  page: Page,
  name: string,
  { small, tablet }: CaptureOptions = {},
) {
  const viewportNames = [
    'phone' as const,
    ...(small ? (['small'] as const) : []),
    ...(tablet ? (['tabletPortrait', 'tabletLandscape'] as const) : []),
  ];
  const originalViewport = page.viewportSize() ?? VIEWPORTS.phone;
  for (const viewportName of viewportNames) {
    await page.setViewportSize(VIEWPORTS[viewportName]);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({
        path: path.join(
          PROJECT_DIRECTORY,
          'screenshots',
          `${name}-${viewportName}-${colorScheme}.png`,
        ),
      });
    }
  }
  await page.setViewportSize(originalViewport);
}
