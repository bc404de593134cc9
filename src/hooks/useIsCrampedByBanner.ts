import { useStore } from 'zustand';
import { useIsShortScreen } from './useContentSize';
import { useRuntime } from './useRuntime';

/** True while an alarm banner shows on a short screen, where fixed controls would then hide the live values. */
export function useIsCrampedByBanner(): boolean {
  const hasBanner = useStore(
    useRuntime().alerts.store,
    state => state.alerts.length > 0,
  );
  return useIsShortScreen() && hasBanner;
}
