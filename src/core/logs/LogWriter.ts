import type { FileSystem } from '../../services/FileSystem';
import type { LogEvent, LogFailureReason } from '../../types/log';
import { ChunkEncoder, type Chunk, type RowTotals } from './ChunkEncoder';
import { encodeEvent } from './eventFormat';
import { createLogDirectories, getLogPaths, type LogPaths } from './logPaths';
import {
  hasFreeBytes,
  MIN_FREE_BYTE_COUNT,
  verifyByteLength,
} from './storageChecks';
import { appendSummaryRecords } from './SummaryBuilder';

/** Bounds memory when a write never completes. */
const MAX_UNWRITTEN_BYTE_LENGTH = 32 * 1024 * 1024;

/** Appends to one log's files, one write at a time. */
export class LogWriter {
  readonly encoder: ChunkEncoder;
  /** Once set, the log must stop. Low storage still lets it write its last rows. */
  failureReason: LogFailureReason | null = null;
  /** Once true, nothing more is written, because the CSV may end in a partial row. */
  hasWriteFailed = false;
  /** What is verified to be on disk. */
  totals: RowTotals = {
    sampleCount: 0,
    peakKn: null,
    byteLength: 0,
    rowsEndMs: null,
  };
  eventLineCount = 0;

  private readonly paths: LogPaths;
  private queue: Promise<unknown> = Promise.resolve();
  private pendingEvents: LogEvent[] = [];
  private eventByteLength = 0;
  private summaryByteLength = 0;
  private hasSummaryFailed = false;

  constructor(
    private readonly fileSystem: FileSystem,
    sessionId: string,
    csvLabels: readonly string[],
  ) {
    this.paths = getLogPaths(fileSystem, sessionId);
    this.encoder = new ChunkEncoder(csvLabels);
  }

  getDiskByteLength(): number {
    return (
      this.totals.byteLength + this.eventByteLength + this.summaryByteLength
    );
  }

  /** Writes the header and checks storage. Resolves to false on failure. */
  createFiles(): Promise<boolean> {
    const header = this.encoder.takeChunk();
    return this.enqueueWrite(async () => {
      await createLogDirectories(this.fileSystem, this.paths);
      await this.appendChunk(header);
      await this.checkStorage();
    });
  }

  addEvent(event: LogEvent): void {
    this.pendingEvents.push(event);
  }

  /** Writes the rows and events added so far. Resolves to false when the log has failed. */
  writePending(): Promise<boolean> {
    const chunk = this.encoder.takeChunk();
    const events = this.pendingEvents.splice(0);
    const unwrittenByteLength =
      chunk.totals.byteLength - this.totals.byteLength;
    if (unwrittenByteLength > MAX_UNWRITTEN_BYTE_LENGTH) {
      this.failWrites();
    }
    return this.enqueueWrite(async () => {
      await this.appendChunk(chunk);
      await this.appendEvents(events);
      await this.checkStorage();
    });
  }

  private enqueueWrite(write: () => Promise<void>): Promise<boolean> {
    if (this.hasWriteFailed) {
      return Promise.resolve(false);
    }
    const result = this.queue.then(() => this.runWrite(write));
    this.queue = result;
    return result;
  }

  private async runWrite(write: () => Promise<void>): Promise<boolean> {
    try {
      if (!this.hasWriteFailed) {
        await write();
      }
    } catch {
      await this.checkStorage();
      this.failWrites();
    }
    return this.failureReason === null;
  }

  private failWrites(): void {
    this.hasWriteFailed = true;
    this.failureReason ??= 'writeError';
  }

  private async checkStorage(): Promise<void> {
    if (!(await hasFreeBytes(this.fileSystem, MIN_FREE_BYTE_COUNT))) {
      this.failureReason ??= 'lowStorage';
    }
  }

  private async appendChunk(chunk: Chunk): Promise<void> {
    const { fileSystem, paths } = this;
    const { csvBytes, summaryRecords, totals } = chunk;
    if (csvBytes === '') {
      return;
    }
    await fileSystem.appendBytes(paths.csv, csvBytes);
    await verifyByteLength(fileSystem, paths.csv, totals.byteLength);
    this.totals = totals;
    try {
      if (!this.hasSummaryFailed) {
        await appendSummaryRecords(fileSystem, paths, summaryRecords);
        this.summaryByteLength += summaryRecords.join('').length;
      }
    } catch {
      // The recording continues, and opening the log rebuilds its summaries.
      this.hasSummaryFailed = true;
    }
  }

  private async appendEvents(events: readonly LogEvent[]): Promise<void> {
    if (events.length === 0) {
      return;
    }
    const bytes = events.map(encodeEvent).join('');
    const byteLength = this.eventByteLength + bytes.length;
    await this.fileSystem.appendBytes(this.paths.events, bytes);
    await verifyByteLength(this.fileSystem, this.paths.events, byteLength);
    this.eventByteLength = byteLength;
    this.eventLineCount += events.length;
  }
}
