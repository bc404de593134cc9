/** Each is bundled as `<name>.wav` on both platforms. */
export const ALARM_SOUNDS = ['siren', 'horn', 'beep', 'bell'] as const;

export type AlarmSound = (typeof ALARM_SOUNDS)[number];

/** `fault` announces a fault alert; `chime` marks the start and end of a proof-load hold. */
export type SoundName = AlarmSound | 'fault' | 'chime';

export interface SoundPlayer {
  /** Plays once on the alarm stream, over any sound that is playing. Never throws. */
  play(sound: SoundName): void;
  stopAll(): void;
}
