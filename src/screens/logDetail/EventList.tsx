import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { PillSelector } from '../../components/PillSelector';
import { Row } from '../../components/Row';
import { formatCount } from '../../core/format/numbers';
import { SPACING } from '../../theme/metrics';
import type { LogDevice, LogEvent } from '../../types/log';
import { ListCardRow, ListCardTop } from '../logs/ListCardParts';
import { EventRow } from './EventRow';
import { TaskErrorNotice } from './TaskErrorNotice';
import type { LogTaskState } from './useLogTask';

interface EventListProps {
  events: LogTaskState<LogEvent[]>;
  devices: readonly LogDevice[];
  /** The list also scrolls to its top, where the chart is. */
  onSelect?(event: LogEvent): void;
  /** Scrolls with the list, above the events. */
  children: ReactNode;
}

const TYPES_BY_FILTER = {
  all: ['alarm', 'acknowledgement', 'gap', 'note'],
  alarms: ['alarm', 'acknowledgement'],
  gaps: ['gap'],
  notes: ['note'],
};

type Filter = keyof typeof TYPES_BY_FILTER;

const FILTERS = Object.keys(TYPES_BY_FILTER) as Filter[];
const MIN_EVENT_COUNT_FOR_FILTER = 8;

/** The scrolling content of the screen. It is virtualized, because a log can have thousands of events. */
export function EventList({
  events,
  devices,
  onSelect,
  children,
}: EventListProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<LogEvent>>(null);
  const [filter, setFilter] = useState<Filter>('all');
  const eventCount = events.value?.length ?? 0;
  const shownEvents = useMemo(
    () =>
      events.value?.filter(({ type }) =>
        TYPES_BY_FILTER[filter].includes(type),
      ) ?? [],
    [events.value, filter],
  );
  const selectEvent = useCallback(
    (event: LogEvent) => {
      onSelect?.(event);
      listRef.current?.scrollToOffset({ offset: 0 });
    },
    [onSelect],
  );

  const header = (
    <>
      <View style={styles.header}>{children}</View>
      <ListCardTop
        title={t('logDetail.events.title')}
        trailing={formatCount(shownEvents.length)}
      />
      {eventCount >= MIN_EVENT_COUNT_FOR_FILTER && (
        <ListCardRow isLast={false}>
          <PillSelector<Filter>
            accessibilityLabel={t('logDetail.events.filter')}
            options={FILTERS.map(value => ({
              value,
              label: t(`logDetail.events.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        </ListCardRow>
      )}
      {shownEvents.length === 0 && (
        <ListCardRow isLast>
          <TaskErrorNotice task={events} />
          {events.value && (
            <Row title={t(`logDetail.events.none.${filter}`)} isPlaceholder />
          )}
        </ListCardRow>
      )}
    </>
  );

  return (
    <FlatList
      ref={listRef}
      data={shownEvents}
      renderItem={({ item, index }) => (
        <ListCardRow isLast={index === shownEvents.length - 1}>
          <EventRow
            event={item}
            devices={devices}
            onPress={onSelect && selectEvent}
          />
        </ListCardRow>
      )}
      ListHeaderComponent={header}
      windowSize={5}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.gutter },
  content: { paddingHorizontal: SPACING.gutter },
  header: { gap: SPACING.cardGap, paddingBottom: SPACING.cardGap },
});
