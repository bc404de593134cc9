import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { NoteDialog } from '../logs/NoteDialog';

interface AddNoteButtonProps {
  /** Undefined while the device is not recording. An open dialog then stays, so that its text is not lost. */
  sessionId: string | undefined;
}

export function AddNoteButton({ sessionId }: AddNoteButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {sessionId !== undefined && (
        <IconButton
          icon="pen"
          accessibilityLabel={t('logList.note.add')}
          onPress={() => setIsOpen(true)}
        />
      )}
      <NoteDialog
        isVisible={isOpen}
        sessionId={sessionId}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
