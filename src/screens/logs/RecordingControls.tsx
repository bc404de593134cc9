import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../components/PillButton';
import { TextPromptDialog } from '../../components/TextPromptDialog';
import { noteSchema } from '../../core/logs/logSchemas';
import { useRuntime } from '../../hooks/useRuntime';
import { SPACING } from '../../theme/metrics';
import type { LogSession } from '../../types/log';
import { formatDeviceNames } from './logTexts';

interface RecordingControlsProps {
  session: LogSession;
}

/** Add note and Stop, for an active session. */
export function RecordingControls({
  session,
}: RecordingControlsProps): ReactElement {
  const { t } = useTranslation();
  const { recorder, toasts } = useRuntime();
  const [isAddingNote, setIsAddingNote] = useState(false);
  const names = formatDeviceNames(session);

  const saveNote = async (text: string): Promise<void> => {
    if (await recorder.addNote(session.id, text)) {
      setIsAddingNote(false);
      toasts.emit({ tone: 'success', title: t('logList.recording.noteAdded') });
    } else {
      toasts.emit({ tone: 'danger', title: t('logList.recording.noteFailed') });
    }
  };

  return (
    <View style={styles.controls}>
      <PillButton
        label={t('logList.recording.addNote')}
        accessibilityLabel={t('logList.recording.addNoteFor', { names })}
        icon="note-sticky"
        variant="outline"
        size="small"
        onPress={() => setIsAddingNote(true)}
        style={styles.button}
      />
      <PillButton
        label={t('logList.recording.stop')}
        accessibilityLabel={t('logList.recording.stopFor', { names })}
        icon="stop"
        variant="dangerOutline"
        size="small"
        onPress={() => void recorder.stop(session.id)}
        style={styles.button}
      />
      <TextPromptDialog
        isVisible={isAddingNote}
        title={t('logList.recording.addNote')}
        label={t('logList.recording.note')}
        schema={noteSchema.shape.text}
        onSubmit={text => void saveNote(text)}
        onCancel={() => setIsAddingNote(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: SPACING.rowGap },
  button: { flex: 1 },
});
