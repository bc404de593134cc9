import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  BackHandler,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../hooks/useKeyboard';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { useDialogBanner } from './DialogHost';

interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** Called for a tap on the scrim and for the system's back action. */
  onDismiss(): void;
  /** Pass false when a stray tap would lose typed text. */
  isDismissedByScrim?: boolean;
  position?: 'center' | 'bottom';
  /** Mounted in a portal while the dialog is visible. Keep the state of text inputs inside it. */
  children: ReactNode;
}

/** The base of every dialog and sheet. Unlike a native modal, it leaves the alarm banner in view. */
export function Dialog({
  isVisible,
  ...overlayProps
}: DialogProps): ReactElement | null {
  return isVisible ? (
    <Portal>
      <Overlay {...overlayProps} />
    </Portal>
  ) : null;
}

function Overlay({
  title,
  message,
  onDismiss,
  isDismissedByScrim = true,
  position = 'center',
  children,
}: Omit<DialogProps, 'isVisible'>): ReactElement {
  const styles = useStyles();
  const banner = useDialogBanner();
  const paddingTop = useSafeAreaInsets().top + SPACING.rowGap;
  const paddingBottom = useBottomInset() + SPACING.rowGap;

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onDismiss();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <View
      onAccessibilityEscape={onDismiss}
      style={[styles.overlay, { paddingTop, paddingBottom }]}
    >
      <View style={[styles.area, styles[position]]}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={isDismissedByScrim ? onDismiss : undefined}
          style={StyleSheet.absoluteFill}
        />
        <View role="dialog" aria-label={title} style={styles.panel}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" variant="header">
              {title}
            </AppText>
            {message !== undefined && (
              <AppText color="textSecondary">{message}</AppText>
            )}
            {children}
          </ScrollView>
        </View>
      </View>
      {banner}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: {
    flex: 1,
    gap: SPACING.rowGap,
    paddingHorizontal: SPACING.gutter,
    backgroundColor: colors.scrim,
  },
  area: { flex: 1 },
  center: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.cardGap, padding: SPACING.gutter },
}));
