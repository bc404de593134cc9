import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SimBadge } from '../../components/Badge';
import { ForceChart } from '../../components/chart/ForceChart';
import { IconLabel } from '../../components/IconLabel';
import { SlotBadge } from '../../components/SlotBadge';
import { formatDateTime, formatTimeRange } from '../../core/format/dates';
import { isSimulatedSession } from '../../core/logs/sessions';
import { useSetting } from '../../hooks/useSetting';
import type { ChartData } from '../../types/analysis';
import type { ChartMark } from '../../types/chart';
import type { LogDevice, LogSession } from '../../types/log';
import { formatFigureValue, getDeviceFigures } from './deviceFigures';
import type { LogAnalysis } from './useLogAnalysis';
import { useLogGeometry } from './useLogGeometry';

interface PngSheetProps {
  session: LogSession;
  analysis: LogAnalysis;
  data: ChartData | undefined;
  marks: readonly ChartMark[];
  width: number;
}

const PADDING = 12;
const CHART_HEIGHT = 220;

/** What the PNG shows: the title, date, unit, chart, and each device's legend and statistics. */
export function PngSheet({
  session,
  analysis,
  data,
  marks,
  width,
}: PngSheetProps): ReactElement {
  const { t } = useTranslation();
  const unit = useSetting('unit');
  const geometry = useLogGeometry({
    analysis,
    data,
    viewport: analysis.isWholeLog ? null : analysis.range,
    marks,
    width: width - 2 * PADDING,
    height: CHART_HEIGHT,
  });
  return (
    <View style={styles.sheet}>
      <View>
        <AppText variant="subheader">{session.name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {`${formatDateTime(session.startedAt)} · ${t('logDetail.png.unit', { unit })}`}
        </AppText>
        {isSimulatedSession(session) && (
          <IconLabel
            icon="triangle-exclamation"
            label={t('logDetail.png.simulated')}
            color="warning"
          />
        )}
      </View>
      <View style={styles.chart}>
        <ForceChart geometry={geometry} />
      </View>
      <AppText variant="caption" color="textSecondary">
        {`${t(
          `logDetail.statistics.${analysis.isWholeLog ? 'wholeLog' : 'selectedRange'}`,
        )} · ${formatTimeRange(analysis.range)}`}
      </AppText>
      {analysis.log.session.devices.map(device => (
        <DeviceFigures key={device.id} analysis={analysis} device={device} />
      ))}
    </View>
  );
}

interface DeviceFiguresProps {
  analysis: LogAnalysis;
  device: LogDevice;
}

function DeviceFigures({ analysis, device }: DeviceFiguresProps): ReactElement {
  const unit = useSetting('unit');
  const { statistics, thresholdTimes } = getDeviceFigures(
    analysis,
    device.id,
    unit,
  );
  return (
    <View style={styles.device}>
      <View style={styles.legend}>
        <SlotBadge slot={device.slot} size={20} />
        <AppText variant="label" style={styles.name}>
          {device.name}
        </AppText>
        {device.transport === 'sim' && <SimBadge />}
      </View>
      {[statistics, Object.values(thresholdTimes ?? {})].map((row, index) => (
        <View key={index} style={styles.figures}>
          {row.map(figure => (
            <View key={figure.label} style={styles.figure}>
              <AppText variant="caption" color="textSecondary">
                {figure.label}
              </AppText>
              <AppText variant="captionStrong">
                {formatFigureValue(figure)}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { gap: 8, padding: PADDING },
  chart: { height: CHART_HEIGHT },
  device: { gap: 2 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  figures: { flexDirection: 'row' },
  figure: { flex: 1 },
});
