import type { BinaryString } from '../../../services/FileSystem';
import { MAX_READ_BYTE_LENGTH, type FileReader } from '../../logs/FileReader';
import type { Yielder } from '../createYielder';

/** Well under the engines' limits on the number of arguments. */
const CHUNK_BYTE_LENGTH = 8192;

// `Buffer` converts through an array of numbers, which is several times slower on Hermes.

export function copyBinaryString(
  text: BinaryString,
  bytes: Uint8Array,
  offset: number,
): void {
  for (let index = 0; index < text.length; index++) {
    bytes[offset + index] = text.charCodeAt(index);
  }
}

export function convertToBinaryString(bytes: Uint8Array): BinaryString {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_LENGTH) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTE_LENGTH);
    chunks.push(Reflect.apply(String.fromCharCode, null, chunk));
  }
  return chunks.join('');
}

/** Resolves to no bytes for a missing file. */
export async function readFileBytes(
  fileReader: FileReader,
  path: string,
  yieldThread: Yielder,
): Promise<Uint8Array> {
  const byteLength = (await fileReader.fileSystem.getByteLength(path)) ?? 0;
  const bytes = new Uint8Array(byteLength);
  for (let offset = 0; offset < byteLength; offset += MAX_READ_BYTE_LENGTH) {
    const blockLength = Math.min(MAX_READ_BYTE_LENGTH, byteLength - offset);
    const block = await fileReader.readBlock(path, offset, blockLength);
    copyBinaryString(block, bytes, offset);
    await yieldThread();
  }
  return bytes;
}
