import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useStore } from 'zustand';
import { includesEntitlement } from '../core/billing/EntitlementManager';
import type { EntitlementKey } from '../types/entitlement';
import type { StackParamList } from '../types/navigation';
import { useRuntime } from './useRuntime';

export interface EntitlementGate {
  isUnlocked: boolean;
  /** Opens Upgrade with the option in view. A purchase of it returns to the current screen. */
  openUpgrade(): void;
  /** Runs `action` when unlocked, and otherwise opens Upgrade. */
  runIfUnlocked(action: () => void): void;
}

/** The one gate in front of every paid feature. */
export function useEntitlement(key: EntitlementKey): EntitlementGate {
  const navigation = useNavigation<NavigationProp<StackParamList>>();
  const isUnlocked = useStore(useRuntime().entitlements.store, state =>
    includesEntitlement(state.entitlements, key),
  );
  const openUpgrade = (): void =>
    navigation.navigate('Upgrade', { entitlementKey: key });
  return {
    isUnlocked,
    openUpgrade,
    runIfUnlocked: action => (isUnlocked ? action() : openUpgrade()),
  };
}
