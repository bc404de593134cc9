import { createStore, type StoreApi } from 'zustand/vanilla';
import type { WifiCell } from '../types/wifiCell';

export interface WifiCellStoreState {
  cells: readonly WifiCell[];
}

export function createWifiCellStore(
  cells: readonly WifiCell[],
): StoreApi<WifiCellStoreState> {
  return createStore<WifiCellStoreState>(() => ({ cells }));
}
