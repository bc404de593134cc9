import type {
  FinishedProofTest,
  ProofMeasurements,
  ProofTest,
  TestEnding,
  Verdict,
  VerdictReason,
} from '../../types/proofTest';

export const VERDICTS: Record<VerdictReason, Verdict> = {
  held: 'passed',
  overload: 'failed',
  maximumExceeded: 'failed',
  dropped: 'failed',
  gap: 'inconclusive',
  stoppedEarly: 'inconclusive',
  targetNotReached: 'inconclusive',
  logFailed: 'inconclusive',
  interrupted: 'inconclusive',
};

export function isFinished(test: ProofTest): test is FinishedProofTest {
  return test.reason !== null;
}

/** A failure that no later frame can undo. */
export function findLimitFailure({
  hasOverloaded,
  hasExceededMaximum,
}: ProofMeasurements): 'overload' | 'maximumExceeded' | null {
  if (hasOverloaded) {
    return 'overload';
  }
  return hasExceededMaximum ? 'maximumExceeded' : null;
}

/** The rules are in order of precedence. */
export function decideReason(
  measurements: ProofMeasurements,
  ending: TestEnding,
): VerdictReason {
  const limitFailure = findLimitFailure(measurements);
  if (limitFailure) {
    return limitFailure;
  }
  // Even after a complete hold: the load was still applied, and its record is incomplete.
  if (ending !== 'stopped') {
    return ending;
  }
  if (measurements.phase === 'complete') {
    return 'held';
  }
  if (measurements.hasDropped) {
    return 'dropped';
  }
  if (measurements.phase === 'gap') {
    return 'gap';
  }
  return measurements.phase === 'holding' ? 'stoppedEarly' : 'targetNotReached';
}
