import type { TaskOptions, TimeRange } from '../../types/analysis';
import type { ExportedFile } from '../../types/export';
import { createProgressReporter } from '../analysis/createProgressReporter';
import type { LogAnalysis } from '../analysis/LogAnalysis';
import { CSV_HEADER } from '../logs/csvFormat';
import {
  MAX_READ_BYTE_LENGTH,
  type ByteRange,
  type FileReader,
} from '../logs/FileReader';
import { FileTaskError, runFileTask } from '../logs/FileTaskError';
import { isSimulatedSession } from '../logs/sessions';
import { verifyByteLength } from '../logs/storageChecks';
import type { FileExporter } from './FileExporter';

interface Dependencies {
  analysis: LogAnalysis;
  exporter: FileExporter;
  fileReader: FileReader;
}

/** A log is stored in the export format, so an export copies bytes. */
export class CsvExporter {
  constructor(private readonly dependencies: Dependencies) {}

  /** A null `range` exports the whole log. Rejects with a FileTaskError. */
  async exportCsv(
    sessionId: string,
    range: TimeRange | null,
    options: TaskOptions = {},
  ): Promise<ExportedFile> {
    const { analysis, exporter, fileReader } = this.dependencies;
    const { fileSystem } = fileReader;
    const session = await analysis.resolveSession(sessionId);
    const csv = await analysis.openCsv(sessionId);
    const rows = range
      ? await this.findRows(sessionId, range, options)
      : { startOffset: CSV_HEADER.length, endOffset: csv.endOffset };
    const byteLength = CSV_HEADER.length + rows.endOffset - rows.startOffset;
    // A file that is growing, or that ends in a partial row, cannot be copied whole.
    const isWholeFile =
      session.state !== 'recording' && byteLength === csv.fileByteLength;
    const request = {
      title: session.name,
      timeMs: range?.startMs ?? session.startedAt,
      isSimulated: isSimulatedSession(session),
      format: 'csv' as const,
      byteLength,
    };
    return exporter.createFile(request, async path => {
      await (isWholeFile
        ? fileSystem.copyFile(csv.path, path)
        : this.copyRows(csv.path, rows, path, options));
      await verifyByteLength(fileSystem, path, byteLength);
      if (options.signal?.aborted) {
        throw new FileTaskError('canceled');
      }
    });
  }

  private async findRows(
    sessionId: string,
    range: TimeRange,
    { signal }: TaskOptions,
  ): Promise<ByteRange> {
    const log = await this.dependencies.analysis.openLog(sessionId, { signal });
    return log.findRowBytes(range);
  }

  private async copyRows(
    sourcePath: string,
    { startOffset, endOffset }: ByteRange,
    destinationPath: string,
    options: TaskOptions,
  ): Promise<void> {
    const { fileReader } = this.dependencies;
    const report = createProgressReporter(options, startOffset, endOffset);
    await fileReader.fileSystem.appendBytes(destinationPath, CSV_HEADER);
    let offset = startOffset;
    while (offset < endOffset) {
      const byteLength = Math.min(MAX_READ_BYTE_LENGTH, endOffset - offset);
      const block = await runFileTask('readError', () =>
        fileReader.readBlock(sourcePath, offset, byteLength, options.signal),
      );
      await fileReader.fileSystem.appendBytes(destinationPath, block);
      offset += byteLength;
      report(offset);
    }
  }
}
