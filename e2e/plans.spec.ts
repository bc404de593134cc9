import type { Page } from '@playwright/test';
import { addExifOrientation, encodeGrayJpeg } from '../dev/fakes/encodeJpeg';
import type { Position } from '../src/core/plans/geometry';
import {
  addPoint,
  convertToWindow,
  getBox,
  openPlans,
  startPlan,
  tapPhoto,
  waitForPhoto,
} from './support/plans';
import { expect, openApp, press, test } from './support/preview';
import { VIEWPORTS } from './support/previewConfig';
import { startSimulatedLegs } from './support/simulatedLegs';

const LONG_PRESS_MS = 1000;

/** Compares where the dots are drawn, as fractions of the drawn photo, within 0.005. */
async function expectDots(page: Page, expectedPositions: Position[]) {
  const readPositions = async () => {
    const photo = await getBox(page, 'plan-photo');
    const dots = await page.getByTestId('marker-dot').all();
    const boxes = await Promise.all(dots.map(dot => dot.boundingBox()));
    return boxes.map(
      box =>
        box && {
          x: (box.x + box.width / 2 - photo.x) / photo.width,
          y: (box.y + box.height / 2 - photo.y) / photo.height,
        },
    );
  };
  await expect.poll(readPositions).toEqual(
    expectedPositions.map(({ x, y }) => ({
      x: expect.closeTo(x),
      y: expect.closeTo(y),
    })),
  );
}

async function movePointer(page: Page, position: Position) {
  const { x, y } = await convertToWindow(page, position);
  await page.mouse.move(x, y, { steps: 8 });
}

async function dragPointer(page: Page, start: Position, end: Position) {
  await movePointer(page, start);
  await page.mouse.down();
  await movePointer(page, end);
  await page.mouse.up();
}

/** Each step lists the window position of every finger. */
async function performTouches(page: Page, steps: Position[][]) {
  const session = await page.context().newCDPSession(page);
  for (const [index, touchPoints] of steps.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

async function chooseFile(page: Page, bytes: string) {
  await openPlans(page);
  await press(page, 'New plan');
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, 'Choose from library');
  await (
    await fileChooser
  ).setFiles({
    name: 'site.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(bytes, 'latin1'),
  });
}

test('added, dragged and deleted markers keep their relative positions after a reload at another size', async ({
  page,
}) => {
  await page.evaluate(() =>
    window.tautline.services.billing.grantOption('pro'),
  );
  await startPlan(page);
  await addPoint(page, { x: 0.2, y: 0.3 }, 1);
  await addPoint(page, { x: 0.8, y: 0.3 }, 2);
  await addPoint(page, { x: 0.5, y: 0.6 }, 3);

  await dragPointer(page, { x: 0.2, y: 0.3 }, { x: 0.15, y: 0.85 });
  await movePointer(page, { x: 0.8, y: 0.3 });
  await page.mouse.down();
  await expect(page.getByText('Point 2 deleted')).toBeVisible();
  await page.mouse.up();
  await press(page, 'Save plan');
  await expect(page.getByText('Plan saved')).toBeVisible();

  await page.setViewportSize(VIEWPORTS.small);
  await openApp(page);
  await openPlans(page);
  await press(page, 'Plan 1');
  await waitForPhoto(page);
  await expectDots(page, [
    { x: 0.15, y: 0.85 },
    { x: 0.5, y: 0.6 },
  ]);
});

test('moving the pointer cancels a long press', async ({ page }) => {
  await startPlan(page);
  await addPoint(page, { x: 0.5, y: 0.5 });

  await page.mouse.down();
  await movePointer(page, { x: 0.55, y: 0.5 });
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.up();

  await expectDots(page, [{ x: 0.55, y: 0.5 }]);
});

test('a finger drags a marker by its label', async ({ page }) => {
  await startPlan(page);
  await addPoint(page, { x: 0.3, y: 0.5 });
  const photo = await getBox(page, 'plan-photo');
  await expect(page.getByTestId('marker-label')).toBeInViewport();
  const label = await getBox(page, 'marker-label');

  await performTouches(
    page,
    [0, 0.1, 0.2, 0.3, 0.4].map(distance => [
      { x: label.x + 10 + distance * photo.width, y: label.y + 10 },
    ]),
  );

  await expectDots(page, [{ x: 0.7, y: 0.5 }]);
});

test('a pinch that starts on a marker zooms without moving or adding a point', async ({
  page,
}) => {
  await startPlan(page);
  await addPoint(page, { x: 0.4, y: 0.5 });
  const { width } = await getBox(page, 'plan-photo');
  const { x, y } = await convertToWindow(page, { x: 0.5, y: 0.5 });

  await performTouches(
    page,
    [0.1, 0.13, 0.16, 0.2, 0.25, 0.3, 0.4].map(distance => [
      { x: x - distance * width, y },
      { x: x + distance * width, y },
    ]),
  );

  await expect
    .poll(async () => (await getBox(page, 'plan-photo')).width)
    .toBeGreaterThan(1.5 * width);
  await expectDots(page, [{ x: 0.4, y: 0.5 }]);
});

test('a tap on a zoomed and panned photo adds a point under the pointer', async ({
  page,
}) => {
  await startPlan(page);
  await press(page, 'Zoom in or out');
  await expect
    .poll(async () => (await getBox(page, 'plan-photo')).x)
    .toBeLessThan(0);
  const { x } = await getBox(page, 'plan-photo');
  await dragPointer(page, { x: 0.5, y: 0.5 }, { x: 0.35, y: 0.5 });
  await expect
    .poll(async () => (await getBox(page, 'plan-photo')).x)
    .toBeLessThan(x - 100);

  await addPoint(page, { x: 0.75, y: 0.45 });

  await expectDots(page, [{ x: 0.75, y: 0.45 }]);
});

test('a tap on the letterbox adds no point', async ({ page }) => {
  await chooseFile(page, encodeGrayJpeg(800, 400));
  await waitForPhoto(page);

  await tapPhoto(page, { x: 0.5, y: -0.3 });
  await addPoint(page, { x: 0.25, y: 0.75 });

  await expectDots(page, [{ x: 0.25, y: 0.75 }]);
});

test('an EXIF-rotated photo is drawn in its displayed proportions', async ({
  page,
}) => {
  await chooseFile(page, addExifOrientation(encodeGrayJpeg(800, 400), 6));
  await waitForPhoto(page);

  const { width, height } = await getBox(page, 'plan-photo');
  expect(width / height).toBeCloseTo(0.5);
});

test('a file that is no image is refused', async ({ page }) => {
  await chooseFile(page, 'not an image');

  await expect(page.getByText('This photo could not be read')).toBeVisible();
});

test('a drag among 50 markers restyles only the dragged marker', async ({
  page,
}) => {
  await startPlan(page);
  await page.evaluate(() => {
    const draft = window.tautline.runtime.plans.store.getState().newDraft!;
    for (let index = 0; index < 49; index++) {
      draft.addPoint({ x: (index % 7) / 6, y: Math.floor(index / 7) / 12 });
    }
  });
  await expect(page.getByTestId('marker-dot')).toHaveCount(49);
  await addPoint(page, { x: 0.1, y: 0.9 });
  await expect(page.getByTestId('marker-label').last()).toBeInViewport();
  const changedNodes = await page
    .getByTestId('plan-frame')
    .evaluateHandle(frame => {
      const nodes = new Set<Node>();
      new MutationObserver(records =>
        records.forEach(record => nodes.add(record.target)),
      ).observe(frame, { subtree: true, attributes: true, childList: true });
      return nodes;
    });

  await page.mouse.down();
  await movePointer(page, { x: 0.9, y: 0.8 });

  // The dot and the label.
  await expect.poll(() => changedNodes.evaluate(nodes => nodes.size)).toBe(2);
});

test('a small phone keeps a marker in view under an alarm banner', async ({
  page,
}) => {
  await startSimulatedLegs(page, ['Northeast mainstage truss bridle point 1']);
  await startPlan(page);
  await addPoint(page, { x: 0.5, y: 0.5 }, 1);
  await page.setViewportSize(VIEWPORTS.small);

  await page.evaluate(async () => {
    const { alarms, recorder } = window.tautline.runtime;
    await recorder.start(['sim-1']);
    [0.5, 1].forEach(threshold => alarms.addRule('sim-1', { threshold }));
  });

  await expect(page.getByTestId('alarm-banner')).toBeVisible();
  await expect(page.getByTestId('marker-label')).toBeInViewport({ ratio: 1 });
});
