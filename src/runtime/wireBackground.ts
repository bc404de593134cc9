import type { Foundation } from './createFoundation';
import type { DevicesFeature } from './wireDevices';
import type { CalculationsFeature } from './wireCalculations';
import type { AlarmsFeature } from './wireAlarms';
import type { LogsFeature } from './wireLogs';
import type { RepeaterFeature } from './wireRepeater';

export type BackgroundFeature = object;

export function wireBackground(
  runtime: Foundation &
    DevicesFeature &
    CalculationsFeature &
    AlarmsFeature &
    LogsFeature &
    RepeaterFeature,
): BackgroundFeature {
  void runtime;
  return {};
}
