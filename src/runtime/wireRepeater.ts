import { Repeater } from '../core/repeater/Repeater';
import type { Foundation } from './createFoundation';
import type { BillingFeature } from './wireBilling';
import type { DevicesFeature } from './wireDevices';
import type { CalculationsFeature } from './wireCalculations';
import type { AlarmsFeature } from './wireAlarms';

export interface RepeaterFeature {
  repeater: Repeater;
}

export function wireRepeater(
  runtime: Foundation &
    BillingFeature &
    DevicesFeature &
    CalculationsFeature &
    AlarmsFeature,
): RepeaterFeature {
  void runtime;
  return { repeater: new Repeater() };
}
