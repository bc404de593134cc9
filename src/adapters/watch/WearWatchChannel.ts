import NativeWearMessaging from '@tautline/wear-messaging';
import type {
  WatchAvailability,
  WatchChannel,
} from '../../services/WatchChannel';
import type { Unsubscribe } from '../../types/Unsubscribe';

/** For the Android phone and the Wear OS app, so it imports nothing that only the phone links. */
export class WearWatchChannel implements WatchChannel {
  async getAvailability(): Promise<WatchAvailability> {
    try {
      if ((await NativeWearMessaging.countNodesWithApp()) > 0) {
        return 'installed';
      }
      return (await NativeWearMessaging.countConnectedNodes()) > 0
        ? 'appNotInstalled'
        : 'notPaired';
    } catch {
      // The Wearable API is unavailable on a phone that has never been paired with a watch.
      return 'notPaired';
    }
  }

  sendMessage(text: string): void {
    // Delivery is best effort; the protocol detects a silent peer.
    NativeWearMessaging.sendMessage(text).catch(() => {});
  }

  onMessage(listener: (text: string) => void): Unsubscribe {
    const subscription = NativeWearMessaging.onMessage(listener);
    NativeWearMessaging.startListening();
    return () => subscription.remove();
  }
}
