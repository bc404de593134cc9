import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SimBadge } from '../../components/Badge';
import { ForceChart } from '../../components/chart/ForceChart';
import { IconLabel } from '../../components/IconLabel';
import { Measurement } from '../../components/Measurement';
import { SlotBadge } from '../../components/SlotBadge';
import { formatDateTime, formatTimeRange } from '../../core/format/dates';
import { isSimulatedSession } from '../../core/logs/sessions';
import { useSetting } from '../../hooks/useSetting';
import type { ChartData } from '../../types/analysis';
import type { ChartMark } from '../../types/chart';
import type { LogDevice, LogSession } from '../../types/log';
import { getDeviceFigures } from './deviceFigures';
import type { LogAnalysis } from './useLogAnalysis';
import { useLogGeometry } from './useLogGeometry';

interface PngSheetProps {
  session: LogSession;
  analysis: LogAnalysis;
  data: ChartData | undefined;
  marks: readonly ChartMark[];
}

/** In points. It is the same on every phone, and suits the page of a report. */
export const PNG_WIDTH = 640;
const PADDING = 20;
const CHART_HEIGHT = 300;

const MARK_KEYS = [
  { kind: 'alarm', icon: 'caret-down', color: 'danger' },
  { kind: 'note', icon: 'square', color: 'accent' },
] as const;

/** What the PNG shows: the title, date, unit, chart, and each device's legend and statistics. */
export function PngSheet({
  session,
  analysis,
  data,
  marks,
}: PngSheetProps): ReactElement {
  const { t } = useTranslation();
  const unit = useSetting('unit');
  const geometry = useLogGeometry({
    analysis,
    data,
    viewport: analysis.isWholeLog ? null : analysis.range,
    marks,
    width: PNG_WIDTH - 2 * PADDING,
    height: CHART_HEIGHT,
  });
  return (
    <View style={styles.sheet}>
      <View>
        <AppText variant="header">{session.name}</AppText>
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
      <View style={styles.caption}>
        <AppText variant="caption" color="textSecondary" style={styles.range}>
          {`${t(`logDetail.statistics.${analysis.isWholeLog ? 'wholeLog' : 'selectedRange'}`)} · ${formatTimeRange(analysis.range)}`}
        </AppText>
        {MARK_KEYS.filter(({ kind }) =>
          geometry.marks.some(mark => mark.kind === kind),
        ).map(({ kind, icon, color }) => (
          <IconLabel
            key={kind}
            icon={icon}
            color={color}
            label={t(`logDetail.events.types.${kind}`)}
          />
        ))}
      </View>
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
  const { statistics, thresholdTimes, notes } = getDeviceFigures(
    analysis,
    device,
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
      <View style={styles.figures}>
        {[...statistics, ...Object.values(thresholdTimes ?? {})].map(figure => (
          <View key={figure.label} style={styles.figure}>
            <AppText variant="caption" color="textSecondary">
              {figure.label}
            </AppText>
            <Measurement text={figure.value} unit={figure.unit} size="small" />
          </View>
        ))}
      </View>
      {notes !== '' && (
        <AppText variant="caption" color="textSecondary">
          {notes}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { gap: 12, padding: PADDING },
  chart: { height: CHART_HEIGHT },
  device: { gap: 4 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: { minWidth: '16%', paddingRight: 8 },
  caption: { flexDirection: 'row', gap: 12 },
  range: { flex: 1 },
});
