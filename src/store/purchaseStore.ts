import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Offer } from '../services/Billing';
import type { PaidOption } from '../types/entitlement';

export interface PurchaseStoreState {
  offers: readonly Offer[];
  offerStatus: 'loading' | 'loaded' | 'unavailable';
  /** The option being bought, or Restore. */
  openRequest: PaidOption | 'restore' | null;
}

export function createPurchaseStore(): StoreApi<PurchaseStoreState> {
  return createStore<PurchaseStoreState>(() => ({
    offers: [],
    offerStatus: 'loading',
    openRequest: null,
  }));
}
