import { useRef } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import type { ChartView } from '../../core/chart/ChartView';
import {
  createViewport,
  getDurationMs,
  getTimeAt,
} from '../../core/chart/viewport';
import type { Rectangle } from '../../types/chart';

// A pan needs a horizontal start, which leaves a vertical drag to the scroll view.
export const PAN_ACTIVE_OFFSET_X: [number, number] = [-8, 8];
export const PAN_FAIL_OFFSET_Y: [number, number] = [-12, 12];

const HOLD_DURATION_MS = 250;
/** A finger cannot hit a spike one point wide, so the cursor snaps to a peak this near. */
const SNAP_DISTANCE = 2;

/** Pinch to zoom, drag to pan, and tap or hold for the cursor. */
export function useChartGesture(
  view: ChartView,
  plot: Rectangle,
): ComposedGesture {
  const anchorRef = useRef({ anchorMs: 0, durationMs: 1 });
  const getRatio = (x: number): number => (x - plot.x) / plot.width;

  const setAnchor = (x: number): void => {
    const viewport = view.getViewport();
    anchorRef.current = {
      anchorMs: getTimeAt(viewport, getRatio(x)),
      durationMs: getDurationMs(viewport),
    };
  };
  /** Keeps the anchor's time under `x`. */
  const moveAnchor = (x: number, scale: number): void => {
    const { anchorMs, durationMs } = anchorRef.current;
    view.setViewport(
      createViewport(anchorMs, getRatio(x), durationMs / scale, view.limits),
    );
  };
  const placeCursor = ({ x }: { x: number }): void =>
    view.placeCursor(getRatio(x), SNAP_DISTANCE / plot.width);

  const pinch = usePinchGesture({
    testID: 'chart-pinch',
    runOnJS: true,
    onActivate: ({ focalX }) => setAnchor(focalX),
    onUpdate: ({ focalX, scale, numberOfPointers }) => {
      // The focal point jumps to the remaining finger when the other lifts.
      if (numberOfPointers > 1) {
        moveAnchor(focalX, scale);
      }
    },
  });
  const pan = usePanGesture({
    runOnJS: true,
    maxPointers: 1,
    activeOffsetX: PAN_ACTIVE_OFFSET_X,
    failOffsetY: PAN_FAIL_OFFSET_Y,
    testID: 'chart-pan',
    // The back swipe starts over the force labels.
    hitSlop: { left: -plot.x },
    onActivate: ({ x }) => setAnchor(x),
    onUpdate: ({ x, numberOfPointers }) => {
      if (numberOfPointers === 1) {
        moveAnchor(x, 1);
      }
    },
  });
  const hold = usePanGesture({
    testID: 'chart-hold',
    runOnJS: true,
    maxPointers: 1,
    activateAfterLongPress: HOLD_DURATION_MS,
    onActivate: placeCursor,
    onUpdate: placeCursor,
  });
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: 8,
    onActivate: placeCursor,
  });
  return useSimultaneousGestures(pinch, useCompetingGestures(pan, hold, tap));
}
