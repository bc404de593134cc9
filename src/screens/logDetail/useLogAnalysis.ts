import { useCallback, useState } from 'react';
import { getDefaultThresholds } from '../../core/chart/logThresholds';
import type {
  DeviceStatistics,
  DeviceThreshold,
  OpenLog,
  TaskOptions,
  ThresholdTime,
  TimeRange,
} from '../../types/analysis';
import { useLogTask, type LogTaskState } from './useLogTask';

export interface LogAnalysis {
  log: OpenLog;
  /** The selected range, or the whole log. */
  range: TimeRange;
  isWholeLog: boolean;
  statistics: LogTaskState<DeviceStatistics[]>;
  /** At most one for each device. */
  thresholds: readonly DeviceThreshold[];
  thresholdTimes: LogTaskState<ThresholdTime[]>;
  setThreshold(threshold: DeviceThreshold): void;
}

/** The statistics of every device. The threshold times, which can be slow, follow the others. */
export function useLogAnalysis(
  log: OpenLog,
  selectedRange: TimeRange | null,
): LogAnalysis {
  const [thresholds, setThresholds] = useState(() =>
    getDefaultThresholds(log.session.devices),
  );
  const range = selectedRange ?? log.range;
  const statistics = useLogTask(
    useCallback(
      (options: TaskOptions) => log.readStatistics(range, options),
      [log, range],
    ),
    { key: JSON.stringify(selectedRange) },
  );
  const shouldMeasure = statistics.isCurrent && thresholds.length > 0;
  const thresholdTimes = useLogTask(
    useCallback(
      async (options: TaskOptions) =>
        shouldMeasure ? log.measureThresholds(range, thresholds, options) : [],
      [log, range, thresholds, shouldMeasure],
    ),
    { key: JSON.stringify([selectedRange, thresholds, shouldMeasure]) },
  );
  return {
    log,
    range,
    isWholeLog: selectedRange === null,
    statistics,
    thresholds,
    thresholdTimes,
    setThreshold: threshold =>
      setThresholds([
        ...thresholds.filter(({ deviceId }) => deviceId !== threshold.deviceId),
        threshold,
      ]),
  };
}
