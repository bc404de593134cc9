import { createStore, type StoreApi } from 'zustand/vanilla';

export type RepeaterMode = 'off' | 'sender' | 'receiver';

export interface RepeaterStoreState {
  /** Always `off` at launch. In the other modes the app must keep running in the background. */
  mode: RepeaterMode;
}

export function createRepeaterStore(): StoreApi<RepeaterStoreState> {
  return createStore<RepeaterStoreState>(() => ({ mode: 'off' }));
}
