import type { FileSharer } from '../../src/services/FileSharer';
import type { BinaryString } from '../../src/services/FileSystem';
import type { FakeFileSystem } from './FakeFileSystem';

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: BinaryString;
}

export class FakeFileSharer implements FileSharer {
  readonly sharedFiles: SharedFile[] = [];

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async shareFile(path: string, mimeType: string): Promise<void> {
    if (!path.startsWith(`${this.fileSystem.cacheDirectory}/`)) {
      throw new Error(
        `Android cannot share ${path}: it is outside the cache directory`,
      );
    }
    const name = path.slice(path.lastIndexOf('/') + 1);
    this.sharedFiles.push({
      name,
      mimeType,
      bytes: this.fileSystem.getContent(path),
    });
  }
}
