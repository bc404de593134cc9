import { CellRegistry } from '../core/cells/CellRegistry';
import type { Foundation } from './createFoundation';
import type { DevicesFeature } from './wireDevices';
import type { AlarmsFeature } from './wireAlarms';
import type { LogsFeature } from './wireLogs';
import type { AnalysisFeature } from './wireAnalysis';

export interface ProofTestsFeature {
  cells: CellRegistry;
}

export function wireProofTests(
  runtime: Foundation &
    DevicesFeature &
    AlarmsFeature &
    LogsFeature &
    AnalysisFeature,
): ProofTestsFeature {
  return { cells: new CellRegistry(runtime.records) };
}
