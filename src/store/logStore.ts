import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LogSession } from '../types/log';

export interface LogStoreState {
  /** Newest first. An unchanged session keeps its identity. */
  sessions: readonly LogSession[];
  /** True while older sessions are still being read after launch. */
  isLoading: boolean;
}

export function createLogStore(): StoreApi<LogStoreState> {
  return createStore<LogStoreState>(() => ({ sessions: [], isLoading: true }));
}
