import { Buffer } from 'buffer';
import type { FileSystem } from '../../services/FileSystem';

// A JPEG is 0xFFD8 and then segments: marker (2 bytes), length (2, includes itself), payload.
// Frame payload: precision (1), height (2), width (2).
// EXIF payload: "Exif\0\0", then TIFF: byte order (2), 42 (2), offset of the first directory (4).
// TIFF directory: entry count (2), then entries: tag (2), type (2), count (4), value (4).
const START_OF_IMAGE = 0xffd8;
const EXIF_MARKER = 0xffe1;
const FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const EXIF_PREFIX = 'Exif\0\0';
const ORIENTATION_TAG = 0x0112;
const ENTRY_BYTE_LENGTH = 12;
export const UPRIGHT_ORIENTATION = 1;

export interface JpegHeader {
  /** In pixels, as stored: before `orientation` is applied. */
  width: number;
  height: number;
  /** The EXIF orientation, 1 to 8. Values 5 to 8 exchange width and height. */
  orientation: number;
}

/** Resolves to null for another format. Rejects when the file ends inside its header. */
export async function readJpegHeader(
  fileSystem: FileSystem,
  path: string,
): Promise<JpegHeader | null> {
  const fileByteLength = (await fileSystem.getByteLength(path)) ?? 0;
  const readRange = async (start: number, end: number): Promise<Buffer> => {
    if (end <= start || end > fileByteLength) {
      throw new Error(`Range ${start} to ${end} is not inside ${path}`);
    }
    const bytes = await fileSystem.readBytes(path, start, end - start);
    return Buffer.from(bytes, 'latin1');
  };

  if ((await readRange(0, 2)).readUInt16BE(0) !== START_OF_IMAGE) {
    return null;
  }
  let orientation: number | null = null;
  for (let position = 2; ;) {
    const segmentHeader = await readRange(position, position + 4);
    const marker = segmentHeader.readUInt16BE(0);
    const end = position + 2 + segmentHeader.readUInt16BE(2);
    if (marker === EXIF_MARKER) {
      orientation ??= parseOrientation(await readRange(position + 4, end));
    } else if (FRAME_MARKERS.includes(marker)) {
      const frame = await readRange(position + 4, end);
      return {
        width: frame.readUInt16BE(3),
        height: frame.readUInt16BE(1),
        orientation: orientation ?? UPRIGHT_ORIENTATION,
      };
    }
    position = end;
  }
}

function parseOrientation(payload: Buffer): number | null {
  if (payload.toString('latin1', 0, EXIF_PREFIX.length) !== EXIF_PREFIX) {
    return null;
  }
  const tiff = new DataView(
    payload.buffer,
    payload.byteOffset + EXIF_PREFIX.length,
    payload.length - EXIF_PREFIX.length,
  );
  try {
    const isLittleEndian = String.fromCharCode(tiff.getUint8(0)) === 'I';
    const directory = tiff.getUint32(4, isLittleEndian);
    const entryCount = tiff.getUint16(directory, isLittleEndian);
    for (let index = 0; index < entryCount; index++) {
      const entry = directory + 2 + index * ENTRY_BYTE_LENGTH;
      if (tiff.getUint16(entry, isLittleEndian) === ORIENTATION_TAG) {
        const value = tiff.getUint16(entry + 8, isLittleEndian);
        return value >= 1 && value <= 8 ? value : null;
      }
    }
  } catch {
    // An offset lies outside the segment. Decoders draw such a photo upright.
  }
  return null;
}
