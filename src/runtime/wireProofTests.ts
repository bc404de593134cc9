import { CellRegistry } from '../core/cells/CellRegistry';
import { ProofTestLibrary } from '../core/proofTests/ProofTestLibrary';
import { ProofTestRunner } from '../core/proofTests/ProofTestRunner';
import { ReportExporter } from '../core/report/ReportExporter';
import type { Foundation } from './createFoundation';
import type { AlarmsFeature } from './wireAlarms';
import type { AnalysisFeature } from './wireAnalysis';
import type { DevicesFeature } from './wireDevices';
import type { LogsFeature } from './wireLogs';

export interface ProofTestsFeature {
  cells: CellRegistry;
  proofTests: ProofTestLibrary;
  proofTestRunner: ProofTestRunner;
  reportExporter: ReportExporter;
}

export function wireProofTests(
  runtime: Foundation &
    DevicesFeature &
    AlarmsFeature &
    LogsFeature &
    AnalysisFeature,
): ProofTestsFeature {
  const { records, services } = runtime;
  const cells = new CellRegistry(records);
  const proofTests = new ProofTestLibrary(records, services.fileSystem);
  const dependencies = { ...runtime, cells, proofTests };
  return {
    cells,
    proofTests,
    proofTestRunner: new ProofTestRunner({
      ...dependencies,
      channels: runtime.alertChannels,
    }),
    reportExporter: new ReportExporter({
      ...dependencies,
      fontLoader: services.fontLoader,
    }),
  };
}
