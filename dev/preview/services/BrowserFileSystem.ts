import { createStore, entries, set, type UseStore } from 'idb-keyval';
import type { Clock } from '../../../src/services/Clock';
import type { BinaryString } from '../../../src/services/FileSystem';
import { FakeFileSystem, type FakeFile } from '../../fakes/FakeFileSystem';

type ChunkKey = [path: string, byteOffset: number];

/** Mirrors the data directory to IndexedDB. Each append is stored as one chunk, so its cost is constant. */
export class BrowserFileSystem extends FakeFileSystem {
  private readonly chunks: UseStore;

  constructor(clock: Clock, namespace: string) {
    super(clock);
    this.chunks = createStore(namespace, 'chunks');
  }

  /** IndexedDB returns the chunks in key order: by path, then by offset. */
  async restoreFiles(): Promise<void> {
    for (const [[path], chunk] of await entries<ChunkKey, FakeFile>(
      this.chunks,
    )) {
      await this.createDirectory(path.slice(0, path.lastIndexOf('/')));
      this.files.set(path, {
        ...chunk,
        bytes: (this.files.get(path)?.bytes ?? '') + chunk.bytes,
      });
    }
  }

  override setContent(path: string, bytes: BinaryString): void {
    super.setContent(path, bytes);
    void this.deleteChunks(path);
    void this.saveChunk([path, 0], bytes);
  }

  override async appendBytes(path: string, bytes: BinaryString): Promise<void> {
    const previousBytes = this.files.get(path)?.bytes ?? '';
    super.setContent(path, previousBytes + bytes);
    await this.saveChunk([path, previousBytes.length], bytes);
  }

  override async deletePath(path: string): Promise<void> {
    const previousPaths = [...this.files.keys()];
    await super.deletePath(path);
    await Promise.all(
      previousPaths
        .filter(other => !this.files.has(other))
        .map(other => this.deleteChunks(other)),
    );
  }

  private async saveChunk(key: ChunkKey, bytes: BinaryString): Promise<void> {
    if (key[0].startsWith(this.dataDirectory)) {
      await set(key, { bytes, modifiedAtMs: Date.now() }, this.chunks);
    }
  }

  private async deleteChunks(path: string): Promise<void> {
    await this.chunks('readwrite', store =>
      store.delete(IDBKeyRange.bound([path, 0], [path, Infinity])),
    );
  }
}
