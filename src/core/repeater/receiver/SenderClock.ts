/** Ten times the drift between two ordinary quartz clocks. */
const MAX_DRIFT_RATIO = 0.001;

/**
 * Maps the sender's monotonic clock to the local one, taking the fastest
 * message so far as instantaneous. A message that waited in a network buffer
 * thereby keeps its true age.
 */
export class SenderClock {
  private offsetMs = Infinity;
  private lastSentAtMs = -Infinity;

  /** Returns the local time at which the message was sent. */
  addMessage(sentAtMs: number, receivedAtMs: number): number {
    const driftMs = Math.abs(sentAtMs - this.lastSentAtMs) * MAX_DRIFT_RATIO;
    this.offsetMs = Math.min(this.offsetMs + driftMs, receivedAtMs - sentAtMs);
    this.lastSentAtMs = sentAtMs;
    return this.convertToLocalMs(sentAtMs);
  }

  /** Returns Infinity before the first message. */
  convertToLocalMs(senderTimeMs: number): number {
    return senderTimeMs + this.offsetMs;
  }
}
