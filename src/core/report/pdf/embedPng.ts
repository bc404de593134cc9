import {
  PDFHexString,
  type PDFArray,
  type PDFContext,
  type PDFName,
  type PDFRef,
} from 'pdf-lib';
import { Buffer } from 'buffer';
import { convertToBinaryString } from './bytes';

// A PNG is a signature (8 bytes) and then chunks: data length (4), type (4), data, checksum (4).
// IHDR data: width (4), height (4), bit depth, color type, compression, filter, interlace (1 each).
const SIGNATURE = '\x89PNG\r\n\x1a\n';
const CHUNK_OVERHEAD_BYTE_LENGTH = 12;
const PALETTE_COLOR_TYPE = 3;
/** By color type: gray, RGB, palette index, gray with alpha, RGB with alpha. */
const CHANNEL_COUNTS: Record<number, number | undefined> = {
  0: 1,
  2: 3,
  3: 1,
  4: 2,
  6: 4,
};
/** In a PDF, each row then starts with its own PNG filter type. */
const PNG_PREDICTOR = 15;

interface EmbeddedImage {
  ref: PDFRef;
  /** In pixels, as stored. */
  width: number;
  height: number;
}

/**
 * Copies a PNG's compressed pixels, which a PDF viewer decodes as they are.
 * pdf-lib would decode and compress them again, which blocks Hermes for
 * seconds. Returns null for another format and for an interlaced PNG.
 */
export function embedPng(
  context: PDFContext,
  bytes: Uint8Array,
): EmbeddedImage | null {
  if (
    convertToBinaryString(bytes.subarray(0, SIGNATURE.length)) !== SIGNATURE
  ) {
    return null;
  }
  const chunks = listChunks(bytes);
  const getData = (type: string): Uint8Array =>
    concatenateBytes(
      chunks.filter(chunk => chunk.type === type).map(chunk => chunk.data),
    );
  const header = getData('IHDR');
  const [bitDepth, colorType, , , interlace] = header.subarray(8);
  const channelCount = CHANNEL_COUNTS[colorType];
  const isComplete = chunks.some(({ type }) => type === 'IEND');
  if (channelCount === undefined || interlace !== 0 || !isComplete) {
    return null;
  }
  const view = new DataView(header.buffer);
  const width = view.getUint32(0);
  const height = view.getUint32(4);
  const image = context.stream(getData('IDAT'), {
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    BitsPerComponent: bitDepth,
    ColorSpace:
      colorType === PALETTE_COLOR_TYPE
        ? createPaletteSpace(context, getData('PLTE'))
        : createColorSpace(context, channelCount),
    Filter: 'FlateDecode',
    DecodeParms: {
      Predictor: PNG_PREDICTOR,
      Colors: channelCount,
      BitsPerComponent: bitDepth,
      Columns: width,
    },
  });
  return { ref: context.register(image), width, height };
}

function listChunks(bytes: Uint8Array): { type: string; data: Uint8Array }[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const chunks = [];
  let offset = SIGNATURE.length;
  while (offset + CHUNK_OVERHEAD_BYTE_LENGTH <= bytes.length) {
    const byteLength = view.getUint32(offset);
    chunks.push({
      type: convertToBinaryString(bytes.subarray(offset + 4, offset + 8)),
      data: bytes.subarray(offset + 8, offset + 8 + byteLength),
    });
    offset += CHUNK_OVERHEAD_BYTE_LENGTH + byteLength;
  }
  return chunks;
}

/** Copies natively, whereas pdf-lib's helper copies byte by byte. */
function concatenateBytes(parts: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(
    parts.reduce((sum, { length }) => sum + length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

function createPaletteSpace(
  context: PDFContext,
  palette: Uint8Array,
): PDFArray {
  const entries = PDFHexString.of(Buffer.from(palette).toString('hex'));
  return context.obj(['Indexed', 'DeviceRGB', palette.length / 3 - 1, entries]);
}

/** A PDF image has no alpha channel, so alpha is a further colorant whose function blends the pixel with white. */
function createColorSpace(
  context: PDFContext,
  channelCount: number,
): PDFName | PDFArray {
  const colorCount = channelCount < 3 ? 1 : 3;
  const space = colorCount === 1 ? 'DeviceGray' : 'DeviceRGB';
  if (channelCount === colorCount) {
    return context.obj(space);
  }
  const createRanges = (length: number): number[] =>
    Array.from({ length }).flatMap(() => [0, 1]);
  // PostScript. With alpha at the bottom of the stack, each color becomes 1 − (1 − color) × alpha.
  const blendColor = `1 exch sub ${colorCount} index mul 1 exch sub ${colorCount} 1 roll `;
  const program = `{ ${channelCount} 1 roll ${blendColor.repeat(colorCount)} ${channelCount} -1 roll pop }`;
  const blend = context.stream(program, {
    FunctionType: 4,
    Domain: createRanges(channelCount),
    Range: createRanges(colorCount),
  });
  const names = Array.from({ length: channelCount }, (_, i) => `Channel${i}`);
  return context.obj(['DeviceN', names, space, context.register(blend)]);
}
