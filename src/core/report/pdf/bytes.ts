import type { BinaryString } from '../../../services/FileSystem';
import { MAX_READ_BYTE_LENGTH, type FileReader } from '../../logs/FileReader';
import type { Yielder } from '../createYielder';

/** Well under the engines' limits on the number of arguments. */
const CHUNK_BYTE_LENGTH = 8192;
/** A multiple of 4, so that each chunk decodes by itself. */
const BASE64_CHUNK_LENGTH = 32_768;

// `Buffer` converts through an array of numbers, which is several times slower on Hermes.

function copyBinaryString(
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

/** `base64` has no line breaks. */
export async function decodeBase64(
  base64: string,
  yieldThread: Yielder,
): Promise<Uint8Array> {
  const bytes = new Uint8Array((base64.length * 3) / 4);
  let byteLength = 0;
  for (let start = 0; start < base64.length; start += BASE64_CHUNK_LENGTH) {
    const chunk = atob(base64.slice(start, start + BASE64_CHUNK_LENGTH));
    copyBinaryString(chunk, bytes, byteLength);
    byteLength += chunk.length;
    await yieldThread();
  }
  return bytes.subarray(0, byteLength);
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
