import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  type AccessibilityActionEvent,
  type LayoutChangeEvent,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { convertToFrame } from '../../core/plans/geometry';
import { getLabelRectangle } from '../../core/plans/markerGeometry';
import { getSlotColorRole } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { MarkerLabel, type MarkerLabelProps } from './MarkerLabel';
import type { Canvas } from './useCanvas';
import type { PointActions } from './usePointActions';

const DOT_SIZE = 14;
const MAX_LABEL_WIDTH = 170;
const OUTSIDE_FRAME = { x: -MAX_LABEL_WIDTH, y: 0 };
/** The fraction of the photo by which a screen reader action moves a point. */
const MOVE_STEP = 0.05;

const MOVES = [
  { name: 'moveLeft', x: -MOVE_STEP, y: 0 },
  { name: 'moveRight', x: MOVE_STEP, y: 0 },
  { name: 'moveUp', x: 0, y: -MOVE_STEP },
  { name: 'moveDown', x: 0, y: MOVE_STEP },
] as const;

interface MarkerProps extends MarkerLabelProps {
  zIndex: number;
  canvas: Canvas;
  actions: PointActions;
}

/** A point's dot and label. They keep their size at any zoom. */
export const Marker = memo(function Marker({
  zIndex,
  canvas: { layout, photoRectangle, placements, labelSizes },
  actions,
  ...labelProps
}: MarkerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { point, isSelected } = labelProps;
  const { id, deviceSlot } = point;

  // Numbers, because an unchanged number stops the update: a drag restyles one marker only.
  const x = useDerivedValue(
    () => convertToFrame(photoRectangle.get(), placements.get()[id] ?? point).x,
  );
  const y = useDerivedValue(
    () => convertToFrame(photoRectangle.get(), placements.get()[id] ?? point).y,
  );
  const dotStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }],
  }));
  const labelStyle = useAnimatedStyle(() => {
    const dot = { x: x.get(), y: y.get() };
    const size = labelSizes.get()[id];
    const origin =
      (size && getLabelRectangle(layout.frame, dot, size)) ?? OUTSIDE_FRAME;
    return {
      transform: [{ translateX: origin.x }, { translateY: origin.y }],
    };
  });

  const storeLabelSize = ({ nativeEvent }: LayoutChangeEvent): void => {
    const { width, height } = nativeEvent.layout;
    labelSizes.modify(sizes => {
      'worklet';
      return { ...sizes, [id]: { width, height } };
    });
  };
  const runAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const move = MOVES.find(({ name }) => name === nativeEvent.actionName);
    if (move) {
      actions.movePoint(id, { x: point.x + move.x, y: point.y + move.y });
    } else if (nativeEvent.actionName === 'delete') {
      actions.deletePoint(id);
    }
  };

  const dotColor =
    deviceSlot === null ? 'textSecondary' : getSlotColorRole(deviceSlot);
  return (
    <>
      <Animated.View
        testID="marker-dot"
        style={[styles.dot, { backgroundColor: colors[dotColor] }, dotStyle]}
      />
      <Animated.View
        onLayout={storeLabelSize}
        style={[styles.label, { zIndex }, labelStyle]}
      >
        {/* Without a label of its own, it is read with its texts, the live value included. */}
        <Pressable
          testID="marker-label"
          role="button"
          aria-selected={isSelected}
          accessibilityActions={[
            ...MOVES.map(({ name }) => ({
              name,
              label: t(`plans.point.${name}`),
            })),
            { name: 'delete', label: t('common.delete') },
          ]}
          onAccessibilityAction={runAction}
          onPress={() => actions.selectPoint(id)}
        >
          <MarkerLabel {...labelProps} />
        </Pressable>
      </Animated.View>
    </>
  );
});

const useStyles = createThemedStyles(colors => ({
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    left: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2,
    borderColor: colors.onFill,
    borderRadius: RADIUS.full,
    boxShadow: `0 0 0 1px ${colors.background}`,
  },
  label: { position: 'absolute', top: 0, left: 0, maxWidth: MAX_LABEL_WIDTH },
}));
