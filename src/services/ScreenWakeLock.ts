/** Has no reference count, so it needs a single owner. */
export interface ScreenWakeLock {
  setKeepAwake(shouldKeepAwake: boolean): void;
}
