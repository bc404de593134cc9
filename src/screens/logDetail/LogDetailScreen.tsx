import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EmptyView } from '../../components/EmptyView';
import { IconButton } from '../../components/IconButton';
import { LoadingView } from '../../components/LoadingView';
import { Screen } from '../../components/Screen';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../types/navigation';
import { LogMenu } from '../logs/LogMenu';
import { useLogSession } from '../logs/useLogSession';
import { LogContent } from './LogContent';

export function LogDetailScreen({
  route,
  navigation,
}: ScreenProps<'LogDetail'>): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const session = useLogSession(route.params.sessionId);
  const isLoading = useStore(useRuntime().logs.store, state => state.isLoading);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  if (!session) {
    return (
      <Screen title={t('logDetail.title')}>
        {isLoading ? (
          <LoadingView label={t('logDetail.opening')} />
        ) : (
          <EmptyView
            icon="file-circle-question"
            title={t('logDetail.notFound.title')}
            message={t('logDetail.notFound.message')}
            action={{
              label: t('logDetail.backToLogs'),
              onPress: () => openTab('Logs'),
            }}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={session.name}
      isScrollable={false}
      actions={
        <IconButton
          icon="ellipsis"
          accessibilityLabel={t('common.moreActions')}
          onPress={() => setIsMenuVisible(true)}
        />
      }
    >
      <LogContent key={session.id} session={session} />
      <LogMenu
        session={session}
        isVisible={isMenuVisible}
        onDismiss={() => setIsMenuVisible(false)}
        onDeleted={navigation.goBack}
      />
    </Screen>
  );
}
