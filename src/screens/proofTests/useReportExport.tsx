import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { PillButton } from '../../components/PillButton';
import { ProgressBar } from '../../components/ProgressBar';
import { useRuntime } from '../../hooks/useRuntime';
import type { TaskOptions } from '../../types/analysis';
import type { ExportedFile } from '../../types/export';
import type { FinishedProofTest } from '../../types/proofTest';
import { getErrorCode } from '../logDetail/useLogTask';

interface ReportExport {
  exportLog(sessionId: string): Promise<void>;
  exportTests(tests: readonly FinishedProofTest[]): Promise<void>;
  /** Shows the progress. Render it anywhere in the screen. */
  dialog: ReactElement;
}

/** Makes a PDF report and opens the share sheet. Leaving the screen cancels it. */
export function useReportExport(): ReportExport {
  const { t } = useTranslation();
  const { exporter, reportExporter, toasts } = useRuntime();
  // Null while no report is being made.
  const [progressPct, setProgressPct] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const cancel = (): void => {
    controllerRef.current?.abort();
    setProgressPct(null);
  };

  const shareReport = async (
    createFile: (options: TaskOptions) => Promise<ExportedFile>,
  ): Promise<void> => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (fraction: number): void => {
      if (!signal.aborted) {
        setProgressPct(Math.round(fraction * 100));
      }
    };
    onProgress(0);
    try {
      const file = await createFile({ signal, onProgress });
      if (!signal.aborted) {
        setProgressPct(null);
        await exporter.shareFile(file);
      }
    } catch (error) {
      if (!signal.aborted) {
        setProgressPct(null);
        toasts.emit({
          tone: 'danger',
          title: t('report.export.failed'),
          body: t(`logs.error.${getErrorCode(error)}`),
        });
      }
    }
  };

  return {
    exportLog: sessionId =>
      shareReport(options => reportExporter.exportLog(sessionId, options)),
    exportTests: tests =>
      shareReport(options => reportExporter.exportTests(tests, options)),
    dialog: (
      <Dialog
        isVisible={progressPct !== null}
        title={t('report.export.running')}
        isDismissedByScrim={false}
        onDismiss={cancel}
      >
        <ProgressBar
          fraction={(progressPct ?? 0) / 100}
          accessibilityLabel={t('report.export.running')}
        />
        <PillButton
          label={t('common.cancel')}
          variant="secondary"
          onPress={cancel}
        />
      </Dialog>
    ),
  };
}
