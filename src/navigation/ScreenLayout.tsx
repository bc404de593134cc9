import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsDialogOpen } from '../components/DialogHost';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { useBottomInset } from '../hooks/useKeyboard';
import { AlarmBanner } from '../screens/alarms/AlarmBanner';
import { RecordingIndicator } from '../screens/logs/RecordingIndicator';
import { SPACING } from '../theme/metrics';
import { ErrorView } from './ErrorView';
import { StorageNotice } from './StorageNotice';

interface ScreenLayoutProps {
  /** On a tab, the tab bar takes the bottom inset. */
  isTab: boolean;
  children: ReactNode;
}

/** Wraps every screen, and lays out the app-wide banners under it so that they cover nothing. */
export function ScreenLayout({
  isTab,
  children,
}: ScreenLayoutProps): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isDialogOpen = useIsDialogOpen();
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.fill, !isTab && { paddingBottom: bottomInset }]}>
      <View style={styles.fill}>
        <ErrorBoundary
          renderFallback={retry => (
            <ErrorView
              onRetry={retry}
              onBack={isTab ? undefined : navigation.goBack}
            />
          )}
        >
          {children}
        </ErrorBoundary>
      </View>
      {isFocused && (
        <View style={styles.banners}>
          <StorageNotice />
          <RecordingIndicator />
          {/* An open dialog shows the alarm banner itself, above its scrim. */}
          {!isDialogOpen && <AlarmBanner />}
          <View />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The empty last view turns the gap into padding that exists only under a banner.
  banners: { gap: SPACING.rowGap, paddingHorizontal: SPACING.gutter },
});
