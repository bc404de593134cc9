import type { ForceUnit } from '../../src/types/units';

const UNIT_LETTERS = { kN: 'N', kgf: 'G', lbf: 'B' };
const RATE_LETTERS = { 10: 'S', 40: 'F', 640: 'M', 1280: 'Q' };
const NUMBER_LENGTH = 6;

export type CellRateHz = keyof typeof RATE_LETTERS;

export interface FrameFields {
  /** In `unit`, as on the cell's display. */
  value: number;
  mode?: 'R' | 'O' | 'C';
  /** Puts the frame in relative mode. */
  referenceZero?: number;
  batteryPct?: number;
  unit?: ForceUnit;
  rateHz?: CellRateHz;
}

/** Builds the 20 characters of a LineScale 3 frame. */
export function formatFrame({
  value,
  mode = 'R',
  referenceZero,
  batteryPct = 100,
  unit = 'kN',
  rateHz = 40,
}: FrameFields): string {
  return appendChecksum(
    mode +
      formatNumber(value, unit) +
      (referenceZero === undefined ? 'N' : 'Z') +
      formatNumber(referenceZero ?? 0, unit) +
      String.fromCharCode(0x20 + Math.floor(batteryPct / 2)) +
      UNIT_LETTERS[unit] +
      RATE_LETTERS[rateHz],
  );
}

/** Completes the first 17 characters of a frame with their checksum and the terminator. */
export function appendChecksum(body: string): string {
  const sum = encodeAscii(body).reduce((total, byte) => total + byte, 0);
  return `${body}${String(sum % 100).padStart(2, '0')}\r`;
}

export function encodeFrames(frames: readonly FrameFields[]): Uint8Array {
  return encodeAscii(frames.map(formatFrame).join(''));
}

export function encodeAscii(text: string): Uint8Array {
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) {
    bytes[index] = text.charCodeAt(index);
  }
  return bytes;
}

/** Uses the cell's resolution, or one more decimal where a kN value has it and it fits. */
function formatNumber(value: number, unit: ForceUnit): string {
  const sign = value < 0 ? '-' : '';
  const width = NUMBER_LENGTH - sign.length;
  const magnitude = Math.abs(value);
  const digits = (unit === 'kN' ? [3, 2, 1, 0] : [0])
    .map(decimals => magnitude.toFixed(decimals))
    .find(text => text.length <= width && !/\.\d\d0$/.test(text));
  if (digits === undefined) {
    throw new RangeError(`value ${value} does not fit in a frame`);
  }
  return sign + digits.padStart(width, '0');
}
