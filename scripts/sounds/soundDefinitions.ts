import type { SoundName } from '../../src/services/SoundPlayer';
import type { Overtone, Sound } from './synthesis';

/** `amplitudes[n]` is the amplitude of harmonic n + 1. */
const createHarmonics = (amplitudes: number[]): Overtone[] =>
  amplitudes.map((amplitude, index) => ({
    frequencyRatio: index + 1,
    amplitude,
  }));

/** Inharmonic, as in struck metal. */
const BELL_OVERTONES: Overtone[] = [
  { frequencyRatio: 1, amplitude: 1 },
  { frequencyRatio: 1.51, amplitude: 0.6 },
  { frequencyRatio: 2.02, amplitude: 0.5 },
  { frequencyRatio: 2.76, amplitude: 0.4 },
];

/**
 * The alarms differ in both rhythm and timbre, so that they stay distinct in noise.
 * Most of their energy is from 0.5 to 4 kHz, where a phone's speaker is loudest.
 */
export const SOUND_DEFINITIONS: Record<SoundName, Sound> = {
  // Five continuous sweeps from 800 to 1,900 Hz and back.
  siren: {
    limiterGain: 1.6,
    tones: [
      {
        startSeconds: 0,
        durationSeconds: 2.5,
        getFrequencyHz: seconds => 1350 - 550 * Math.cos(4 * Math.PI * seconds),
        overtones: createHarmonics([1, 0.3, 0.25]),
      },
    ],
  },
  // Three long blasts of a dissonant interval.
  horn: {
    limiterGain: 1.2,
    tones: [0, 0.9, 1.8].flatMap(startSeconds =>
      [466, 659].map(frequencyHz => ({
        startSeconds,
        durationSeconds: 0.72,
        getFrequencyHz: () => frequencyHz,
        overtones: createHarmonics([0.7, 1, 0.8, 0.6, 0.4, 0.25]),
      })),
    ),
  },
  // Three bursts of four short, high pulses.
  beep: {
    limiterGain: 1.5,
    tones: [0, 0.9, 1.8].flatMap(burstSeconds =>
      [0, 0.17, 0.34, 0.51].map(offsetSeconds => ({
        startSeconds: burstSeconds + offsetSeconds,
        durationSeconds: 0.12,
        getFrequencyHz: () => 2800,
        overtones: createHarmonics([1, 0.2]),
      })),
    ),
  },
  // An electric bell: 12.5 strikes a second.
  bell: {
    limiterGain: 1.1,
    tones: Array.from({ length: 26 }, (_, strikeIndex) => ({
      startSeconds: strikeIndex * 0.08,
      durationSeconds: 0.5,
      getFrequencyHz: () => 1250,
      overtones: BELL_OVERTONES,
      decaySeconds: 0.07,
    })),
  },
  // Three descending notes, twice.
  fault: {
    limiterGain: 1.3,
    tones: [0, 1].flatMap(phraseSeconds =>
      [1175, 880, 622].map((frequencyHz, noteIndex) => ({
        startSeconds: phraseSeconds + noteIndex * 0.24,
        durationSeconds: 0.21,
        getFrequencyHz: () => frequencyHz,
        overtones: createHarmonics([1, 0.4, 0.3]),
      })),
    ),
  },
  // Two ascending notes that decay.
  chime: {
    limiterGain: 0.6,
    tones: [1047, 1568].map((frequencyHz, noteIndex) => ({
      startSeconds: noteIndex * 0.18,
      durationSeconds: 0.9,
      getFrequencyHz: () => frequencyHz,
      overtones: createHarmonics([1, 0.25]),
      decaySeconds: 0.22,
    })),
  },
};
