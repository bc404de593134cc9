import NativeMonitoring from '@tautline/monitoring';
import type { EventSubscription } from 'react-native';
import { TICK_INTERVAL_MS, type Clock } from '../services/Clock';
import type { Unsubscribe } from '../types/Unsubscribe';

export class NativeClock implements Clock {
  private readonly subscriptions = new Set<EventSubscription>();

  getMonotonicMs(): number {
    return NativeMonitoring.getMonotonicMs();
  }

  getWallTimeMs(): number {
    return Date.now();
  }

  onTick(listener: () => void): Unsubscribe {
    const subscription = NativeMonitoring.onTick(listener);
    this.subscriptions.add(subscription);
    if (this.subscriptions.size === 1) {
      NativeMonitoring.startTick(TICK_INTERVAL_MS);
    }
    return () => {
      if (!this.subscriptions.delete(subscription)) {
        return;
      }
      subscription.remove();
      if (this.subscriptions.size === 0) {
        NativeMonitoring.stopTick();
      }
    };
  }
}
