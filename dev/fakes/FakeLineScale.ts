import { convertFromKn } from '../../src/core/units/force';
import type { Clock } from '../../src/services/Clock';
import type { TcpSocket } from '../../src/services/TcpNetwork';
import type { ForceUnit } from '../../src/types/units';
import type { Unsubscribe } from '../../src/types/Unsubscribe';
import { encodeFrames, type CellRateHz } from './encodeFrame';

const COMMAND_LENGTH = 4;
const RATES_BY_COMMAND: Record<string, CellRateHz | undefined> = {
  A: 40,
  S: 10,
  F: 40,
  M: 640,
  Q: 1280,
};
/** Frames older than this are dropped, as when the receiver was suspended. */
const MAX_BACKLOG_MS = 1000;

/** A LineScale 3 at the level of bytes. It serves one client, over Bluetooth or TCP. */
export class FakeLineScale {
  /** Gross force. */
  forceKn = 0;
  /** Added to `forceKn` in streamed frames. Takes monotonic milliseconds. */
  getVariationKn: (t: number) => number = () => 0;
  /** A zero set on the cell, which puts it in relative mode. */
  zeroKn: number | null = null;
  unit: ForceUnit = 'kN';
  batteryPct = 100;
  isOverloaded = false;
  /** An open menu stops the stream and ignores commands, while the link stays up. */
  isMenuOpen = false;
  /** When true, only `sendForces` and `sendBytes` send anything. */
  isManual = false;
  isStreaming = false;
  rateHz: CellRateHz = 10;
  /** The letters of the valid commands, in order. */
  readonly receivedCommands: string[] = [];

  private send: ((bytes: Uint8Array) => void) | null = null;
  private stopTick: Unsubscribe | null = null;
  private commandBytes: number[] = [];
  private lastFrameAtMs = 0;

  constructor(private readonly clock: Clock) {}

  /** Replaces the client. The returned function detaches this one. */
  attachClient(send: (bytes: Uint8Array) => void): Unsubscribe {
    this.detachClient();
    this.send = send;
    this.stopTick = this.clock.onTick(() => this.streamDueFrames());
    return () => {
      if (this.send === send) {
        this.detachClient();
      }
    };
  }

  /** Acts as a serial-to-WiFi bridge. Pass it the sockets of `TcpNetwork.listen`. */
  acceptSocket(socket: TcpSocket): void {
    socket.setListener({
      onBytes: bytes => this.receiveBytes(bytes),
      onClose: this.attachClient(bytes => socket.write(bytes)),
    });
  }

  receiveBytes(bytes: Uint8Array): void {
    for (const byte of bytes) {
      this.commandBytes = [...this.commandBytes, byte].slice(-COMMAND_LENGTH);
      const [letter, cr, lf, checksum] = this.commandBytes;
      if (cr === 0x0d && lf === 0x0a && checksum === (letter + cr + lf) % 256) {
        this.runCommand(String.fromCharCode(letter));
      }
    }
  }

  /** Sends one frame per gross force, in one chunk. */
  sendForces(forcesKn: readonly number[], rateHz = this.rateHz): void {
    const { unit, zeroKn, batteryPct } = this;
    this.sendBytes(
      encodeFrames(
        forcesKn.map(forceKn => ({
          mode: this.isOverloaded ? 'O' : 'R',
          value: convertFromKn(forceKn - (zeroKn ?? 0), unit),
          referenceZero:
            zeroKn === null ? undefined : convertFromKn(zeroKn, unit),
          batteryPct,
          unit,
          rateHz,
        })),
      ),
    );
  }

  sendBytes(bytes: Uint8Array): void {
    this.send?.(bytes);
  }

  private detachClient(): void {
    this.stopTick?.();
    this.send = null;
    this.isStreaming = false;
  }

  private runCommand(letter: string): void {
    this.receivedCommands.push(letter);
    if (this.isMenuOpen) {
      return;
    }
    this.rateHz = RATES_BY_COMMAND[letter] ?? this.rateHz;
    if (letter === 'A' || letter === 'E') {
      this.isStreaming = letter === 'A';
      this.lastFrameAtMs = this.clock.getMonotonicMs();
    }
  }

  private streamDueFrames(): void {
    const nowMs = this.clock.getMonotonicMs();
    if (!this.isStreaming || this.isMenuOpen || this.isManual) {
      this.lastFrameAtMs = nowMs;
      return;
    }
    const intervalMs = 1000 / this.rateHz;
    const forcesKn: number[] = [];
    this.lastFrameAtMs = Math.max(this.lastFrameAtMs, nowMs - MAX_BACKLOG_MS);
    while (this.lastFrameAtMs + intervalMs <= nowMs) {
      this.lastFrameAtMs += intervalMs;
      const variationKn = this.getVariationKn(this.lastFrameAtMs);
      forcesKn.push(this.forceKn + Math.round(variationKn * 100) / 100);
    }
    if (forcesKn.length > 0) {
      this.sendForces(forcesKn);
    }
  }
}
