import type { Foundation } from './createFoundation';
import type { BillingFeature } from './wireBilling';
import type { DevicesFeature } from './wireDevices';
import type { CalculationsFeature } from './wireCalculations';

export type AlarmsFeature = object;

export function wireAlarms(
  runtime: Foundation & BillingFeature & DevicesFeature & CalculationsFeature,
): AlarmsFeature {
  void runtime;
  return {};
}
