import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { ForceChart } from '../../components/chart/ForceChart';
import type { ChartView } from '../../core/chart/ChartView';
import { CHART_COLUMN_COUNT } from '../../core/chart/logSeries';
import { formatTimeRange } from '../../core/format/dates';
import { useContentSize } from '../../hooks/useContentSize';
import { SPACING } from '../../theme/metrics';
import type { TaskOptions } from '../../types/analysis';
import type { ChartMark } from '../../types/chart';
import { ChartReadout } from './ChartReadout';
import { ChartToolbar } from './ChartToolbar';
import { CursorOverlay } from './CursorOverlay';
import { OverviewStrip } from './OverviewStrip';
import { TaskErrorNotice } from './TaskErrorNotice';
import { useChartGesture } from './useChartGesture';
import { useCursorReading } from './useCursorReading';
import type { LogAnalysis } from './useLogAnalysis';
import { useLogGeometry } from './useLogGeometry';
import { useLogTask } from './useLogTask';

interface ChartCardProps {
  analysis: LogAnalysis;
  view: ChartView;
  marks: readonly ChartMark[];
  /** The selected device. */
  deviceIndex: number;
}

/** The gutter, the card's padding and its border. */
const HORIZONTAL_INSET = SPACING.gutter + SPACING.rowGap + 1;
const MIN_CHART_HEIGHT = 180;
const CHART_HEIGHT_RATIO = 0.27;

export function ChartCard({
  analysis,
  view,
  marks,
  deviceIndex,
}: ChartCardProps): ReactElement {
  const { t } = useTranslation();
  const { log } = analysis;
  const { devices } = log.session;
  const deviceId = devices[deviceIndex].id;
  const { viewport, cursor } = useStore(view.store);
  const contentSize = useContentSize();
  const width = contentSize.width - 2 * HORIZONTAL_INSET;
  const height = Math.max(
    MIN_CHART_HEIGHT,
    Math.round(contentSize.height * CHART_HEIGHT_RATIO),
  );

  const overview = useLogTask(
    useCallback(
      (options: TaskOptions) =>
        log.readChart(log.range, CHART_COLUMN_COUNT, options),
      [log],
    ),
  );
  const detail = useLogTask(
    useCallback(
      async (options: TaskOptions) =>
        viewport && log.readChart(viewport, CHART_COLUMN_COUNT, options),
      [log, viewport],
    ),
  );
  const geometry = useLogGeometry({
    analysis,
    // During a gesture, the last data is drawn at the new scale until the next arrives.
    data: (viewport && detail.value) ?? overview.value,
    viewport,
    marks,
    width,
    height,
  });
  const gesture = useChartGesture(view, geometry.plot);
  const reading = useCursorReading(log, cursor, deviceId);

  return (
    <Card>
      <ChartReadout analysis={analysis} reading={reading} />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={t('logDetail.chart.label', {
            range: formatTimeRange(analysis.range),
          })}
          style={{ height }}
        >
          <ForceChart geometry={geometry} />
          {reading && (
            <CursorOverlay
              geometry={geometry}
              devices={devices}
              reading={reading}
            />
          )}
        </View>
      </GestureDetector>
      <OverviewStrip
        view={view}
        viewport={viewport ?? log.range}
        data={overview.value}
        deviceIndex={deviceIndex}
        chartWidth={width}
      />
      <ChartToolbar
        log={log}
        view={view}
        deviceId={deviceId}
        cursorMs={reading?.t}
      />
      <TaskErrorNotice task={overview.errorCode ? overview : detail} />
    </Card>
  );
}
