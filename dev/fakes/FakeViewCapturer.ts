import type { ViewCapturer } from '../../src/services/ViewCapturer';
import type { FakeFileSystem } from './FakeFileSystem';

export class FakeViewCapturer implements ViewCapturer {
  constructor(readonly fileSystem: FakeFileSystem) {}
  async capturePng(): Promise<void> {}
}
