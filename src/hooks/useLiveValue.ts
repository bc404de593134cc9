import { useStore, type StoreApi } from 'zustand';
import type { LiveValue } from '../types/device';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useRuntime } from './useRuntime';

/**
 * Reads a store that is published ten times a second. While the screen is
 * hidden it returns undefined, so the component does not render, and no old
 * number shows in the app switcher or during a swipe back.
 */
export function useLiveStore<State, Selection>(
  store: StoreApi<State>,
  selector: (state: State) => Selection,
): Selection | undefined {
  const isVisible = useIsScreenVisible();
  return useStore(store, state => (isVisible ? selector(state) : undefined));
}

/** Undefined before the device's first publication, and while the screen is hidden. */
export function useLiveValue(deviceId: string): LiveValue | undefined {
  return useLiveStore(
    useRuntime().devices.liveStore,
    state => state.values[deviceId],
  );
}
