import {
  allowBlank,
  createForceSchema,
  createNumberSchema,
  formatForceInput,
  nameSchema,
} from '../../../src/core/forms/fieldSchemas';

const numberSchema = createNumberSchema({ min: -100, max: 2000 });
const getMessage = (schema, text) =>
  schema.safeParse(text).error.issues[0].message;

describe('a number field', () => {
  test.each([
    ['3.5', 3.5],
    ['3,5', 3.5],
    ['  3.5\u00a0', 3.5],
    ['-3.5', -3.5],
    ['−3,5', -3.5],
    ['.5', 0.5],
    ['0,250', 0.25],
    ['3.005', 3.005],
    ['-0', 0],
  ])('reads "%s" as %d', (text, expectedValue) => {
    expect(numberSchema.parse(text)).toBe(expectedValue);
  });

  test.each([
    ['', 'Enter a number.'],
    [
      '1,250',
      'The separator could mark thousands or decimals. Enter 1250 or 1,2500.',
    ],
    ['1,250.5', 'Leave out the thousands separators.'],
    ['1 250', 'Leave out the thousands separators.'],
    ['1e3', 'Enter a number only, such as 3.5.'],
    ['3 kN', 'Enter a number only, such as 3.5.'],
    ['2001', 'Enter a value from -100 to 2000.'],
  ])('refuses "%s" and names the cause', (text, expectedMessage) => {
    expect(getMessage(numberSchema, text)).toBe(expectedMessage);
  });

  test('refuses a fraction where a whole number is required', () => {
    expect(
      getMessage(
        createNumberSchema({ min: 0, max: 9, isInteger: true }),
        '1.5',
      ),
    ).toBe('Enter a whole number.');
  });

  test('gives null for blank text when it is optional', () => {
    expect(allowBlank(numberSchema).parse('  ')).toBeNull();
  });
});

describe('a force field', () => {
  test('converts the display unit to kN', () => {
    expect(createForceSchema({ unit: 'kgf' }).parse('1019.7')).toBeCloseTo(
      10,
      10,
    );
  });

  test.each(['40 kN', '40kn '])('reads "%s", typed with its unit', text => {
    expect(createForceSchema({ unit: 'kN' }).parse(text)).toBe(40);
  });

  test('refuses a number in another unit', () => {
    expect(getMessage(createForceSchema({ unit: 'kN' }), '40 kgf')).toContain(
      'number only',
    );
  });

  test('shows 500 kgf again as 500', () => {
    expect(
      formatForceInput(createForceSchema({ unit: 'kgf' }).parse('500'), 'kgf'),
    ).toBe('500');
  });

  test('returns the stored value unrounded when the text was not edited', () => {
    const initialKn = 500 / 101.97;
    expect(
      createForceSchema({ unit: 'lbf', initialKn }).parse(
        formatForceInput(initialKn, 'lbf'),
      ),
    ).toBe(initialKn);
  });

  test('treats 1.250 kgf as ambiguous', () => {
    expect(getMessage(createForceSchema({ unit: 'kgf' }), '1.250')).toContain(
      'thousands or decimals',
    );
  });
});

describe('a name field', () => {
  test('collapses pasted white space', () => {
    expect(nameSchema.parse(' North\r\n leg ')).toBe('North leg');
  });

  test('refuses a blank name', () => {
    expect(getMessage(nameSchema, ' ')).toBe('Enter a name.');
  });

  test('refuses more than 40 characters', () => {
    expect(getMessage(nameSchema, 'x'.repeat(41))).toBe(
      'Use at most 40 characters.',
    );
  });
});
