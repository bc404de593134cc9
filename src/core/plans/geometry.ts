import type { Rectangle } from '../../types/chart';

// Gestures call these functions on the UI thread. A worklet is not hoisted, so each follows those that it calls.

const MAX_ZOOM = 6;
/** Keeps a dot on the photo's edge inside the frame. */
export const FRAME_PADDING = 10;

export interface Position {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Relative to the photo, so that it survives a change of the frame's size. */
export interface Viewport {
  zoom: number;
  /** The photo position at the center of the frame. */
  center: Position;
}

export interface CanvasLayout {
  frame: Size;
  photo: Size;
}

export const WHOLE_PHOTO: Viewport = { zoom: 1, center: { x: 0.5, y: 0.5 } };

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(max, value));
}

export function clampToPhoto({ x, y }: Position): Position {
  'worklet';
  return { x: clampValue(x, 0, 1), y: clampValue(y, 0, 1) };
}

export function containsPosition(
  { x, y, width, height }: Rectangle,
  position: Position,
): boolean {
  'worklet';
  return (
    position.x >= x &&
    position.x <= x + width &&
    position.y >= y &&
    position.y <= y + height
  );
}

/** On one axis: centers a photo that fits, and otherwise leaves no gap at either end. */
function getPhotoOffset(
  frameLength: number,
  photoLength: number,
  center: number,
): number {
  'worklet';
  const minOffset = frameLength - FRAME_PADDING - photoLength;
  return minOffset >= FRAME_PADDING
    ? (frameLength - photoLength) / 2
    : clampValue(
        frameLength / 2 - center * photoLength,
        minOffset,
        FRAME_PADDING,
      );
}

/** Where the photo is drawn, in frame coordinates. */
export function getPhotoRectangle(
  { frame, photo }: CanvasLayout,
  { zoom, center }: Viewport,
): Rectangle {
  'worklet';
  const fitScale = Math.min(
    Math.max(1, frame.width - 2 * FRAME_PADDING) / photo.width,
    Math.max(1, frame.height - 2 * FRAME_PADDING) / photo.height,
  );
  const width = photo.width * fitScale * zoom;
  const height = photo.height * fitScale * zoom;
  return {
    x: getPhotoOffset(frame.width, width, center.x),
    y: getPhotoOffset(frame.height, height, center.y),
    width,
    height,
  };
}

export function convertToFrame(
  photoRectangle: Rectangle,
  { x, y }: Position,
): Position {
  'worklet';
  return {
    x: photoRectangle.x + x * photoRectangle.width,
    y: photoRectangle.y + y * photoRectangle.height,
  };
}

/** The result lies outside 0 to 1 for a position in the letterbox. */
export function convertToPhoto(
  photoRectangle: Rectangle,
  { x, y }: Position,
): Position {
  'worklet';
  return {
    x: (x - photoRectangle.x) / photoRectangle.width,
    y: (y - photoRectangle.y) / photoRectangle.height,
  };
}

/** The viewport that shows `photoPosition` at `framePosition`, as far as the photo's edges allow. */
export function createViewport(
  layout: CanvasLayout,
  requestedZoom: number,
  photoPosition: Position,
  framePosition: Position,
): Viewport {
  'worklet';
  const { frame } = layout;
  const zoom = clampValue(requestedZoom, 1, MAX_ZOOM);
  const { width, height } = getPhotoRectangle(layout, {
    zoom,
    center: photoPosition,
  });
  return {
    zoom,
    center: {
      x: photoPosition.x + (frame.width / 2 - framePosition.x) / width,
      y: photoPosition.y + (frame.height / 2 - framePosition.y) / height,
    },
  };
}
