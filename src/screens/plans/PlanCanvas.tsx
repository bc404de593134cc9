import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useLayoutSize } from '../../components/chart/useLayoutSize';
import { WHOLE_PHOTO } from '../../core/plans/geometry';
import { createPlacements } from '../../core/plans/markerGeometry';
import type { PlanDraft } from '../../core/plans/PlanDraft';
import { getPlanPhoto } from '../../core/plans/planPhotos';
import { useDevices } from '../../hooks/useDevices';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS } from '../../theme/metrics';
import { ThemeContext, THEMES } from '../../theme/useTheme';
import { CanvasPhoto } from './CanvasPhoto';
import { CanvasToolbar } from './CanvasToolbar';
import { Marker } from './Marker';
import { useCanvas } from './useCanvas';
import { useCanvasGesture } from './useCanvasGesture';
import { usePointActions } from './usePointActions';
import { useSlotsInAlarm } from './useSlotsInAlarm';

const BUTTON_ZOOM = 2.5;

interface PlanCanvasProps {
  draft: PlanDraft;
  onPhotoError(): void;
}

/** The photo with its markers, and the toolbar under it. */
export function PlanCanvas({
  draft,
  onPhotoError,
}: PlanCanvasProps): ReactElement {
  const styles = useStyles();
  const { plan, selectedPointId } = useStore(draft.store);
  const devices = useDevices();
  const slotsInAlarm = useSlotsInAlarm();
  const actions = usePointActions(draft);
  const { width, height, onLayout } = useLayoutSize();

  const layout = useMemo(
    () => ({
      frame: { width, height },
      photo: { width: plan.width, height: plan.height },
    }),
    [width, height, plan.width, plan.height],
  );
  const placements = useMemo(
    () => createPlacements(plan.points, selectedPointId, slotsInAlarm),
    [plan.points, selectedPointId, slotsInAlarm],
  );
  const canvas = useCanvas(layout, placements);
  const gesture = useCanvasGesture(canvas, actions);

  const toggleZoom = (): void => {
    const center =
      selectedPointId === null
        ? WHOLE_PHOTO.center
        : placements[selectedPointId];
    const isZoomed = canvas.viewport.get().zoom > 1;
    canvas.viewport.set(isZoomed ? WHOLE_PHOTO : { zoom: BUTTON_ZOOM, center });
  };

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          testID="plan-frame"
          collapsable={false}
          onLayout={onLayout}
          style={styles.frame}
        >
          {width > 0 && (
            <>
              <CanvasPhoto
                photo={getPlanPhoto(plan)}
                canvas={canvas}
                onError={onPhotoError}
              />
              {/* Markers lie on the photo, so they look the same in both themes. */}
              <ThemeContext value={THEMES.dark}>
                {plan.points.map(point => (
                  <Marker
                    key={point.id}
                    point={point}
                    device={devices.find(
                      ({ slot }) => slot === point.deviceSlot,
                    )}
                    isInAlarm={slotsInAlarm.some(
                      slot => slot === point.deviceSlot,
                    )}
                    isSelected={point.id === selectedPointId}
                    zIndex={placements[point.id].zIndex}
                    canvas={canvas}
                    actions={actions}
                  />
                ))}
              </ThemeContext>
            </>
          )}
        </View>
      </GestureDetector>
      <CanvasToolbar draft={draft} onToggleZoom={toggleZoom} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { flex: 1, gap: 4, marginBottom: -8 },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
