import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Entitlement } from '../types/entitlement';

export interface EntitlementStoreState {
  /** The last known purchases, plus the derived `watch` entitlement. */
  entitlements: readonly Entitlement[];
  storeStatus: 'checking' | 'available' | 'unavailable';
}

export function createEntitlementStore(
  entitlements: readonly Entitlement[],
): StoreApi<EntitlementStoreState> {
  return createStore<EntitlementStoreState>(() => ({
    entitlements,
    storeStatus: 'checking',
  }));
}
