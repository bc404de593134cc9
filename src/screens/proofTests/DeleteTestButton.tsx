import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import type { ProofTest } from '../../types/proofTest';

export function DeleteTestButton({ test }: { test: ProofTest }): ReactElement {
  const { t } = useTranslation();
  const { proofTests, toasts } = useRuntime();
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  const deleteTest = (): void => {
    setIsConfirming(false);
    if (proofTests.deleteTest(test.id)) {
      toasts.emit({ tone: 'success', title: t('proofTests.result.deleted') });
      navigation.goBack();
    } else {
      toasts.emit({ tone: 'danger', title: t('proofTests.result.notDeleted') });
    }
  };

  return (
    <>
      <IconButton
        icon="trash"
        accessibilityLabel={t('proofTests.result.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('proofTests.result.deleteTitle', { item: test.item })}
        message={t('proofTests.result.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={deleteTest}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
