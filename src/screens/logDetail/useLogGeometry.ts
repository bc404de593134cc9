import { useMemo } from 'react';
import {
  computeChartGeometry,
  type ChartGeometry,
} from '../../core/chart/chartGeometry';
import { getLogGaps, getLogSegments } from '../../core/chart/logSeries';
import { getThresholdLines } from '../../core/chart/logThresholds';
import { useSetting } from '../../hooks/useSetting';
import { getSlotColorRole } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import type { ChartData, TimeRange } from '../../types/analysis';
import type { ChartMark } from '../../types/chart';
import type { LogAnalysis } from './useLogAnalysis';

interface LogGeometryInput {
  analysis: LogAnalysis;
  /** Undefined until it has been read. */
  data: ChartData | undefined;
  /** Null for the whole log. */
  viewport: TimeRange | null;
  marks: readonly ChartMark[];
  width: number;
  height: number;
}

/** Lays out a log's chart, for the screen and the PNG. A zoomed chart fits its force axis to the lines. */
export function useLogGeometry({
  analysis: { log, thresholds },
  data,
  viewport,
  marks,
  width,
  height,
}: LogGeometryInput): ChartGeometry<{ color: string }> {
  const { colors } = useTheme();
  const unit = useSetting('unit');
  return useMemo(() => {
    const { devices } = log.session;
    const timeRange = viewport ?? log.range;
    return computeChartGeometry({
      width,
      height,
      unit,
      timeRange,
      timeAxis: 'clock',
      series:
        data?.series.map((series, index) => ({
          segments: getLogSegments(series, data.columnMs, timeRange),
          color: colors[getSlotColorRole(devices[index].slot)],
        })) ?? [],
      thresholds: getThresholdLines(devices, thresholds, unit),
      gaps: data && getLogGaps(data),
      marks,
      shouldFitLines: viewport !== null,
    });
  }, [log, thresholds, data, viewport, marks, width, height, unit, colors]);
}
