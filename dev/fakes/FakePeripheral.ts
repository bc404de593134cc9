import type {
  PeripheralConnection,
  PeripheralListener,
} from '../../src/services/BluetoothCentral';
import type { Unsubscribe } from '../../src/types/Unsubscribe';
import type { FakeLineScale } from './FakeLineScale';

interface Attempt {
  listener: PeripheralListener;
  startedAtMs: number;
  resolve(): void;
  reject(error: Error): void;
  /** Set once the connection is open. */
  detachCell?: Unsubscribe;
}

/** The radio of one fake cell, with at most one attempt or connection. */
export class FakePeripheral {
  name: string | null = 'LineScale 3';
  rssiDbm = -60;
  isInRange = true;
  attemptCount = 0;
  private attempt: Attempt | null = null;

  constructor(
    readonly id: string,
    readonly cell: FakeLineScale,
  ) {}

  isConnected(): boolean {
    return this.attempt?.detachCell !== undefined;
  }

  /** Returns null unless an attempt is pending. */
  getAttemptStartMs(): number | null {
    return this.attempt && !this.isConnected()
      ? this.attempt.startedAtMs
      : null;
  }

  startAttempt(
    listener: PeripheralListener,
    startedAtMs: number,
  ): PeripheralConnection {
    if (this.attempt) {
      throw new Error(`peripheral ${this.id} already has an attempt`);
    }
    this.attemptCount++;
    const opened = new Promise<void>((resolve, reject) => {
      this.attempt = { listener, startedAtMs, resolve, reject };
    });
    const { attempt } = this;
    return {
      opened,
      write: async bytes => {
        if (this.attempt !== attempt || !this.isConnected()) {
          throw new Error(`peripheral ${this.id} is not connected`);
        }
        this.cell.receiveBytes(bytes);
      },
      close: async () => {
        // The native disconnect completes later than the call.
        await undefined;
        if (this.attempt === attempt) {
          this.endAttempt();
        }
      },
    };
  }

  completeAttempt(): void {
    const { attempt } = this;
    if (attempt && !attempt.detachCell) {
      attempt.detachCell = this.cell.attachClient(attempt.listener.onBytes);
      attempt.resolve();
    }
  }

  /** Fails a pending attempt, or ends a connection without `close`. */
  dropConnection(): void {
    const listener = this.isConnected() ? this.attempt?.listener : undefined;
    this.endAttempt();
    listener?.onClose();
  }

  private endAttempt(): void {
    this.attempt?.detachCell?.();
    this.attempt?.reject(new Error(`connection to ${this.id} failed`));
    this.attempt = null;
  }
}
