import fc from 'fast-check';
import {
  appendChecksum,
  encodeAscii,
  encodeFrames,
  formatFrame,
} from '../../../dev/fakes/encodeFrame';
import { FrameDecoder } from '../../../src/core/links/lineScale/FrameDecoder';
import { encodeCommand } from '../../../src/core/links/lineScale/protocol';
import { FLAG_OVERLOAD } from '../../../src/types/reading';
import { chunkSizesArbitrary, splitBytes } from '../../support/splitBytes';

function decodeChunks(...chunks) {
  const decoder = new FrameDecoder('cell');
  const readings = chunks.flatMap(chunk =>
    decoder.decodeChunk(typeof chunk === 'string' ? encodeAscii(chunk) : chunk),
  );
  decoder.endStream();
  return {
    readings,
    forcesKn: readings.map(reading => reading.force),
    rejectedFrameCount: decoder.rejectedFrameCount,
  };
}

const decodeBody = body => decodeChunks(appendChecksum(body));

describe('fields', () => {
  test("decodes the maker's example", () => {
    expect(decodeChunks('R000.63Z-32.84RNS10\r').readings).toMatchObject([
      {
        force: -32.21,
        cellZeroKn: -32.84,
        battery: 100,
        unit: 'kN',
        nominalRateHz: 10,
        flags: 0,
      },
    ]);
  });

  test('ignores the reference zero in absolute mode', () => {
    expect(decodeBody('R000.63N-32.84RNS').readings).toMatchObject([
      { force: 0.63, cellZeroKn: 0 },
    ]);
  });

  test('adds the reference zero without a rounding error', () => {
    expect(decodeBody('R000.10Z000.20RNF').forcesKn).toEqual([0.3]);
  });

  test('converts each frame by its own unit', () => {
    const { forcesKn } = decodeChunks(
      encodeFrames([
        { value: 10197, unit: 'kgf' },
        { value: -22481, unit: 'lbf' },
        { value: 100, unit: 'kN' },
      ]),
    );
    expect(forcesKn).toEqual([100, -100, 100]);
  });

  test('reads a negative zero as zero', () => {
    expect(decodeBody('R-00.00Z-00.00RNF').forcesKn).toEqual([0]);
  });

  test.each([
    [' ', 0],
    ['O', 94],
    ['R', 100],
  ])('reads battery byte "%s" as %d percent', (byte, battery) => {
    expect(decodeBody(`R001.00N000.00${byte}NF`).readings).toMatchObject([
      { battery },
    ]);
  });

  test('flags an overload frame', () => {
    expect(decodeBody('O030.00N000.00RNF').readings).toMatchObject([
      { force: 30, flags: FLAG_OVERLOAD },
    ]);
  });

  test('skips a capacity frame without rejecting it', () => {
    expect(decodeBody('C030.00N000.00RNF')).toMatchObject({
      readings: [],
      rejectedFrameCount: 0,
    });
  });

  test.each([
    ['an unknown mode', 'X001.00N000.00RNF'],
    ['a letter in the value', 'R0A1.00N000.00RNF'],
    ['a space in the value', 'R  1.00N000.00RNF'],
    ['a minus inside the value', 'R0-1.00N000.00RNF'],
    ['two decimal points', 'R0.1.00N000.00RNF'],
    ['a leading decimal point', 'R-.0100N000.00RNF'],
    ['a trailing decimal point', 'R00100.N000.00RNF'],
    ['an unknown zero mode', 'R001.00X000.00RNF'],
    ['a bad reference zero', 'R001.00N00x.00RNF'],
    ['a battery above 100 percent', 'R001.00N000.00SNF'],
    ['a battery below 0 percent', 'R001.00N000.00\x1fNF'],
    ['an unknown unit', 'R001.00N000.00RXF'],
    ['an unknown rate', 'R001.00N000.00RNX'],
    ['transposed unit and rate', 'R001.00N000.00RFN'],
  ])('rejects %s despite a correct checksum', (_, body) => {
    expect(decodeBody(body)).toMatchObject({
      readings: [],
      rejectedFrameCount: 1,
    });
  });
});

describe('framing', () => {
  const [first, second] = [{ value: 1 }, { value: 2 }].map(formatFrame);

  test.each([
    ['a wrong checksum', first.replace('001', '009')],
    ['a missing terminator', first.slice(0, -1)],
    ['a missing end', first.slice(0, 7)],
    ['a missing start', first.slice(7)],
  ])('counts a frame with %s and reads the next', (_, damagedFrame) => {
    expect(decodeChunks(damagedFrame, second)).toMatchObject({
      forcesKn: [2],
      rejectedFrameCount: 1,
    });
  });

  test('does not complete a short frame with bytes of the previous one', () => {
    expect(decodeChunks(first.slice(0, 5), first.slice(5), '\r')).toMatchObject(
      { forcesKn: [1], rejectedFrameCount: 1 },
    );
  });

  test('does not join bytes from two connections', () => {
    const decoder = new FrameDecoder('cell');
    decoder.decodeChunk(encodeAscii(first.slice(0, 10)));
    decoder.endStream();
    expect(decoder.decodeChunk(encodeAscii(first.slice(10)))).toEqual([]);
  });

  test('counts a megabyte without terminators by its length and reads the next frame', () => {
    expect(decodeChunks(new Uint8Array(1_000_000), second)).toMatchObject({
      forcesKn: [2],
      rejectedFrameCount: 50_000,
    });
  });
});

describe('properties', () => {
  const frameArbitrary = fc.record({
    value: fc
      .integer({ min: -9999, max: 9999 })
      .map(hundredths => hundredths / 100),
    batteryPct: fc.integer({ min: 0, max: 100 }),
    rateHz: fc.constantFrom(10, 40, 640, 1280),
  });

  test('chunk boundaries lose no frame', () => {
    fc.assert(
      fc.property(
        fc.array(frameArbitrary),
        chunkSizesArbitrary,
        (frames, chunkSizes) => {
          expect(
            decodeChunks(...splitBytes(encodeFrames(frames), chunkSizes)),
          ).toMatchObject({
            forcesKn: frames.map(frame => frame.value),
            rejectedFrameCount: 0,
          });
        },
      ),
    );
  });

  test('every intact frame between arbitrary bytes is read, and nothing else', () => {
    const partsArbitrary = fc.array(
      fc.tuple(fc.uint8Array({ maxLength: 60 }), frameArbitrary),
    );
    fc.assert(
      fc.property(partsArbitrary, chunkSizesArbitrary, (parts, chunkSizes) => {
        const bytes = Uint8Array.from(
          parts.flatMap(([noise, frame]) => [
            ...noise,
            ...encodeFrames([frame]),
          ]),
        );
        const result = decodeChunks(...splitBytes(bytes, chunkSizes));
        expect(result.forcesKn).toEqual(parts.map(([, frame]) => frame.value));
        expect(result.rejectedFrameCount).toBe(
          decodeChunks(bytes).rejectedFrameCount,
        );
      }),
      { numRuns: 500 },
    );
  });

  test('any one changed byte rejects its frame and no other', () => {
    fc.assert(
      fc.property(
        frameArbitrary,
        fc.nat(19),
        fc.integer({ min: 1, max: 255 }),
        (frame, index, mask) => {
          const bytes = encodeFrames([frame, { value: 123.45 }]);
          bytes[index] ^= mask;
          const result = decodeChunks(bytes);
          expect(result.forcesKn).toEqual([123.45]);
          expect(result.rejectedFrameCount).toBeGreaterThan(0);
        },
      ),
      { numRuns: 5000 },
    );
  });

  test('a value is accepted exactly when it is a decimal number', () => {
    const valueArbitrary = fc.string({
      unit: fc.constantFrom(...'-.0123456789 '),
      minLength: 6,
      maxLength: 6,
    });
    fc.assert(
      fc.property(valueArbitrary, text => {
        const expected = /^-?\d+(\.\d+)?$/.test(text) ? [Number(text) + 0] : [];
        expect(decodeBody(`R${text}N000.00RNF`).forcesKn).toEqual(expected);
      }),
      { numRuns: 2000 },
    );
  });
});

test.each([
  ['startStream', [0x41, 0x0d, 0x0a, 0x58]],
  ['stopStream', [0x45, 0x0d, 0x0a, 0x5c]],
  ['rate40Hz', [0x46, 0x0d, 0x0a, 0x5d]],
  ['rate640Hz', [0x4d, 0x0d, 0x0a, 0x64]],
])("encodes %s as in the maker's table", (command, expected) => {
  expect([...encodeCommand(command)]).toEqual(expected);
});
