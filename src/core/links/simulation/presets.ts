import type {
  SimulationParameters,
  SimulationPreset,
} from '../../../types/simulation';

/** A preset sets the shape of the force. It keeps the base, battery, rate and signal switch. */
export const PRESETS = {
  steady: { waveform: 'sine', amplitudeKn: 0, noiseKn: 0, spikeKn: 0 },
  // The whole excursion is 0.84 kN: 2 × (amplitude + noise) + spike.
  sine: { waveform: 'sine', amplitudeKn: 0.25, noiseKn: 0.02, spikeKn: 0.3 },
  rampAndHold: {
    waveform: 'rampAndHold',
    amplitudeKn: 4,
    noiseKn: 0.01,
    spikeKn: 0,
  },
  drop: { waveform: 'drop', amplitudeKn: 6, noiseKn: 0.02, spikeKn: 0 },
} as const satisfies Record<SimulationPreset, Partial<SimulationParameters>>;

const DEFAULT_BASES_KN = [2, 2.1, 1.9, 2.2];
const DEFAULT_PERIODS_SECONDS = [6, 8, 5, 10];

/** The simulators differ slightly, so that their tiles can be told apart. */
export function getDefaultParameters(index: number): SimulationParameters {
  return {
    ...PRESETS.sine,
    baseKn: DEFAULT_BASES_KN[index],
    periodSeconds: DEFAULT_PERIODS_SECONDS[index],
    spikeIntervalSeconds: 15,
    initialBatteryPct: 100,
    minutesPerBatteryPct: 5,
    rateHz: 10,
    isSignalDropped: false,
  };
}

/** The preset from which `parameters` derive, also after their values were edited. */
export function getPreset({
  waveform,
  amplitudeKn,
  noiseKn,
  spikeKn,
}: SimulationParameters): SimulationPreset {
  return waveform === 'sine' && amplitudeKn + noiseKn + spikeKn === 0
    ? 'steady'
    : waveform;
}
