import {
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, type ReactElement, type Ref } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { DialogHost } from '../components/DialogHost';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { TabletFrame } from '../components/TabletFrame';
import { ToastOutlet } from '../components/ToastOutlet';
import { useBottomInset } from '../hooks/useKeyboard';
import { AlarmBanner } from '../screens/alarms/AlarmBanner';
import { createNavigationTheme } from '../theme/libraryThemes';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import type { StackParamList } from '../types/navigation';
import { ErrorView } from './ErrorView';
import { StackNavigator } from './StackNavigator';

export interface AppShellProps {
  /** Lets code outside the app's screens navigate. */
  navigationRef?: Ref<NavigationContainerRef<StackParamList>>;
}

export function AppShell({ navigationRef }: AppShellProps): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <TabletFrame>
        {/* Android draws edge to edge, so neither platform resizes the window for the keyboard. */}
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <ErrorBoundary
            renderFallback={retry => <ShellErrorView onRetry={retry} />}
          >
            <DialogHost banner={<AlarmBanner />}>
              <StackNavigator />
            </DialogHost>
            <ToastOutlet />
          </ErrorBoundary>
        </KeyboardAvoidingView>
      </TabletFrame>
    </NavigationContainer>
  );
}

/** For an error outside any one screen. The banner has its own boundary, since it may be the cause. */
function ShellErrorView({ onRetry }: { onRetry(): void }): ReactElement {
  const paddingBottom = useBottomInset() + SPACING.rowGap;
  return (
    <View style={[styles.errorView, { paddingBottom }]}>
      <ErrorView onRetry={onRetry} />
      <ErrorBoundary renderFallback={() => null}>
        <AlarmBanner />
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  errorView: { flex: 1, paddingHorizontal: SPACING.gutter },
});
