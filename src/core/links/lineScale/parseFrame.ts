import { FLAG_OVERLOAD, type Reading } from '../../../types/reading';
import type { ForceUnit } from '../../../types/units';
import { convertToKn } from '../../units/force';

/*
 * A LineScale 3 frame is 20 ASCII bytes, such as `R000.63Z-32.84RNS10\r`.
 *
 * Offset  Length  Field
 *      0       1  mode: R real time, O overload, C capacity
 *      1       6  value: optional minus, digits, optional decimal point
 *      7       1  zero mode: N absolute, Z relative
 *      8       6  reference zero, in the format of the value
 *     14       1  battery: 0x20 (0 %) to 0x52 (100 %)
 *     15       1  unit: N kN, G kgf, B lbf
 *     16       1  rate: S 10, F 40, M 640, Q 1280 Hz
 *     17       2  sum of offsets 0 to 16, modulo 100, in decimal
 *     19       1  CR
 */
export const FRAME_LENGTH = 20;
export const TERMINATOR = 0x0d;

const MODES = indexByCharCode({ R: 'realTime', O: 'overload', C: 'capacity' });
const ZERO_MODES = indexByCharCode({ N: 'absolute', Z: 'relative' });
const UNITS = indexByCharCode<ForceUnit>({ N: 'kN', G: 'kgf', B: 'lbf' });
const RATES_HZ = indexByCharCode({ S: 10, F: 40, M: 640, Q: 1280 });

const NUMBER_LENGTH = 6;
const MINUS = 0x2d;
const DECIMAL_POINT = 0x2e;
const DIGIT_ZERO = 0x30;
/** Numbers are added as integer ten-thousandths, so that 2.98 + 0.02 is exactly 3. */
const NUMBER_SCALE = 10_000;
const POWERS_OF_TEN = [1, 10, 100, 1000, 10_000];

/**
 * Parses the 20 bytes at `start`; fewer are invalid. The checksum misses
 * transposed bytes, so every field is validated. The caller sets the reading's `t`.
 */
export function parseFrame(
  bytes: Uint8Array,
  start: number,
  deviceId: string,
): Reading | 'notAMeasurement' | 'invalid' {
  const mode = MODES[bytes[start]];
  const value = parseScaledNumber(bytes, start + 1);
  const zeroMode = ZERO_MODES[bytes[start + 7]];
  const referenceZero = parseScaledNumber(bytes, start + 8);
  const battery = (bytes[start + 14] - 0x20) * 2;
  const unit = UNITS[bytes[start + 15]];
  const nominalRateHz = RATES_HZ[bytes[start + 16]];
  if (
    mode === undefined ||
    value === null ||
    zeroMode === undefined ||
    referenceZero === null ||
    battery < 0 ||
    battery > 100 ||
    unit === undefined ||
    nominalRateHz === undefined ||
    !hasValidChecksum(bytes, start) ||
    bytes[start + 19] !== TERMINATOR
  ) {
    return 'invalid';
  }
  if (mode === 'capacity') {
    return 'notAMeasurement';
  }
  const cellZero = zeroMode === 'relative' ? referenceZero : 0;
  return {
    deviceId,
    t: 0,
    force: convertToKn((value + cellZero) / NUMBER_SCALE, unit),
    battery,
    flags: mode === 'overload' ? FLAG_OVERLOAD : 0,
    unit,
    cellZeroKn: cellZero === 0 ? 0 : convertToKn(cellZero / NUMBER_SCALE, unit),
    nominalRateHz,
  };
}

/** Returns the number times NUMBER_SCALE, or null unless it matches `-?\d+(\.\d+)?`. */
function parseScaledNumber(bytes: Uint8Array, start: number): number | null {
  const isNegative = bytes[start] === MINUS;
  const firstIndex = isNegative ? start + 1 : start;
  const lastIndex = start + NUMBER_LENGTH - 1;
  let digits = 0;
  let divisor = 1;
  for (let index = firstIndex; index <= lastIndex; index++) {
    const digit = bytes[index] - DIGIT_ZERO;
    if (digit >= 0 && digit <= 9) {
      digits = digits * 10 + digit;
    } else if (
      bytes[index] === DECIMAL_POINT &&
      divisor === 1 &&
      index > firstIndex &&
      index < lastIndex
    ) {
      divisor = POWERS_OF_TEN[lastIndex - index];
    } else {
      return null;
    }
  }
  const magnitude = (digits * NUMBER_SCALE) / divisor;
  // Subtraction, unlike negation, never gives negative zero.
  return isNegative ? 0 - magnitude : magnitude;
}

function hasValidChecksum(bytes: Uint8Array, start: number): boolean {
  const checksumIndex = start + 17;
  let sum = 0;
  for (let index = start; index < checksumIndex; index++) {
    sum += bytes[index];
  }
  const ones = sum % 10;
  const tens = ((sum % 100) - ones) / 10;
  return (
    bytes[checksumIndex] === DIGIT_ZERO + tens &&
    bytes[checksumIndex + 1] === DIGIT_ZERO + ones
  );
}

function indexByCharCode<const Value>(
  valuesByLetter: Record<string, Value>,
): readonly (Value | undefined)[] {
  return Array.from(
    { length: 256 },
    (_, charCode) => valuesByLetter[String.fromCharCode(charCode)],
  );
}
