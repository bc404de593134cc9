import type { Foundation } from './createFoundation';
import type { BillingFeature } from './wireBilling';
import type { DevicesFeature } from './wireDevices';
import type { AlarmsFeature } from './wireAlarms';

export type LogsFeature = object;

export function wireLogs(
  runtime: Foundation & BillingFeature & DevicesFeature & AlarmsFeature,
): LogsFeature {
  void runtime;
  return {};
}
