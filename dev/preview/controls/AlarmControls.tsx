import type { ReactElement } from 'react';
import {
  PanelNote,
  PanelSection,
  PanelSelect,
  PanelToggle,
} from '../panel/widgets';
import type { ControlsProps } from '../PreviewContext';

const PERMISSIONS = ['granted', 'denied', 'undetermined'] as const;

export function AlarmControls({ services }: ControlsProps): ReactElement {
  const { appLifecycle, backgroundExecution, notifier, systemSettings } =
    services;
  const { serviceStatus } = backgroundExecution;
  const notifications = notifier.listDisplayed();
  /** On a phone these settings change outside the app, which reads them when it returns. */
  const changeSystemSetting = (applyChange: () => void): void => {
    const wasForeground = appLifecycle.isForeground();
    appLifecycle.setForeground(false);
    applyChange();
    appLifecycle.setForeground(wasForeground);
  };
  return (
    <PanelSection title="Alerts">
      <PanelSelect
        label="Notification permission"
        options={PERMISSIONS}
        value={notifier.permission}
        onChange={permission =>
          changeSystemSetting(() => notifier.setPermission(permission))
        }
      />
      <PanelToggle
        label="Battery optimization"
        value={systemSettings.isBatteryOptimized}
        onChange={isOn =>
          changeSystemSetting(() => {
            systemSettings.isBatteryOptimized = isOn;
          })
        }
      />
      <PanelToggle
        label="Refuse to start the service"
        value={backgroundExecution.refusesStart}
        onChange={isOn => {
          backgroundExecution.refusesStart = isOn;
        }}
      />
      <PanelNote>
        Service:{' '}
        {serviceStatus
          ? `${serviceStatus.title}. ${serviceStatus.body}`
          : 'stopped'}
      </PanelNote>
      <PanelNote>
        Sounds: {summarizeCalls(services.soundPlayer.playedSounds)}
      </PanelNote>
      <PanelNote>
        Vibrations: {summarizeCalls(services.vibrator.vibrations)}
      </PanelNote>
      <PanelNote>
        Settings pages opened: {summarizeCalls(systemSettings.openedPages)}
      </PanelNote>
      {notifications.map(({ id, title, body }) => (
        <PanelNote key={id}>
          Notification: <strong>{title}</strong> {body}
        </PanelNote>
      ))}
      {notifications.length === 0 && (
        <PanelNote>
          Notifications appear here while the app is in the background.
        </PanelNote>
      )}
    </PanelSection>
  );
}

function summarizeCalls(calls: readonly string[]): string {
  return calls.length === 0
    ? 'none'
    : `${calls.length} (last: ${calls[calls.length - 1]})`;
}
