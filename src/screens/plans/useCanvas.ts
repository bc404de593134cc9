import { useEffect, useMemo } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {
  getPhotoRectangle,
  WHOLE_PHOTO,
  type CanvasLayout,
  type Size,
  type Viewport,
} from '../../core/plans/geometry';
import type { MarkerPlacement } from '../../core/plans/markerGeometry';
import type { Rectangle } from '../../types/chart';

/** The canvas's state on the UI thread. A gesture changes it without a React render. */
export interface Canvas {
  layout: CanvasLayout;
  viewport: SharedValue<Viewport>;
  photoRectangle: DerivedValue<Rectangle>;
  /** By point id. Ahead of the draft during a drag. */
  placements: SharedValue<Record<string, MarkerPlacement>>;
  /** By point id. A label is absent before its first layout. */
  labelSizes: SharedValue<Record<string, Size | undefined>>;
}

/** Both arguments must be memoized. */
export function useCanvas(
  layout: CanvasLayout,
  draftPlacements: Record<string, MarkerPlacement>,
): Canvas {
  const viewport = useSharedValue(WHOLE_PHOTO);
  const placements = useSharedValue(draftPlacements);
  const labelSizes = useSharedValue<Record<string, Size | undefined>>({});
  const photoRectangle = useDerivedValue(() =>
    getPhotoRectangle(layout, viewport.get()),
  );
  useEffect(
    () => placements.set(draftPlacements),
    [placements, draftPlacements],
  );
  return useMemo(
    () => ({ layout, viewport, photoRectangle, placements, labelSizes }),
    [layout, viewport, photoRectangle, placements, labelSizes],
  );
}
