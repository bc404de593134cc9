import { createStore, type StoreApi } from 'zustand/vanilla';

export interface FaultAlertStoreState {
  /** The cell's own overload flag alerts regardless. */
  isEnabled: boolean;
}

export function createFaultAlertStore(
  isEnabled: boolean,
): StoreApi<FaultAlertStoreState> {
  return createStore<FaultAlertStoreState>(() => ({ isEnabled }));
}
