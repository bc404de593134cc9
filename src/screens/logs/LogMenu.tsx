import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Dialog } from '../../components/Dialog';
import { useRuntime } from '../../hooks/useRuntime';
import type { LogSession } from '../../types/log';
import { useReportExport } from '../proofTests/useReportExport';
import { LogDetailsForm } from './LogDetailsForm';

interface LogMenuProps {
  session: LogSession;
  isVisible: boolean;
  onDismiss(): void;
  onDeleted?(): void;
}

/** A log's actions, with the dialogs that they open. */
export function LogMenu({
  session,
  isVisible,
  onDismiss,
  onDeleted,
}: LogMenuProps): ReactElement {
  const { t } = useTranslation();
  const { logs, toasts } = useRuntime();
  const report = useReportExport();
  const [dialog, setDialog] = useState<'details' | 'deletion' | null>(null);
  const closeDialog = (): void => setDialog(null);

  const deleteLog = async (): Promise<void> => {
    closeDialog();
    const result = await logs.deleteSession(session.id);
    toasts.emit({
      tone: result === 'deleted' ? 'success' : 'danger',
      title: t(`logList.deletion.${result}`),
    });
    if (result === 'deleted') {
      onDeleted?.();
    }
  };

  const actions: SheetAction[] = [
    {
      label: t('common.rename'),
      description: t('logList.details.title'),
      icon: 'pen',
      onPress: () => setDialog('details'),
    },
    {
      label: t('logList.exportReport'),
      icon: 'file-pdf',
      onPress: () => void report.exportLog(session.id),
    },
  ];
  if (session.state !== 'recording') {
    actions.push({
      label: t('common.delete'),
      icon: 'trash',
      isDestructive: true,
      onPress: () => setDialog('deletion'),
    });
  }

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={session.name}
        actions={actions}
        onDismiss={onDismiss}
      />
      <Dialog
        isVisible={dialog === 'details'}
        title={t('logList.details.title')}
        isDismissedByScrim={false}
        onDismiss={closeDialog}
      >
        <LogDetailsForm session={session} onClose={closeDialog} />
      </Dialog>
      <ConfirmDialog
        isVisible={dialog === 'deletion'}
        title={t('logList.deletion.title', { name: session.name })}
        message={t('logList.deletion.message')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => void deleteLog()}
        onCancel={closeDialog}
      />
      {report.dialog}
    </>
  );
}
