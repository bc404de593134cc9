import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { Dialog } from '../../components/Dialog';
import { PillButton } from '../../components/PillButton';
import { getDurationMs } from '../../core/chart/viewport';
import { formatTimeRange } from '../../core/format/dates';
import { formatDuration } from '../../core/format/durations';
import { formatCount } from '../../core/format/numbers';
import type { OpenLog, TimeRange } from '../../types/analysis';
import { SPREADSHEET_ROW_LIMIT } from '../../types/export';
import { useCsvExport, type CsvExport } from './useCsvExport';

interface CsvExportButtonProps {
  sessionId: string;
  /** A log that could not be opened is still exported whole. */
  log?: OpenLog;
  selectedRange?: TimeRange | null;
}

export function CsvExportButton({
  sessionId,
  log,
  selectedRange,
}: CsvExportButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const csvExport = useCsvExport(sessionId);
  const { exportRange } = csvExport;
  return (
    <>
      <PillButton
        label={t('logDetail.csv.export')}
        icon="file-csv"
        onPress={() =>
          selectedRange ? setIsChoosing(true) : void exportRange(null, log)
        }
      />
      {log && selectedRange && (
        <ActionSheet
          isVisible={isChoosing}
          title={t('logDetail.csv.export')}
          actions={[
            {
              label: t('logDetail.statistics.selectedRange'),
              description: formatTimeRange(selectedRange),
              icon: 'arrows-left-right-to-line',
              onPress: () => void exportRange(selectedRange, log),
            },
            {
              label: t('logDetail.statistics.wholeLog'),
              description: formatTimeRange(log.range),
              icon: 'file-lines',
              onPress: () => void exportRange(null, log),
            },
          ]}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
      {log && <RowLimitDialog log={log} csvExport={csvExport} />}
      {csvExport.dialog}
    </>
  );
}

interface RowLimitDialogProps {
  log: OpenLog;
  csvExport: CsvExport;
}

/** Rows are not spread evenly, so the offered range stays under the limit by this factor. */
const ROW_LIMIT_MARGIN = 0.95;

function RowLimitDialog({
  log,
  csvExport: { exportRange, oversizedExport, dismissOversizedExport },
}: RowLimitDialogProps): ReactElement | null {
  const { t } = useTranslation();
  if (oversizedExport === null) {
    return null;
  }
  const range = oversizedExport.range ?? log.range;
  const durationMs = Math.floor(
    (getDurationMs(range) * SPREADSHEET_ROW_LIMIT * ROW_LIMIT_MARGIN) /
      oversizedExport.rowCount,
  );
  return (
    <Dialog
      isVisible
      title={t('logDetail.csv.rowLimit.title')}
      message={t('logDetail.csv.rowLimit.message', {
        rowCount: formatCount(oversizedExport.rowCount),
        rowLimit: formatCount(SPREADSHEET_ROW_LIMIT),
      })}
      onDismiss={dismissOversizedExport}
    >
      <PillButton
        label={t('logDetail.csv.rowLimit.exportRange', {
          duration: formatDuration(durationMs),
        })}
        onPress={() =>
          void exportRange({ ...range, endMs: range.startMs + durationMs }, log)
        }
      />
      <PillButton
        label={t('logDetail.csv.rowLimit.exportAll')}
        variant="secondary"
        onPress={() => void exportRange(oversizedExport.range)}
      />
      <PillButton
        label={t('common.cancel')}
        variant="outline"
        onPress={dismissOversizedExport}
      />
    </Dialog>
  );
}
