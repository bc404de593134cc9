import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useRuntime } from './useRuntime';

/** True while the app is in the foreground and the enclosing screen, if there is one, is focused. */
export function useIsScreenVisible(): boolean {
  const { appLifecycle } = useRuntime().services;
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribes = [
        appLifecycle.onChange(onChange),
        navigation?.addListener('focus', onChange),
        navigation?.addListener('blur', onChange),
      ];
      return () => unsubscribes.forEach(unsubscribe => unsubscribe?.());
    },
    [appLifecycle, navigation],
  );
  return useSyncExternalStore(
    subscribe,
    () => appLifecycle.isForeground() && (navigation?.isFocused() ?? true),
  );
}
