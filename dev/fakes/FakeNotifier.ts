import type { Notifier } from '../../src/services/Notifier';
import type { Clock } from '../../src/services/Clock';

export class FakeNotifier implements Notifier {
  constructor(readonly clock: Clock) {}
  async getPermission(): Promise<'granted'> {
    return 'granted';
  }
  async requestPermission(): Promise<'granted'> {
    return 'granted';
  }
  async notify(): Promise<'posted'> {
    return 'posted';
  }
  async schedule(): Promise<void> {}
  async cancel(): Promise<void> {}
}
