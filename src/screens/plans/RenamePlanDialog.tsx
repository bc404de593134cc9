import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextPromptDialog } from '../../components/TextPromptDialog';
import { nameSchema } from '../../core/forms/fieldSchemas';

interface RenamePlanDialogProps {
  isVisible: boolean;
  name: string;
  /** Returning false keeps the dialog open with the typed name. */
  onRename(name: string): boolean | void;
  onClose(): void;
}

export function RenamePlanDialog({
  isVisible,
  name,
  onRename,
  onClose,
}: RenamePlanDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextPromptDialog
      isVisible={isVisible}
      title={t('plans.rename')}
      label={t('common.name')}
      initialText={name}
      schema={nameSchema}
      submitLabel={t('common.rename')}
      onCancel={onClose}
      onSubmit={newName => {
        if (onRename(newName) !== false) {
          onClose();
        }
      }}
    />
  );
}
