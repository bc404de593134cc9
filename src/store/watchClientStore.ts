import { createStore, type StoreApi } from 'zustand/vanilla';
import type { WatchSnapshot } from '../types/watch';

/** The phone, as the watch sees it. */
export interface WatchClientStoreState {
  /** The last snapshot, or why there is no current one. */
  phone: WatchSnapshot | 'connecting' | 'unreachable';
  hasPendingCommand: boolean;
  /** Why the last command was not confirmed, until the user dismisses it. */
  refusalReason: string | null;
}

export function createWatchClientStore(): StoreApi<WatchClientStoreState> {
  return createStore<WatchClientStoreState>(() => ({
    phone: 'connecting',
    hasPendingCommand: false,
    refusalReason: null,
  }));
}
