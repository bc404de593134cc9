import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { SPACING } from '../../theme/metrics';

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 48;
/** Leaves the left edge to the system's back swipe. */
const EDGE_WIDTH = 16;

interface SwipeAreaProps {
  /** 1 for a swipe to the left, which asks for the next item, and -1 for the previous one. */
  onSwipe(step: 1 | -1): void;
  children: ReactNode;
}

export function SwipeArea({ onSwipe, children }: SwipeAreaProps): ReactElement {
  const gesture = usePanGesture({
    testID: 'device-swipe',
    runOnJS: true,
    hitSlop: { left: -EDGE_WIDTH },
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onSwipe(translationX < 0 ? 1 : -1);
      }
    },
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.area}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, gap: SPACING.cardGap },
});
