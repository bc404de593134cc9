import { isSameDay } from 'date-fns/isSameDay';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { EmptyView } from '../../components/EmptyView';
import { Screen } from '../../components/Screen';
import { MAX_HISTORY_LENGTH } from '../../core/alarms/AlertHistory';
import { formatDayHeading } from '../../core/format/dates';
import { formatCount } from '../../core/format/numbers';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useRuntime } from '../../hooks/useRuntime';
import { SPACING } from '../../theme/metrics';
import type { HistoryEntry } from '../../types/alert';
import { HistoryRow } from './HistoryRow';

interface DaySection {
  key: string;
  startedAt: number;
  data: HistoryEntry[];
}

export function AlarmHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { alertHistory, clock } = useRuntime();
  const openTab = useOpenTab();
  const entries = useStore(alertHistory.store, state => state.entries);
  const sections = useMemo(() => groupByDay(entries), [entries]);
  if (entries.length === 0) {
    return (
      <Screen title={t('alarms.history.title')}>
        <EmptyView
          icon="clock-rotate-left"
          title={t('alarms.history.empty.title')}
          message={t('alarms.history.empty.message')}
          action={{
            label: t('alarms.history.empty.action'),
            onPress: () => openTab('Alarms'),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('alarms.history.title')} isScrollable={false}>
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => <HistoryRow entry={item} />}
        renderSectionHeader={({ section }) => (
          <AppText role="heading" variant="label" color="textSecondary">
            {formatDayHeading(section.startedAt, clock.getWallTimeMs())}
          </AppText>
        )}
        ListFooterComponent={
          <AppText variant="caption" color="textSecondary" isCentered>
            {t('alarms.history.limit', {
              maxCount: formatCount(MAX_HISTORY_LENGTH),
            })}
          </AppText>
        }
      />
    </Screen>
  );
}

function groupByDay(entries: readonly HistoryEntry[]): DaySection[] {
  const sections: DaySection[] = [];
  for (const entry of entries) {
    const section: DaySection | undefined = sections[sections.length - 1];
    if (section && isSameDay(section.startedAt, entry.startedAt)) {
      section.data.push(entry);
      section.key = entry.id;
    } else {
      sections.push({
        key: entry.id,
        startedAt: entry.startedAt,
        data: [entry],
      });
    }
  }
  return sections;
}

const styles = StyleSheet.create({
  list: { gap: SPACING.rowGap, paddingBottom: SPACING.cardGap },
});
