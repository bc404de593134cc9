export const FORCE_UNITS = ['kN', 'kgf', 'lbf'] as const;

export type ForceUnit = (typeof FORCE_UNITS)[number];
