import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from './ButtonRow';
import { PillButton } from './PillButton';

interface DialogButtonsProps {
  confirmLabel: string;
  cancelLabel?: string;
  // These three apply to the confirming button.
  isDestructive?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** The last row of a dialog: Cancel, and the button that confirms. */
export function DialogButtons({
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  isDisabled,
  onConfirm,
  onCancel,
}: DialogButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <PillButton
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={onCancel}
      />
      <PillButton
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        isDisabled={isDisabled}
        onPress={onConfirm}
      />
    </ButtonRow>
  );
}
