import type { SoundName, SoundPlayer } from '../../src/services/SoundPlayer';

export class FakeSoundPlayer implements SoundPlayer {
  /** Oldest first. */
  readonly playedSounds: SoundName[] = [];
  stopCount = 0;

  play(sound: SoundName): void {
    this.playedSounds.push(sound);
  }

  stopAll(): void {
    this.stopCount++;
  }
}
