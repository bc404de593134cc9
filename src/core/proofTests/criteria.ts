import type { ForceRange } from '../../types/chart';
import type { ProofCriteria } from '../../types/proofTest';

/** Absorbs the rounding of `gross − tare`, and is far below any cell's resolution. */
export const FORCE_TOLERANCE_KN = 1e-9;

/** The lowest net force at which a hold continues. */
export function getBandMinKn({
  targetKn,
  allowedDropPct,
}: ProofCriteria): number {
  return targetKn * (1 - allowedDropPct / 100);
}

/** The allowed drop, as charts shade it. A hold also continues above it. */
export function getTargetBand(criteria: ProofCriteria): ForceRange {
  return { minKn: getBandMinKn(criteria), maxKn: criteria.targetKn };
}

/** How far `lowestKn` lies below the target, rounded up to 0.01, so that a drop past the limit never reads as the limit. */
export function getDropPct(
  { targetKn }: ProofCriteria,
  lowestKn: number,
): number {
  const dropKn = targetKn - lowestKn - FORCE_TOLERANCE_KN;
  return Math.max(0, Math.ceil((dropKn / targetKn) * 10_000) / 100);
}
