import type { ReactElement } from 'react';
import { Image, PixelRatio, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePhotoSource } from '../../components/photo/usePhotoSource';
import {
  FRAME_PADDING,
  getPhotoRectangle,
  WHOLE_PHOTO,
} from '../../core/plans/geometry';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { StoredPhoto } from '../../types/photo';
import type { Canvas } from './useCanvas';

interface CanvasPhotoProps {
  photo: StoredPhoto;
  canvas: Canvas;
  onError(): void;
}

export function CanvasPhoto({
  photo,
  canvas: { layout, photoRectangle },
  onError,
}: CanvasPhotoProps): ReactElement {
  const { colors } = useTheme();
  const source = usePhotoSource(photo);
  // A phone decodes an image at its layout size. Full size, scaled down, stays sharp when zoomed.
  const width = photo.width / PixelRatio.get();
  const height = photo.height / PixelRatio.get();
  const fitScale = getPhotoRectangle(layout, WHOLE_PHOTO).width / width;
  const borderRadius = (RADIUS.card - FRAME_PADDING) / fitScale;
  const animatedStyle = useAnimatedStyle(() => {
    const rectangle = photoRectangle.get();
    return {
      transform: [
        { translateX: rectangle.x + (rectangle.width - width) / 2 },
        { translateY: rectangle.y + (rectangle.height - height) / 2 },
        { scale: rectangle.width / width },
      ],
    };
  });
  return (
    <Animated.View
      testID="plan-photo"
      style={[
        styles.photo,
        { borderRadius, backgroundColor: colors.border },
        animatedStyle,
      ]}
    >
      <Image
        testID="plan-image"
        source={source}
        accessibilityIgnoresInvertColors
        fadeDuration={0}
        onError={onError}
        style={{ width, height }}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  photo: {
    position: 'absolute',
    top: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
