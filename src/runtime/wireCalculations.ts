import { CalculationManager } from '../core/calculations/CalculationManager';
import type { Foundation } from './createFoundation';
import type { BillingFeature } from './wireBilling';
import type { DevicesFeature } from './wireDevices';

export interface CalculationsFeature {
  calculations: CalculationManager;
}

export function wireCalculations(
  runtime: Foundation & BillingFeature & DevicesFeature,
): CalculationsFeature {
  return { calculations: new CalculationManager(runtime) };
}
