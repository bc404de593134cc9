import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LogProgress } from '../types/log';

export interface RecordingStoreState {
  /** The active sessions, oldest first. Changes only when one starts or ends. */
  sessionIds: readonly string[];
  /** Changes only with `sessionIds`. */
  sessionIdByDeviceId: Readonly<Record<string, string | undefined>>;
  /** By session id. Changes once a second. */
  progress: Readonly<Record<string, LogProgress | undefined>>;
}

export function createRecordingStore(): StoreApi<RecordingStoreState> {
  return createStore<RecordingStoreState>(() => ({
    sessionIds: [],
    sessionIdByDeviceId: {},
    progress: {},
  }));
}
