import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../components/EmptyView';
import { Screen } from '../../components/Screen';
import { isFinished } from '../../core/proofTests/verdict';
import { useProofTest } from '../../hooks/useProofTests';
import type { ScreenProps } from '../../types/navigation';
import { RunningTestView } from './RunningTestView';
import { TestResultView } from './TestResultView';

export function ProofTestScreen({
  route,
  navigation,
}: ScreenProps<'ProofTest'>): ReactElement {
  const { t } = useTranslation();
  const test = useProofTest(route.params.testId);
  if (!test) {
    return (
      <Screen title={t('proofTests.testTitle')}>
        <EmptyView
          icon="file-circle-question"
          title={t('proofTests.notFound.title')}
          message={t('proofTests.notFound.message')}
          action={{
            label: t('proofTests.notFound.action'),
            onPress: () => navigation.popTo('ProofTests'),
          }}
        />
      </Screen>
    );
  }
  return isFinished(test) ? (
    <TestResultView test={test} />
  ) : (
    <RunningTestView test={test} />
  );
}
