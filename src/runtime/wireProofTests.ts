import type { Foundation } from './createFoundation';
import type { DevicesFeature } from './wireDevices';
import type { AlarmsFeature } from './wireAlarms';
import type { LogsFeature } from './wireLogs';
import type { AnalysisFeature } from './wireAnalysis';

export type ProofTestsFeature = object;

export function wireProofTests(
  runtime: Foundation &
    DevicesFeature &
    AlarmsFeature &
    LogsFeature &
    AnalysisFeature,
): ProofTestsFeature {
  void runtime;
  return {};
}
