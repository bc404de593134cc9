import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { Sparkline } from '../../components/chart/Sparkline';
import type { ChartView } from '../../core/chart/ChartView';
import { getLogSegments } from '../../core/chart/logSeries';
import {
  getDurationMs,
  getTimeAt,
  moveViewportEdge,
  shiftViewport,
} from '../../core/chart/viewport';
import { formatTimeRange } from '../../core/format/dates';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { ChartData, TimeRange } from '../../types/analysis';
import { PAN_ACTIVE_OFFSET_X, PAN_FAIL_OFFSET_Y } from './useChartGesture';

interface OverviewStripProps {
  view: ChartView;
  viewport: TimeRange;
  /** Of the whole log. */
  data: ChartData | undefined;
  deviceIndex: number;
  /** The width of the chart above it. */
  chartWidth: number;
}

type DragTarget = keyof TimeRange | 'selection' | 'outside';

/** Keeps the left handle clear of the back swipe. */
const LEFT_MARGIN = 18;
const HANDLE_WIDTH = 10;
/** How far from its edge of the selection a touch still takes a handle. */
const HANDLE_HIT_RADIUS = 30;
const MIN_SELECTION_HIT_RADIUS = 12;

/** The middle of the selection moves it, however narrow it is. */
function getDragTarget(x: number, left: number, right: number): DragTarget {
  const halfWidth = (right - left) / 2;
  const offset = x - (left + halfWidth);
  const selectionHitRadius = Math.max(
    MIN_SELECTION_HIT_RADIUS,
    halfWidth - HANDLE_HIT_RADIUS,
  );
  if (Math.abs(offset) <= selectionHitRadius) {
    return 'selection';
  }
  if (Math.abs(offset) > halfWidth + HANDLE_HIT_RADIUS) {
    return 'outside';
  }
  return offset < 0 ? 'startMs' : 'endMs';
}

/** The whole log, with a selection that can be moved and resized. */
export function OverviewStrip({
  view,
  viewport,
  data,
  deviceIndex,
  chartWidth,
}: OverviewStripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { bounds } = view.limits;
  const trackWidth = chartWidth - LEFT_MARGIN - 2 * HANDLE_WIDTH;
  const msPerPoint = getDurationMs(bounds) / trackWidth;
  const left = HANDLE_WIDTH + (viewport.startMs - bounds.startMs) / msPerPoint;
  const right = HANDLE_WIDTH + (viewport.endMs - bounds.startMs) / msPerPoint;
  const dragRef = useRef({ x: 0, target: 'selection' as DragTarget, viewport });

  const centerOnTouch = (x: number): void =>
    view.centerOn(getTimeAt(bounds, (x - HANDLE_WIDTH) / trackWidth));
  const dragSelection = (x: number): void => {
    const { target, viewport: start } = dragRef.current;
    const offsetMs = (x - dragRef.current.x) * msPerPoint;
    if (target === 'outside') {
      centerOnTouch(x);
    } else if (target === 'selection') {
      view.setViewport(shiftViewport(start, offsetMs, view.limits));
    } else {
      view.setViewport(moveViewportEdge(start, target, offsetMs, view.limits));
    }
  };
  const pan = usePanGesture({
    runOnJS: true,
    maxPointers: 1,
    activeOffsetX: PAN_ACTIVE_OFFSET_X,
    failOffsetY: PAN_FAIL_OFFSET_Y,
    testID: 'overview-pan',
    onBegin: ({ x }) => {
      dragRef.current = { x, target: getDragTarget(x, left, right), viewport };
    },
    onUpdate: ({ x }) => dragSelection(x),
  });
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: 8,
    onActivate: ({ x }) => centerOnTouch(x),
  });
  const gesture = useCompetingGestures(pan, tap);

  // The line stays the same during a gesture.
  const sparkline = useMemo(
    () =>
      data && (
        <Sparkline
          segments={getLogSegments(
            data.series[deviceIndex],
            data.columnMs,
            bounds,
          )}
          timeRange={bounds}
          color={colors.textSecondary}
          height={MIN_TOUCH_SIZE - 8}
        />
      ),
    [data, deviceIndex, bounds, colors],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('logDetail.chart.overview')}
        aria-valuetext={formatTimeRange(viewport)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          view.panBy(nativeEvent.actionName === 'increment' ? 0.5 : -0.5)
        }
        style={styles.strip}
      >
        {sparkline}
        <View
          style={[
            styles.selection,
            {
              left: left - HANDLE_WIDTH,
              width: right - left + 2 * HANDLE_WIDTH,
            },
          ]}
        >
          <View style={styles.handle}>
            <View style={styles.grip} />
          </View>
          <View style={styles.handle}>
            <View style={styles.grip} />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: {
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginLeft: LEFT_MARGIN,
    paddingHorizontal: HANDLE_WIDTH,
    borderRadius: HANDLE_WIDTH,
    backgroundColor: colors.elevated,
  },
  selection: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: HANDLE_WIDTH,
    pointerEvents: 'none',
  },
  handle: {
    width: HANDLE_WIDTH - 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  grip: {
    width: 2,
    height: 14,
    borderRadius: 1,
    backgroundColor: colors.surface,
  },
}));
