import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Plan, PlanPoint } from '../types/plan';

export interface PlanDraftStoreState {
  /** An unchanged point keeps its identity. */
  plan: Plan;
  /** True from an edit until the next save. */
  isModified: boolean;
  selectedPointId: string | null;
  /** The deletions since the last other edit or save, newest first. */
  deletedPoints: readonly PlanPoint[];
}

export function createPlanDraftStore(
  plan: Plan,
): StoreApi<PlanDraftStoreState> {
  return createStore<PlanDraftStoreState>(() => ({
    plan,
    isModified: false,
    selectedPointId: null,
    deletedPoints: [],
  }));
}
