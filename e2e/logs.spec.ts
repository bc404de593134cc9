import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { SAMPLE_INTERVAL_MS, storeLog } from './support/logs';
import { expect, navigate, openTab, press, test } from './support/preview';

const START_MS = Date.UTC(2027, 0, 10, 14);
const DURATION_MS = 60_000;
const SAMPLE_COUNT = DURATION_MS / SAMPLE_INTERVAL_MS;
const WHOLE_RANGE = '14:00:00 – 14:01:00';

test.use({ timezoneId: 'UTC', hasTouch: true });

test.beforeEach(async ({ page }) => {
  const sessionId = await storeLog(page, {
    name: 'Anchor A7',
    startedAt: START_MS,
    durationMs: DURATION_MS,
    devices: [
      {
        name: 'North leg',
        slot: 1,
        alarmKn: 8,
        getForceKn: ratio => (ratio === 0.5 ? 9.5 : 1 + 4 * ratio),
      },
    ],
    events: Array.from({ length: 5000 }, (_, index) => ({
      type: 'note',
      t: START_MS + index * 12,
      text: `Note ${index}`,
    })),
  });
  await navigate(page, 'LogDetail', { sessionId });
  await expect(page.getByText(WHOLE_RANGE)).toBeVisible();
});

const getChart = (page: Page) => page.getByRole('img', { name: /^Chart/ });
const getOverview = (page: Page) => page.getByLabel('Selected range');

async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, buttonName),
  ]);
  const bytes = await readFile(await download.path());
  return { name: download.suggestedFilename(), bytes };
}

/** Drags one finger along each `[fromX, toX]`, from the chart's center, with real touch events. */
async function dragFingers(
  page: Page,
  paths: [number, number][],
  { offsetY = 0, holdMs = 0 } = {},
) {
  const box = (await getChart(page).boundingBox())!;
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type: 'touchStart' | 'touchMove', ratio: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: paths.map(([fromX, toX], id) => ({
        id,
        x: box.x + box.width / 2 + fromX + (toX - fromX) * ratio,
        y: box.y + box.height / 2 + offsetY * ratio,
      })),
    });
  await sendTouches('touchStart', 0);
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= 20; step++) {
    await sendTouches('touchMove', step / 20);
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

/** The selected range, in seconds from the start of the log. */
async function readSelectedSeconds(page: Page) {
  const text = (await getOverview(page).getAttribute('aria-valuetext'))!;
  return text
    .split(' – ')
    .map(time => (Date.parse(`2027-01-10T${time}Z`) - START_MS) / 1000);
}

test('a zoomed log exports its range as CSV and its chart as a 2x PNG', async ({
  page,
}) => {
  await press(page, 'Zoom in');
  await expect(page.getByText('14:00:15 – 14:00:45')).toBeVisible();

  await press(page, 'Export CSV');
  const csv = await downloadFile(page, 'Selected range');
  await press(page, 'Export PNG');
  await expect(page.getByRole('button', { name: 'Share PNG' })).toBeEnabled();
  const sheet = await page
    .getByTestId('png-sheet')
    .evaluate(({ clientWidth, clientHeight }) => ({
      width: clientWidth,
      height: clientHeight,
    }));
  const png = await downloadFile(page, 'Share PNG');

  const rows = csv.bytes.toString().trimEnd().split('\n');
  expect(rows).toHaveLength(1 + SAMPLE_COUNT / 2);
  expect(rows[0]).toBe('timestamp_iso,device,force_kN');
  expect(rows[1]).toBe('2027-01-10T14:00:15.000Z,North leg,2.0000');
  expect(png.name).toBe('Anchor_A7_2027-01-10_14-00-15.png');
  // The IHDR chunk has the width at byte 16 and the height at byte 20.
  expect(png.bytes.readUInt32BE(16)).toBe(2 * sheet.width);
  expect(png.bytes.readUInt32BE(20)).toBe(2 * sheet.height);
});

test('the whole log exports with every row', async ({ page }) => {
  const { bytes } = await downloadFile(page, 'Export CSV');

  expect(bytes.toString().trimEnd().split('\n')).toHaveLength(1 + SAMPLE_COUNT);
});

test('a pinch zooms in around the fingers', async ({ page }) => {
  await dragFingers(page, [
    [-30, -130],
    [30, 130],
  ]);

  const [startS, endS] = await readSelectedSeconds(page);
  expect(startS).toBeGreaterThan(10);
  expect(endS).toBeLessThan(50);
});

test('a drag to the left pans to later times', async ({ page }) => {
  await press(page, 'Zoom in');

  await dragFingers(page, [[50, -50]]);

  const [startS, endS] = await readSelectedSeconds(page);
  expect(startS).toBeGreaterThan(20);
  expect(endS - startS).toBe(30);
});

test('a vertical drag on the chart scrolls the screen', async ({ page }) => {
  await press(page, 'Zoom in');
  const { y } = (await getChart(page).boundingBox())!;

  await dragFingers(page, [[0, 4]], { offsetY: -100 });

  expect((await getChart(page).boundingBox())!.y).toBeLessThan(y - 50);
  expect(await readSelectedSeconds(page)).toEqual([15, 45]);
});

test('a hold moves the cursor, which snaps to a one-sample spike', async ({
  page,
}) => {
  await dragFingers(page, [[-60, 12]], { holdMs: 600 });

  await expect(page.getByTestId('chart-readout')).toContainText(
    /14:00:30\.000.*9\.50/,
  );
});

test('a handle of the overview moves one end of the range', async ({
  page,
}) => {
  const { x, y, width, height } = (await getOverview(page).boundingBox())!;

  await page.mouse.move(x + 5, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 10 });
  await page.mouse.up();

  const [startS, endS] = await readSelectedSeconds(page);
  expect(Math.abs(startS - 30)).toBeLessThan(3);
  expect(endS).toBe(60);
});

test('a list of 2,000 logs on one day renders only the rows near the screen', async ({
  page,
}) => {
  await page.evaluate(() => {
    const { store } = window.tautline.runtime.logs;
    const [session] = store.getState().sessions;
    store.setState({
      sessions: Array.from({ length: 2000 }, (_, index) => ({
        ...session,
        id: `copy-${index}`,
        name: `Pull ${index}`,
      })),
    });
  });
  await press(page, 'Back');
  await openTab(page, 'Logs');
  await expect(page.getByText(/^2,000 logs/)).toBeVisible();

  await page.getByTestId('log-row').first().hover();
  await page.mouse.wheel(0, 3000);

  await expect(page.getByText('Pull 30', { exact: true })).toBeAttached();
  expect(await page.getByTestId('log-row').count()).toBeLessThan(100);
});
