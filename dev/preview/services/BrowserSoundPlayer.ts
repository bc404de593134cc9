import { FakeSoundPlayer } from '../../fakes/FakeSoundPlayer';

export class BrowserSoundPlayer extends FakeSoundPlayer {}
