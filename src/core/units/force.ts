import type { ForceUnit } from '../../types/units';

const UNITS_PER_KN: Record<ForceUnit, number> = {
  kN: 1,
  kgf: 101.97,
  lbf: 224.81,
};

export const DISPLAY_DECIMALS: Record<ForceUnit, number> = {
  kN: 2,
  kgf: 0,
  lbf: 0,
};

/** Shown in place of a value that is not current. */
export const NO_VALUE = '—';

export function convertToKn(force: number, unit: ForceUnit): number {
  return force / UNITS_PER_KN[unit];
}

export function convertFromKn(forceKn: number, unit: ForceUnit): number {
  return forceKn * UNITS_PER_KN[unit];
}

/** Formats the number alone, with a typographic minus sign and never as negative zero. */
export function formatForce(forceKn: number | null, unit: ForceUnit): string {
  if (forceKn === null) {
    return NO_VALUE;
  }
  const digits = Math.abs(convertFromKn(forceKn, unit)).toFixed(
    DISPLAY_DECIMALS[unit],
  );
  return forceKn < 0 && Number(digits) !== 0 ? `−${digits}` : digits;
}

/** Like `formatForce`, with "≥" before a force measured while the cell reported overload. */
export function formatMeasuredForce(
  forceKn: number | null,
  unit: ForceUnit,
  isLowerBound = false,
): string {
  const prefix = forceKn !== null && isLowerBound ? '≥' : '';
  return prefix + formatForce(forceKn, unit);
}

export function formatForceWithUnit(
  forceKn: number | null,
  unit: ForceUnit,
): string {
  return forceKn === null ? NO_VALUE : `${formatForce(forceKn, unit)} ${unit}`;
}

/** The end of the range that has the larger magnitude, with its sign. */
export function getSignedPeakKn(minKn: number, maxKn: number): number {
  return -minKn > maxKn ? minKn : maxKn;
}
