import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from './src/components/ThemeProvider';
import { RuntimeContext } from './src/hooks/useRuntime';
import { i18n } from './src/i18n';
import { AppShell, type AppShellProps } from './src/navigation/AppShell';
import type { Runtime } from './src/runtime/createRuntime';

interface AppProps extends AppShellProps {
  runtime: Runtime;
}

export function App({ runtime, navigationRef }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <RuntimeContext value={runtime}>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider>
            <AppShell navigationRef={navigationRef} />
          </ThemeProvider>
        </I18nextProvider>
      </RuntimeContext>
    </GestureHandlerRootView>
  );
}
