import type { BinaryString } from '../../src/services/FileSystem';

const START_OF_IMAGE = '\xff\xd8';
const END_OF_IMAGE = '\xff\xd9';
const BLOCK_SIZE_PX = 8;

const encodeUint16 = (value: number): BinaryString =>
  String.fromCharCode(value >> 8, value & 0xff);

const encodeSegment = (marker: number, payload: BinaryString): BinaryString =>
  encodeUint16(marker) + encodeUint16(payload.length + 2) + payload;

/** A valid, uniformly gray JPEG. Each Huffman table has one code, so each block is two zero bits. */
export function encodeGrayJpeg(width: number, height: number): BinaryString {
  const blockCount =
    Math.ceil(width / BLOCK_SIZE_PX) * Math.ceil(height / BLOCK_SIZE_PX);
  const huffmanTable = `\x01${'\0'.repeat(16)}`;
  const size = encodeUint16(height) + encodeUint16(width);
  return [
    START_OF_IMAGE,
    encodeSegment(0xffdb, `\0${'\x01'.repeat(64)}`),
    encodeSegment(0xffc0, `\x08${size}\x01\x01\x11\0`),
    encodeSegment(0xffc4, `\0${huffmanTable}\x10${huffmanTable}`),
    encodeSegment(0xffda, '\x01\x01\0\0\x3f\0'),
    '\0'.repeat(Math.ceil(blockCount / 4)),
    END_OF_IMAGE,
  ].join('');
}

/** Adds an EXIF segment whose only tag is `orientation`. */
export function addExifOrientation(
  jpeg: BinaryString,
  orientation: number,
): BinaryString {
  const tiffHeader = 'MM\0\x2a\0\0\0\x08';
  const entry = `\x01\x12\0\x03\0\0\0\x01${encodeUint16(orientation)}\0\0`;
  const directory = `${encodeUint16(1)}${entry}\0\0\0\0`;
  return (
    START_OF_IMAGE +
    encodeSegment(0xffe1, `Exif\0\0${tiffHeader}${directory}`) +
    jpeg.slice(START_OF_IMAGE.length)
  );
}
