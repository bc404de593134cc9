import { LogAnalysis } from '../core/analysis/LogAnalysis';
import { CsvExporter } from '../core/exports/CsvExporter';
import { FileExporter } from '../core/exports/FileExporter';
import type { Foundation } from './createFoundation';
import type { LogsFeature } from './wireLogs';

export interface AnalysisFeature {
  analysis: LogAnalysis;
  csvExporter: CsvExporter;
  exporter: FileExporter;
}

export function wireAnalysis(
  runtime: Foundation & LogsFeature,
): AnalysisFeature {
  const { services, recorder, fileReader } = runtime;
  const analysis = new LogAnalysis(runtime);
  const exporter = new FileExporter({
    ...services,
    isRecording: () => recorder.store.getState().sessionIds.length > 0,
  });
  const csvExporter = new CsvExporter({ analysis, exporter, fileReader });
  return { analysis, csvExporter, exporter };
}
