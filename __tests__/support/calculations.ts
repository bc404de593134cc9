import type { TestRuntime } from './createTestRuntime';

/** Saves Total, the sum of slots 1 and 2, and returns its id. Needs Pro. */
export function saveSum({ runtime }: TestRuntime, changes = {}): string {
  return runtime.calculations.saveCalculation({
    name: 'Total',
    op: 'sum',
    deviceSlots: [1, 2],
    anglesDeg: [0, 0],
    unit: 'kN',
    isPinned: true,
    ...changes,
  }).id;
}
