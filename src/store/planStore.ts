import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Plan } from '../types/plan';

export interface PlanStoreState<Draft> {
  /** The saved plans, newest first. */
  plans: readonly Plan[];
  /** The one plan that has never been saved. It lasts until the process ends. */
  newDraft: Draft | null;
}

export function createPlanStore<Draft>(): StoreApi<PlanStoreState<Draft>> {
  return createStore<PlanStoreState<Draft>>(() => ({
    plans: [],
    newDraft: null,
  }));
}
