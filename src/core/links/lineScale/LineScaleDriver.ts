import type { Clock } from '../../../services/Clock';
import type { Reading } from '../../../types/reading';
import type { Unsubscribe } from '../../../types/Unsubscribe';
import type { Emitter } from '../../events/Emitter';
import type { Scheduler } from '../../time/Scheduler';
import { FrameDecoder } from './FrameDecoder';
import { encodeCommand } from './protocol';

const COMMAND_RETRY_MS = 1500;

export interface DriverOptions {
  deviceId: string;
  rateHz: 40 | 640;
  clock: Clock;
  scheduler: Scheduler;
  frames: Emitter<Reading>;
}

/**
 * Runs the protocol of one cell over any byte stream. It repeats the start command while
 * the cell is silent, and the rate command while frames report another rate.
 */
export class LineScaleDriver {
  readonly decoder: FrameDecoder;
  private write: ((bytes: Uint8Array) => void) | null = null;
  private stopTick: Unsubscribe | null = null;
  private openedAtMs = -Infinity;
  private lastFrameAtMs = -Infinity;
  private startWrittenAtMs = -Infinity;
  /** Null from a start command, which resets the cell's rate, until the next rate command. */
  private rateWrittenAtMs: number | null = null;

  constructor(private readonly options: DriverOptions) {
    this.decoder = new FrameDecoder(options.deviceId);
  }

  isOpen(): boolean {
    return this.write !== null;
  }

  /** Starts the handshake on a new connection. */
  open(write: (bytes: Uint8Array) => void): void {
    this.write = write;
    this.openedAtMs = this.options.clock.getMonotonicMs();
    this.stopTick = this.options.scheduler.onTick(nowMs => {
      const idleMs =
        nowMs - Math.max(this.lastFrameAtMs, this.startWrittenAtMs);
      if (idleMs >= COMMAND_RETRY_MS) {
        this.writeStart(nowMs);
      }
    });
    this.writeStart(this.openedAtMs);
  }

  close(): void {
    this.write = null;
    this.stopTick?.();
    this.decoder.endStream();
  }

  /** The time for which the open connection has delivered no valid frame. */
  getSilenceMs(): number {
    return (
      this.options.clock.getMonotonicMs() -
      Math.max(this.openedAtMs, this.lastFrameAtMs)
    );
  }

  /**
   * Frames carry no time. The last frame of a chunk gets the arrival time, and
   * earlier ones are spread back at their rate, but not past the previous chunk.
   */
  receiveBytes(bytes: Uint8Array): void {
    const readings = this.decoder.decodeChunk(bytes);
    const readingCount = readings.length;
    if (readingCount === 0) {
      return;
    }
    const { clock, frames, rateHz } = this.options;
    const nowMs = clock.getMonotonicMs();
    const { nominalRateHz } = readings[readingCount - 1];
    const stepMs = Math.min(
      1000 / nominalRateHz,
      (nowMs - this.lastFrameAtMs) / readingCount,
    );
    this.lastFrameAtMs = nowMs;
    for (let index = 0; index < readingCount; index++) {
      const reading = readings[index];
      reading.t = nowMs - (readingCount - 1 - index) * stepMs;
      frames.emit(reading);
    }
    if (
      this.rateWrittenAtMs === null ||
      (nominalRateHz !== rateHz &&
        nowMs - this.rateWrittenAtMs >= COMMAND_RETRY_MS)
    ) {
      this.rateWrittenAtMs = nowMs;
      this.write?.(encodeCommand(`rate${rateHz}Hz`));
    }
  }

  private writeStart(nowMs: number): void {
    this.startWrittenAtMs = nowMs;
    this.rateWrittenAtMs = null;
    this.write?.(encodeCommand('startStream'));
  }
}
