import type { Rectangle } from '../../types/chart';
import type { Slot } from '../../types/device';
import type { PlanPoint } from '../../types/plan';
import {
  clampValue,
  containsPosition,
  convertToFrame,
  type Position,
  type Size,
} from './geometry';

/** From the center of a dot to its label. */
const LABEL_DISTANCE = 14;
const LABEL_MARGIN = 6;
const DOT_TOUCH_RADIUS = 22;

/** A point's photo position, and the stacking order of its label, which is unique. */
export interface MarkerPlacement extends Position {
  zIndex: number;
}

/** What a touch can hit. Both records are keyed by point id. */
interface MarkerScene {
  frame: Size;
  photoRectangle: Rectangle;
  placements: Record<string, MarkerPlacement>;
  labelSizes: Record<string, Size | undefined>;
}

/** By point id. Labels in alarm are on top, then the selected one, then the newer ones. */
export function createPlacements(
  points: readonly PlanPoint[],
  selectedPointId: string | null,
  slotsInAlarm: readonly Slot[],
): Record<string, MarkerPlacement> {
  return Object.fromEntries(
    points.map(({ id, x, y, deviceSlot }, index) => {
      const isInAlarm = slotsInAlarm.some(slot => slot === deviceSlot);
      const layer = (isInAlarm ? 2 : 0) + (id === selectedPointId ? 1 : 0);
      return [id, { x, y, zIndex: layer * points.length + index + 1 }];
    }),
  );
}

/** Above the dot, or under it at the top of the frame. Null while the dot is zoomed out of the frame. */
export function getLabelRectangle(
  frame: Size,
  dot: Position,
  { width, height }: Size,
): Rectangle | null {
  'worklet';
  if (!containsPosition({ x: 0, y: 0, ...frame }, dot)) {
    return null;
  }
  const yAbove = dot.y - LABEL_DISTANCE - height;
  const y = yAbove >= LABEL_MARGIN ? yAbove : dot.y + LABEL_DISTANCE;
  return {
    x: clampValue(
      dot.x - width / 2,
      LABEL_MARGIN,
      frame.width - LABEL_MARGIN - width,
    ),
    y: clampValue(y, LABEL_MARGIN, frame.height - LABEL_MARGIN - height),
    width,
    height,
  };
}

/** Returns the point id of the top label under `touch`, or else of the nearest dot within DOT_TOUCH_RADIUS. */
export function findMarkerAt(
  { frame, photoRectangle, placements, labelSizes }: MarkerScene,
  touch: Position,
): string | null {
  'worklet';
  let topLabel = { id: null as string | null, zIndex: -Infinity };
  let nearestDot = { id: null as string | null, distance: DOT_TOUCH_RADIUS };
  for (const [id, placement] of Object.entries(placements)) {
    const dot = convertToFrame(photoRectangle, placement);
    const labelSize = labelSizes[id];
    const label = labelSize && getLabelRectangle(frame, dot, labelSize);
    const { zIndex } = placement;
    if (label && containsPosition(label, touch) && zIndex > topLabel.zIndex) {
      topLabel = { id, zIndex };
    }
    const distance = Math.hypot(dot.x - touch.x, dot.y - touch.y);
    if (distance <= nearestDot.distance) {
      nearestDot = { id, distance };
    }
  }
  return topLabel.id ?? nearestDot.id;
}
