import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ServiceStoreState {
  /** True while Android's foreground service is needed and its last start failed. */
  hasFailed: boolean;
}

export function createServiceStore(): StoreApi<ServiceStoreState> {
  return createStore<ServiceStoreState>(() => ({ hasFailed: false }));
}
