import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { computeChartGeometry } from '../../core/chart/chartGeometry';
import { layOutTrace, type LiveTrace } from '../../core/chart/liveTrace';
import { useSetting } from '../../hooks/useSetting';
import type { ChartThreshold, ForceRange } from '../../types/chart';
import { ForceChart } from './ForceChart';
import { useLayoutSize } from './useLayoutSize';

const EMPTY_TRACE: LiveTrace = { trace: [], ageMs: null };

interface LiveChartProps {
  value: LiveTrace | undefined;
  color: string;
  /** In net force, as the trace is. */
  thresholds?: readonly ChartThreshold[];
  targetBand?: ForceRange;
  /** Without it, the chart fills its parent. */
  height?: number;
}

/** The last 30 s of a device. */
export function LiveChart({
  value = EMPTY_TRACE,
  color,
  thresholds,
  targetBand,
  height,
}: LiveChartProps): ReactElement {
  const { t } = useTranslation();
  const unit = useSetting('unit');
  const layout = useLayoutSize();
  const { segments, timeRange, gaps } = layOutTrace(value);
  return (
    <View
      accessible
      role="img"
      aria-label={t('chart.liveChart')}
      onLayout={layout.onLayout}
      style={height === undefined ? styles.fill : { height }}
    >
      {layout.width > 0 && (
        <ForceChart
          geometry={computeChartGeometry({
            width: layout.width,
            height: layout.height,
            unit,
            timeRange,
            timeAxis: 'recent',
            series: [{ segments, color }],
            thresholds,
            targetBand,
            gaps,
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, minHeight: 150 },
});
