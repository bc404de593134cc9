import type { Slot } from './device';
import type { ForceUnit } from './units';

/** The cell reports overload; the force in such a frame is a lower bound. */
export const FLAG_OVERLOAD = 1;

/** One frame, as a link delivers it. */
export interface Reading {
  deviceId: string;
  /** Monotonic milliseconds, non-decreasing per device. A log converts it to UTC. */
  t: number;
  /** Gross force in kN, including `cellZeroKn`. */
  force: number;
  /** Percent. */
  battery: number;
  flags: number;
  /** The unit on the cell's own display. */
  unit: ForceUnit;
  cellZeroKn: number;
  nominalRateHz: number;
}

/** A frame of a device in a slot, with the app's tare applied. */
export interface Sample {
  deviceId: string;
  slot: Slot;
  /** Monotonic milliseconds. */
  t: number;
  grossKn: number;
  netKn: number;
  batteryPct: number;
  isOverloaded: boolean;
  nominalRateHz: number;
}
