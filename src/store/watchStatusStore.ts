import { createStore, type StoreApi } from 'zustand/vanilla';
import type { WatchAvailability } from '../services/WatchChannel';

/** The watch, as the phone sees it. */
export interface WatchStatusStoreState {
  availability: WatchAvailability;
  isListening: boolean;
}

export function createWatchStatusStore(): StoreApi<WatchStatusStoreState> {
  return createStore<WatchStatusStoreState>(() => ({
    availability: 'notPaired',
    isListening: false,
  }));
}
