import fc from 'fast-check';
import { decodeBase64, encodeBase64 } from '../../src/adapters/base64';

test('decodes any bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array(), bytes => {
      expect(decodeBase64(Buffer.from(bytes).toString('base64'))).toEqual(
        bytes,
      );
    }),
  );
});

test('encodes any bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array(), bytes => {
      expect(encodeBase64(bytes)).toBe(Buffer.from(bytes).toString('base64'));
    }),
  );
});
