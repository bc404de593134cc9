import type { ReactElement } from 'react';
import {
  countEnabledSimulators,
  type SimulationSettings,
} from '../../core/links/simulation/simulators';
import { useRuntime } from '../../hooks/useRuntime';
import { SIMULATOR_IDS } from '../../types/simulation';
import { useDisconnectConfirmation } from '../devices/useDisconnectConfirmation';

interface SimulationSettingsEditor {
  /** Asks first when the change would disconnect a recording simulator. */
  changeSettings(changes: Partial<SimulationSettings>): void;
  dialog: ReactElement;
}

export function useSimulationSettings(): SimulationSettingsEditor {
  const { settings } = useRuntime();
  const { confirmDisconnect, dialog } = useDisconnectConfirmation();
  return {
    dialog,
    changeSettings: changes =>
      confirmDisconnect(
        SIMULATOR_IDS.slice(
          countEnabledSimulators({ ...settings.getSettings(), ...changes }),
        ),
        () => settings.updateSettings(changes),
      ),
  };
}
