import { z } from 'zod';
import type { RecordDefinition } from './RecordDefinition';
import { FORCE_UNITS } from './units';

export const SAMPLE_RATES_HZ = [1, 10, 40, 640] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

const settingsSchema = z.object({
  unit: z.enum(FORCE_UNITS),
  /** The log rate. Links always run at their highest rate. */
  sampleRateHz: z.literal(SAMPLE_RATES_HZ),
  theme: z.enum(THEME_PREFERENCES),
  simulationOn: z.boolean(),
  simDevices: z.int().min(1).max(4),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SampleRateHz = Settings['sampleRateHz'];

export const DEFAULT_SETTINGS: Settings = {
  unit: 'kN',
  sampleRateHz: 10,
  theme: 'system',
  simulationOn: false,
  simDevices: 4,
};

export const SETTINGS_RECORD: RecordDefinition<Settings> = {
  name: 'settings',
  version: 1,
  schema: settingsSchema,
};
