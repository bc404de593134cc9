import type { Unsubscribe } from '../types/Unsubscribe';

export interface NetworkInfo {
  /** Reports the current WiFi address, then each change; null without WiFi, and on a phone that is the hotspot. */
  onIpAddressChange(listener: (ipAddress: string | null) => void): Unsubscribe;
}
