import { z } from 'zod';
import { slotSchema } from './device';
import type { RecordDefinition } from './RecordDefinition';
import { FORCE_UNITS } from './units';

export const CALCULATION_OPS = [
  'sum',
  'difference',
  'average',
  'min',
  'max',
] as const;
export const MIN_INPUT_COUNT = 2;
export const MAX_ANGLE_DEG = 85;

const calculationSchema = z
  .object({
    id: z.string().min(1),
    name: z.string().min(1),
    op: z.enum(CALCULATION_OPS),
    /** Distinct and ordered: a difference is the first minus the others. */
    deviceSlots: z.array(slotSchema).min(MIN_INPUT_COUNT),
    /** Each input's angle from vertical. All zero unless `op` is `sum`. */
    anglesDeg: z.array(z.number().min(0).max(MAX_ANGLE_DEG)),
    unit: z.enum(FORCE_UNITS),
    isPinned: z.boolean(),
  })
  .refine(({ deviceSlots }) => new Set(deviceSlots).size === deviceSlots.length)
  .refine(
    ({ deviceSlots, anglesDeg }) => anglesDeg.length === deviceSlots.length,
  );

export type Calculation = z.infer<typeof calculationSchema>;
export type CalculationOp = Calculation['op'];
export type CalculationFields = Omit<Calculation, 'id'>;

/** A result computed from simultaneous input values. */
export interface CalculationSample {
  calculationId: string;
  /** Monotonic milliseconds, increasing per calculation. */
  t: number;
  /** From the inputs before tare. Alarm rules compare this by default. */
  grossKn: number;
  netKn: number;
}

/** A calculation's result at one moment. Forces are in kN. */
export interface CalculationValue {
  /** Null unless every input is live. */
  netKn: number | null;
  grossKn: number | null;
  /** The largest magnitude of the net result since the last reset. */
  peakKn: number | null;
  /** True when an input's cell reported overload since the last reset. */
  isPeakLowerBound: boolean;
  /** Each input's fraction of a sum; null for other operations and near zero load. */
  shares: readonly number[] | null;
  /** True when any input is simulated. */
  isSimulated: boolean;
}

export const CALCULATION_RECORD: RecordDefinition<Calculation> = {
  name: 'calculation',
  version: 1,
  schema: calculationSchema,
};
