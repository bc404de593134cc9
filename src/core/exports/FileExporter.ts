import type { Clock } from '../../services/Clock';
import type { FileSharer } from '../../services/FileSharer';
import type { FileSystem } from '../../services/FileSystem';
import type { ExportedFile, ExportRequest } from '../../types/export';
import { FileTaskError, runFileTask } from '../logs/FileTaskError';
import { hasFreeBytes, MIN_FREE_BYTE_COUNT } from '../logs/storageChecks';
import { createId } from '../storage/createId';
import { createFileName } from './fileNames';

const MIME_TYPES = {
  csv: 'text/csv',
  png: 'image/png',
  pdf: 'application/pdf',
} as const;

/** Well under the recorder's limit, so that a log that it stopped can still be exported. */
const IDLE_RESERVE_BYTE_COUNT = 5_000_000;

interface Dependencies {
  clock: Clock;
  fileSharer: FileSharer;
  fileSystem: FileSystem;
  isRecording(): boolean;
}

/** Creates and shares files in the cache directory. Methods reject only with a FileTaskError. */
export class FileExporter {
  private readonly directory: string;
  private readonly cleanup: Promise<void>;

  /** Deletes the exports of earlier launches; another app may still be reading a newer one. */
  constructor(private readonly dependencies: Dependencies) {
    this.directory = `${dependencies.fileSystem.cacheDirectory}/exports`;
    this.cleanup = this.deleteQuietly(this.directory);
  }

  /** `writeFile` creates the file at `path`. When it rejects, nothing stays behind. */
  async createFile(
    request: ExportRequest,
    writeFile: (path: string) => Promise<void>,
  ): Promise<ExportedFile> {
    const { clock, fileSystem, isRecording } = this.dependencies;
    await this.cleanup;
    // An export must not take the storage that a recording needs to continue.
    const reserveByteCount = isRecording()
      ? MIN_FREE_BYTE_COUNT + IDLE_RESERVE_BYTE_COUNT
      : IDLE_RESERVE_BYTE_COUNT;
    if (
      !(await hasFreeBytes(fileSystem, request.byteLength + reserveByteCount))
    ) {
      throw new FileTaskError('lowStorage');
    }
    // A directory for each export lets equal names coexist.
    const directory = `${this.directory}/${createId(clock.getWallTimeMs())}`;
    const name = createFileName(request);
    const path = `${directory}/${name}`;
    try {
      await runFileTask('writeError', async () => {
        await fileSystem.createDirectory(directory);
        await writeFile(path);
      });
    } catch (error) {
      await this.deleteQuietly(directory);
      throw error;
    }
    return { name, path, mimeType: MIME_TYPES[request.format] };
  }

  shareFile({ path, mimeType }: ExportedFile): Promise<void> {
    return runFileTask('shareError', () =>
      this.dependencies.fileSharer.shareFile(path, mimeType),
    );
  }

  /** The next launch, or the system, deletes what this cannot. */
  private deleteQuietly(path: string): Promise<void> {
    return this.dependencies.fileSystem.deletePath(path).catch(() => {});
  }
}
