import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { ColorRole } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface VariantColors {
  text: ColorRole;
  fill?: ColorRole;
  outline?: ColorRole;
}

const VARIANTS = {
  primary: { text: 'onFill', fill: 'primaryFill' },
  secondary: { text: 'text', fill: 'elevated', outline: 'border' },
  outline: { text: 'text', outline: 'border' },
  danger: { text: 'onFill', fill: 'dangerFill' },
  dangerOutline: { text: 'danger', outline: 'danger' },
  warningOutline: { text: 'warning', outline: 'warning' },
  /** White, for use on a red or green fill. */
  inverse: { text: 'onInverse', fill: 'onFill' },
  link: { text: 'accent' },
} satisfies Record<string, VariantColors>;

export type PillButtonVariant = keyof typeof VARIANTS;

interface PillButtonProps {
  label: string;
  onPress(): void;
  variant?: PillButtonVariant;
  /** `small` is for headers, rows and banners. */
  size?: 'large' | 'small';
  icon?: IconName;
  iconColor?: ColorRole;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function PillButton({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  iconColor,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: PillButtonProps): ReactElement {
  const { colors } = useTheme();
  const { text, fill, outline = fill }: VariantColors = VARIANTS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        variant === 'link' && styles.link,
        {
          backgroundColor: fill && colors[fill],
          borderColor: outline ? colors[outline] : 'transparent',
        },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator size="small" color={colors[text]} />
      ) : (
        icon && (
          <Icon
            name={icon}
            size={size === 'large' ? 15 : 13}
            color={iconColor ?? text}
          />
        )
      )}
      <AppText
        variant={size === 'large' ? 'subheader' : 'label'}
        color={text}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minWidth: MIN_TOUCH_SIZE,
    paddingVertical: 4,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.full,
  },
  large: { minHeight: 52 },
  small: { minHeight: MIN_TOUCH_SIZE },
  link: { gap: 5, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
