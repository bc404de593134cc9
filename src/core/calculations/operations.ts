import type { Calculation, CalculationOp } from '../../types/calculation';

function sumForces(forcesKn: readonly number[]): number {
  let sumKn = 0;
  for (let index = 0; index < forcesKn.length; index++) {
    sumKn += forcesKn[index];
  }
  return sumKn;
}

export const OPERATIONS: Record<
  CalculationOp,
  (forcesKn: readonly number[]) => number
> = {
  sum: sumForces,
  difference: forcesKn => forcesKn[0] - (sumForces(forcesKn) - forcesKn[0]),
  average: forcesKn => sumForces(forcesKn) / forcesKn.length,
  min: forcesKn => Math.min(...forcesKn),
  max: forcesKn => Math.max(...forcesKn),
};

/** The fraction of a leg's tension that acts vertically. */
export function getVerticalFactor(angleDeg: number): number {
  return Math.cos((angleDeg * Math.PI) / 180);
}

/** True when the result is the vertical load, not the sum of the tensions. */
export function isVerticalLoad(
  calculation: Pick<Calculation, 'anglesDeg'>,
): boolean {
  return calculation.anglesDeg.some(angleDeg => angleDeg > 0);
}
