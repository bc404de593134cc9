import { sha1 } from '@noble/hashes/legacy.js';
import { Buffer } from 'buffer';
import { MAX_HANDSHAKE_BYTES } from './limits';

// The opening handshake of RFC 6455, section 4.2. No extension or subprotocol is negotiated.

export type HandshakeResult =
  | { status: 'incomplete' }
  | { status: 'refused'; response: Buffer }
  /** `remainder` holds the bytes that followed the request. */
  | { status: 'accepted'; response: Buffer; remainder: Buffer };

const ACCEPT_GUID = '258EAFA5-E914-47DA-95CA-C5AB0DC85B11';
const HEAD_TERMINATOR = '\r\n\r\n';
const REQUEST_LINE = /^GET \S+ HTTP\/1\.1$/;
const HEADER_NAME = /^[\w!#$%&'*+.^`|~-]+$/;
/** 16 bytes in base64. */
const CLIENT_KEY = /^[A-Za-z\d+/]{22}==$/;
const HOST = /^(\[[^\]]+\]|[^:/]+)(:\d+)?$/;
const ORIGIN_SCHEME = /^[a-z]+:\/\//i;

/** Collects the chunks of one upgrade request. */
export class HandshakeParser {
  /** Latin-1, so that one character is one byte. */
  private received = '';

  addBytes(bytes: Uint8Array): HandshakeResult {
    const previousLength = this.received.length;
    this.received += Buffer.from(
      bytes.subarray(0, MAX_HANDSHAKE_BYTES - previousLength),
    ).toString('latin1');
    const headLength = this.received.indexOf(
      HEAD_TERMINATOR,
      previousLength - HEAD_TERMINATOR.length,
    );
    if (headLength < 0) {
      return this.received.length < MAX_HANDSHAKE_BYTES
        ? { status: 'incomplete' }
        : refuseRequest('431 Request Header Fields Too Large');
    }
    const usedByteCount = headLength + HEAD_TERMINATOR.length - previousLength;
    return answerRequest(
      this.received.slice(0, headLength),
      Buffer.from(bytes.subarray(usedByteCount)),
    );
  }
}

function answerRequest(head: string, remainder: Buffer): HandshakeResult {
  const [requestLine, ...headerLines] = head.split('\r\n');
  const headers = parseHeaders(headerLines);
  const key = headers?.get('sec-websocket-key') ?? '';
  const hostname = getHostname(headers?.get('host') ?? '');
  if (!REQUEST_LINE.test(requestLine) || !headers || hostname === null) {
    return refuseRequest('400 Bad Request');
  }
  if (
    !includesToken(headers.get('upgrade'), 'websocket') ||
    !includesToken(headers.get('connection'), 'upgrade') ||
    headers.get('sec-websocket-version') !== '13'
  ) {
    return refuseRequest(
      '426 Upgrade Required',
      'Upgrade: websocket',
      'Sec-WebSocket-Version: 13',
    );
  }
  if (!CLIENT_KEY.test(key)) {
    return refuseRequest('400 Bad Request');
  }
  // React Native sends the server's own origin. A web page from elsewhere sends another.
  const origin = headers.get('origin');
  if (
    origin !== undefined &&
    getHostname(origin.replace(ORIGIN_SCHEME, '')) !== hostname
  ) {
    return refuseRequest('403 Forbidden');
  }
  const acceptKey = Buffer.from(sha1(Buffer.from(key + ACCEPT_GUID)));
  const response = formatResponse('101 Switching Protocols', [
    'Upgrade: websocket',
    'Connection: Upgrade',
    `Sec-WebSocket-Accept: ${acceptKey.toString('base64')}`,
  ]);
  return { status: 'accepted', response, remainder };
}

/** Keys are lower case, and repeated headers are joined with commas. Returns null for a malformed line. */
function parseHeaders(lines: string[]): Map<string, string> | null {
  const headers = new Map<string, string>();
  for (const line of lines) {
    const colonIndex = line.indexOf(':');
    const name = line.slice(0, colonIndex).toLowerCase();
    if (colonIndex < 0 || !HEADER_NAME.test(name)) {
      return null;
    }
    const value = line.slice(colonIndex + 1).trim();
    const earlier = headers.get(name);
    headers.set(name, earlier === undefined ? value : `${earlier}, ${value}`);
  }
  return headers;
}

function includesToken(header: string | undefined, token: string): boolean {
  const tokens = header?.toLowerCase().split(',') ?? [];
  return tokens.some(other => other.trim() === token);
}

function getHostname(hostAndPort: string): string | null {
  return HOST.exec(hostAndPort)?.[1].toLowerCase() ?? null;
}

function refuseRequest(status: string, ...headers: string[]): HandshakeResult {
  const response = formatResponse(status, [
    ...headers,
    'Connection: close',
    'Content-Length: 0',
  ]);
  return { status: 'refused', response };
}

function formatResponse(status: string, headers: string[]): Buffer {
  const head = [`HTTP/1.1 ${status}`, ...headers].join('\r\n');
  return Buffer.from(head + HEAD_TERMINATOR);
}
