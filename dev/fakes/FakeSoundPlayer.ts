import type { SoundPlayer } from '../../src/services/SoundPlayer';

export class FakeSoundPlayer implements SoundPlayer {
  play(): void {}
  stopAll(): void {}
}
