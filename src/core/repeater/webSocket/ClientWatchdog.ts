import {
  MAX_CLIENT_BYTES_PER_SECOND,
  MAX_CLIENT_FRAMES_PER_SECOND,
  PING_INTERVAL_MS,
  STALL_TIMEOUT_MS,
} from './limits';

const RATE_WINDOW_MS = 1000;

/** Detects a client that floods or stalls. */
export class ClientWatchdog {
  private windowEndMs = -Infinity;
  private byteCount = 0;
  private frameCount = 0;
  private nextPingAtMs = -Infinity;
  private pongDeadlineMs = Infinity;
  private drainDeadlineMs = Infinity;

  countBytes(byteCount: number, nowMs: number): void {
    if (nowMs >= this.windowEndMs) {
      this.windowEndMs = nowMs + RATE_WINDOW_MS;
      this.byteCount = 0;
      this.frameCount = 0;
    }
    this.byteCount += byteCount;
  }

  countFrame(): void {
    this.frameCount++;
  }

  isFlooding(): boolean {
    return (
      this.byteCount > MAX_CLIENT_BYTES_PER_SECOND ||
      this.frameCount > MAX_CLIENT_FRAMES_PER_SECOND
    );
  }

  /** At most one ping is outstanding. */
  isPingDue(nowMs: number): boolean {
    return this.pongDeadlineMs === Infinity && nowMs >= this.nextPingAtMs;
  }

  recordPing(nowMs: number): void {
    this.nextPingAtMs = nowMs + PING_INTERVAL_MS;
    this.pongDeadlineMs = nowMs + STALL_TIMEOUT_MS;
  }

  recordPong(): void {
    this.pongDeadlineMs = Infinity;
  }

  recordCongestion(isCongested: boolean, nowMs: number): void {
    this.drainDeadlineMs = isCongested
      ? Math.min(this.drainDeadlineMs, nowMs + STALL_TIMEOUT_MS)
      : Infinity;
  }

  isStalled(nowMs: number): boolean {
    return nowMs >= Math.min(this.pongDeadlineMs, this.drainDeadlineMs);
  }
}
