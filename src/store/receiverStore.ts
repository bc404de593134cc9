import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RemoteCalculation, RemoteDevice } from '../types/repeater';

/** The receiver retries in every status but `off`, `connected` and `removed`. */
export type ReceiverStatus =
  'off' | 'connecting' | 'connected' | 'unreachable' | 'full' | 'removed';

export interface ReceiverStoreState {
  status: ReceiverStatus;
  /** Silences this phone only. It ends with the connection that the user started. */
  isMuted: boolean;
  /** True once the sender has said that it has no devices. */
  isSenderEmpty: boolean;
  /** In slot order. Published ten times a second, like `calculations`. */
  devices: readonly RemoteDevice[];
  calculations: readonly RemoteCalculation[];
}

export function createReceiverStore(): StoreApi<ReceiverStoreState> {
  return createStore<ReceiverStoreState>(() => ({
    status: 'off',
    isMuted: false,
    isSenderEmpty: false,
    devices: [],
    calculations: [],
  }));
}
