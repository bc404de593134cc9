import type { BinaryString } from '../../services/FileSystem';
import type { TaskOptions } from '../../types/analysis';
import type { LogDevice } from '../../types/log';
import { CSV_HEADER, encodeCsvField } from '../logs/csvFormat';
import type { FileReader } from '../logs/FileReader';
import { getSummaryPath, type LogPaths } from '../logs/logPaths';
import { appendSummaryRecords, SummaryBuilder } from '../logs/SummaryBuilder';
import {
  BUCKET_DURATIONS_MS,
  DamagedSummaryError,
} from '../logs/summaryFormat';
import { createProgressReporter } from './createProgressReporter';
import { CsvFile } from './CsvFile';
import { LogScanner } from './LogScanner';
import { SummaryFile } from './SummaryFile';

// A crash leaves the summaries a second or two behind the CSV. Such a tail is
// read from the next finer level or from the CSV; a longer one is rebuilt.
const MAX_TAIL_BYTE_LENGTH = 1024 * 1024;
const MAX_TAIL_RECORD_COUNT = 16;

/** The CSV and summaries of one log. */
export class LogFileSet {
  private readonly deviceIndexes: ReadonlyMap<BinaryString, number>;

  constructor(
    private readonly fileReader: FileReader,
    private readonly paths: LogPaths,
    devices: readonly LogDevice[],
  ) {
    this.deviceIndexes = new Map(
      devices.map((device, index) => [encodeCsvField(device.csvLabel), index]),
    );
  }

  /** Throws DamagedSummaryError when the summaries do not match the CSV. */
  async openScanner(): Promise<LogScanner> {
    const levels = this.createLevels();
    // In the reverse of the recorder's order of writing, so that no file is ahead of its source.
    for (const level of [...levels].reverse()) {
      await level.load();
    }
    const csv = await CsvFile.open(this.fileReader, this.paths.csv);
    if (!(await isUpToDate(levels, csv))) {
      throw new DamagedSummaryError(
        `The summaries do not match ${this.paths.csv}`,
      );
    }
    return new LogScanner(csv, levels, this.deviceIndexes);
  }

  /** Gives the same results, but parses the CSV for each. */
  async openScannerWithoutSummaries(): Promise<LogScanner> {
    const csv = await CsvFile.open(this.fileReader, this.paths.csv);
    return new LogScanner(csv, this.createLevels(), this.deviceIndexes);
  }

  /** The log must not be recording. */
  async rebuildSummaries(options: TaskOptions): Promise<void> {
    const { paths, deviceIndexes } = this;
    const { fileSystem } = this.fileReader;
    const csv = await CsvFile.open(this.fileReader, paths.csv);
    const builder = new SummaryBuilder(deviceIndexes.size);
    const reportOffset = createProgressReporter(options, 0, csv.endOffset);
    await fileSystem.deletePath(paths.summaryDirectory);
    await fileSystem.createDirectory(paths.summaryDirectory);
    await csv.readRows(
      { startOffset: CSV_HEADER.length, endOffset: csv.endOffset },
      {
        onRow: ({ t, deviceField, forceKn }, rowOffset) => {
          const deviceIndex = deviceIndexes.get(deviceField);
          if (deviceIndex !== undefined) {
            builder.addRow(deviceIndex, t, forceKn, rowOffset);
          }
          return true;
        },
        onBlock: async offset => {
          await appendSummaryRecords(fileSystem, paths, builder.takeRecords());
          reportOffset(offset);
        },
      },
    );
  }

  private createLevels(): SummaryFile[] {
    return BUCKET_DURATIONS_MS.map(
      bucketMs =>
        new SummaryFile({
          fileReader: this.fileReader,
          path: getSummaryPath(this.paths, bucketMs),
          bucketMs,
          deviceCount: this.deviceIndexes.size,
        }),
    );
  }
}

async function isUpToDate(
  levels: readonly SummaryFile[],
  csv: CsvFile,
): Promise<boolean> {
  const [finest] = levels;
  const tailByteLength = csv.endOffset - (finest.lastRecord?.endOffset ?? 0);
  const isMissing = finest.recordCount === 0 && csv.lastRowMs !== null;
  if (isMissing || tailByteLength > MAX_TAIL_BYTE_LENGTH) {
    return false;
  }
  for (const [index, level] of levels.entries()) {
    const finer = levels[index - 1] ?? level;
    const tailRecordCount =
      finer.recordCount - (await finer.countRecordsBefore(level.getEndMs()));
    // A bucket is complete only once a later row exists.
    const isAheadOfCsv = level.getEndMs() > (csv.lastRowMs ?? -Infinity);
    if (isAheadOfCsv || tailRecordCount > MAX_TAIL_RECORD_COUNT) {
      return false;
    }
  }
  return true;
}
