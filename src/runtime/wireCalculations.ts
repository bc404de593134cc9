import type { Foundation } from './createFoundation';
import type { BillingFeature } from './wireBilling';
import type { DevicesFeature } from './wireDevices';

export type CalculationsFeature = object;

export function wireCalculations(
  runtime: Foundation & BillingFeature & DevicesFeature,
): CalculationsFeature {
  void runtime;
  return {};
}
