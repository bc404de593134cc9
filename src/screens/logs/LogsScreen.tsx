import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EmptyView } from '../../components/EmptyView';
import { IconButton } from '../../components/IconButton';
import { LoadingView } from '../../components/LoadingView';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useRuntime } from '../../hooks/useRuntime';
import { LogList } from './LogList';
import { searchSessions } from './logListItems';

export function LogsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const { sessions, isLoading } = useStore(useRuntime().logs.store);
  const [isSearching, setIsSearching] = useState(false);
  const { control, reset } = useForm({ defaultValues: { query: '' } });
  const query = useDeferredValue(useWatch({ control, name: 'query' }));
  const matches = useMemo(
    () => searchSessions(sessions, query),
    [sessions, query],
  );
  const toggleSearch = (): void => {
    reset();
    setIsSearching(!isSearching);
  };

  const renderContent = (): ReactElement => {
    if (matches.length > 0) {
      return <LogList sessions={matches} />;
    }
    if (isLoading) {
      return <LoadingView label={t('logList.loading')} />;
    }
    return sessions.length > 0 ? (
      <EmptyView
        icon="magnifying-glass"
        title={t('logList.noMatch.title')}
        message={t('logList.noMatch.message')}
        action={{ label: t('logList.noMatch.action'), onPress: () => reset() }}
      />
    ) : (
      <EmptyView
        icon="chart-line"
        title={t('logList.empty.title')}
        message={t('logList.empty.message')}
        action={{
          label: t('logList.empty.action'),
          onPress: () => openTab('Live'),
        }}
      />
    );
  };

  return (
    <Screen
      title={t('logList.title')}
      isScrollable={false}
      actions={
        <>
          <PillButton
            label={t('logList.proofTests')}
            icon="clipboard-check"
            variant="outline"
            size="small"
            onPress={() => navigation.navigate('ProofTests')}
          />
          {(sessions.length > 0 || isSearching) && (
            <IconButton
              icon={isSearching ? 'xmark' : 'magnifying-glass'}
              accessibilityLabel={t(
                isSearching ? 'logList.closeSearch' : 'logList.search',
              )}
              onPress={toggleSearch}
            />
          )}
        </>
      }
    >
      {isSearching && (
        <TextField
          control={control}
          name="query"
          label={t('logList.searchLabel')}
          returnKeyType="search"
          autoCorrect={false}
          autoFocus
        />
      )}
      {renderContent()}
    </Screen>
  );
}
