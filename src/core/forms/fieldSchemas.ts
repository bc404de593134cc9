import { z, type ZodType } from 'zod';
import { translate } from '../../i18n';
import { MAX_NAME_LENGTH } from '../../types/device';
import type { ForceUnit } from '../../types/units';
import { convertFromKn, convertToKn } from '../units/force';
import { formatNumberInput, parseNumber } from '../units/parseNumber';

// Each schema takes the text of a form field. Its error messages are user-visible.

/** The largest force that a form accepts. */
export const MAX_FORCE_KN = 10_000;

interface NumberLimits {
  min: number;
  max: number;
  isInteger?: boolean;
  expectsThousands?: boolean;
  /** The field's own unit, which may follow the number. */
  unit?: string;
}

export function createNumberSchema({
  min,
  max,
  isInteger,
  expectsThousands = isInteger,
  unit = '',
}: NumberLimits): ZodType<number, string> {
  return z.string().transform((input, context) => {
    const text = removeUnit(input.trim(), unit);
    const reject = (message: string): never => {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    };
    const parsed = parseNumber(text, expectsThousands);
    if ('error' in parsed) {
      return reject(
        translate(`forms.number.${parsed.error}`, {
          whole: text.trim().replace(/[.,]/, ''),
          decimal: `${text.trim()}0`,
        }),
      );
    }
    if (isInteger && !Number.isInteger(parsed.value)) {
      return reject(translate('forms.number.notWhole'));
    }
    if (parsed.value < min || parsed.value > max) {
      return reject(
        translate('forms.number.outOfRange', {
          min: formatNumberInput(min),
          max: formatNumberInput(max),
        }),
      );
    }
    return parsed.value;
  });
}

function removeUnit(text: string, unit: string): string {
  return text.toLowerCase().endsWith(unit.toLowerCase())
    ? text.slice(0, text.length - unit.length)
    : text;
}

/** The initial text of a force field. */
export function formatForceInput(forceKn: number, unit: ForceUnit): string {
  const force = convertFromKn(forceKn, unit);
  return formatNumberInput(unit === 'kN' ? force : Number(force.toFixed(1)));
}

interface ForceFieldOptions {
  unit: ForceUnit;
  minKn?: number;
  maxKn?: number;
  /** The stored value. While the text is still its `formatForceInput`, it is returned unrounded. */
  initialKn?: number;
}

/** Takes text in `unit` and gives kN. */
export function createForceSchema({
  unit,
  minKn = -MAX_FORCE_KN,
  maxKn = MAX_FORCE_KN,
  initialKn,
}: ForceFieldOptions): ZodType<number, string> {
  const toFieldValue = (forceKn: number): number =>
    Number(formatForceInput(forceKn, unit));
  return createNumberSchema({
    min: toFieldValue(minKn),
    max: toFieldValue(maxKn),
    expectsThousands: unit !== 'kN',
    unit,
  }).transform(force =>
    initialKn !== undefined && force === toFieldValue(initialKn)
      ? initialKn
      : convertToKn(force, unit),
  );
}

/** Makes a field optional: blank text gives null. */
export function allowBlank<Value>(
  schema: ZodType<Value, string>,
): ZodType<Value | null, string> {
  return z
    .string()
    .transform(text => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

/** Runs of white space, pasted line breaks included, become one space. */
export function normalizeLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** A single line of text, possibly empty. */
export function createLineSchema(maxLength: number): ZodType<string, string> {
  return z
    .string()
    .transform(normalizeLine)
    .refine(
      text => text.length <= maxLength,
      translate('forms.text.tooLong', { maxLength }),
    );
}

export const nameSchema: ZodType<string, string> = createLineSchema(
  MAX_NAME_LENGTH,
).refine(name => name !== '', translate('forms.text.nameRequired'));
