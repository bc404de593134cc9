import { z } from 'zod';
import type { SimulationParameters } from '../../../types/simulation';
import type { ForceUnit } from '../../../types/units';
import {
  createForceSchema,
  createNumberSchema,
  formatForceInput,
} from '../../forms/fieldSchemas';
import { formatNumberInput } from '../../units/parseNumber';

const MAX_SIMULATED_FORCE_KN = 1000;

export type ParameterName = Exclude<
  keyof SimulationParameters,
  'waveform' | 'rateHz' | 'isSignalDropped'
>;

export type ParameterTexts = Record<ParameterName, string>;

/** Takes the texts of the form, with forces in `unit`, and gives parameters. */
export function createParameterFormSchema(
  unit: ForceUnit,
): z.ZodObject<Record<ParameterName, z.ZodType<number, string>>> {
  const maxKn = MAX_SIMULATED_FORCE_KN;
  const magnitudeSchema = createForceSchema({ unit, minKn: 0, maxKn });
  return z.object({
    baseKn: createForceSchema({ unit, minKn: -maxKn, maxKn }),
    amplitudeKn: magnitudeSchema,
    periodSeconds: createNumberSchema({ min: 0.5, max: 3600 }),
    noiseKn: magnitudeSchema,
    spikeKn: magnitudeSchema,
    spikeIntervalSeconds: createNumberSchema({ min: 1, max: 3600 }),
    initialBatteryPct: createNumberSchema({
      min: 0,
      max: 100,
      isInteger: true,
    }),
    minutesPerBatteryPct: createNumberSchema({ min: 0.01, max: 600 }),
  });
}

export function formatParameters(
  parameters: SimulationParameters,
  unit: ForceUnit,
): ParameterTexts {
  return {
    baseKn: formatForceInput(parameters.baseKn, unit),
    amplitudeKn: formatForceInput(parameters.amplitudeKn, unit),
    periodSeconds: formatNumberInput(parameters.periodSeconds),
    noiseKn: formatForceInput(parameters.noiseKn, unit),
    spikeKn: formatForceInput(parameters.spikeKn, unit),
    spikeIntervalSeconds: formatNumberInput(parameters.spikeIntervalSeconds),
    initialBatteryPct: formatNumberInput(parameters.initialBatteryPct),
    minutesPerBatteryPct: formatNumberInput(parameters.minutesPerBatteryPct),
  };
}
