import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { PillButton } from '../../components/PillButton';
import { decideReason, VERDICTS } from '../../core/proofTests/verdict';
import { useRuntime } from '../../hooks/useRuntime';
import type { VerdictReason } from '../../types/proofTest';

/** With these reasons, testing longer cannot improve the verdict. */
const FINAL_REASONS: readonly VerdictReason[] = [
  'held',
  'overload',
  'maximumExceeded',
];

/** Asks first while the test could still pass. */
export function FinishButton({ testId }: { testId: string }): ReactElement {
  const { t } = useTranslation();
  const { proofTests, proofTestRunner } = useRuntime();
  const [step, setStep] = useState<'idle' | 'confirming' | 'saving'>('idle');
  const reason = useStore(proofTests.store, ({ progress }) =>
    progress[testId]
      ? decideReason(progress[testId], 'stopped')
      : 'targetNotReached',
  );
  const isFinal = FINAL_REASONS.includes(reason);

  const finishTest = (): void => {
    setStep('saving');
    void proofTestRunner.finishTest(testId);
  };

  return (
    <>
      <PillButton
        label={t(isFinal ? 'proofTests.run.finish' : 'proofTests.run.stop')}
        icon={isFinal ? 'flag-checkered' : 'stop'}
        variant={isFinal ? 'primary' : 'dangerOutline'}
        isLoading={step === 'saving'}
        onPress={isFinal ? finishTest : () => setStep('confirming')}
      />
      <ConfirmDialog
        isVisible={step === 'confirming' && !isFinal}
        title={t('proofTests.run.confirmStop.title')}
        message={t(
          VERDICTS[reason] === 'failed'
            ? 'proofTests.run.confirmStop.failed'
            : 'proofTests.run.confirmStop.inconclusive',
        )}
        confirmLabel={t('proofTests.run.confirmStop.stop')}
        cancelLabel={t('proofTests.run.confirmStop.keepTesting')}
        isDestructive
        onConfirm={finishTest}
        onCancel={() => setStep('idle')}
      />
    </>
  );
}
