import { useStore } from 'zustand';
import type { Device } from '../types/device';
import { useRuntime } from './useRuntime';

/** The devices in slots, in slot order. Does not update with live values. */
export function useDevices(): readonly Device[] {
  return useStore(useRuntime().devices.store, state => state.devices);
}

export function useDevice(id: string): Device | undefined {
  return useStore(useRuntime().devices.store, state =>
    state.devices.find(device => device.id === id),
  );
}
