import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RepeaterPreferences } from '../types/repeater';

export type RepeaterMode = 'off' | 'sender' | 'receiver';

export interface RepeaterStoreState {
  /** Always `off` at launch. In the other modes the app must keep running in the background. */
  mode: RepeaterMode;
  preferences: RepeaterPreferences;
}

export function createRepeaterStore(
  preferences: RepeaterPreferences,
): StoreApi<RepeaterStoreState> {
  return createStore<RepeaterStoreState>(() => ({
    mode: 'off',
    preferences,
  }));
}
