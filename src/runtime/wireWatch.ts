import { WatchBridge } from '../core/watch/WatchBridge';
import type { Foundation } from './createFoundation';
import type { AlarmsFeature } from './wireAlarms';
import type { BillingFeature } from './wireBilling';
import type { DevicesFeature } from './wireDevices';
import type { LogsFeature } from './wireLogs';
import type { ProofTestsFeature } from './wireProofTests';

export interface WatchFeature {
  watch: WatchBridge;
}

export function wireWatch(
  runtime: Foundation &
    BillingFeature &
    DevicesFeature &
    AlarmsFeature &
    LogsFeature &
    ProofTestsFeature,
): WatchFeature {
  return {
    watch: new WatchBridge({
      ...runtime,
      channel: runtime.services.watchChannel,
    }),
  };
}
