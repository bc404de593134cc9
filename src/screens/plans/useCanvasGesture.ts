import {
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  clampToPhoto,
  containsPosition,
  convertToPhoto,
  createViewport,
  type Position,
} from '../../core/plans/geometry';
import { findMarkerAt } from '../../core/plans/markerGeometry';
import type { Canvas } from './useCanvas';
import type { PointActions } from './usePointActions';

/** Past this distance a touch is a drag, and no longer a tap or a long press. */
const DRAG_DISTANCE = 8;
const LONG_PRESS_MS = 600;

interface DragStart {
  /** The photo position under the finger at the start. */
  anchor: Position;
  /** The dragged point at the start. Null when the photo itself is dragged. */
  point: (Position & { id: string }) | null;
}

/** One set of gestures serves every marker, so a pinch can start on one and the cost does not grow with their count. */
export function useCanvasGesture(
  { layout, viewport, photoRectangle, placements, labelSizes }: Canvas,
  { addPoint, selectPoint, movePoint, deletePoint }: PointActions,
): ComposedGesture {
  const dragStart = useSharedValue<DragStart | null>(null);
  const pinchStart = useSharedValue({ anchor: { x: 0, y: 0 }, zoom: 1 });

  const findPointId = (touch: Position): string | null => {
    'worklet';
    const scene = {
      frame: layout.frame,
      photoRectangle: photoRectangle.get(),
      placements: placements.get(),
      labelSizes: labelSizes.get(),
    };
    return findMarkerAt(scene, touch);
  };
  const placeMarker = (id: string, { x, y }: Position): void => {
    'worklet';
    const current = placements.get();
    placements.set({ ...current, [id]: { ...current[id], x, y } });
  };
  const cancelDrag = (): void => {
    'worklet';
    const point = dragStart.get()?.point;
    if (point) {
      placeMarker(point.id, point);
    }
    dragStart.set(null);
  };

  const pan = usePanGesture({
    testID: 'plan-pan',
    minDistance: DRAG_DISTANCE,
    maxPointers: 1,
    onBegin: touch => {
      const id = findPointId(touch);
      dragStart.set({
        anchor: convertToPhoto(photoRectangle.get(), touch),
        point: id === null ? null : { ...placements.get()[id], id },
      });
    },
    onUpdate: touch => {
      const { anchor, point } = dragStart.get() ?? {};
      if (anchor && point) {
        const { x, y } = convertToPhoto(photoRectangle.get(), touch);
        const position = {
          x: point.x + x - anchor.x,
          y: point.y + y - anchor.y,
        };
        placeMarker(point.id, clampToPhoto(position));
      } else if (anchor) {
        const { zoom } = viewport.get();
        viewport.set(createViewport(layout, zoom, anchor, touch));
      }
    },
    onDeactivate: ({ canceled }) => {
      const point = dragStart.get()?.point;
      if (canceled) {
        cancelDrag();
      } else if (point) {
        const { x, y } = placements.get()[point.id];
        scheduleOnRN(movePoint, point.id, { x, y });
      }
    },
    onFinalize: () => dragStart.set(null),
  });

  const pinch = usePinchGesture({
    testID: 'plan-pinch',
    onActivate: ({ focalX, focalY }) => {
      cancelDrag();
      pinchStart.set({
        anchor: convertToPhoto(photoRectangle.get(), { x: focalX, y: focalY }),
        zoom: viewport.get().zoom,
      });
    },
    onUpdate: ({ focalX, focalY, scale, numberOfPointers }) => {
      // The focal point jumps to the remaining finger when the other lifts.
      if (numberOfPointers > 1) {
        const { anchor, zoom } = pinchStart.get();
        const focus = { x: focalX, y: focalY };
        viewport.set(createViewport(layout, zoom * scale, anchor, focus));
      }
    },
  });

  const longPress = useLongPressGesture({
    testID: 'plan-long-press',
    minDuration: LONG_PRESS_MS,
    maxDistance: DRAG_DISTANCE,
    onActivate: touch => {
      const id = findPointId(touch);
      if (id !== null) {
        scheduleOnRN(deletePoint, id);
      }
    },
  });

  const tap = useTapGesture({
    testID: 'plan-tap',
    maxDuration: LONG_PRESS_MS,
    maxDistance: DRAG_DISTANCE,
    onActivate: touch => {
      const id = findPointId(touch);
      if (id !== null) {
        scheduleOnRN(selectPoint, id);
      } else if (containsPosition(photoRectangle.get(), touch)) {
        scheduleOnRN(addPoint, convertToPhoto(photoRectangle.get(), touch));
      }
    },
  });

  return useCompetingGestures(
    useSimultaneousGestures(pan, pinch),
    longPress,
    tap,
  );
}
