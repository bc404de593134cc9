import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Alert } from '../types/alert';

export interface AlertStoreState {
  /** The unacknowledged alerts: alarms, then faults, then notices; ongoing ones first. */
  alerts: readonly Alert[];
}

export function createAlertStore(): StoreApi<AlertStoreState> {
  return createStore<AlertStoreState>(() => ({ alerts: [] }));
}
