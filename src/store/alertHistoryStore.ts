import { createStore, type StoreApi } from 'zustand/vanilla';
import type { HistoryEntry } from '../types/alert';

export interface AlertHistoryStoreState {
  /** Newest first. */
  entries: readonly HistoryEntry[];
}

export function createAlertHistoryStore(
  entries: readonly HistoryEntry[],
): StoreApi<AlertHistoryStoreState> {
  return createStore<AlertHistoryStoreState>(() => ({ entries }));
}
