import { useStore } from 'zustand';
import type { Calculation, CalculationValue } from '../types/calculation';
import { useLiveStore } from './useLiveValue';
import { useRuntime } from './useRuntime';

/** Does not update with live values. */
export function useCalculations(): readonly Calculation[] {
  return useStore(useRuntime().calculations.store, state => state.calculations);
}

export function useCalculationValue(id: string): CalculationValue | undefined {
  return useLiveStore(
    useRuntime().calculations.store,
    state => state.values[id],
  );
}
