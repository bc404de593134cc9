import type { TaskOptions, TimeRange } from '../../types/analysis';
import type { ExportedFile } from '../../types/export';
import type { LogSession } from '../../types/log';
import { createProgressReporter } from '../analysis/createProgressReporter';
import type { LogAnalysis } from '../analysis/LogAnalysis';
import { CSV_HEADER } from '../logs/csvFormat';
import {
  MAX_READ_BYTE_LENGTH,
  type ByteRange,
  type FileReader,
} from '../logs/FileReader';
import { FileTaskError, runFileTask } from '../logs/FileTaskError';
import { getLogPaths } from '../logs/logPaths';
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
    const csvPath = getLogPaths(fileSystem, sessionId).csv;
    const isWholeFile =
      range === null && (await this.isIntact(session, csvPath));
    const rows = isWholeFile
      ? { startOffset: CSV_HEADER.length, endOffset: session.byteLength }
      : await this.findRows(sessionId, range, options);
    const byteLength = CSV_HEADER.length + rows.endOffset - rows.startOffset;
    const request = {
      title: session.name,
      timeMs: range?.startMs ?? session.startedAt,
      isSimulated: isSimulatedSession(session),
      format: 'csv' as const,
      byteLength,
    };
    return exporter.createFile(request, async path => {
      await (isWholeFile
        ? fileSystem.copyFile(csvPath, path)
        : this.copyRows(csvPath, rows, path, options));
      await verifyByteLength(fileSystem, path, byteLength);
      if (options.signal?.aborted) {
        throw new FileTaskError('canceled');
      }
    });
  }

  /** False for a file that is growing or that ends in a partial row. */
  private async isIntact(session: LogSession, path: string): Promise<boolean> {
    const { fileSystem } = this.dependencies.fileReader;
    const byteLength = await runFileTask('readError', () =>
      fileSystem.getByteLength(path),
    );
    return session.endedAt !== null && byteLength === session.byteLength;
  }

  private async findRows(
    sessionId: string,
    range: TimeRange | null,
    { signal }: TaskOptions,
  ): Promise<ByteRange> {
    const { analysis } = this.dependencies;
    if (range === null) {
      const { endOffset } = await analysis.openCsv(sessionId);
      return { startOffset: CSV_HEADER.length, endOffset };
    }
    const log = await analysis.openLog(sessionId, { signal });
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
