import type { Foundation } from './createFoundation';
import type { BillingFeature } from './wireBilling';
import type { DevicesFeature } from './wireDevices';
import type { AlarmsFeature } from './wireAlarms';
import type { LogsFeature } from './wireLogs';

export type WatchFeature = object;

export function wireWatch(
  runtime: Foundation &
    BillingFeature &
    DevicesFeature &
    AlarmsFeature &
    LogsFeature,
): WatchFeature {
  void runtime;
  return {};
}
