import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/useRuntime';

/** Undefined for a device that was never connected. */
export function useDeviceName(id: string): string | undefined {
  return useStore(
    useRuntime().devices.store,
    state => state.knownDevices[id]?.name,
  );
}
