import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFileExport } from '../../components/useFileExport';
import { useRuntime } from '../../hooks/useRuntime';
import type { OpenLog, TimeRange } from '../../types/analysis';
import { SPREADSHEET_ROW_LIMIT } from '../../types/export';

/** An export that a spreadsheet could not open. A null range is the whole log. */
interface OversizedExport {
  range: TimeRange | null;
  rowCount: number;
}

export interface CsvExport {
  /** Given `log`, it counts the rows first, and stops with `oversizedExport` when there are too many. */
  exportRange(range: TimeRange | null, log?: OpenLog): Promise<void>;
  oversizedExport: OversizedExport | null;
  dismissOversizedExport(): void;
  /** Shows the progress. Render it anywhere in the screen. */
  dialog: ReactElement;
}

export function useCsvExport(sessionId: string): CsvExport {
  const { t } = useTranslation();
  const { csvExporter } = useRuntime();
  const [oversizedExport, setOversizedExport] =
    useState<OversizedExport | null>(null);
  const { exportFile, dialog } = useFileExport({
    runningTitle: t('logDetail.csv.exporting'),
    failureTitle: t('logDetail.csv.failed'),
  });

  const exportRange: CsvExport['exportRange'] = (range, log) => {
    setOversizedExport(null);
    return exportFile(async options => {
      const rowCount = log ? await log.countCsvRows(range ?? log.range) : 0;
      if (rowCount <= SPREADSHEET_ROW_LIMIT) {
        return csvExporter.exportCsv(sessionId, range, options);
      }
      if (!options.signal?.aborted) {
        setOversizedExport({ range, rowCount });
      }
      return null;
    });
  };

  return {
    exportRange,
    oversizedExport,
    dismissOversizedExport: () => setOversizedExport(null),
    dialog,
  };
}
