import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../components/IconButton';
import { PillButton } from '../../components/PillButton';
import type { ChartView } from '../../core/chart/ChartView';
import { getDurationMs } from '../../core/chart/viewport';
import { getErrorCode } from '../../core/logs/FileTaskError';
import { useRuntime } from '../../hooks/useRuntime';
import { SPACING } from '../../theme/metrics';
import type { OpenLog } from '../../types/analysis';

interface ChartToolbarProps {
  log: OpenLog;
  view: ChartView;
  /** The device whose peak the chart jumps to. */
  deviceId: string;
  /** The time at the cursor, which a zoom keeps in view. */
  cursorMs: number | undefined;
}

const ZOOM_STEP = 2;

/** What the gestures do, as buttons for gloves and screen readers. */
export const ChartToolbar = memo(function ChartToolbar({
  log,
  view,
  deviceId,
  cursorMs,
}: ChartToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { toasts } = useRuntime();
  const isZoomed = useStore(view.store, ({ viewport }) => viewport !== null);
  const canZoomIn = useStore(
    view.store,
    ({ viewport }) =>
      getDurationMs(viewport ?? log.range) > view.limits.minDurationMs,
  );

  const jumpToPeak = async (): Promise<void> => {
    try {
      const peak = await log.findPeak(log.range, [deviceId]);
      if (peak) {
        view.focusOn(peak.t);
      } else {
        toasts.emit({ tone: 'warning', title: t('logDetail.chart.noPeak') });
      }
    } catch (error) {
      const title = t(`logs.error.${getErrorCode(error)}`);
      toasts.emit({ tone: 'danger', title });
    }
  };

  return (
    <View style={styles.toolbar}>
      <IconButton
        icon="magnifying-glass-minus"
        accessibilityLabel={t('logDetail.chart.zoomOut')}
        isDisabled={!isZoomed}
        onPress={() => view.zoomBy(1 / ZOOM_STEP, cursorMs)}
      />
      <IconButton
        icon="magnifying-glass-plus"
        accessibilityLabel={t('logDetail.chart.zoomIn')}
        isDisabled={!canZoomIn}
        onPress={() => view.zoomBy(ZOOM_STEP, cursorMs)}
      />
      <PillButton
        label={t('logDetail.chart.peak')}
        accessibilityLabel={t('logDetail.chart.jumpToPeak')}
        icon="arrows-up-to-line"
        variant="secondary"
        size="small"
        onPress={() => void jumpToPeak()}
        style={styles.pill}
      />
      <PillButton
        label={t('logDetail.chart.reset')}
        accessibilityLabel={t('logDetail.chart.resetLabel')}
        icon="rotate-left"
        variant="secondary"
        size="small"
        isDisabled={!isZoomed && cursorMs === undefined}
        onPress={() => view.reset()}
        style={styles.pill}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.rowGap },
  pill: { flexGrow: 1, paddingHorizontal: 6 },
});
