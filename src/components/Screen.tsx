import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme/metrics';
import { Header, type HeaderProps } from './Header';

/** Space kept above a focused field, for its label and the end of the previous field. */
const FOCUSED_FIELD_MARGIN = 72;

interface ScreenProps extends HeaderProps {
  /** Pass false when the content is a list of its own, or fills the screen. */
  isScrollable?: boolean;
  /** Stays under the content and above the keyboard. */
  footer?: ReactNode;
  /** Laid out in a column, inside the gutter and separated by the card gap. */
  children?: ReactNode;
}

/** The frame of every screen. The navigator adds the bottom inset and shrinks it for the keyboard. */
export function Screen({
  isScrollable = true,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { paddingTop: insets.top }]}>
      <Header {...headerProps} />
      {isScrollable ? (
        <ScrollingContent>{children}</ScrollingContent>
      ) : (
        <View style={[styles.fill, styles.content]}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

function ScrollingContent({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (contentRef.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          contentRef.current,
          (_left, top) =>
            scrollViewRef.current?.scrollTo({
              y: Math.max(0, top - FOCUSED_FIELD_MARGIN),
            }),
        );
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.growing}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.growing, styles.content, styles.scrollEnd]}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  growing: { flexGrow: 1 },
  content: { gap: SPACING.cardGap, paddingHorizontal: SPACING.gutter },
  scrollEnd: { paddingBottom: SPACING.cardGap },
  footer: {
    gap: SPACING.cardGap,
    paddingTop: SPACING.rowGap,
    paddingBottom: SPACING.cardGap,
    paddingHorizontal: SPACING.gutter,
  },
});
