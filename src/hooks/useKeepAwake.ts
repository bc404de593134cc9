import { useEffect } from 'react';
import type { ScreenWakeLock } from '../services/ScreenWakeLock';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useRuntime } from './useRuntime';

/** The wake lock has no reference count, and two screens can hold it during a transition. */
const holderCounts = new WeakMap<ScreenWakeLock, number>();

/** Keeps the display on while the enclosing screen is visible and `isEnabled` is true. */
export function useKeepAwake(isEnabled = true): void {
  const { screenWakeLock } = useRuntime().services;
  const shouldHold = useIsScreenVisible() && isEnabled;
  useEffect(() => {
    if (!shouldHold) {
      return;
    }
    changeHolderCount(screenWakeLock, 1);
    return () => changeHolderCount(screenWakeLock, -1);
  }, [screenWakeLock, shouldHold]);
}

function changeHolderCount(wakeLock: ScreenWakeLock, difference: number): void {
  const holderCount = (holderCounts.get(wakeLock) ?? 0) + difference;
  holderCounts.set(wakeLock, holderCount);
  wakeLock.setKeepAwake(holderCount > 0);
}
