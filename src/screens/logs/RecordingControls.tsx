import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../components/PillButton';
import { useIsProofTest } from '../../hooks/useIsProofTest';
import { useRuntime } from '../../hooks/useRuntime';
import { SPACING } from '../../theme/metrics';
import type { LogSession } from '../../types/log';
import { OpenTestButton } from '../proofTests/OpenTestButton';
import { formatDeviceNames } from './logTexts';
import { NoteDialog } from './NoteDialog';

interface RecordingControlsProps {
  session: LogSession;
}

/** Add note and Stop, for an active session. */
export function RecordingControls({
  session,
}: RecordingControlsProps): ReactElement {
  const { t } = useTranslation();
  const { recorder } = useRuntime();
  const [isAddingNote, setIsAddingNote] = useState(false);
  const isProofTest = useIsProofTest(session.id);
  const names = formatDeviceNames(session);

  return (
    <View style={styles.controls}>
      <PillButton
        label={t('logList.note.add')}
        accessibilityLabel={t('logList.note.addTo', { names })}
        icon="note-sticky"
        variant="outline"
        size="small"
        onPress={() => setIsAddingNote(true)}
        style={styles.button}
      />
      {isProofTest ? (
        <OpenTestButton testId={session.id} size="small" />
      ) : (
        <PillButton
          label={t('logList.recording.stop')}
          accessibilityLabel={t('logList.recording.stopFor', { names })}
          icon="stop"
          variant="dangerOutline"
          size="small"
          onPress={() => void recorder.stop(session.id)}
          style={styles.button}
        />
      )}
      <NoteDialog
        isVisible={isAddingNote}
        sessionId={session.id}
        onClose={() => setIsAddingNote(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: SPACING.rowGap },
  button: { flex: 1 },
});
