import { Emitter } from '../../src/core/events/Emitter';
import type {
  WatchAvailability,
  WatchChannel,
} from '../../src/services/WatchChannel';
import type { Unsubscribe } from '../../src/types/Unsubscribe';

/** The phone's end of the channel. Messages arrive in a microtask, or never while the watch is out of range. */
export class FakeWatchChannel implements WatchChannel {
  availability: WatchAvailability = 'installed';
  isInRange = true;

  private readonly toPhone = new Emitter<string>();
  private readonly toWatch = new Emitter<string>();

  readonly watchEnd: WatchChannel = {
    getAvailability: () => this.getAvailability(),
    sendMessage: text => this.deliverMessage(this.toPhone, text),
    onMessage: listener => this.toWatch.subscribe(listener),
  };

  async getAvailability(): Promise<WatchAvailability> {
    return this.availability;
  }

  sendMessage(text: string): void {
    this.deliverMessage(this.toWatch, text);
  }

  onMessage(listener: (text: string) => void): Unsubscribe {
    return this.toPhone.subscribe(listener);
  }

  private deliverMessage(destination: Emitter<string>, text: string): void {
    if (this.isInRange && this.availability === 'installed') {
      void Promise.resolve().then(() => destination.emit(text));
    }
  }
}
