import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { PillButton } from '../../components/PillButton';
import { useDevices } from '../../hooks/useDevices';
import { useRecordingActions } from '../../hooks/useRecordingActions';
import { useRuntime } from '../../hooks/useRuntime';

/** Becomes Stop all once every connected device is recording. */
export function RecordAllButton(): ReactElement {
  const { t } = useTranslation();
  const { recorder } = useRuntime();
  const { isBusy, startRecording, stopRecordings } = useRecordingActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const sessionIds = useStore(recorder.store, state => state.sessionIds);
  const sessionIdByDeviceId = useStore(
    recorder.store,
    state => state.sessionIdByDeviceId,
  );
  const hasIdleDevice = useDevices().some(
    ({ id, state }) =>
      state === 'connected' && sessionIdByDeviceId[id] === undefined,
  );
  const shouldOfferStop = sessionIds.length > 0 && !hasIdleDevice;
  return (
    <>
      <PillButton
        label={t(shouldOfferStop ? 'live.stopAll' : 'live.recordAll')}
        icon={shouldOfferStop ? 'stop' : 'circle'}
        iconColor="danger"
        variant="secondary"
        size="small"
        isLoading={isBusy}
        onPress={() =>
          shouldOfferStop
            ? setIsConfirming(true)
            : startRecording(() => recorder.startAll())
        }
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('live.recording.stopTitle')}
        message={t('live.recording.stopAllMessage')}
        confirmLabel={t('live.recording.stop')}
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          void stopRecordings(sessionIds);
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
