/** Bytes as a string of char codes 0 to 255, the form that `atob` and `btoa` use. */
export type BinaryString = string;

export interface FileEntry {
  name: string;
  byteLength: number;
  modifiedAtMs: number;
}

/** Paths are absolute. Stored records hold paths relative to `dataDirectory`. */
export interface FileSystem {
  /** Private, persistent and excluded from backups. Exists after the first `createDirectory` under it. */
  readonly dataDirectory: string;
  /** The only directory from which a file can be shared. The system may empty it. */
  readonly cacheDirectory: string;

  /** Creates missing parents; succeeds when the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** Resolves to an empty list when the directory does not exist. */
  listFiles(directoryPath: string): Promise<FileEntry[]>;
  /** Resolves to null when the file does not exist. */
  getByteLength(path: string): Promise<number | null>;
  /**
   * Creates a missing file, but not its directory. On iOS it can resolve
   * without writing, so verify important appends with `getByteLength`.
   */
  appendBytes(path: string, bytes: BinaryString): Promise<void>;
  /** The range must lie inside the file, and `byteLength` must be positive. */
  readBytes(
    path: string,
    position: number,
    byteLength: number,
  ): Promise<BinaryString>;
  /** A native copy. `destinationPath` must not exist. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree; succeeds when `path` does not exist. */
  deletePath(path: string): Promise<void>;
  getFreeByteCount(): Promise<number>;
  /** A URI from which an `Image` can load the file. */
  getImageUri(path: string): string;
}
