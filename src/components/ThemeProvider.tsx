import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSetting } from '../hooks/useSetting';
import { createPaperTheme } from '../theme/libraryThemes';
import { ThemeContext, THEMES } from '../theme/useTheme';

/** Follows the system's color scheme until the user chooses one. PaperProvider also provides the safe area. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const preference = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preference === 'system' ? systemScheme : preference];
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <StatusBar
        barStyle={theme.scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
