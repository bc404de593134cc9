import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LiveValue } from '../types/device';

export interface LiveStoreState {
  /** The monotonic time at which `values` was computed. */
  nowMs: number;
  /** By device id. A device appears at the first publication after it takes a slot. */
  values: Readonly<Record<string, LiveValue | undefined>>;
}

export function createLiveStore(): StoreApi<LiveStoreState> {
  return createStore<LiveStoreState>(() => ({ nowMs: 0, values: {} }));
}
