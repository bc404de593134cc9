import type { FileSystem } from '../../services/FileSystem';

/** A recording neither starts nor continues with less free storage. */
export const MIN_FREE_BYTE_COUNT = 50_000_000;

/** A failed query counts as enough storage: a full disk still fails the write itself. */
export async function hasFreeBytes(
  fileSystem: FileSystem,
  byteCount: number,
): Promise<boolean> {
  const freeByteCount = await fileSystem
    .getFreeByteCount()
    .catch(() => Infinity);
  return freeByteCount >= byteCount;
}

/** On iOS an append can resolve without writing. */
export async function verifyByteLength(
  fileSystem: FileSystem,
  path: string,
  expectedByteLength: number,
): Promise<void> {
  const byteLength = await fileSystem.getByteLength(path);
  if (byteLength !== expectedByteLength) {
    throw new Error(
      `${path} has ${byteLength} bytes, expected ${expectedByteLength}`,
    );
  }
}
