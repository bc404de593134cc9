import { Emitter } from '../../src/core/events/Emitter';
import type { SoundName, SoundPlayer } from '../../src/services/SoundPlayer';

export class FakeSoundPlayer implements SoundPlayer {
  readonly changes = new Emitter();
  /** Oldest first. */
  readonly playedSounds: SoundName[] = [];
  stopCount = 0;

  play(sound: SoundName): void {
    this.playedSounds.push(sound);
    this.changes.emit();
  }

  stopAll(): void {
    this.stopCount++;
  }
}
