import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ForceChart } from '../../components/chart/ForceChart';
import { useLayoutSize } from '../../components/chart/useLayoutSize';
import { computeChartGeometry } from '../../core/chart/chartGeometry';
import {
  CHART_COLUMN_COUNT,
  getLogGaps,
  getLogSegments,
} from '../../core/chart/logSeries';
import { getTargetBand } from '../../core/proofTests/criteria';
import { getMaximumLines } from '../../core/proofTests/proofTexts';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import { getSlotColorRole } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import type { TaskOptions } from '../../types/analysis';
import type { ProofTest } from '../../types/proofTest';
import { TaskErrorNotice } from '../logDetail/TaskErrorNotice';
import { useLogTask } from '../logDetail/useLogTask';

/** The whole log of a finished test, with its target band and maximum. */
export function TestChart({ test }: { test: ProofTest }): ReactElement {
  const { t } = useTranslation();
  const { analysis } = useRuntime();
  const { colors } = useTheme();
  const unit = useSetting('unit');
  const { width, height, onLayout } = useLayoutSize();
  const readChart = useCallback(
    async (options: TaskOptions) => {
      const log = await analysis.openLog(test.id, options);
      const data = await log.readChart(log.range, CHART_COLUMN_COUNT, options);
      return { timeRange: log.range, data };
    },
    [analysis, test.id],
  );
  const task = useLogTask(readChart, { key: test.id });
  if (task.errorCode) {
    return <TaskErrorNotice task={task} />;
  }
  const { timeRange, data } = task.value ?? {};
  return (
    <View
      accessible
      role="img"
      aria-label={t('proofTests.result.chart')}
      onLayout={onLayout}
      style={styles.chart}
    >
      {timeRange && data && width > 0 && (
        <ForceChart
          geometry={computeChartGeometry({
            width,
            height,
            unit,
            timeRange,
            timeAxis: 'elapsed',
            series: data.series.map(series => ({
              segments: getLogSegments(series, data.columnMs, timeRange),
              color: colors[getSlotColorRole(test.device.slot)],
            })),
            thresholds: getMaximumLines(test, unit),
            targetBand: getTargetBand(test.criteria),
            gaps: getLogGaps(data),
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: 200 },
});
