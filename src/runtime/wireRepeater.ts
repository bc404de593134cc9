import { RepeaterReceiver } from '../core/repeater/receiver/RepeaterReceiver';
import { Repeater } from '../core/repeater/Repeater';
import { RepeaterSender } from '../core/repeater/sender/RepeaterSender';
import type { Foundation } from './createFoundation';
import type { AlarmsFeature } from './wireAlarms';
import type { BillingFeature } from './wireBilling';
import type { CalculationsFeature } from './wireCalculations';
import type { DevicesFeature } from './wireDevices';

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
  const sender = new RepeaterSender(runtime);
  const receiver = new RepeaterReceiver(runtime);
  return { repeater: new Repeater({ ...runtime, sender, receiver }) };
}
