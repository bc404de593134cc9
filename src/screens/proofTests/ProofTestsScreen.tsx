import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../components/EmptyView';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { isFinished } from '../../core/proofTests/verdict';
import { MAX_REPORT_TEST_COUNT } from '../../core/report/ReportExporter';
import { useProofTests } from '../../hooks/useProofTests';
import type { ScreenProps } from '../../types/navigation';
import { TestList } from './TestList';
import { useReportExport } from './useReportExport';

export function ProofTestsScreen({
  navigation,
}: ScreenProps<'ProofTests'>): ReactElement {
  const { t } = useTranslation();
  const tests = useProofTests();
  const report = useReportExport();
  // Null unless the user is selecting tests for a report.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const finishedTests = tests.filter(isFinished);
  const openSetup = (): void => navigation.navigate('ProofTestSetup', {});

  if (tests.length === 0) {
    return (
      <Screen title={t('proofTests.title')}>
        <EmptyView
          icon="clipboard-check"
          title={t('proofTests.list.empty.title')}
          message={t('proofTests.list.empty.message')}
          action={{ label: t('proofTests.newTest'), onPress: openSetup }}
        />
      </Screen>
    );
  }
  if (selectedIds === null) {
    return (
      <Screen
        title={t('proofTests.title')}
        isScrollable={false}
        actions={
          <IconButton
            icon="list-check"
            accessibilityLabel={t('proofTests.list.select')}
            isDisabled={finishedTests.length === 0}
            onPress={() => setSelectedIds([])}
          />
        }
        footer={
          <PillButton
            label={t('proofTests.newTest')}
            icon="plus"
            onPress={openSetup}
          />
        }
      >
        <TestList
          tests={tests}
          selectedIds={null}
          onPress={testId => navigation.navigate('ProofTest', { testId })}
        />
      </Screen>
    );
  }

  const selectedTests = finishedTests.filter(({ id }) =>
    selectedIds.includes(id),
  );
  const count = selectedTests.length;
  const toggleTest = (testId: string): void =>
    setSelectedIds(
      selectedIds.includes(testId)
        ? selectedIds.filter(id => id !== testId)
        : [...selectedIds, testId],
    );
  return (
    <Screen
      title={t('proofTests.list.selectTitle')}
      isScrollable={false}
      actions={
        <IconButton
          icon="xmark"
          accessibilityLabel={t('common.cancel')}
          onPress={() => setSelectedIds(null)}
        />
      }
      footer={
        <>
          {count > MAX_REPORT_TEST_COUNT && (
            <Notice
              message={t('proofTests.list.selectionLimit', {
                count: MAX_REPORT_TEST_COUNT,
              })}
            />
          )}
          <PillButton
            label={t('proofTests.list.shareSelection', { count })}
            icon="file-pdf"
            isDisabled={count === 0 || count > MAX_REPORT_TEST_COUNT}
            onPress={() => void report.exportTests(selectedTests)}
          />
        </>
      }
    >
      <TestList
        tests={finishedTests}
        selectedIds={selectedIds}
        onPress={toggleTest}
      />
      {report.dialog}
    </Screen>
  );
}
