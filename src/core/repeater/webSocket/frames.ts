import { Buffer } from 'buffer';
import { formatAsciiJson } from '../../storage/formatAsciiJson';

// The frame layout of RFC 6455, section 5.2:
//   byte 0   FIN (1 bit), reserved (3 bits), opcode (4 bits)
//   byte 1   MASK (1 bit), payload length (7 bits)
//   then     a 16-bit length if those 7 bits are 126, or a 64-bit length if they are 127
//   then     a 4-byte mask key if MASK is set, and the payload

export const FIN_BIT = 0x80;
export const RESERVED_BITS = 0x70;
export const OPCODE_BITS = 0x0f;
export const MASK_BIT = 0x80;
export const LENGTH_BITS = 0x7f;
export const LENGTH_16_MARKER = 126;
export const LENGTH_64_MARKER = 127;
export const MASK_KEY_BYTES = 4;

export const OPCODES = {
  continuation: 0x0,
  text: 0x1,
  binary: 0x2,
  close: 0x8,
  ping: 0x9,
  pong: 0xa,
} as const;

export const CLOSE_CODES = {
  normal: 1000,
  goingAway: 1001,
  protocolError: 1002,
  invalidText: 1007,
  policyViolation: 1008,
  messageTooBig: 1009,
  // 4000 to 4999 are for applications. Every client library passes them on.
  serverFull: 4001,
  removed: 4002,
} as const;

/** Encodes an unfragmented frame. Only a client passes `maskKey`. */
export function encodeFrame(
  opcode: number,
  payload: Uint8Array,
  maskKey?: Uint8Array,
): Buffer {
  const header = encodeHeader(opcode, payload.length);
  if (maskKey === undefined) {
    return Buffer.concat([header, payload]);
  }
  header[1] |= MASK_BIT;
  return Buffer.concat([header, maskKey, applyMask(payload, maskKey)]);
}

/**
 * Encodes `value` as a text frame of JSON. Escaping makes it ASCII, which is
 * copied about four times faster on Hermes than `Buffer.from` encodes UTF-8.
 */
export function encodeJsonFrame(value: unknown): Buffer {
  const json = formatAsciiJson(value);
  const payload = new Uint8Array(json.length);
  for (let index = 0; index < json.length; index++) {
    payload[index] = json.charCodeAt(index);
  }
  return encodeFrame(OPCODES.text, payload);
}

export function encodeCloseFrame(code: number, maskKey?: Uint8Array): Buffer {
  const payload = Buffer.alloc(2);
  payload.writeUInt16BE(code, 0);
  return encodeFrame(OPCODES.close, payload, maskKey);
}

/** Masking and unmasking are the same operation. */
export function applyMask(payload: Uint8Array, maskKey: Uint8Array): Buffer {
  return Buffer.from(
    payload.map((byte, index) => byte ^ maskKey[index % MASK_KEY_BYTES]),
  );
}

function encodeHeader(opcode: number, length: number): Buffer {
  const firstByte = FIN_BIT | opcode;
  if (length < LENGTH_16_MARKER) {
    return Buffer.from([firstByte, length]);
  }
  if (length <= 0xffff) {
    const header = Buffer.from([firstByte, LENGTH_16_MARKER, 0, 0]);
    header.writeUInt16BE(length, 2);
    return header;
  }
  const header = Buffer.alloc(10);
  header.set([firstByte, LENGTH_64_MARKER]);
  header.writeUInt32BE(length, 6);
  return header;
}
