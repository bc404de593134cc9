import type { Foundation } from './createFoundation';
import type { BillingFeature } from './wireBilling';
import type { DevicesFeature } from './wireDevices';
import type { CalculationsFeature } from './wireCalculations';
import type { AlarmsFeature } from './wireAlarms';

export type RepeaterFeature = object;

export function wireRepeater(
  runtime: Foundation &
    BillingFeature &
    DevicesFeature &
    CalculationsFeature &
    AlarmsFeature,
): RepeaterFeature {
  void runtime;
  return {};
}
