export const SAMPLE_RATE_HZ = 22_050;

/** -1 dBFS, which leaves headroom for the phone's resampler. */
const PEAK_AMPLITUDE = 0.89;
/** A ramp at each end of a tone prevents a click. */
const RAMP_SECONDS = 0.006;

export interface Overtone {
  frequencyRatio: number;
  amplitude: number;
}

export interface Tone {
  startSeconds: number;
  durationSeconds: number;
  getFrequencyHz(elapsedSeconds: number): number;
  overtones: Overtone[];
  /** Time constant of an exponential decay. Without it, the level is constant. */
  decaySeconds?: number;
}

export interface Sound {
  tones: Tone[];
  /** Gain into a tanh limiter. Higher values raise the loudness at the same peak. */
  limiterGain: number;
}

const toSampleCount = (seconds: number): number =>
  Math.round(seconds * SAMPLE_RATE_HZ);

function mixTone(samples: Float64Array, tone: Tone): void {
  const startIndex = toSampleCount(tone.startSeconds);
  let phase = 0;
  for (let index = 0; index < toSampleCount(tone.durationSeconds); index++) {
    const elapsedSeconds = index / SAMPLE_RATE_HZ;
    const edgeSeconds = Math.min(
      elapsedSeconds,
      tone.durationSeconds - elapsedSeconds,
    );
    const envelope =
      Math.min(1, edgeSeconds / RAMP_SECONDS) *
      Math.exp(-elapsedSeconds / (tone.decaySeconds ?? Infinity));
    for (const { frequencyRatio, amplitude } of tone.overtones) {
      samples[startIndex + index] +=
        envelope * amplitude * Math.sin(phase * frequencyRatio);
    }
    phase +=
      (2 * Math.PI * tone.getFrequencyHz(elapsedSeconds)) / SAMPLE_RATE_HZ;
  }
}

/** Returns mono samples with a peak of `PEAK_AMPLITUDE`. */
export function synthesizeSound({ tones, limiterGain }: Sound): Float64Array {
  const durationSeconds = Math.max(
    ...tones.map(tone => tone.startSeconds + tone.durationSeconds),
  );
  const samples = new Float64Array(toSampleCount(durationSeconds));
  tones.forEach(tone => mixTone(samples, tone));
  const limited = samples.map(sample => Math.tanh(sample * limiterGain));
  const peak = limited.reduce((max, value) => Math.max(max, Math.abs(value)));
  return limited.map(sample => (sample / peak) * PEAK_AMPLITUDE);
}
