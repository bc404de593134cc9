import type { SoundName } from '../../../src/services/SoundPlayer';
import { FakeSoundPlayer } from '../../fakes/FakeSoundPlayer';

export class BrowserSoundPlayer extends FakeSoundPlayer {
  private readonly playing = new Set<HTMLAudioElement>();

  override play(sound: SoundName): void {
    super.play(sound);
    const audio = new Audio(`/sounds/${sound}.wav`);
    const forgetAudio = (): void => void this.playing.delete(audio);
    this.playing.add(audio);
    audio.addEventListener('ended', forgetAudio);
    // A browser refuses to play before the first click on the page.
    audio.play().catch(forgetAudio);
  }

  override stopAll(): void {
    super.stopAll();
    this.playing.forEach(audio => audio.pause());
    this.playing.clear();
  }
}
