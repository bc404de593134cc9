import type { SimulationParameters } from '../../../types/simulation';

/** Fractions of the period of a drop at which the load is released and caught. */
const RELEASE_PHASE = 0.2;
const CATCH_PHASE = 0.3;
const BOUNCE_FREQUENCY_HZ = 1.25;
const BOUNCE_DECAY_SECONDS = 0.6;

/** One sample: the waveform, noise and an occasional spike. */
export function computeForceKn(
  parameters: SimulationParameters,
  elapsedMs: number,
): number {
  const { noiseKn, spikeKn, spikeIntervalSeconds, rateHz } = parameters;
  const isSpike = Math.random() < 1 / (spikeIntervalSeconds * rateHz);
  return (
    computeWaveformKn(parameters, elapsedMs / 1000) +
    noiseKn * (2 * Math.random() - 1) +
    (isSpike ? spikeKn : 0)
  );
}

export function computeBatteryPct(
  { initialBatteryPct, minutesPerBatteryPct }: SimulationParameters,
  elapsedMs: number,
): number {
  const drainedPct = Math.floor(elapsedMs / (minutesPerBatteryPct * 60_000));
  return Math.max(0, initialBatteryPct - drainedPct);
}

function computeWaveformKn(
  parameters: SimulationParameters,
  elapsedSeconds: number,
): number {
  const { waveform, baseKn, amplitudeKn, periodSeconds } = parameters;
  const periodCount = elapsedSeconds / periodSeconds;
  switch (waveform) {
    case 'sine':
      return baseKn + amplitudeKn * Math.sin(2 * Math.PI * periodCount);
    case 'rampAndHold':
      return baseKn + amplitudeKn * Math.min(1, periodCount);
    case 'drop':
      return computeDropKn(parameters, periodCount % 1);
  }
}

/** A hanging load, a free fall, then a shock that decays. A slack line carries no force. */
function computeDropKn(
  { baseKn, amplitudeKn, periodSeconds }: SimulationParameters,
  phase: number,
): number {
  if (phase < CATCH_PHASE) {
    return phase < RELEASE_PHASE ? baseKn : 0;
  }
  const secondsSinceCatch = (phase - CATCH_PHASE) * periodSeconds;
  const bounce =
    Math.exp(-secondsSinceCatch / BOUNCE_DECAY_SECONDS) *
    Math.cos(2 * Math.PI * BOUNCE_FREQUENCY_HZ * secondsSinceCatch);
  return Math.max(0, baseKn + amplitudeKn * bounce);
}
