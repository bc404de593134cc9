import { z } from 'zod';
import type { RecordDefinition } from './RecordDefinition';
import type { ForceUnit } from './units';

export const SLOTS = [1, 2, 3, 4] as const;
export const MAX_NAME_LENGTH = 40;
/** At or below this level, a battery is drawn in amber and raises a fault alert. */
export const LOW_BATTERY_PCT = 10;

export const slotSchema = z.literal(SLOTS);
export const transportSchema = z.enum(['ble', 'wifi', 'sim']);

export type Slot = z.infer<typeof slotSchema>;
export type Transport = z.infer<typeof transportSchema>;
export type DeviceState = 'disconnected' | 'connecting' | 'connected' | 'lost';

/** What a link knows about a cell before it is connected. */
export interface DeviceIdentity {
  id: string;
  /** Used until the user renames the device. */
  name: string;
  transport: Transport;
}

/** A device in a slot. It changes rarely; per-frame fields are in LiveValue. */
export interface Device extends DeviceIdentity {
  slot: Slot;
  state: DeviceState;
  /** In kN. */
  tareOffset: number;
  isTareLocked: boolean;
}

/** Extremes of the net force in one interval of the live chart. */
export interface TraceBucket {
  /** Start of the interval, in monotonic milliseconds. */
  t: number;
  minKn: number;
  maxKn: number;
}

/** `live`: at most 1 s old. `stale`: older, but not yet lost. `none`: lost, or no frame yet. */
export type Freshness = 'live' | 'stale' | 'none';

/** A device's measurements at one moment. Forces are in kN. */
export interface LiveValue {
  freshness: Freshness;
  /** The last net force, however old. Show it as current only according to `freshness`. */
  lastValue: number | null;
  lastGrossKn: number | null;
  /** Time since the last frame. */
  ageMs: number | null;
  /** The largest magnitude of the net force since the last reset. */
  peak: number | null;
  /** True when the cell reported overload since the last reset, so the true peak may be higher. */
  isPeakLowerBound: boolean;
  isOverloaded: boolean;
  batteryPct: number | null;
  /** The unit on the cell's own display. */
  unit: ForceUnit | null;
  /** The zero set on the cell itself, which the app's values include. */
  cellZeroKn: number;
  measuredRateHz: number | null;
  /** True when the link is up and the cell sends nothing, as when its menu is open. */
  isSilent: boolean;
  /** The last 30 to 32 s, oldest first. An interval without frames has no bucket. */
  trace: readonly TraceBucket[];
}

const knownDeviceSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  transport: transportSchema,
  slot: slotSchema,
  tareOffset: z.number(),
  /** True from a connect until a manual disconnect. */
  shouldReconnect: z.boolean(),
});

/** What persists about each device that was ever connected. */
export type KnownDevice = z.infer<typeof knownDeviceSchema>;

export const DEVICE_RECORD: RecordDefinition<KnownDevice> = {
  name: 'device',
  version: 1,
  schema: knownDeviceSchema,
};
