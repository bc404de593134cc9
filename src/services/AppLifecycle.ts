import type { Unsubscribe } from '../types/Unsubscribe';

export interface AppLifecycle {
  isForeground(): boolean;
  onChange(listener: (isForeground: boolean) => void): Unsubscribe;
}
