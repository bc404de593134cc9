import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { TEXT_VARIANTS, type TextVariant } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.base,
        styles[variant],
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  base: { includeFontPadding: false },
  centered: { textAlign: 'center' },
});
