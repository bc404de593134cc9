import type { BinaryString } from '../../services/FileSystem';
import { SLOTS } from '../../types/device';
import type { LogDevice, LogSession } from '../../types/log';
import { CSV_HEADER, decodeCsvField } from '../logs/csvFormat';
import { SIMULATED_LABEL_SUFFIX } from '../logs/sessions';
import type { CsvFile } from './CsvFile';

/** Reads what the CSV alone says about a log whose metadata is lost. */
export async function recoverSessionFields(
  csv: CsvFile,
): Promise<Partial<LogSession>> {
  const rowCounts = new Map<BinaryString, number>();
  const fields: Partial<LogSession> = {};
  await csv.readRows(
    { startOffset: CSV_HEADER.length, endOffset: csv.endOffset },
    {
      onRow({ t, deviceField }) {
        fields.startedAt ??= t;
        rowCounts.set(deviceField, (rowCounts.get(deviceField) ?? 0) + 1);
        return true;
      },
    },
  );
  // A damaged row can look like one more device.
  const csvLabels = [...rowCounts]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, SLOTS.length)
    .map(([deviceField]) => decodeCsvField(deviceField));
  return { ...fields, devices: csvLabels.sort().map(createDevice) };
}

function createDevice(csvLabel: string, index: number): LogDevice {
  const isSimulated = csvLabel.endsWith(SIMULATED_LABEL_SUFFIX);
  return {
    id: `recovered-${index + 1}`,
    name: isSimulated
      ? csvLabel.slice(0, -SIMULATED_LABEL_SUFFIX.length)
      : csvLabel,
    csvLabel,
    slot: SLOTS[index],
    transport: isSimulated ? 'sim' : 'ble',
    tareKn: 0,
    thresholds: [],
    isDecimated: false,
  };
}
