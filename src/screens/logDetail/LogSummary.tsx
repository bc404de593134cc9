import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { formatDateTime } from '../../core/format/dates';
import type { LogSession } from '../../types/log';
import { formatLogTotals, getFailureLabel } from '../logs/logTexts';
import { RecordingControls } from '../logs/RecordingControls';
import { useLogProgress } from '../logs/useLogSession';

interface LogSummaryProps {
  session: LogSession;
}

/** A log's date and totals, with the controls of an active log or the reason that it failed. */
export function LogSummary({ session }: LogSummaryProps): ReactElement {
  const { t } = useTranslation();
  const progress = useLogProgress(session.id);
  return (
    <>
      <AppText variant="caption" color="textSecondary" isCentered>
        {`${formatDateTime(session.startedAt)} · ${formatLogTotals(session, progress)}`}
      </AppText>
      {session.state === 'recording' && <RecordingControls session={session} />}
      {session.failureReason !== null && (
        <Notice
          title={getFailureLabel(session) ?? undefined}
          message={t(`logs.failure.${session.failureReason}`)}
        />
      )}
    </>
  );
}
