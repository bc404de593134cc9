import { translate } from '../../i18n';
import type { FileEntry } from '../../services/FileSystem';
import { createLogStore } from '../../store/logStore';
import {
  LOG_SESSION_RECORD,
  type LogEvent,
  type LogSession,
} from '../../types/log';
import { Emitter } from '../events/Emitter';
import type { RecordStorage } from '../storage/RecordStorage';
import type { Scheduler } from '../time/Scheduler';
import { EventDecoder } from './eventFormat';
import type { FileReader } from './FileReader';
import { runFileTask } from './FileTaskError';
import {
  CSV_DIRECTORY,
  CSV_EXTENSION,
  deleteLogFiles,
  getLogPaths,
} from './logPaths';
import { createSession } from './sessions';

/** Sessions validated in one tick, so that launch time does not grow with their number. */
const LOAD_BATCH_SIZE = 50;

interface Dependencies {
  fileReader: FileReader;
  records: RecordStorage;
  scheduler: Scheduler;
}

/** The stored sessions. It deletes a file only in `deleteSession`. */
export class LogLibrary {
  readonly store = createLogStore();
  /** Each session that enters the list or changes. */
  readonly changes = new Emitter<LogSession>();
  private readonly sessions = new Map<string, LogSession>();
  private readonly deletedIds = new Set<string>();

  constructor(private readonly dependencies: Dependencies) {
    const { fileSystem } = dependencies.fileReader;
    // Listed before a recording can create a file. After a failure, the files wait for the next launch.
    const listing = fileSystem
      .listFiles(`${fileSystem.dataDirectory}/${CSV_DIRECTORY}`)
      .catch(() => []);
    // Ids sort by creation time.
    const ids = dependencies.records.listIds(LOG_SESSION_RECORD).sort();
    const loadBatch = (): void => {
      ids.splice(-LOAD_BATCH_SIZE).forEach(id => this.loadSession(id));
      this.publishSessions();
      if (ids.length > 0) {
        dependencies.scheduler.runAfter(0, loadBatch);
      } else {
        void listing.then(files => this.recoverUnlistedFiles(files));
      }
    };
    loadBatch();
  }

  /** Also finds a session that the list has not loaded yet. */
  getSession(id: string): LogSession | undefined {
    if (this.store.getState().isLoading) {
      this.loadSession(id);
    }
    return this.sessions.get(id);
  }

  /** The values must have passed `logDetailsSchema`. Returns false, changing nothing, when they were not saved. */
  updateDetails(
    id: string,
    details: Partial<Pick<LogSession, 'name' | 'description'>>,
  ): boolean {
    const oldSession = this.getSession(id);
    const session = oldSession && { ...oldSession, ...details };
    if (!session || !this.writeRecord(session)) {
      return false;
    }
    this.setSession(session);
    this.publishSessions();
    return true;
  }

  async deleteSession(id: string): Promise<'deleted' | 'recording' | 'failed'> {
    const { fileSystem } = this.dependencies.fileReader;
    if (this.getSession(id)?.state === 'recording') {
      return 'recording';
    }
    try {
      await deleteLogFiles(fileSystem, getLogPaths(fileSystem, id));
    } catch {
      return 'failed';
    }
    if (!this.dependencies.records.remove(LOG_SESSION_RECORD, id)) {
      return 'failed';
    }
    this.sessions.delete(id);
    this.deletedIds.add(id);
    this.publishSessions();
    return 'deleted';
  }

  /** In time order. Rejects with a FileTaskError. */
  readEvents(id: string): Promise<LogEvent[]> {
    const { fileReader } = this.dependencies;
    const path = getLogPaths(fileReader.fileSystem, id).events;
    return runFileTask('readError', async () => {
      const decoder = new EventDecoder();
      const endOffset = (await fileReader.fileSystem.getByteLength(path)) ?? 0;
      await fileReader.readLines(path, { startOffset: 0, endOffset }, lines => {
        lines.forEach(line => decoder.addLine(line));
        return true;
      });
      return decoder.listEvents();
    });
  }

  /** Lists `session` even when it cannot be stored; the next launch then recovers its file. */
  addSession(session: LogSession): void {
    this.writeRecord(session);
    this.setSession(session);
    this.publishSessions();
  }

  /** Returns undefined, changing nothing, when the session has been deleted. */
  updateSession(
    id: string,
    changes: Partial<LogSession>,
  ): LogSession | undefined {
    const oldSession = this.getSession(id);
    const session = oldSession && { ...oldSession, ...changes };
    if (session) {
      this.addSession(session);
    }
    return session;
  }

  private loadSession(id: string): void {
    const session = this.sessions.has(id)
      ? null
      : this.dependencies.records.read(LOG_SESSION_RECORD, id);
    if (session?.state === 'recording') {
      this.setSession({
        ...session,
        state: 'failed',
        failureReason: 'interrupted',
      });
    } else if (session) {
      this.setSession(session);
    }
  }

  private recoverUnlistedFiles(files: readonly FileEntry[]): void {
    files
      .filter(file => file.name.endsWith(CSV_EXTENSION))
      .forEach(file => this.recoverFile(file));
    this.publishSessions();
    this.store.setState({ isLoading: false });
  }

  private recoverFile({ name, byteLength, modifiedAtMs }: FileEntry): void {
    const id = name.slice(0, -CSV_EXTENSION.length);
    if (!this.getSession(id) && !this.deletedIds.has(id)) {
      this.setSession({
        ...createSession({
          id,
          name: translate('logs.recoveredName'),
          startedAt: modifiedAtMs,
          devices: [],
          sampleRateHz: null,
        }),
        state: 'failed',
        failureReason: 'metadataLost',
        diskByteLength: byteLength,
      });
    }
  }

  private writeRecord(session: LogSession): boolean {
    const { records } = this.dependencies;
    return records.write(LOG_SESSION_RECORD, session, session.id);
  }

  private setSession(session: LogSession): void {
    this.sessions.set(session.id, session);
    this.changes.emit(session);
  }

  private publishSessions(): void {
    this.store.setState({
      sessions: [...this.sessions.values()].sort(
        (first, second) => second.startedAt - first.startedAt,
      ),
    });
  }
}
