import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../core/logs/FileTaskError';
import { useRuntime } from '../hooks/useRuntime';
import type { TaskOptions } from '../types/analysis';
import type { ExportedFile } from '../types/export';
import { Dialog } from './Dialog';
import { PillButton } from './PillButton';
import { ProgressBar } from './ProgressBar';

interface FileExportTexts {
  runningTitle: string;
  failureTitle: string;
}

interface FileExport {
  /** Replaces a running export. When `createFile` resolves to null, nothing is shared. */
  exportFile(
    createFile: (options: TaskOptions) => Promise<ExportedFile | null>,
  ): Promise<void>;
  /** Shows the progress. Render it anywhere in the screen. */
  dialog: ReactElement;
}

/** Creates a file and opens the share sheet. Leaving the screen cancels it. */
export function useFileExport({
  runningTitle,
  failureTitle,
}: FileExportTexts): FileExport {
  const { t } = useTranslation();
  const { exporter, toasts } = useRuntime();
  // Null while no export is running.
  const [progressPct, setProgressPct] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const cancelExport = (): void => {
    controllerRef.current?.abort();
    setProgressPct(null);
  };

  const exportFile: FileExport['exportFile'] = async createFile => {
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
      if (signal.aborted) {
        return;
      }
      setProgressPct(null);
      if (file) {
        await exporter.shareFile(file);
      }
    } catch (error) {
      if (!signal.aborted) {
        setProgressPct(null);
        toasts.emit({
          tone: 'danger',
          title: failureTitle,
          body: t(`logs.error.${getErrorCode(error)}`),
        });
      }
    }
  };

  return {
    exportFile,
    dialog: (
      <Dialog
        isVisible={progressPct !== null}
        title={runningTitle}
        isDismissedByScrim={false}
        onDismiss={cancelExport}
      >
        <ProgressBar
          fraction={(progressPct ?? 0) / 100}
          accessibilityLabel={runningTitle}
        />
        <PillButton
          label={t('common.cancel')}
          variant="secondary"
          onPress={cancelExport}
        />
      </Dialog>
    ),
  };
}
