import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { TextPromptDialog } from '../../components/TextPromptDialog';
import { noteSchema } from '../../core/logs/logSchemas';
import { useRuntime } from '../../hooks/useRuntime';

interface AddNoteButtonProps {
  /** Undefined while the device is not recording. An open dialog then stays, so that its text is not lost. */
  sessionId: string | undefined;
}

export function AddNoteButton({ sessionId }: AddNoteButtonProps): ReactElement {
  const { t } = useTranslation();
  const { recorder, toasts } = useRuntime();
  const [isOpen, setIsOpen] = useState(false);

  const saveNote = async (text: string): Promise<void> => {
    if (sessionId !== undefined && (await recorder.addNote(sessionId, text))) {
      setIsOpen(false);
      toasts.emit({ tone: 'success', title: t('dashboard.note.saved') });
    } else {
      toasts.emit({ tone: 'warning', title: t('dashboard.note.notSaved') });
    }
  };

  return (
    <>
      {sessionId !== undefined && (
        <IconButton
          icon="pen"
          accessibilityLabel={t('dashboard.note.add')}
          onPress={() => setIsOpen(true)}
        />
      )}
      <TextPromptDialog
        isVisible={isOpen}
        title={t('dashboard.note.add')}
        message={t('dashboard.note.message')}
        label={t('dashboard.note.label')}
        schema={noteSchema.shape.text}
        onSubmit={saveNote}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}
