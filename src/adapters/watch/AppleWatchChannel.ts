import {
  getIsPaired,
  getIsWatchAppInstalled,
  sendMessage,
  watchEvents,
} from 'react-native-watch-connectivity';
import type {
  WatchAvailability,
  WatchChannel,
} from '../../services/WatchChannel';
import type { Unsubscribe } from '../../types/Unsubscribe';

/** Messages are `{json: text}` in both directions, because WCSession cannot carry null. */
export class AppleWatchChannel implements WatchChannel {
  async getAvailability(): Promise<WatchAvailability> {
    if (!(await getIsPaired())) {
      return 'notPaired';
    }
    return (await getIsWatchAppInstalled()) ? 'installed' : 'appNotInstalled';
  }

  /** The library always requests a reply, so the watch app must answer with an empty one. */
  sendMessage(text: string): void {
    // Delivery is best effort; the protocol detects a silent peer.
    sendMessage({ json: text }, undefined, () => {});
  }

  onMessage(listener: (text: string) => void): Unsubscribe {
    return watchEvents.addListener('message', ({ json }) => {
      if (typeof json === 'string') {
        listener(json);
      }
    });
  }
}
