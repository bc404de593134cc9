import type { ReactElement } from 'react';
import { Dialog } from './Dialog';
import { DialogButtons } from './DialogButtons';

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
  isVisible,
  title,
  message,
  ...buttonProps
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog
      isVisible={isVisible}
      title={title}
      message={message}
      onDismiss={buttonProps.onCancel}
    >
      <DialogButtons {...buttonProps} />
    </Dialog>
  );
}
