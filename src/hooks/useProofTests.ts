import { useStore } from 'zustand';
import type { ProofTest } from '../types/proofTest';
import { useRuntime } from './useRuntime';

/** Newest first. Does not update with a running test's progress. */
export function useProofTests(): readonly ProofTest[] {
  return useStore(useRuntime().proofTests.store, state => state.tests);
}

export function useProofTest(id: string | undefined): ProofTest | undefined {
  return useStore(useRuntime().proofTests.store, ({ tests }) =>
    tests.find(test => test.id === id),
  );
}
