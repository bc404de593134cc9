import type { ScreenWakeLock } from '../../src/services/ScreenWakeLock';

export class FakeScreenWakeLock implements ScreenWakeLock {
  isKeptAwake = false;

  setKeepAwake(shouldKeepAwake: boolean): void {
    this.isKeptAwake = shouldKeepAwake;
  }
}
