import type { ALARM_SOUNDS } from '../types/alarm';

/**
 * Each is bundled as `<name>.wav` on both platforms. `fault` announces a fault
 * alert; `chime` marks the start and end of a proof-load hold.
 */
export type SoundName = (typeof ALARM_SOUNDS)[number] | 'fault' | 'chime';

export interface SoundPlayer {
  /** Plays once on the alarm stream, over any sound that is playing. Never throws. */
  play(sound: SoundName): void;
  stopAll(): void;
}
