import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { formatDayHeading } from '../../core/format/dates';
import { formatByteCount, formatCount } from '../../core/format/numbers';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useRuntime } from '../../hooks/useRuntime';
import { SPACING } from '../../theme/metrics';
import type { LogSession } from '../../types/log';
import { ListCardRow, ListCardTop } from './ListCardParts';
import { groupSessionsByDay, type LogListItem } from './logListItems';
import { LogMenu } from './LogMenu';
import { LogRow } from './LogRow';
import { RecordingCard } from './RecordingCard';

interface LogListProps {
  /** Newest first. */
  sessions: readonly LogSession[];
}

export function LogList({ sessions }: LogListProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const navigation = useAppNavigation();
  // Renders the headings again on return, when "Today" may have ended.
  const isVisible = useIsScreenVisible();
  const [menuSessionId, setMenuSessionId] = useState<string | null>(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const menuSession = sessions.find(({ id }) => id === menuSessionId);

  const endedSessions = useMemo(
    () => sessions.filter(({ state }) => state !== 'recording'),
    [sessions],
  );
  const items = useMemo(
    () => groupSessionsByDay(endedSessions),
    [endedSessions],
  );
  const openLog = useCallback(
    (sessionId: string) => navigation.navigate('LogDetail', { sessionId }),
    [navigation],
  );
  const openMenu = useCallback((sessionId: string) => {
    setMenuSessionId(sessionId);
    setIsMenuVisible(true);
  }, []);

  const renderItem = ({ item }: { item: LogListItem }): ReactElement =>
    item.type === 'day' ? (
      <ListCardTop
        title={formatDayHeading(item.dayMs, clock.getWallTimeMs())}
      />
    ) : (
      <ListCardRow isLast={item.isLastOfDay}>
        <LogRow session={item.session} onOpen={openLog} onOpenMenu={openMenu} />
      </ListCardRow>
    );

  const header = (
    <View style={styles.header}>
      {sessions
        .filter(({ state }) => state === 'recording')
        .map(session => (
          <RecordingCard key={session.id} session={session} />
        ))}
      {endedSessions.length > 0 && (
        <AppText variant="caption" color="textSecondary" style={styles.storage}>
          {t('logList.storageUsed', {
            count: endedSessions.length,
            logCount: formatCount(endedSessions.length),
            size: formatByteCount(
              endedSessions.reduce((sum, log) => sum + log.diskByteLength, 0),
            ),
          })}
        </AppText>
      )}
    </View>
  );

  return (
    <>
      <FlatList
        data={items}
        extraData={isVisible}
        renderItem={renderItem}
        ListHeaderComponent={header}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={styles.list}
        contentContainerStyle={styles.content}
      />
      {menuSession && (
        <LogMenu
          session={menuSession}
          isVisible={isMenuVisible}
          onDismiss={() => setIsMenuVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The list spans the gutter, so that its scroll bar lies beside the cards.
  list: { marginHorizontal: -SPACING.gutter },
  content: { paddingHorizontal: SPACING.gutter },
  header: { gap: SPACING.cardGap, paddingBottom: SPACING.rowGap },
  storage: { paddingHorizontal: 4 },
});
