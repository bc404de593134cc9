import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CellDetails } from '../types/cell';

export interface CellStoreState {
  detailsByDeviceId: Readonly<Record<string, CellDetails | undefined>>;
}

export function createCellStore(): StoreApi<CellStoreState> {
  return createStore<CellStoreState>(() => ({ detailsByDeviceId: {} }));
}
