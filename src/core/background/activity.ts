import { translate } from '../../i18n';
import type { ServiceStatus } from '../../services/BackgroundExecution';
import type { RepeaterMode } from '../../store/repeaterStore';
import type { Device } from '../../types/device';

/** What the app is doing that must continue in the background. */
interface Activity {
  /** The devices that are connected, connecting or lost. */
  deviceCount: number;
  lostCount: number;
  simulatedCount: number;
  isRecording: boolean;
  repeaterMode: RepeaterMode;
}

export function summarizeActivity(
  slotDevices: readonly Device[],
  isRecording: boolean,
  repeaterMode: RepeaterMode,
): Activity {
  const devices = slotDevices.filter(({ state }) => state !== 'disconnected');
  return {
    deviceCount: devices.length,
    lostCount: devices.filter(({ state }) => state === 'lost').length,
    simulatedCount: devices.filter(({ transport }) => transport === 'sim')
      .length,
    isRecording,
    repeaterMode,
  };
}

export function isMonitoring(activity: Activity): boolean {
  return (
    activity.deviceCount > 0 ||
    activity.isRecording ||
    activity.repeaterMode !== 'off'
  );
}

/** The text of Android's status notification. It shows no force, which would go stale there. */
export function formatServiceStatus(activity: Activity): ServiceStatus {
  const { deviceCount, lostCount, simulatedCount, repeaterMode } = activity;
  const details = [
    lostCount > 0 && translate('background.status.lost', { count: lostCount }),
    simulatedCount > 0 &&
      translate('background.status.simulated', { count: simulatedCount }),
    activity.isRecording && translate('background.status.recording'),
    repeaterMode !== 'off' && translate(`background.status.${repeaterMode}`),
  ].filter(detail => detail !== false);
  return {
    title:
      deviceCount > 0
        ? translate('background.status.devices', { count: deviceCount })
        : translate('background.status.repeaterOnly'),
    body: details.join(' · ') || translate('background.status.tapToOpen'),
  };
}
