import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import type { WatchAction } from '../types/watch';

/** The width of a 192-point round display at about a sixth of its height. */
const NARROW_WIDTH = 136;

export interface CommandProps {
  /** True while a command awaits the phone's answer. */
  isBusy: boolean;
  onAction(action: WatchAction): void;
}

/** Centers its content, and scrolls when that is taller than the display. */
export function Page({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactElement {
  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, style]}
    >
      {children}
    </ScrollView>
  );
}

/** The title is the back button, because the system's swipe would close the app. */
export function BackTitle({
  onPress,
  children,
}: PropsWithChildren<{ onPress(): void }>): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      accessibilityLabel={t('common.back')}
      onPress={() => onPress()}
      style={styles.title}
    >
      <Icon name="chevron-left" size={11} color="textSecondary" />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  title: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: NARROW_WIDTH,
    paddingTop: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
});
