import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Calculation, CalculationValue } from '../types/calculation';

export interface CalculationStoreState {
  /** In creation order. */
  calculations: readonly Calculation[];
  /** By calculation id, published ten times a second. */
  values: Readonly<Record<string, CalculationValue | undefined>>;
}

export function createCalculationStore(): StoreApi<CalculationStoreState> {
  return createStore<CalculationStoreState>(() => ({
    calculations: [],
    values: {},
  }));
}
