import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFileExport } from '../../components/useFileExport';
import { useRuntime } from '../../hooks/useRuntime';
import type { FinishedProofTest } from '../../types/proofTest';

interface ReportExport {
  exportLog(sessionId: string): Promise<void>;
  exportTests(tests: readonly FinishedProofTest[]): Promise<void>;
  /** Shows the progress. Render it anywhere in the screen. */
  dialog: ReactElement;
}

export function useReportExport(): ReportExport {
  const { t } = useTranslation();
  const { reportExporter } = useRuntime();
  const { exportFile, dialog } = useFileExport({
    runningTitle: t('report.export.running'),
    failureTitle: t('report.export.failed'),
  });
  return {
    exportLog: sessionId =>
      exportFile(options => reportExporter.exportLog(sessionId, options)),
    exportTests: tests =>
      exportFile(options => reportExporter.exportTests(tests, options)),
    dialog,
  };
}
