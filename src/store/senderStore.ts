import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SenderClient {
  id: number;
  address: string;
  /** Epoch milliseconds. */
  connectedAt: number;
}

export interface SenderStoreState {
  /** `reopening`: the listener was lost and is being retried. Connected clients are still served. */
  status: 'off' | 'starting' | 'listening' | 'reopening';
  /** Null without WiFi, and on a phone that is the hotspot. */
  ipAddress: string | null;
  /** Oldest first. */
  clients: readonly SenderClient[];
}

export function createSenderStore(): StoreApi<SenderStoreState> {
  return createStore<SenderStoreState>(() => ({
    status: 'off',
    ipAddress: null,
    clients: [],
  }));
}
