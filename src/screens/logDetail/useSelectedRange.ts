import { useEffect, useState } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import type { ChartViewStore } from '../../store/chartViewStore';
import type { TimeRange } from '../../types/analysis';

const DEBOUNCE_MS = 150;

/** The chart's viewport, debounced by DEBOUNCE_MS, or null for the whole log. */
export function useSelectedRange(store: ChartViewStore): TimeRange | null {
  const { scheduler } = useRuntime();
  const [range, setRange] = useState(store.getState().viewport);
  useEffect(() => {
    let cancelUpdate = (): void => {};
    const unsubscribe = store.subscribe(({ viewport }, previous) => {
      if (viewport !== previous.viewport) {
        cancelUpdate();
        cancelUpdate = scheduler.runAfter(DEBOUNCE_MS, () =>
          setRange(viewport),
        );
      }
    });
    return () => {
      unsubscribe();
      cancelUpdate();
    };
  }, [store, scheduler]);
  return range;
}
