import { useStore } from 'zustand';
import { useRuntime } from './useRuntime';

/** True when the log belongs to a proof test, which has the same id. Stopping such a log ends the test. */
export function useIsProofTest(sessionId: string | undefined): boolean {
  return useStore(useRuntime().proofTests.store, state =>
    state.tests.some(test => test.id === sessionId),
  );
}
