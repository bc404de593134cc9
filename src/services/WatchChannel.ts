import type { Unsubscribe } from '../types/Unsubscribe';

export type WatchAvailability = 'notPaired' | 'appNotInstalled' | 'installed';

/** Carries JSON text between the phone and the watch. Both sides use this interface. */
export interface WatchChannel {
  /** The state of the watch, as the phone sees it. Never rejects. */
  getAvailability(): Promise<WatchAvailability>;
  /** Best effort: delivery is not confirmed, and nothing is queued for an unreachable peer. */
  sendMessage(text: string): void;
  onMessage(listener: (text: string) => void): Unsubscribe;
}
