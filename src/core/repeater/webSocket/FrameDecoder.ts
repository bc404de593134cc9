import { Buffer } from 'buffer';
import {
  applyMask,
  CLOSE_CODES,
  FIN_BIT,
  LENGTH_16_MARKER,
  LENGTH_64_MARKER,
  LENGTH_BITS,
  MASK_BIT,
  MASK_KEY_BYTES,
  OPCODE_BITS,
  OPCODES,
  RESERVED_BITS,
} from './frames';

export type FrameEvent =
  | { type: 'text'; text: string }
  | { type: 'binary' | 'ping' | 'pong'; payload: Buffer }
  /** A frame that is not the last of its message. */
  | { type: 'fragment' }
  | { type: 'close'; code: number }
  /** The stream is invalid from here on. `code` is the status to close with. */
  | { type: 'error'; code: number };

interface DecoderOptions {
  /** True on a server: clients must mask their frames, and servers must not. */
  expectsMask: boolean;
  maxMessageBytes: number;
}

const KNOWN_OPCODES: readonly number[] = Object.values(OPCODES);
const EMPTY = Buffer.alloc(0);

/** Turns a byte stream with arbitrary chunk boundaries into one event per frame. */
export class FrameDecoder {
  private unread = EMPTY;
  /** The fragmented message in progress. */
  private message: { opcode: number; payload: Buffer } | null = null;

  constructor(private readonly options: DecoderOptions) {}

  addBytes(bytes: Uint8Array): void {
    this.unread = Buffer.concat([this.unread, bytes]);
  }

  /** Returns null until a whole frame has arrived. Do not call it again after an `error` event. */
  readEvent(): FrameEvent | null {
    const bytes = this.unread;
    if (bytes.length < 2) {
      return null;
    }
    if (!this.isValidHeader(bytes[0], bytes[1])) {
      return { type: 'error', code: CLOSE_CODES.protocolError };
    }
    const extent = readPayloadLength(bytes);
    if (extent === null) {
      return null;
    }
    const opcode = bytes[0] & OPCODE_BITS;
    const messageBytes = (this.message?.payload.length ?? 0) + extent.length;
    if (!isControl(opcode) && messageBytes > this.options.maxMessageBytes) {
      return { type: 'error', code: CLOSE_CODES.messageTooBig };
    }
    const { expectsMask } = this.options;
    const start = extent.endOffset + (expectsMask ? MASK_KEY_BYTES : 0);
    const end = start + extent.length;
    if (bytes.length < end) {
      return null;
    }
    this.unread = bytes.slice(end);
    const payload = expectsMask
      ? applyMask(bytes.slice(start, end), bytes.slice(extent.endOffset, start))
      : bytes.slice(start, end);
    return isControl(opcode)
      ? decodeControlFrame(opcode, payload)
      : this.addDataFrame(opcode, payload, (bytes[0] & FIN_BIT) !== 0);
  }

  private isValidHeader(firstByte: number, secondByte: number): boolean {
    const opcode = firstByte & OPCODE_BITS;
    const isMasked = (secondByte & MASK_BIT) !== 0;
    if (
      (firstByte & RESERVED_BITS) !== 0 ||
      !KNOWN_OPCODES.includes(opcode) ||
      isMasked !== this.options.expectsMask
    ) {
      return false;
    }
    if (isControl(opcode)) {
      const isShort = (secondByte & LENGTH_BITS) < LENGTH_16_MARKER;
      return isShort && (firstByte & FIN_BIT) !== 0;
    }
    return (opcode === OPCODES.continuation) === (this.message !== null);
  }

  private addDataFrame(
    opcode: number,
    framePayload: Buffer,
    isFinal: boolean,
  ): FrameEvent {
    const message = {
      opcode: this.message?.opcode ?? opcode,
      payload: Buffer.concat([this.message?.payload ?? EMPTY, framePayload]),
    };
    this.message = isFinal ? null : message;
    if (!isFinal) {
      return { type: 'fragment' };
    }
    if (message.opcode === OPCODES.binary) {
      return { type: 'binary', payload: message.payload };
    }
    const text = decodeUtf8(message.payload);
    return text === null
      ? { type: 'error', code: CLOSE_CODES.invalidText }
      : { type: 'text', text };
  }
}

function isControl(opcode: number): boolean {
  return opcode >= OPCODES.close;
}

/** `endOffset` is the offset of the first byte after the length field. Returns null when the field is incomplete. */
function readPayloadLength(
  bytes: Buffer,
): { length: number; endOffset: number } | null {
  const shortLength = bytes[1] & LENGTH_BITS;
  if (shortLength === LENGTH_16_MARKER) {
    return bytes.length < 4
      ? null
      : { length: bytes.readUInt16BE(2), endOffset: 4 };
  }
  if (shortLength === LENGTH_64_MARKER) {
    return bytes.length < 10
      ? null
      : {
          length: bytes.readUInt32BE(2) * 2 ** 32 + bytes.readUInt32BE(6),
          endOffset: 10,
        };
  }
  return { length: shortLength, endOffset: 2 };
}

function decodeControlFrame(opcode: number, payload: Buffer): FrameEvent {
  if (opcode !== OPCODES.close) {
    return { type: opcode === OPCODES.ping ? 'ping' : 'pong', payload };
  }
  if (payload.length === 0) {
    return { type: 'close', code: CLOSE_CODES.normal };
  }
  if (payload.length === 1 || !isValidCloseCode(payload.readUInt16BE(0))) {
    return { type: 'error', code: CLOSE_CODES.protocolError };
  }
  return decodeUtf8(payload.slice(2)) === null
    ? { type: 'error', code: CLOSE_CODES.invalidText }
    : { type: 'close', code: payload.readUInt16BE(0) };
}

/** The codes that may appear in a frame (section 7.4 and the IANA registry). */
function isValidCloseCode(code: number): boolean {
  return (
    (code >= 1000 && code <= 1003) ||
    (code >= 1007 && code <= 1014) ||
    (code >= 3000 && code <= 4999)
  );
}

/** Returns null for invalid UTF-8, which `toString` would replace silently. */
function decodeUtf8(bytes: Buffer): string | null {
  const text = bytes.toString();
  return Buffer.from(text).equals(bytes) ? text : null;
}
