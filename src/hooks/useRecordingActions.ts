import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StartLogResult } from '../types/log';
import { useAppNavigation } from './useAppNavigation';
import { useEntitlement } from './useEntitlement';
import { useRuntime } from './useRuntime';

interface RecordingActions {
  /** True until a start or stop has settled. */
  isBusy: boolean;
  /** Opens Upgrade or shows the cause when the recorder refuses. */
  startRecording(start: () => Promise<StartLogResult>): Promise<void>;
  /** Confirms each saved log with a toast that opens it. */
  stopRecordings(sessionIds: readonly string[]): Promise<void>;
}

export function useRecordingActions(): RecordingActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { recorder, logs, toasts } = useRuntime();
  const { openUpgrade } = useEntitlement('multilog');
  const [isBusy, setIsBusy] = useState(false);

  function runWhileBusy<Result>(task: Promise<Result>): Promise<Result> {
    setIsBusy(true);
    return task.finally(() => setIsBusy(false));
  }

  async function startRecording(
    start: () => Promise<StartLogResult>,
  ): Promise<void> {
    const { status } = await runWhileBusy(start());
    if (status === 'needsMultiLog') {
      openUpgrade();
    } else if (status !== 'started' && status !== 'alreadyRecording') {
      toasts.emit({
        tone: 'warning',
        title: t('live.recording.notStarted'),
        body: t(`logs.refusal.${status}`),
      });
    }
  }

  async function stopRecordings(sessionIds: readonly string[]): Promise<void> {
    await runWhileBusy(
      Promise.all(sessionIds.map(sessionId => recorder.stop(sessionId))),
    );
    for (const sessionId of sessionIds) {
      const session = logs.getSession(sessionId);
      // The recorder itself reports a log that failed.
      if (session?.state === 'stopped') {
        toasts.emit({
          tone: 'success',
          title: t('live.recording.saved'),
          body: session.name,
          action: {
            label: t('live.recording.open'),
            onPress: () => navigation.navigate('LogDetail', { sessionId }),
          },
        });
      }
    }
  }

  return { isBusy, startRecording, stopRecordings };
}
