import { Buffer } from 'buffer';
import fc from 'fast-check';
import { HandshakeParser } from '../../../../src/core/repeater/webSocket/handshake';
import { MAX_HANDSHAKE_BYTES } from '../../../../src/core/repeater/webSocket/limits';
import { chunkSizesArbitrary, splitBytes } from '../../../support/splitBytes';

function createRequest(headerChanges = {}, requestLine = 'GET / HTTP/1.1') {
  const headerLines = Object.entries({
    Host: '192.0.2.10:8765',
    Upgrade: 'websocket',
    Connection: 'Upgrade',
    'Sec-WebSocket-Key': 'dGhlIHNhbXBsZSBub25jZQ==',
    'Sec-WebSocket-Version': '13',
    ...headerChanges,
  })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}: ${value}`);
  return Buffer.from([requestLine, ...headerLines, '', ''].join('\r\n'));
}

/** `rest` is every byte that the parser did not use. */
function parseChunks(chunks) {
  const parser = new HandshakeParser();
  for (const [index, chunk] of chunks.entries()) {
    const result = parser.addBytes(chunk);
    if (result.status === 'refused') {
      return { response: result.response.toString() };
    }
    if (result.status === 'accepted') {
      const rest = [result.remainder, ...chunks.slice(index + 1)];
      return {
        response: result.response.toString(),
        rest: Buffer.concat(rest).toString('hex'),
      };
    }
  }
  return null;
}

const getStatusCode = request =>
  Number(parseChunks([request]).response.split(' ')[1]);

test("answers the RFC's sample key with its sample accept value", () => {
  expect(parseChunks([createRequest()]).response).toContain(
    '\r\nSec-WebSocket-Accept: s3pPLMBiTxaQ9kYGzzhZRbK+xOo=\r\n',
  );
});

test('reads header names and tokens in any case and in lists', () => {
  const request = createRequest({
    Upgrade: undefined,
    UPGRADE: 'WebSocket',
    Connection: 'keep-alive, upgrade',
  });
  expect(getStatusCode(request)).toBe(101);
});

test('declines an offered extension', () => {
  const request = createRequest({
    'Sec-WebSocket-Extensions': 'permessage-deflate',
  });
  expect(parseChunks([request]).response).not.toMatch(/extensions/i);
});

test.each([
  [undefined, 101],
  ['http://192.0.2.10:8765', 101],
  ['http://192.0.2.10', 101],
  ['https://192.0.2.10:3000', 101],
  ['http://192.0.2.100:8765', 403],
  ['http://192.0.2.10.example', 403],
  ['https://site.example', 403],
  ['null', 403],
  ['', 403],
])('answers the origin %j with %i', (origin, statusCode) => {
  expect(getStatusCode(createRequest({ Origin: origin }))).toBe(statusCode);
});

test.each([
  ['a POST', createRequest({}, 'POST / HTTP/1.1'), 400],
  ['HTTP/1.0', createRequest({}, 'GET / HTTP/1.0'), 400],
  ['no host', createRequest({ Host: undefined }), 400],
  ['a short key', createRequest({ 'Sec-WebSocket-Key': 'YWJj' }), 400],
  ['a malformed header', createRequest({ 'Two words': 'x' }), 400],
  ['a plain GET', createRequest({ Upgrade: undefined }), 426],
  ['version 8', createRequest({ 'Sec-WebSocket-Version': '8' }), 426],
])('refuses %s', (_name, request, statusCode) => {
  expect(getStatusCode(request)).toBe(statusCode);
});

test.each([
  [MAX_HANDSHAKE_BYTES, 101],
  [MAX_HANDSHAKE_BYTES + 1, 431],
])('answers a request of %i bytes with %i', (byteCount, statusCode) => {
  const paddingLength = byteCount - createRequest({ Cookie: '' }).length;
  const request = createRequest({ Cookie: 'x'.repeat(paddingLength) });
  expect(getStatusCode(request)).toBe(statusCode);
});

test('keeps the bytes after a request, however the stream is split', () => {
  fc.assert(
    fc.property(fc.uint8Array(), chunkSizesArbitrary, (rest, chunkSizes) => {
      const stream = Buffer.concat([createRequest(), rest]);
      expect(parseChunks(splitBytes(stream, chunkSizes))).toEqual({
        response: expect.stringContaining(' 101 '),
        rest: Buffer.from(rest).toString('hex'),
      });
    }),
  );
});

test('gives a corrupted request the same answer however it is split', () => {
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 4 });
  fc.assert(
    fc.property(edits, chunkSizesArbitrary, (byteEdits, chunkSizes) => {
      const request = createRequest();
      for (const [index, byte] of byteEdits) {
        request[index % request.length] = byte;
      }
      expect(parseChunks(splitBytes(request, chunkSizes))).toEqual(
        parseChunks([request]),
      );
    }),
    { numRuns: 500 },
  );
});

test('refuses arbitrary bytes by the size limit at the latest', () => {
  fc.assert(
    fc.property(
      fc.uint8Array({ minLength: 1 }),
      chunkSizesArbitrary,
      (pattern, chunkSizes) => {
        const stream = Buffer.alloc(MAX_HANDSHAKE_BYTES, pattern);
        expect(parseChunks(splitBytes(stream, chunkSizes)).response).toMatch(
          /^HTTP\/1\.1 4/,
        );
      },
    ),
  );
});
