import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useDoubleTapGuard } from './useDoubleTapGuard';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it requires a label, and dims while pressed or disabled. */
export function Touchable({
  style,
  disabled,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { recordTouch, acceptPress } = useDoubleTapGuard();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressableProps}
      onPressIn={recordTouch}
      onPress={event => {
        if (acceptPress()) {
          onPress?.(event);
        }
      }}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
