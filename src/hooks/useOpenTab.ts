import type { TabParamList } from '../types/navigation';
import { useAppNavigation } from './useAppNavigation';

/** Returns a function that closes the stack screens and selects a tab. */
export function useOpenTab(): (screen: keyof TabParamList) => void {
  const navigation = useAppNavigation();
  return screen => navigation.navigate('Tabs', { screen }, { pop: true });
}
