import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device, KnownDevice } from '../types/device';

export interface DeviceStoreState {
  /** The devices in slots, in slot order. An unchanged device keeps its identity. */
  devices: readonly Device[];
  knownDevices: Readonly<Record<string, KnownDevice | undefined>>;
}

export function createDeviceStore(): StoreApi<DeviceStoreState> {
  return createStore<DeviceStoreState>(() => ({
    devices: [],
    knownDevices: {},
  }));
}
