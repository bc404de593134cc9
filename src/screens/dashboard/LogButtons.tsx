import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { PillButton } from '../../components/PillButton';
import { useIsShortScreen } from '../../hooks/useContentSize';
import { useIsProofTest } from '../../hooks/useIsProofTest';
import { useRecordingActions } from '../../hooks/useRecordingActions';
import { useRuntime } from '../../hooks/useRuntime';
import { SPACING } from '../../theme/metrics';
import type { Device } from '../../types/device';
import { OpenTestButton } from '../proofTests/OpenTestButton';
import { AddNoteButton } from './AddNoteButton';
import { DeviceMenuButton } from './DeviceMenuButton';

export function LogButtons({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const { recorder, logs } = useRuntime();
  const size = useIsShortScreen() ? 'small' : 'large';
  const { isBusy, startRecording, stopRecordings } = useRecordingActions();
  const sessionId = useStore(
    recorder.store,
    state => state.sessionIdByDeviceId[device.id],
  );
  const isProofTest = useIsProofTest(sessionId);
  const [isConfirming, setIsConfirming] = useState(false);

  const stopLog = (): void => {
    setIsConfirming(false);
    void stopRecordings(sessionId ? [sessionId] : []);
  };
  const toggleLog = (): void => {
    if (sessionId === undefined) {
      void startRecording(() => recorder.start([device.id]));
    } else if (
      logs.getSession(sessionId)?.devices.some(({ id }) => id !== device.id)
    ) {
      setIsConfirming(true);
    } else {
      stopLog();
    }
  };

  return (
    <View style={styles.row}>
      {sessionId !== undefined && isProofTest ? (
        <OpenTestButton testId={sessionId} size={size} />
      ) : (
        <PillButton
          // Start and Stop are separate controls, so that a double tap cannot press both.
          key={sessionId ? 'stop' : 'start'}
          label={t(sessionId ? 'dashboard.stopLog' : 'dashboard.startLog')}
          icon={sessionId ? 'stop' : 'circle'}
          variant={sessionId ? 'danger' : 'primary'}
          size={size}
          isLoading={isBusy}
          onPress={toggleLog}
          style={styles.mainButton}
        />
      )}
      <AddNoteButton sessionId={sessionId} />
      <DeviceMenuButton device={device} />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('live.recording.stopTitle')}
        message={t('live.recording.stopSharedMessage')}
        confirmLabel={t('live.recording.stop')}
        isDestructive
        onConfirm={stopLog}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.rowGap },
  mainButton: { flex: 1 },
});
