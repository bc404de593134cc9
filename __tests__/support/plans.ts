import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { importPhoto } from '../../src/core/photos/photoFiles';
import { FRAME_PADDING, type Position } from '../../src/core/plans/geometry';
import { DRAFT_PHOTO_DIRECTORY } from '../../src/core/plans/planPhotos';
import type { TestRuntime } from './createTestRuntime';
import { openTab, press, runInAct } from './renderApp';

/** The size at which the picker's default photo is drawn. */
const PHOTO_SIZE = { width: 300, height: 400 };

export async function importDraftPhoto({ services }: TestRuntime) {
  const result = await importPhoto(services, 'camera', DRAFT_PHOTO_DIRECTORY);
  if (result.status !== 'imported') {
    throw new Error(`importPhoto gave status ${result.status}`);
  }
  return result.photo;
}

export async function createDraft(testRuntime: TestRuntime) {
  const photo = await importDraftPhoto(testRuntime);
  return testRuntime.runtime.plans.createDraft(photo);
}

/** The photo files of drafts and saved plans, relative to the data directory. */
export function listPhotoPaths({ services }: TestRuntime) {
  return [...services.fileSystem.files.keys()]
    .filter(path => path.startsWith('/data/plan'))
    .map(path => path.slice('/data/'.length));
}

export async function openPlans() {
  await openTab('Live');
  await press('Plans', 'radio');
}

/** Gives the editor's frame a size that the default photo fills. */
export async function layOutFrame() {
  const layout = {
    width: PHOTO_SIZE.width + 2 * FRAME_PADDING,
    height: PHOTO_SIZE.height + 2 * FRAME_PADDING,
  };
  await runInAct(() =>
    fireEvent(screen.getByTestId('plan-frame'), 'layout', {
      nativeEvent: { layout },
    }),
  );
  await waitForAnimationFrame();
}

export async function startPlan() {
  await openPlans();
  await press('New plan');
  await press('Take photo');
  await layOutFrame();
}

export async function openPlan(name: string) {
  await openPlans();
  await press(name);
  await layOutFrame();
}

export async function tapPhoto({ x, y }: Position) {
  await runInAct(() =>
    fireGestureHandler(getByGestureTestId('plan-tap'), [
      {
        state: State.ACTIVE,
        x: FRAME_PADDING + x * PHOTO_SIZE.width,
        y: FRAME_PADDING + y * PHOTO_SIZE.height,
      },
    ]),
  );
  await waitForAnimationFrame();
}

/** Reanimated updates derived values and styles on the next frame. */
async function waitForAnimationFrame() {
  await runInAct(() => new Promise(resolve => requestAnimationFrame(resolve)));
}
