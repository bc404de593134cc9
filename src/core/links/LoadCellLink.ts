import type { Reading } from '../../types/reading';
import type { EventStream } from '../events/Emitter';

/** A transport to load cells. DeviceManager decides when a device is lost and when to retry. */
export interface LoadCellLink {
  /** Every valid frame, emitted in the call that delivers its bytes. */
  readonly frames: EventStream<Reading>;
  /** Starts looking for cells. The link lists what it finds in its own store. */
  scan(): void;
  /**
   * Makes the cell stream. Called again every 5 s while no frames arrive, so
   * it must do nothing while an attempt is pending. Never throws.
   */
  connect(id: string): void;
  disconnect(id: string): void;
  /** True while the connection is established, whether or not frames arrive. */
  isOpen(id: string): boolean;
}
