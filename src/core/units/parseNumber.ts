export type NumberError =
  'empty' | 'notANumber' | 'ambiguousSeparator' | 'groupSeparator';

export type ParsedNumber = { value: number } | { error: NumberError };

const DECIMAL_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
/** `1,250` is 1250 in English and 1.25 in German. */
const AMBIGUOUS_COMMA = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const AMBIGUOUS_DOT = /^[+-]?[1-9]\d{0,2}\.\d{3}$/;
const GROUPED_NUMBER = /^[+-]?\d{1,3}([.,'’\s]\d{3})+([.,]\d*)?$/;

/**
 * Parses a typed number. Accepts either decimal separator, surrounding spaces
 * and both minus signs. A dot is the app's own decimal separator, so `1.250` is
 * ambiguous only when `expectsThousands` is set, as for a force in kgf.
 */
export function parseNumber(
  input: string,
  expectsThousands = false,
): ParsedNumber {
  const text = input.trim().replace(/^[−–-]\s*/, '-');
  if (text === '') {
    return { error: 'empty' };
  }
  if (
    AMBIGUOUS_COMMA.test(text) ||
    (expectsThousands && AMBIGUOUS_DOT.test(text))
  ) {
    return { error: 'ambiguousSeparator' };
  }
  if (!DECIMAL_NUMBER.test(text)) {
    return {
      error: GROUPED_NUMBER.test(text) ? 'groupSeparator' : 'notANumber',
    };
  }
  const value = Number(text.replace(',', '.'));
  // Adding 0 turns negative zero into zero.
  return Number.isFinite(value)
    ? { value: value + 0 }
    : { error: 'notANumber' };
}

/** Formats a value as the text of a number field. */
export function formatNumberInput(value: number): string {
  return String(Number(value.toFixed(4)));
}
