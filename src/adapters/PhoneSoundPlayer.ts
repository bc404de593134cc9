import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import type { SoundName, SoundPlayer } from '../services/SoundPlayer';

/** Uses one player per playback, because iOS can replay an idle player when the audio route changes. */
export class PhoneSoundPlayer implements SoundPlayer {
  private readonly players = new Set<Sound>();

  play(sound: SoundName): void {
    selectAlarmCategory();
    const player: Sound = new Sound(`${sound}.wav`, Sound.MAIN_BUNDLE, () => {
      if (this.players.has(player)) {
        // After a failed load, `play` calls back at once.
        player.play(() => this.releasePlayer(player));
      } else {
        // `stopAll` ran during the load, when `release` has no effect.
        player.release();
      }
    });
    this.players.add(player);
  }

  stopAll(): void {
    for (const player of this.players) {
      player.stop();
      this.releasePlayer(player);
    }
  }

  private releasePlayer(player: Sound): void {
    this.players.delete(player);
    player.release();
  }
}

/** Both categories play in silent mode. Android applies the category when a player is created. */
function selectAlarmCategory(): void {
  if (Platform.OS === 'android') {
    Sound.setCategory('Alarm', true);
  } else {
    // With `mixWithOthers`, the library adds an option that is invalid for Playback.
    Sound.setCategory('Playback', false);
  }
}
