import { existsSync } from 'node:fs';
import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tabletPortrait: { width: 820, height: 1180 },
  tabletLandscape: { width: 1180, height: 820 },
  /** Shows the phone frame and the control panel. */
  desktop: { width: 1440, height: 920 },
};

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const port = process.env.PREVIEW_PORT ?? '8081';
const baseURL = `http://127.0.0.1:${port}`;

function findChromium(): string {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      CHROMIUM_NAMES.map(name => path.join(directory, name)),
    )
    .find(existsSync);
  if (executablePath === undefined) {
    throw new Error(
      `The browser tests need one of these on PATH: ${CHROMIUM_NAMES.join(', ')}`,
    );
  }
  return executablePath;
}

export const previewConfig: PlaywrightTestConfig = {
  outputDir: path.join(PROJECT_DIRECTORY, 'test-results'),
  reporter: 'list',
  workers: 1,
  // The first test also waits for Metro's first bundle.
  timeout: 300_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    viewport: VIEWPORTS.phone,
    deviceScaleFactor: 2,
    colorScheme: 'dark',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    },
  },
  webServer: {
    command: `npm run -s dev -- --port ${port}`,
    cwd: PROJECT_DIRECTORY,
    url: baseURL,
    reuseExistingServer: true,
    timeout: 120_000,
  },
};
