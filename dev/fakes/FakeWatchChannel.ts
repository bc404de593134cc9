import type { WatchChannel } from '../../src/services/WatchChannel';

export class FakeWatchChannel implements WatchChannel {
  async getAvailability(): Promise<'notPaired'> {
    return 'notPaired';
  }
  sendMessage(): void {}
  onMessage(): () => void {
    return () => {};
  }
}
