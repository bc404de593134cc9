import { TICK_INTERVAL_MS, type Clock } from '../../services/Clock';
import type { BinaryString, FileSystem } from '../../services/FileSystem';
import type { Scheduler } from '../time/Scheduler';
import { waitForTick } from '../time/waitForTick';
import { FileTaskError } from './FileTaskError';

export const MAX_READ_BYTE_LENGTH = 64 * 1024;
const TICK_OVERDUE_MS = 2 * TICK_INTERVAL_MS;

export interface ByteRange {
  startOffset: number;
  endOffset: number;
}

/** Reads large files in small blocks, so that memory stays bounded and alarms are not delayed. */
export class FileReader {
  private lastTickMs: number;

  constructor(
    readonly fileSystem: FileSystem,
    private readonly clock: Clock,
    scheduler: Scheduler,
  ) {
    this.lastTickMs = clock.getMonotonicMs();
    scheduler.onTick(nowMs => {
      this.lastTickMs = nowMs;
    });
  }

  /** `byteLength` is at most MAX_READ_BYTE_LENGTH. */
  async readBlock(
    path: string,
    position: number,
    byteLength: number,
    signal?: AbortSignal,
  ): Promise<BinaryString> {
    if (this.clock.getMonotonicMs() - this.lastTickMs > TICK_OVERDUE_MS) {
      // Reads that resolve at once never return to the event loop by themselves.
      await waitForTick(this.clock);
      this.lastTickMs = this.clock.getMonotonicMs();
    }
    if (signal?.aborted) {
      throw new FileTaskError('canceled');
    }
    const bytes = await this.fileSystem.readBytes(path, position, byteLength);
    if (bytes.length !== byteLength) {
      throw new Error(
        `Read ${bytes.length} of ${byteLength} bytes at ${position} in ${path}`,
      );
    }
    return bytes;
  }

  /**
   * Passes the complete lines of each block, without their line feeds, and the
   * position of the first. Stops early when `onLines` gives false.
   */
  async readLines(
    path: string,
    { startOffset, endOffset }: ByteRange,
    onLines: (
      lines: BinaryString[],
      offset: number,
    ) => boolean | Promise<boolean>,
    signal?: AbortSignal,
  ): Promise<void> {
    let offset = startOffset;
    while (offset < endOffset) {
      const byteLength = Math.min(MAX_READ_BYTE_LENGTH, endOffset - offset);
      const block = await this.readBlock(path, offset, byteLength, signal);
      const lines = block.split('\n').slice(0, -1);
      if (!(await onLines(lines, offset))) {
        return;
      }
      // A block without a line feed is a partial last line, or damage.
      offset += block.lastIndexOf('\n') + 1 || byteLength;
    }
  }
}
