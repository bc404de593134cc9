import type { BackgroundExecution } from '../../src/services/BackgroundExecution';

export class FakeBackgroundExecution implements BackgroundExecution {
  async startService(): Promise<void> {}
  async stopService(): Promise<void> {}
  beginBackgroundTask(): void {}
  endBackgroundTask(): void {}
}
