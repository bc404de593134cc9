import path from 'node:path';
import type { Page } from '@playwright/test';
import { scaleLinear } from 'd3-scale';
import { captureScreenshots } from '../support/captureScreenshots';
import { storeLog } from '../support/logs';
import { expect, navigate, openTab, press, test } from '../support/preview';
import { PROJECT_DIRECTORY } from '../support/previewConfig';

const HOUR_MS = 3_600_000;
const LIFT_DURATION_MS = 761_000;
const LIFT_START_MS = Date.now() - HOUR_MS;

const getLiftShare = scaleLinear(
  [0, 0.05, 0.14, 0.27, 0.38, 0.8, 0.93, 1],
  [0.02, 0.02, 0.56, 0.56, 1, 0.96, 0.02, 0.02],
);
const getNoiseKn = (ratio: number) =>
  0.05 * Math.sin(ratio * 411) + 0.03 * Math.sin(ratio * 9173);
const createLift = (peakKn: number) => (ratio: number) =>
  getLiftShare(ratio) * peakKn + getNoiseKn(ratio);
const getLiftTime = (ratio: number) =>
  Math.round(LIFT_START_MS + ratio * LIFT_DURATION_MS);

function storeLift(page: Page) {
  return storeLog(page, {
    name: 'Bridle lift, bay 2',
    startedAt: LIFT_START_MS,
    durationMs: LIFT_DURATION_MS,
    devices: [
      { name: 'North leg', slot: 1, alarmKn: 10, getForceKn: createLift(6.5) },
      {
        name: 'East leg',
        slot: 2,
        alarmKn: 10,
        getForceKn: ratio =>
          ratio > 0.68 && ratio < 0.71 ? null : createLift(10.83)(ratio),
      },
    ],
    events: [
      { type: 'note', t: getLiftTime(0.14), text: 'Truss clear of the cases' },
      {
        type: 'alarm',
        t: getLiftTime(0.361),
        deviceId: 'East leg',
        text: 'East leg: 10.01 kN. Over 10.00 kN',
      },
      {
        type: 'gap',
        t: getLiftTime(0.68),
        deviceId: 'East leg',
        endMs: getLiftTime(0.71),
      },
    ],
    overrides: { description: 'Two-leg bridle on the upstage truss.' },
  });
}

async function startRecording(page: Page) {
  await page.evaluate(() =>
    window.tautline.runtime.settings.updateSettings({ simulationOn: true }),
  );
  await expect
    .poll(() =>
      page.evaluate(
        async () =>
          (await window.tautline.runtime.recorder.start(['sim-1'])).status,
      ),
    )
    .toBe('started');
}

test('Logs list', async ({ page }) => {
  await openTab(page, 'Logs');
  await captureScreenshots(page, 'logs-empty');
  await storeLift(page);
  await storeLog(page, {
    name: 'Drop test 3',
    startedAt: Date.now() - 50 * HOUR_MS,
    durationMs: 18_000,
    devices: [
      {
        name: 'Anchor',
        slot: 3,
        getForceKn: scaleLinear([0, 0.3, 0.33, 0.4, 1], [0, 0, 6.73, 1, 1]),
      },
    ],
    overrides: { state: 'failed', failureReason: 'interrupted' },
  });
  await storeLog(page, {
    name: 'Practice',
    startedAt: Date.now() - 51 * HOUR_MS,
    durationMs: 10_000,
    devices: [
      {
        name: 'Simulator 4',
        slot: 4,
        isSimulated: true,
        getForceKn: ratio => 2 + Math.sin(ratio * 12),
      },
    ],
  });
  await startRecording(page);
  await captureScreenshots(page, 'logs', { small: true, tablet: true });
  await page.getByRole('button', { name: /^Recording/ }).click();
  await expect(page.getByRole('img', { name: /^Chart/ })).toBeVisible();
  await captureScreenshots(page, 'log-recording', { small: true });
});

test('Log detail', async ({ page }) => {
  await navigate(page, 'LogDetail', { sessionId: await storeLift(page) });
  await page.getByRole('radio', { name: 'East leg' }).click();
  await page.getByRole('img', { name: /^Chart/ }).click();
  await captureScreenshots(page, 'log-detail', { small: true, tablet: true });
  await press(page, 'Export PNG');
  await captureScreenshots(page, 'log-png', { small: true });
  const download = page.waitForEvent('download');
  await press(page, 'Share PNG');
  await (
    await download
  ).saveAs(path.join(PROJECT_DIRECTORY, 'screenshots', 'log-export.png'));
  await page.getByText('No signal from East leg').scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'log-events', { small: true });
  await press(page, /^East leg: 10.01/);
  await press(page, 'Jump to peak');
  for (let step = 0; step < 4; step++) {
    await press(page, 'Zoom in');
  }
  await captureScreenshots(page, 'log-zoomed');
});

test('Log detail with four devices and long text', async ({ page }) => {
  await page.evaluate(() =>
    window.tautline.runtime.settings.updateSettings({ unit: 'lbf' }),
  );
  const sessionId = await storeLog(page, {
    name: 'Counterweight arbor, fly floor, line 27b',
    startedAt: LIFT_START_MS,
    durationMs: 60_000,
    devices: ([1, 2, 3, 4] as const).map(slot => ({
      name: `Upstage left motor on the mother grid ${slot}`,
      slot,
      alarmKn: slot,
      getForceKn: createLift(-22.5 * slot),
    })),
    overrides: { state: 'failed', failureReason: 'lowStorage' },
  });
  await navigate(page, 'LogDetail', { sessionId });
  await captureScreenshots(page, 'log-long', { small: true });
  await page.evaluate(
    csvPath => window.tautline.services.fileSystem.deletePath(csvPath),
    `/data/logs/${sessionId}.csv`,
  );
  await press(page, 'Back');
  await navigate(page, 'LogDetail', { sessionId });
  await captureScreenshots(page, 'log-missing');
});
