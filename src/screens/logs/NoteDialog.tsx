import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextPromptDialog } from '../../components/TextPromptDialog';
import { noteSchema } from '../../core/logs/logSchemas';
import { useRuntime } from '../../hooks/useRuntime';

interface NoteDialogProps {
  isVisible: boolean;
  /** Undefined once the recording has stopped. Saving then fails and keeps the text. */
  sessionId: string | undefined;
  onClose(): void;
}

export function NoteDialog({
  isVisible,
  sessionId,
  onClose,
}: NoteDialogProps): ReactElement {
  const { t } = useTranslation();
  const { recorder, toasts } = useRuntime();

  const saveNote = async (text: string): Promise<void> => {
    if (sessionId !== undefined && (await recorder.addNote(sessionId, text))) {
      onClose();
      toasts.emit({ tone: 'success', title: t('logList.note.saved') });
    } else {
      toasts.emit({ tone: 'warning', title: t('logList.note.notSaved') });
    }
  };

  return (
    <TextPromptDialog
      isVisible={isVisible}
      title={t('logList.note.add')}
      message={t('logList.note.message')}
      label={t('logList.note.label')}
      schema={noteSchema.shape.text}
      onSubmit={saveNote}
      onCancel={onClose}
    />
  );
}
