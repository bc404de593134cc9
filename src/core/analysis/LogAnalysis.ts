import type { TaskOptions } from '../../types/analysis';
import type { LogSession } from '../../types/log';
import type { FileReader } from '../logs/FileReader';
import { FileTaskError, runFileTask } from '../logs/FileTaskError';
import type { LogLibrary } from '../logs/LogLibrary';
import { getLogPaths } from '../logs/logPaths';
import { DamagedSummaryError } from '../logs/summaryFormat';
import { CsvFile } from './CsvFile';
import { LogFileSet } from './LogFileSet';
import { LogReader } from './LogReader';
import type { LogScanner } from './LogScanner';
import { computeSessionOverview } from './sessionOverview';
import { recoverSessionFields } from './sessionRecovery';

interface Dependencies {
  fileReader: FileReader;
  logs: LogLibrary;
}

/** Opens logs, repairs their summaries, and completes the metadata of each log that ends or is recovered. */
export class LogAnalysis {
  /** By session id, so that two readers never write one summary at once. */
  private readonly rebuilds = new Map<string, Promise<void>>();
  private readonly queuedOverviewIds = new Set<string>();
  private overviewQueue = Promise.resolve();

  constructor(private readonly dependencies: Dependencies) {
    const { logs } = dependencies;
    logs.store.getState().sessions.forEach(log => this.queueOverview(log));
    logs.changes.subscribe(session => this.queueOverview(session));
  }

  /** Rejects with a FileTaskError. Reports progress only while it rebuilds summaries, which `signal` does not stop. */
  openLog(sessionId: string, options: TaskOptions = {}): Promise<LogReader> {
    const { fileReader } = this.dependencies;
    return runFileTask('readError', async () => {
      const session = await this.resolveSession(sessionId);
      const paths = getLogPaths(fileReader.fileSystem, sessionId);
      const files = new LogFileSet(fileReader, paths, session.devices);
      const repair = (): Promise<LogScanner> =>
        this.repairSummaries(session, files, options);
      const scanner = await files.openScanner().catch(error => {
        if (error instanceof DamagedSummaryError) {
          return repair();
        }
        throw error;
      });
      if (options.signal?.aborted) {
        throw new FileTaskError('canceled');
      }
      const checkedSession = this.markLostRows(session, scanner.csv);
      return new LogReader(checkedSession, scanner, repair);
    });
  }

  /** Opens the CSV alone, without summaries. Rejects with a FileTaskError. */
  openCsv(sessionId: string): Promise<CsvFile> {
    const { fileReader } = this.dependencies;
    const path = getLogPaths(fileReader.fileSystem, sessionId).csv;
    return runFileTask('readError', () => CsvFile.open(fileReader, path));
  }

  /** Returns the session, after reading the devices of a recovered file. Rejects with a FileTaskError. */
  resolveSession(sessionId: string): Promise<LogSession> {
    const { logs } = this.dependencies;
    return runFileTask('readError', async () => {
      let session = logs.getSession(sessionId);
      if (session?.devices.length === 0) {
        const csv = await this.openCsv(sessionId);
        session = logs.updateSession(
          sessionId,
          await recoverSessionFields(csv),
        );
      }
      if (!session) {
        throw new FileTaskError('missingFile');
      }
      return session;
    });
  }

  /** Fails an ended session whose CSV has lost rows, because its statistics may miss the peak. */
  private markLostRows(session: LogSession, csv: CsvFile): LogSession {
    const { id, state, byteLength, failureReason } = session;
    const hasLostRows = state !== 'recording' && csv.endOffset < byteLength;
    if (!hasLostRows || failureReason === 'rowsLost') {
      return session;
    }
    const changes = { state: 'failed', failureReason: 'rowsLost' } as const;
    return this.dependencies.logs.updateSession(id, changes) ?? session;
  }

  /** Falls back to the CSV alone while the recorder owns the summaries, or when storage is full. */
  private async repairSummaries(
    { id, state }: LogSession,
    files: LogFileSet,
    options: TaskOptions,
  ): Promise<LogScanner> {
    if (state === 'recording') {
      return files.openScannerWithoutSummaries();
    }
    const rebuild =
      this.rebuilds.get(id) ??
      files.rebuildSummaries(options).finally(() => this.rebuilds.delete(id));
    this.rebuilds.set(id, rebuild);
    try {
      await rebuild;
      return await files.openScanner();
    } catch {
      return files.openScannerWithoutSummaries();
    }
  }

  private queueOverview({ id, state, sparkline }: LogSession): void {
    const isNeeded = state !== 'recording' && sparkline === null;
    if (isNeeded && !this.queuedOverviewIds.has(id)) {
      this.queuedOverviewIds.add(id);
      this.overviewQueue = this.overviewQueue.then(() => this.saveOverview(id));
    }
  }

  private async saveOverview(sessionId: string): Promise<void> {
    try {
      const log = await this.openLog(sessionId);
      const overview = await computeSessionOverview(log);
      this.dependencies.logs.updateSession(sessionId, overview);
    } catch {
      // The session stays listed, opening it shows the cause, and the next launch tries again.
    }
  }
}
