import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { getNextItemName } from '../../core/proofTests/getNextItemName';
import { listRemarks } from '../../core/proofTests/proofTexts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import type { FinishedProofTest } from '../../types/proofTest';
import { DeleteTestButton } from './DeleteTestButton';
import { MeasurementsCard } from './MeasurementsCard';
import { TestDetailsCard } from './TestDetailsCard';
import { useReportExport } from './useReportExport';
import { VerdictCard } from './VerdictCard';

export function TestResultView({
  test,
}: {
  test: FinishedProofTest;
}): ReactElement {
  const { t } = useTranslation();
  const { proofTests } = useRuntime();
  const navigation = useAppNavigation();
  const unit = useSetting('unit');
  const report = useReportExport();

  // The setup opens first, because a test that started at once would hold the previous item's load.
  const setUpNextItem = (): void => {
    proofTests.rememberSetup({ ...test, item: getNextItemName(test.item) });
    navigation.replace('ProofTestSetup', { deviceId: test.deviceId });
  };

  return (
    <Screen
      title={test.item}
      actions={<DeleteTestButton test={test} />}
      footer={
        <ButtonRow>
          <PillButton
            label={t('proofTests.result.nextItem')}
            icon="forward-step"
            variant="secondary"
            onPress={setUpNextItem}
          />
          <PillButton
            label={t('proofTests.result.share')}
            icon="file-pdf"
            onPress={() => void report.exportTests([test])}
          />
        </ButtonRow>
      }
    >
      <VerdictCard test={test} />
      {listRemarks(test, unit).map(remark => (
        <Notice key={remark} message={remark} />
      ))}
      <MeasurementsCard test={test} />
      <TestDetailsCard test={test} />
      {report.dialog}
    </Screen>
  );
}
