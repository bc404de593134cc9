import type { Theme as NavigationTheme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import { FONTS } from './typography';
import type { Theme } from './useTheme';

/** Sets every Material color role, so that no default shows. */
export function createPaperTheme({ scheme, colors }: Theme): MD3Theme {
  return {
    ...(scheme === 'dark' ? MD3DarkTheme : MD3LightTheme),
    fonts: configureFonts({ config: { fontFamily: FONTS.regular } }),
    colors: {
      primary: colors.accent,
      onPrimary: colors.background,
      primaryContainer: colors.accentTint,
      onPrimaryContainer: colors.accent,
      secondary: colors.accent,
      onSecondary: colors.background,
      secondaryContainer: colors.elevated,
      onSecondaryContainer: colors.text,
      tertiary: colors.warning,
      onTertiary: colors.background,
      tertiaryContainer: colors.warningTint,
      onTertiaryContainer: colors.warning,
      error: colors.danger,
      onError: colors.background,
      errorContainer: colors.dangerTint,
      onErrorContainer: colors.danger,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.elevated,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.elevated,
      onSurfaceDisabled: colors.textSecondary,
      outline: colors.border,
      outlineVariant: colors.border,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.accentTint,
      shadow: colors.scrim,
      scrim: colors.scrim,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.elevated,
        level4: colors.elevated,
        level5: colors.elevated,
      },
    },
  };
}

export function createNavigationTheme({
  scheme,
  colors,
}: Theme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.dangerFill,
    },
    fonts: {
      regular: { fontFamily: FONTS.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONTS.medium, fontWeight: 'normal' },
      bold: { fontFamily: FONTS.semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: FONTS.semiBold, fontWeight: 'normal' },
    },
  };
}
