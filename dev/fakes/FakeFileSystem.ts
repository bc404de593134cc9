import type { Clock } from '../../src/services/Clock';
import type {
  BinaryString,
  FileEntry,
  FileSystem,
} from '../../src/services/FileSystem';

export interface FakeFile {
  bytes: BinaryString;
  modifiedAtMs: number;
}

const getParentPath = (path: string): string =>
  path.slice(0, path.lastIndexOf('/'));

/** Files in memory. Rejects whatever either phone platform rejects. */
export class FakeFileSystem implements FileSystem {
  readonly dataDirectory = '/data';
  readonly cacheDirectory = '/cache';
  readonly files = new Map<string, FakeFile>();
  readonly directories = new Set<string>([this.cacheDirectory]);
  freeByteCount = 20_000_000_000;

  constructor(private readonly clock: Clock) {}

  /** Throws when the file does not exist. */
  getContent(path: string): BinaryString {
    const file = this.files.get(path);
    if (!file) {
      throw new Error(`ENOENT: no file at ${path}`);
    }
    return file.bytes;
  }

  /** Creates or replaces a file. Every write goes through this method. */
  setContent(path: string, bytes: BinaryString): void {
    if (!this.directories.has(getParentPath(path))) {
      throw new Error(`ENOENT: no directory for ${path}`);
    }
    this.files.set(path, { bytes, modifiedAtMs: this.clock.getWallTimeMs() });
  }

  async createDirectory(path: string): Promise<void> {
    for (
      let ancestor = path;
      ancestor !== '';
      ancestor = getParentPath(ancestor)
    ) {
      this.directories.add(ancestor);
    }
  }

  async listFiles(directoryPath: string): Promise<FileEntry[]> {
    return [...this.files]
      .filter(([path]) => getParentPath(path) === directoryPath)
      .map(([path, { bytes, modifiedAtMs }]) => ({
        name: path.slice(directoryPath.length + 1),
        byteLength: bytes.length,
        modifiedAtMs,
      }));
  }

  async getByteLength(path: string): Promise<number | null> {
    return this.files.get(path)?.bytes.length ?? null;
  }

  async appendBytes(path: string, bytes: BinaryString): Promise<void> {
    this.setContent(path, (this.files.get(path)?.bytes ?? '') + bytes);
  }

  async readBytes(
    path: string,
    position: number,
    byteLength: number,
  ): Promise<BinaryString> {
    const content = this.getContent(path);
    if (
      byteLength <= 0 ||
      position < 0 ||
      position + byteLength > content.length
    ) {
      throw new Error(
        `Range ${position}+${byteLength} is outside ${path} of ${content.length} bytes`,
      );
    }
    return content.slice(position, position + byteLength);
  }

  async copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    if (this.files.has(destinationPath)) {
      throw new Error(`EEXIST: ${destinationPath} exists`);
    }
    this.setContent(destinationPath, this.getContent(sourcePath));
  }

  async deletePath(path: string): Promise<void> {
    for (const collection of [this.files, this.directories]) {
      for (const otherPath of [...collection.keys()]) {
        if (otherPath === path || otherPath.startsWith(`${path}/`)) {
          collection.delete(otherPath);
        }
      }
    }
  }

  async getFreeByteCount(): Promise<number> {
    return this.freeByteCount;
  }

  getImageUri(path: string): string {
    const file = this.files.get(path);
    return file
      ? `data:image/jpeg;base64,${btoa(file.bytes)}`
      : `missing:${path}`;
  }
}
