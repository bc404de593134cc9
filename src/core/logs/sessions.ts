import { translate } from '../../i18n';
import type { Device } from '../../types/device';
import type { LogDevice, LogSession, LogThreshold } from '../../types/log';
import { escapeCsvText } from './csvFormat';
import { getRelativeCsvPath } from './logPaths';

/** Ends the device column of a simulated device. */
export const SIMULATED_LABEL_SUFFIX = ' (SIM)';

export function isSimulatedSession(session: LogSession): boolean {
  return session.devices.some(device => device.transport === 'sim');
}

/** A session in the state `recording`, with no rows. */
export function createSession(
  fields: Pick<
    LogSession,
    'id' | 'name' | 'startedAt' | 'devices' | 'sampleRateHz'
  >,
): LogSession {
  return {
    ...fields,
    description: '',
    state: 'recording',
    failureReason: null,
    endedAt: null,
    filePath: getRelativeCsvPath(fields.id),
    sampleCount: 0,
    peakKn: null,
    peakSlot: null,
    byteLength: 0,
    diskByteLength: 0,
    sparkline: null,
  };
}

export function getDefaultName(devices: readonly Device[]): string {
  return devices.length === 1
    ? devices[0].name
    : translate('logs.defaultName', { count: devices.length });
}

export function freezeDevices(
  devices: readonly Device[],
  getThresholds: (device: Device) => LogThreshold[],
): LogDevice[] {
  const usedLabels = new Set<string>();
  return devices.map(device => {
    const { id, name, slot, transport, tareOffset } = device;
    const suffix = transport === 'sim' ? SIMULATED_LABEL_SUFFIX : '';
    let text = escapeCsvText(name);
    // Distinct names can collide once escaped or marked as simulated.
    while (usedLabels.has(text + suffix)) {
      text += ` #${slot}`;
    }
    usedLabels.add(text + suffix);
    return {
      id,
      name,
      csvLabel: text + suffix,
      slot,
      transport,
      tareKn: tareOffset,
      thresholds: getThresholds(device),
      isDecimated: false,
    };
  });
}
