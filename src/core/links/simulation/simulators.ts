import { translate } from '../../../i18n';
import type { DeviceIdentity } from '../../../types/device';
import type { Settings } from '../../../types/settings';
import { SIMULATOR_IDS } from '../../../types/simulation';
import type { ToastMessage } from '../../../types/toast';
import type { DeviceManager } from '../../devices/DeviceManager';
import type { Emitter } from '../../events/Emitter';
import type { SettingsManager } from '../../settings/SettingsManager';
import type { Scheduler } from '../../time/Scheduler';

export type SimulationSettings = Pick<Settings, 'simulationOn' | 'simDevices'>;

interface Dependencies {
  devices: DeviceManager;
  settings: SettingsManager;
  scheduler: Scheduler;
  toasts: Emitter<ToastMessage>;
}

export const SIMULATORS: readonly DeviceIdentity[] = SIMULATOR_IDS.map(
  (id, index) => ({
    id,
    name: translate('links.simulatorName', { number: index + 1 }),
    transport: 'sim',
  }),
);

export function countEnabledSimulators({
  simulationOn,
  simDevices,
}: SimulationSettings): number {
  return simulationOn ? simDevices : 0;
}

/**
 * Connects a simulator when the settings enable it, and disconnects it when
 * they no longer do. In between it is a device like any other: a manual
 * disconnect lasts, and DeviceManager restores it at launch.
 */
export function followSimulationSettings({
  devices,
  settings,
  scheduler,
  toasts,
}: Dependencies): void {
  const getEnabledCount = (): number =>
    countEnabledSimulators(settings.getSettings());
  const disconnectDisabledSimulators = (): void =>
    SIMULATORS.slice(getEnabledCount()).forEach(({ id }) =>
      devices.disconnect(id),
    );

  settings.store.subscribe((_, previous) => {
    disconnectDisabledSimulators();
    const results = SIMULATORS.slice(
      countEnabledSimulators(previous),
      getEnabledCount(),
    ).map(simulator => devices.connect(simulator));
    if (results.includes('slotsFull')) {
      toasts.emit({
        tone: 'warning',
        title: translate('links.slotsFull'),
        body: translate('links.simulatorsNeedSlots'),
      });
    }
  });
  // The settings and the devices are separate records, so a launch can restore a disabled simulator.
  scheduler.runAfter(0, disconnectDisabledSimulators);
}
