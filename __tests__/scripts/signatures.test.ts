import {
  findMissingSignatures,
  parseJavaSignatures,
  parseKotlinSignatures,
  parseObjectiveCSignatures,
} from '../../scripts/native/signatures';

describe('Kotlin', () => {
  const expected = parseJavaSignatures(
    'public abstract double read(@Nullable String id, boolean isRaw);',
  );
  const findMissing = source =>
    findMissingSignatures(expected, parseKotlinSignatures(source));

  test('accepts wrapped parameters with other names', () => {
    expect(
      findMissing(
        'override fun read(\n  key: String?,\n  raw: Boolean,\n): Double = 1.0',
      ),
    ).toEqual([]);
  });

  test.each([
    ['name', 'override fun load(id: String?, isRaw: Boolean): Double'],
    ['parameter type', 'override fun read(id: String?, isRaw: Int): Double'],
    ['nullability', 'override fun read(id: String, isRaw: Boolean): Double'],
    ['return type', 'override fun read(id: String?, isRaw: Boolean) {}'],
  ])('reports a different %s', (_difference, source) => {
    expect(findMissing(source)).toEqual(['read(String?, Boolean): Double']);
  });
});

describe('Objective-C', () => {
  const expected = parseObjectiveCSignatures(
    '- (void)read:(NSString *)key\n     isRaw:(BOOL)isRaw;',
  );
  const findMissing = source =>
    findMissingSignatures(expected, parseObjectiveCSignatures(source));

  test('accepts a definition with other parameter names', () => {
    expect(
      findMissing('- (void)read:(NSString *)name isRaw:(BOOL)raw\n{\n}'),
    ).toEqual([]);
  });

  test.each([
    ['selector', '- (void)read:(NSString *)key raw:(BOOL)isRaw {}'],
    ['parameter type', '- (void)read:(NSString *)key isRaw:(double)isRaw {}'],
    ['return type', '- (BOOL)read:(NSString *)key isRaw:(BOOL)isRaw {}'],
  ])('reports a different %s', (_difference, source) => {
    expect(findMissing(source)).toEqual([
      '(void)read:(NSString *) isRaw:(BOOL)',
    ]);
  });
});

test('rejects a generated spec in which no signature was found', () => {
  expect(() => findMissingSignatures([], [])).toThrow('no method signatures');
});
