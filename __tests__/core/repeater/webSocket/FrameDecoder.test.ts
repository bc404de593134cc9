import { Buffer } from 'buffer';
import fc from 'fast-check';
import { MASK_KEY } from '../../../../dev/fakes/FakeWebSocketClient';
import { FrameDecoder } from '../../../../src/core/repeater/webSocket/FrameDecoder';
import {
  encodeCloseFrame,
  encodeFrame,
  encodeJsonFrame,
  FIN_BIT,
  OPCODES,
} from '../../../../src/core/repeater/webSocket/frames';
import { chunkSizesArbitrary, splitBytes } from '../../../support/splitBytes';

function decodeChunks(chunks, maxMessageBytes = 1024) {
  const decoder = new FrameDecoder({ expectsMask: true, maxMessageBytes });
  const events = [];
  for (const chunk of chunks) {
    decoder.addBytes(chunk);
    for (let event = decoder.readEvent(); event; event = decoder.readEvent()) {
      events.push(event);
      if (event.type === 'error') {
        return events;
      }
    }
  }
  return events;
}

const createFrame = (opcode, payload = '') =>
  encodeFrame(opcode, Buffer.from(payload), MASK_KEY);

function createFragment(opcode, payload = '') {
  const frame = createFrame(opcode, payload);
  frame[0] &= ~FIN_BIT;
  return frame;
}

const parseHex = text => Buffer.from(text, 'hex');

describe('the examples of RFC 6455, section 5.7', () => {
  test('encodes an unmasked text message', () => {
    const frame = encodeFrame(OPCODES.text, Buffer.from('Hello'));
    expect(frame.toString('hex')).toBe('810548656c6c6f');
  });

  test('decodes a masked text message', () => {
    expect(decodeChunks([parseHex('818537fa213d7f9f4d5158')])).toEqual([
      { type: 'text', text: 'Hello' },
    ]);
  });

  test.each([
    [256, '827e0100'],
    [65_536, '827f0000000000010000'],
  ])('encodes the header of a %i-byte message', (length, header) => {
    const frame = encodeFrame(OPCODES.binary, Buffer.alloc(length));
    expect(frame.slice(0, -length).toString('hex')).toBe(header);
  });
});

test.each([0, 125, 126, 65_535, 65_536])('decodes %i bytes', length => {
  const text = 'x'.repeat(length);
  expect(decodeChunks([createFrame(OPCODES.text, text)], 65_536)).toEqual([
    { type: 'text', text },
  ]);
});

test('joins fragments around a ping, also inside a character', () => {
  const bytes = Buffer.from('Süd');
  const events = decodeChunks([
    createFragment(OPCODES.text, bytes.slice(0, 2)),
    createFrame(OPCODES.ping),
    createFrame(OPCODES.continuation, bytes.slice(2)),
  ]);
  expect(events).toMatchObject([
    { type: 'fragment' },
    { type: 'ping' },
    { type: 'text', text: 'Süd' },
  ]);
});

test.each([
  ['an unmasked frame', [encodeJsonFrame('x')], 1002],
  ['a reserved bit', [parseHex('c180')], 1002],
  ['an unknown opcode', [createFrame(0x3)], 1002],
  ['a fragmented ping', [createFragment(OPCODES.ping)], 1002],
  ['a ping of 126 bytes', [createFrame(OPCODES.ping, 'x'.repeat(126))], 1002],
  ['a continuation of nothing', [createFrame(OPCODES.continuation)], 1002],
  [
    'a message inside another',
    [createFragment(OPCODES.text), createFrame(OPCODES.text)],
    1002,
  ],
  ['half a close code', [createFrame(OPCODES.close, [3])], 1002],
  ['a reserved close code', [encodeCloseFrame(1005, MASK_KEY)], 1002],
  ['invalid UTF-8', [createFrame(OPCODES.text, [0xc3, 0x28])], 1007],
  ['an invalid reason', [createFrame(OPCODES.close, [3, 232, 0xff])], 1007],
  [
    'a huge length before its payload',
    [parseHex('81ff7fffffffffffffff')],
    1009,
  ],
  [
    'fragments that exceed the limit together',
    [
      createFragment(OPCODES.text, 'x'.repeat(1000)),
      createFrame(OPCODES.continuation, 'x'.repeat(25)),
    ],
    1009,
  ],
])('refuses %s', (_name, chunks, code) => {
  expect(decodeChunks(chunks).at(-1)).toEqual({ type: 'error', code });
});

test('decodes any texts with any mask, however the stream is split', () => {
  fc.assert(
    fc.property(
      fc.array(fc.string({ unit: 'binary', maxLength: 200, size: 'max' })),
      fc.uint8Array({ minLength: 4, maxLength: 4 }),
      chunkSizesArbitrary,
      (texts, maskKey, chunkSizes) => {
        const stream = Buffer.concat(
          texts.map(text =>
            encodeFrame(OPCODES.text, Buffer.from(text), maskKey),
          ),
        );
        expect(decodeChunks(splitBytes(stream, chunkSizes))).toEqual(
          texts.map(text => ({ type: 'text', text })),
        );
      },
    ),
  );
});

test('a JSON frame keeps any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), name => {
      const decoder = new FrameDecoder({
        expectsMask: false,
        maxMessageBytes: 1024,
      });
      decoder.addBytes(encodeJsonFrame({ name }));
      expect(JSON.parse(decoder.readEvent().text)).toEqual({ name });
    }),
  );
});

test('reads arbitrary bytes the same way however they are split', () => {
  const opcode = fc.constantFrom(...Object.values(OPCODES));
  const piece = fc.oneof(
    fc.uint8Array(),
    fc.tuple(opcode, fc.uint8Array()).map(args => createFrame(...args)),
    fc.tuple(opcode, fc.uint8Array()).map(args => createFragment(...args)),
  );
  fc.assert(
    fc.property(fc.array(piece), chunkSizesArbitrary, (pieces, chunkSizes) => {
      const stream = Buffer.concat(pieces);
      const smallSizes = chunkSizes.map(size => 1 + (size % 16));
      expect(decodeChunks(splitBytes(stream, smallSizes))).toEqual(
        decodeChunks([stream]),
      );
    }),
    { numRuns: 1000 },
  );
});
