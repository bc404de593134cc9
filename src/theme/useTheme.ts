import { createContext, useContext } from 'react';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: LIGHT_COLORS },
  dark: { scheme: 'dark', colors: DARK_COLORS },
};

export const ThemeContext = createContext(THEMES.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
