import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useRuntime } from '../../hooks/useRuntime';

interface DisconnectConfirmation {
  /** Calls `disconnect` at once, unless one of the devices is recording. */
  confirmDisconnect(deviceIds: readonly string[], disconnect: () => void): void;
  /** Render it anywhere in the screen. */
  dialog: ReactElement;
}

interface PendingDisconnect {
  recordingNames: string[];
  disconnect(): void;
}

export function useDisconnectConfirmation(): DisconnectConfirmation {
  const { t } = useTranslation();
  const { devices, recorder } = useRuntime();
  const [pending, setPending] = useState<PendingDisconnect | null>(null);
  return {
    confirmDisconnect: (deviceIds, disconnect) => {
      const { sessionIdByDeviceId } = recorder.store.getState();
      const recordingNames = devices
        .listDevices()
        .filter(({ id }) => deviceIds.includes(id) && sessionIdByDeviceId[id])
        .map(({ name }) => name);
      if (recordingNames.length === 0) {
        disconnect();
      } else {
        setPending({ recordingNames, disconnect });
      }
    },
    dialog: (
      <ConfirmDialog
        isVisible={pending !== null}
        title={t('devices.disconnectRecording.title')}
        message={t('devices.disconnectRecording.message', {
          names: pending?.recordingNames.join(', ') ?? '',
        })}
        confirmLabel={t('devices.menu.disconnect')}
        isDestructive
        onConfirm={() => {
          setPending(null);
          pending?.disconnect();
        }}
        onCancel={() => setPending(null)}
      />
    ),
  };
}
