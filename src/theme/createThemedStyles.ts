import { StyleSheet } from 'react-native';
import type { Colors } from './colors';
import { THEMES, useTheme } from './useTheme';

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(getStyles: (colors: Colors) => Styles): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(getStyles(THEMES.light.colors)),
    dark: StyleSheet.create(getStyles(THEMES.dark.colors)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
