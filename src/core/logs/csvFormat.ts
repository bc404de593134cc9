import { Buffer } from 'buffer';
import type { BinaryString } from '../../services/FileSystem';

// A row is `2027-01-10T14:00:00.100Z,Anchor 1,2.0412` and a line feed. A gap
// marker is a row with an empty force, and NaN in memory.

export const CSV_HEADER = 'timestamp_iso,device,force_kN\n';

const STEPS_PER_KN = 10_000;
/** The length of `2027-01-10T14:00:00.` */
const SECOND_PREFIX_LENGTH = 20;
/** The length of `2027-01-10T14:00:00.100Z,` */
const DEVICE_COLUMN_INDEX = 25;
const FORMULA_START = /^[=+\-@\t\r]/;
const NEEDS_QUOTES = /[",\r]/;

const createPaddedNumbers = (digitCount: number): string[] =>
  Array.from({ length: 10 ** digitCount }, (_, value) =>
    String(value).padStart(digitCount, '0'),
  );

// On Hermes, a table lookup is several times faster than `toFixed` or `toISOString`.
const TWO_DIGITS = createPaddedNumbers(2);
const THREE_DIGITS = createPaddedNumbers(3);

/** Rounds to the CSV's 4 decimals, giving the number that parsing the row gives. */
export function roundForce(forceKn: number): number {
  // Adding 0 turns negative zero into zero.
  return Math.round(forceKn * STEPS_PER_KN) / STEPS_PER_KN + 0;
}

/** Makes `text` stay text in a spreadsheet, and on one line, because a line feed always ends a row. */
export function escapeCsvText(text: string): string {
  const line = text.replace(/\n/g, ' ');
  return FORMULA_START.test(line) ? `'${line}` : line;
}

/** Quotes as RFC 4180 does, and encodes as UTF-8. */
export function encodeCsvField(text: string): BinaryString {
  const field = NEEDS_QUOTES.test(text)
    ? `"${text.replace(/"/g, '""')}"`
    : text;
  return Buffer.from(field, 'utf8').toString('latin1');
}

export function decodeCsvField(bytes: BinaryString): string {
  const field = Buffer.from(bytes, 'latin1').toString('utf8');
  return field.startsWith('"') ? field.slice(1, -1).replace(/""/g, '"') : field;
}

export class CsvRowFormatter {
  private readonly deviceColumns: BinaryString[];
  private secondStartMs = -Infinity;
  private secondPrefix = '';

  constructor(csvLabels: readonly string[]) {
    this.deviceColumns = csvLabels.map(label => `Z,${encodeCsvField(label)},`);
  }

  /** `t` is an integer that never decreases, and `forceKn` comes from `roundForce`. */
  formatRow(deviceIndex: number, t: number, forceKn: number): BinaryString {
    if (t >= this.secondStartMs + 1000) {
      this.secondStartMs = Math.floor(t / 1000) * 1000;
      this.secondPrefix = new Date(t)
        .toISOString()
        .slice(0, SECOND_PREFIX_LENGTH);
    }
    const milliseconds = THREE_DIGITS[t - this.secondStartMs];
    const device = this.deviceColumns[deviceIndex];
    if (Number.isNaN(forceKn)) {
      return `${this.secondPrefix}${milliseconds}${device}\n`;
    }
    const sign = forceKn < 0 ? '-' : '';
    const steps = Math.round((forceKn < 0 ? -forceKn : forceKn) * STEPS_PER_KN);
    const fraction = steps % STEPS_PER_KN;
    const lastDigits = fraction % 100;
    return `${this.secondPrefix}${milliseconds}${device}${sign}${(steps - fraction) / STEPS_PER_KN}.${TWO_DIGITS[(fraction - lastDigits) / 100]}${TWO_DIGITS[lastDigits]}\n`;
  }
}

/** Parses into its own fields, so that a row allocates no object. */
export class CsvRowParser {
  t = 0;
  /** As `encodeCsvField` gives it. */
  deviceField: BinaryString = '';
  forceKn = 0;
  private secondPrefix = '';
  private secondStartMs = NaN;

  /** `line` has no line feed. Returns false when it is not a row, as for the header or damaged bytes. */
  parseRow(line: BinaryString): boolean {
    const forceIndex = line.lastIndexOf(',') + 1;
    if (forceIndex <= DEVICE_COLUMN_INDEX) {
      return false;
    }
    const secondPrefix = line.slice(0, SECOND_PREFIX_LENGTH);
    if (secondPrefix !== this.secondPrefix) {
      this.secondPrefix = secondPrefix;
      this.secondStartMs = Date.parse(`${secondPrefix}000Z`);
    }
    const isMarker = forceIndex === line.length;
    this.t =
      this.secondStartMs +
      Number(line.slice(SECOND_PREFIX_LENGTH, SECOND_PREFIX_LENGTH + 3));
    this.deviceField = line.slice(DEVICE_COLUMN_INDEX, forceIndex - 1);
    this.forceKn = isMarker ? NaN : Number(line.slice(forceIndex));
    return (
      Number.isFinite(this.t) && (isMarker || Number.isFinite(this.forceKn))
    );
  }
}
