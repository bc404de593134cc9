import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AlarmRule, AlarmState } from '../types/alarm';

export interface AlarmStoreState {
  /** Oldest first. An unchanged rule keeps its identity. */
  rules: readonly AlarmRule[];
  /** By rule id. A missing rule is `idle`. */
  ruleStates: Readonly<Record<string, AlarmState | undefined>>;
  /** By target id: the triggers since launch, so that a slower reader notices a short alarm. */
  triggerCounts: Readonly<Record<string, number | undefined>>;
}

export function createAlarmStore(
  rules: readonly AlarmRule[],
): StoreApi<AlarmStoreState> {
  return createStore<AlarmStoreState>(() => ({
    rules,
    ruleStates: {},
    triggerCounts: {},
  }));
}
