import { z } from 'zod';
import type { RecordDefinition } from './RecordDefinition';

export const SIMULATOR_IDS = ['sim-1', 'sim-2', 'sim-3', 'sim-4'];
const WAVEFORMS = ['sine', 'rampAndHold', 'drop'] as const;
export const SIMULATION_PRESETS = ['steady', ...WAVEFORMS] as const;
export const SIMULATION_RATES_HZ = [10, 40] as const;

const parametersSchema = z.object({
  waveform: z.enum(WAVEFORMS),
  baseKn: z.number(),
  amplitudeKn: z.number().min(0),
  /** Of the sine, of the ramp, or between drops. */
  periodSeconds: z.number().positive(),
  /** The largest random deviation. */
  noiseKn: z.number().min(0),
  spikeKn: z.number().min(0),
  /** The mean time between spikes. */
  spikeIntervalSeconds: z.number().positive(),
  initialBatteryPct: z.int().min(0).max(100),
  minutesPerBatteryPct: z.number().positive(),
  rateHz: z.literal(SIMULATION_RATES_HZ),
  isSignalDropped: z.boolean(),
});

export type SimulationParameters = z.infer<typeof parametersSchema>;
export type SimulationPreset = (typeof SIMULATION_PRESETS)[number];

/** One record per simulator id. */
export const SIMULATION_RECORD: RecordDefinition<SimulationParameters> = {
  name: 'simulation',
  version: 1,
  schema: parametersSchema,
};
