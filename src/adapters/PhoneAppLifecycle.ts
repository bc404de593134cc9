import { AppState } from 'react-native';
import type { AppLifecycle } from '../services/AppLifecycle';
import type { Unsubscribe } from '../types/Unsubscribe';

/** The iOS `inactive` state, as under a system prompt, counts as foreground: the app still runs and plays sound. */
export class PhoneAppLifecycle implements AppLifecycle {
  isForeground(): boolean {
    return AppState.currentState !== 'background';
  }

  onChange(listener: (isForeground: boolean) => void): Unsubscribe {
    let wasForeground = this.isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (this.isForeground() !== wasForeground) {
        wasForeground = !wasForeground;
        listener(wasForeground);
      }
    });
    return () => subscription.remove();
  }
}
