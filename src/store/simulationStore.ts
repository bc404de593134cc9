import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SimulationParameters } from '../types/simulation';

/** By simulator id. */
export type SimulationStoreState = Readonly<
  Record<string, SimulationParameters>
>;

export function createSimulationStore(
  parameters: SimulationStoreState,
): StoreApi<SimulationStoreState> {
  return createStore<SimulationStoreState>(() => parameters);
}
