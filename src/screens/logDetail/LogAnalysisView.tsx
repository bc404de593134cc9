import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ChartView } from '../../core/chart/ChartView';
import { getLogMarks } from '../../core/chart/logSeries';
import { createChartViewStore } from '../../store/chartViewStore';
import { SPACING } from '../../theme/metrics';
import type { OpenLog } from '../../types/analysis';
import type { LogEvent, LogSession } from '../../types/log';
import { ChartCard } from './ChartCard';
import { CsvExportButton } from './CsvExportButton';
import { DeviceLegend } from './DeviceLegend';
import { EventList } from './EventList';
import { LogSummary } from './LogSummary';
import { PngExportButton } from './PngExportButton';
import { StatisticsCard } from './StatisticsCard';
import { useLogAnalysis } from './useLogAnalysis';
import type { LogTaskState } from './useLogTask';
import { useSelectedRange } from './useSelectedRange';

interface LogAnalysisViewProps {
  /** Has the current name and description, which `log.session` may not. */
  session: LogSession;
  /** Has at least one row. */
  log: OpenLog;
  events: LogTaskState<LogEvent[]>;
}

export function LogAnalysisView({
  session,
  log,
  events,
}: LogAnalysisViewProps): ReactElement {
  const { t } = useTranslation();
  const [store] = useState(createChartViewStore);
  const [deviceIndex, setDeviceIndex] = useState(0);
  const view = useMemo(() => new ChartView(store, log), [store, log]);
  const selectedRange = useSelectedRange(store);
  const analysis = useLogAnalysis(log, selectedRange);
  const marks = useMemo(() => getLogMarks(events.value ?? []), [events.value]);
  const { devices } = log.session;

  const showEvent = useCallback(
    (event: LogEvent) => {
      const index = devices.findIndex(
        ({ id }) => event.type !== 'note' && id === event.deviceId,
      );
      if (index >= 0) {
        setDeviceIndex(index);
      }
      if (event.type === 'gap') {
        const endMs = event.endMs ?? view.limits.bounds.endMs;
        view.showRange({ startMs: event.t, endMs });
      } else {
        view.focusOn(event.t);
      }
    },
    [devices, view],
  );

  return (
    <View style={styles.container}>
      <EventList events={events} devices={devices} onSelect={showEvent}>
        <LogSummary session={session} />
        <ChartCard
          analysis={analysis}
          view={view}
          marks={marks}
          deviceIndex={deviceIndex}
        />
        <DeviceLegend
          devices={devices}
          selectedIndex={deviceIndex}
          onSelect={setDeviceIndex}
        />
        <StatisticsCard analysis={analysis} device={devices[deviceIndex]} />
        {session.description !== '' && (
          <Card title={t('logList.details.description')}>
            <AppText selectable style={styles.description}>
              {session.description}
            </AppText>
          </Card>
        )}
      </EventList>
      <View style={styles.exports}>
        <ButtonRow>
          <PngExportButton
            session={session}
            analysis={analysis}
            marks={marks}
          />
          <CsvExportButton
            sessionId={session.id}
            log={log}
            selectedRange={selectedRange}
          />
        </ButtonRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  description: { paddingHorizontal: 8, paddingBottom: 6 },
  exports: { paddingTop: SPACING.rowGap, paddingBottom: SPACING.cardGap },
});
