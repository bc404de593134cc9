import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TimeRange } from '../types/analysis';

export interface ChartCursor {
  t: number;
  /** The cursor snaps to the peak within this time of `t`. */
  snapMs: number;
}

/** What one log chart shows. It changes on every frame of a gesture. */
export interface ChartViewState {
  /** Null for the whole log, which grows while it records. */
  viewport: TimeRange | null;
  cursor: ChartCursor | null;
}

export type ChartViewStore = StoreApi<ChartViewState>;

export function createChartViewStore(): ChartViewStore {
  return createStore<ChartViewState>(() => ({ viewport: null, cursor: null }));
}
