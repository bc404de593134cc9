import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { formatDayHeading } from '../../core/format/dates';
import { useRuntime } from '../../hooks/useRuntime';
import { SPACING } from '../../theme/metrics';
import type { ProofTest } from '../../types/proofTest';
import { ListCardRow, ListCardTop } from '../logs/ListCardParts';
import { TestRow } from './TestRow';

interface TestListProps {
  /** Newest first. */
  tests: readonly ProofTest[];
  /** Null unless the user is selecting. */
  selectedIds: readonly string[] | null;
  onPress(testId: string): void;
}

/** One card for each day. */
export function TestList({
  tests,
  selectedIds,
  onPress,
}: TestListProps): ReactElement {
  const { clock } = useRuntime();
  const isOnDayOf = (test: ProofTest, index: number): boolean =>
    index in tests && isSameDay(test.startedAt, tests[index].startedAt);
  return (
    <FlatList
      data={tests}
      extraData={selectedIds}
      renderItem={({ item: test, index }) => (
        <>
          {!isOnDayOf(test, index - 1) && (
            <ListCardTop
              title={formatDayHeading(test.startedAt, clock.getWallTimeMs())}
            />
          )}
          <ListCardRow isLast={!isOnDayOf(test, index + 1)}>
            <TestRow
              test={test}
              isSelected={selectedIds?.includes(test.id)}
              onPress={onPress}
            />
          </ListCardRow>
        </>
      )}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.gutter },
  content: { paddingHorizontal: SPACING.gutter },
});
