import type { Reading } from '../../../types/reading';
import { FRAME_LENGTH, parseFrame, TERMINATOR } from './parseFrame';

/**
 * Splits a byte stream into frames. A frame is the 20 bytes that end at a
 * terminator, so the first intact frame after any damage is read.
 */
export class FrameDecoder {
  rejectedFrameCount = 0;
  /** The last bytes since the previous terminator, aligned to the end. */
  private readonly window = new Uint8Array(FRAME_LENGTH);
  /** Bytes since the previous terminator, including those that left the window. */
  private pendingByteCount = 0;

  constructor(private readonly deviceId: string) {}

  /** Returns the measurements that `bytes` completes. The caller sets their `t`. */
  decodeChunk(bytes: Uint8Array): Reading[] {
    const readings: Reading[] = [];
    const byteCount = bytes.length;
    let index = 0;
    while (index < byteCount) {
      // Whole, aligned frames are the common case, and need no copy.
      const frame =
        this.pendingByteCount === 0 && parseFrame(bytes, index, this.deviceId);
      if (typeof frame === 'object') {
        readings.push(frame);
        index += FRAME_LENGTH;
      } else {
        index = this.bufferUntilTerminator(bytes, index, readings);
      }
    }
    return readings;
  }

  /** Rejects an unfinished frame, so that the next connection cannot complete it. */
  endStream(): void {
    this.rejectBytes(this.pendingByteCount);
    this.pendingByteCount = 0;
  }

  /** Returns the index of the first byte that it did not consume. */
  private bufferUntilTerminator(
    bytes: Uint8Array,
    start: number,
    readings: Reading[],
  ): number {
    const terminatorIndex = bytes.indexOf(TERMINATOR, start);
    const end = terminatorIndex === -1 ? bytes.length : terminatorIndex + 1;
    const copyLength = Math.min(end - start, FRAME_LENGTH);
    this.window.copyWithin(0, copyLength);
    this.window.set(
      bytes.subarray(end - copyLength, end),
      FRAME_LENGTH - copyLength,
    );
    this.pendingByteCount += end - start;
    if (terminatorIndex !== -1) {
      this.parseWindow(readings);
    }
    return end;
  }

  private parseWindow(readings: Reading[]): void {
    const frame =
      this.pendingByteCount < FRAME_LENGTH
        ? 'invalid'
        : parseFrame(this.window, 0, this.deviceId);
    if (typeof frame === 'object') {
      readings.push(frame);
    }
    this.rejectBytes(
      this.pendingByteCount - (frame === 'invalid' ? 0 : FRAME_LENGTH),
    );
    this.pendingByteCount = 0;
  }

  /** Damage can remove terminators, so a long run counts as several frames. */
  private rejectBytes(byteCount: number): void {
    if (byteCount > 0) {
      this.rejectedFrameCount += Math.max(
        1,
        Math.round(byteCount / FRAME_LENGTH),
      );
    }
  }
}
