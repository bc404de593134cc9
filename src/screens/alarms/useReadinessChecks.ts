import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  listReadinessChecks,
  type ReadinessCheck,
} from '../../core/alarms/readiness';
import {
  readSystemStatus,
  type SystemStatus,
} from '../../core/alarms/readSystemStatus';
import { useCalculations } from '../../hooks/useCalculations';
import { useDevices } from '../../hooks/useDevices';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useRuntime } from '../../hooks/useRuntime';

export function useReadinessChecks(): ReadinessCheck[] {
  const {
    alarms,
    devices,
    faults,
    foregroundService,
    notificationAccess,
    services,
  } = useRuntime();
  return listReadinessChecks({
    platform: services.platform,
    permission: useStore(notificationAccess.store, state => state.permission),
    system: useSystemStatus(),
    hasServiceFailed: useStore(
      foregroundService.store,
      state => state.hasFailed,
    ),
    areFaultAlertsEnabled: useStore(faults.store, state => state.isEnabled),
    devices: useDevices(),
    batteryPcts: useStore(
      devices.liveStore,
      useShallow(({ values }) =>
        Object.fromEntries(
          Object.entries(values).map(([id, value]) => [id, value?.batteryPct]),
        ),
      ),
    ),
    rules: useStore(alarms.store, state => state.rules),
    calculations: useCalculations(),
  });
}

/** Read again whenever the screen shows, as after a visit to the system settings. */
function useSystemStatus(): SystemStatus | null {
  const { services } = useRuntime();
  const isVisible = useIsScreenVisible();
  const [status, setStatus] = useState<SystemStatus | null>(null);
  useEffect(() => {
    if (isVisible) {
      void readSystemStatus(services).then(setStatus);
    }
  }, [isVisible, services]);
  return status;
}
