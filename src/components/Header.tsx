import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface HeaderProps {
  title: string;
  /** Before the title, such as a SlotBadge. */
  titleLeading?: ReactNode;
  /** IconButtons or small PillButtons. */
  actions?: ReactNode;
}

/** A large title on a tab, and a centered title with a back button on any other screen. */
export function Header({
  title,
  titleLeading,
  actions,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTab = navigation.getState()?.type === 'tab';
  return (
    <View style={[styles.header, isTab && styles.tabHeader]}>
      {!isTab && (
        <IconButton
          icon="chevron-left"
          accessibilityLabel={t('common.back')}
          onPress={navigation.goBack}
        />
      )}
      <View
        style={[
          styles.titleGroup,
          isTab ? styles.leadingTitle : styles.centeredTitle,
        ]}
      >
        {titleLeading}
        <AppText
          role="heading"
          variant={isTab ? 'title' : 'header'}
          numberOfLines={2}
          isCentered={!isTab}
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingTop: 6,
    paddingBottom: 10,
    paddingHorizontal: SPACING.gutter,
  },
  tabHeader: { flexWrap: 'wrap' },
  titleGroup: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
  },
  leadingTitle: { flexGrow: 1 },
  centeredTitle: { flex: 1, justifyContent: 'center' },
  title: { flexShrink: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    minWidth: MIN_TOUCH_SIZE,
  },
});
