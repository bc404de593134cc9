import type { Foundation } from './createFoundation';
import type { LogsFeature } from './wireLogs';

export type AnalysisFeature = object;

export function wireAnalysis(
  runtime: Foundation & LogsFeature,
): AnalysisFeature {
  void runtime;
  return {};
}
