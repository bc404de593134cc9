import { FakeViewCapturer } from '../../fakes/FakeViewCapturer';

export class BrowserViewCapturer extends FakeViewCapturer {}
