import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/useRuntime';
import type { OpenLog, TimeRange } from '../../types/analysis';
import { SPREADSHEET_ROW_LIMIT } from '../../types/export';
import { getErrorCode } from './useLogTask';

/** A null range is the whole log. */
type CsvExportState =
  | { status: 'idle' }
  | { status: 'running'; progress: number }
  | { status: 'tooLong'; range: TimeRange | null; rowCount: number };

export interface CsvExport {
  state: CsvExportState;
  /** Given `log`, it stops at `tooLong` when a spreadsheet could not open the result. */
  start(range: TimeRange | null, log?: OpenLog): Promise<void>;
  cancel(): void;
}

/** Writes a CSV and opens the share sheet. Leaving the screen cancels it. */
export function useCsvExport(sessionId: string): CsvExport {
  const { t } = useTranslation();
  const { csvExporter, exporter, toasts } = useRuntime();
  const [state, setState] = useState<CsvExportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const start: CsvExport['start'] = async (range, log) => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const updateState = (next: CsvExportState): void => {
      if (!signal.aborted) {
        setState(next);
      }
    };
    updateState({ status: 'running', progress: 0 });
    try {
      const rowCount = log ? await log.countCsvRows(range ?? log.range) : 0;
      if (rowCount > SPREADSHEET_ROW_LIMIT) {
        updateState({ status: 'tooLong', range, rowCount });
        return;
      }
      const file = await csvExporter.exportCsv(sessionId, range, {
        signal,
        onProgress: progress => updateState({ status: 'running', progress }),
      });
      updateState({ status: 'idle' });
      if (!signal.aborted) {
        await exporter.shareFile(file);
      }
    } catch (error) {
      updateState({ status: 'idle' });
      if (!signal.aborted) {
        toasts.emit({
          tone: 'danger',
          title: t('logDetail.csv.failed'),
          body: t(`logs.error.${getErrorCode(error)}`),
        });
      }
    }
  };

  const cancel = (): void => {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  };

  return { state, start, cancel };
}
