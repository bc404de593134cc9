import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useProofTest } from '../../hooks/useProofTests';

/** Says why a device that is recording cannot start a test, and leads to what it records. */
export function RecordingNotice({
  sessionId,
}: {
  sessionId: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const test = useProofTest(sessionId);
  return test ? (
    <Notice
      message={t('proofTests.setup.alreadyTesting')}
      action={{
        label: t('proofTests.setup.openTest'),
        onPress: () => navigation.replace('ProofTest', { testId: test.id }),
      }}
    />
  ) : (
    <Notice
      message={t('proofTests.setup.alreadyRecording')}
      action={{
        label: t('proofTests.result.openLog'),
        onPress: () => navigation.navigate('LogDetail', { sessionId }),
      }}
    />
  );
}
