import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { AppLifecycle } from '../services/AppLifecycle';
import type { ScreenWakeLock } from '../services/ScreenWakeLock';

export class PhoneScreenWakeLock implements ScreenWakeLock {
  private shouldKeepAwake = false;

  constructor(appLifecycle: AppLifecycle) {
    // On Android the flag belongs to the activity, which can be recreated in the background.
    appLifecycle.onChange(isForeground => {
      if (isForeground) {
        this.setKeepAwake(this.shouldKeepAwake);
      }
    });
  }

  setKeepAwake(shouldKeepAwake: boolean): void {
    this.shouldKeepAwake = shouldKeepAwake;
    if (shouldKeepAwake) {
      activateKeepAwake();
    } else {
      deactivateKeepAwake();
    }
  }
}
