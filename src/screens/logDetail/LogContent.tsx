import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../components/EmptyView';
import { LoadingView } from '../../components/LoadingView';
import { PillButton } from '../../components/PillButton';
import { ProgressBar } from '../../components/ProgressBar';
import { useLiveStore } from '../../hooks/useLiveValue';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useRuntime } from '../../hooks/useRuntime';
import type { TaskOptions } from '../../types/analysis';
import type { LogSession } from '../../types/log';
import { CsvExportButton } from './CsvExportButton';
import { EventList } from './EventList';
import { LogAnalysisView } from './LogAnalysisView';
import { LogSummary } from './LogSummary';
import { useLogTask } from './useLogTask';

interface LogContentProps {
  session: LogSession;
}

/** An active log is opened again at this interval, to show its new rows. */
const REFRESH_INTERVAL_MS = 2000;

/** Opens a log, and shows its analysis or the reason that there is none. */
export function LogContent({ session }: LogContentProps): ReactElement {
  const { t } = useTranslation();
  const { analysis, logs, recorder } = useRuntime();
  const openTab = useOpenTab();
  const { id, state } = session;
  const refreshCount = useLiveStore(recorder.store, ({ progress }) =>
    Math.floor((progress[id]?.durationMs ?? 0) / REFRESH_INTERVAL_MS),
  );
  const eventCount = useLiveStore(
    recorder.store,
    ({ progress }) => progress[id]?.eventCount,
  );
  const opening = useLogTask(
    useCallback(
      (options: TaskOptions) => analysis.openLog(id, options),
      [analysis, id],
    ),
    { revision: state === 'recording' ? refreshCount : state },
  );
  const events = useLogTask(
    useCallback(() => logs.readEvents(id), [logs, id]),
    { revision: eventCount ?? state },
  );
  const { value: log, errorCode, progress } = opening;

  if (log && !log.isEmpty) {
    return <LogAnalysisView session={session} log={log} events={events} />;
  }
  if (!log && errorCode === null) {
    return progress === null ? (
      <LoadingView label={t('logDetail.opening')} />
    ) : (
      <LoadingView label={t('logDetail.rebuilding')}>
        <ProgressBar
          fraction={progress}
          accessibilityLabel={t('logDetail.opening')}
        />
        <PillButton
          label={t('common.cancel')}
          variant="secondary"
          onPress={() => openTab('Logs')}
        />
      </LoadingView>
    );
  }
  return (
    <EventList events={events} devices={session.devices}>
      <LogSummary session={session} />
      {errorCode !== null && (
        <EmptyView
          icon="file-circle-exclamation"
          title={t('logDetail.unreadable')}
          message={t(`logs.error.${errorCode}`)}
          secondaryAction={{
            label: t('common.tryAgain'),
            onPress: opening.retry,
          }}
        >
          {errorCode !== 'missingFile' && <CsvExportButton sessionId={id} />}
        </EmptyView>
      )}
      {errorCode === null && state === 'recording' && (
        <LoadingView label={t('logDetail.empty.waiting')} />
      )}
      {errorCode === null && state !== 'recording' && (
        <EmptyView
          icon="chart-line"
          title={t('logDetail.empty.title')}
          message={t('logDetail.empty.message')}
          action={{
            label: t('logDetail.backToLogs'),
            onPress: () => openTab('Logs'),
          }}
        />
      )}
    </EventList>
  );
}
