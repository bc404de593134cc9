import { createStore, type StoreApi } from 'zustand/vanilla';

export interface StorageProblem {
  key: string;
  /** `damaged`: failed validation and was kept aside. `unreadable` and `unsaved`: the storage call failed. */
  kind: 'damaged' | 'unreadable' | 'unsaved';
}

export interface StorageProblemStoreState {
  problems: readonly StorageProblem[];
}

export function createStorageProblemStore(): StoreApi<StorageProblemStoreState> {
  return createStore<StorageProblemStoreState>(() => ({ problems: [] }));
}
