import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BluetoothState, ScanFailure } from '../services/BluetoothCentral';
import type { NearbyCell } from '../types/bluetooth';

export interface BluetoothStoreState {
  /** `unauthorized` on both platforms when permission is denied. On iOS, `unknown` until the first use. */
  state: BluetoothState;
  isScanning: boolean;
  scanFailure: ScanFailure | null;
  /** In order of discovery, so that a row does not move under a finger. */
  nearbyCells: readonly NearbyCell[];
}

export type BluetoothStore = StoreApi<BluetoothStoreState>;

export function createBluetoothStore(): BluetoothStore {
  return createStore<BluetoothStoreState>(() => ({
    state: 'unknown',
    isScanning: false,
    scanFailure: null,
    nearbyCells: [],
  }));
}
