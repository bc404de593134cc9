import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import { PillButton } from './PillButton';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The caller closes the dialog in both handlers. */
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog {...dialogProps} onDismiss={onCancel}>
      <ButtonRow>
        <PillButton
          label={cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={onCancel}
        />
        <PillButton
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Dialog>
  );
}
