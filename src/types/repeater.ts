import { z } from 'zod';
import type { AlarmLevel } from './alarm';
import type { Device, LiveValue } from './device';
import { endpointSchema } from './endpoint';
import type { RecordDefinition } from './RecordDefinition';
import type { RemoteLimit } from './repeaterProtocol';
import type { ForceUnit } from './units';

export const DEFAULT_REPEATER_PORT = 8765;
/** An app cannot listen on a lower port. */
export const MIN_SENDER_PORT = 1024;

export interface RemoteAlarmStatus {
  level: AlarmLevel;
  rule: RemoteLimit | null;
  fraction: number | null;
}

/** A device of the sender. Its slot is the sender's and uses no local one. */
export interface RemoteDevice {
  device: Device;
  value: LiveValue;
  alarm: RemoteAlarmStatus;
}

export interface RemoteCalculation {
  id: string;
  name: string;
  unit: ForceUnit;
  /** Null unless the result is live. */
  netKn: number | null;
  peakKn: number | null;
  isPeakLowerBound: boolean;
  isSimulated: boolean;
  isTared: boolean;
  alarm: RemoteAlarmStatus;
}

const preferencesSchema = z.object({
  /** The form that the screen shows while the repeater is off. */
  role: z.enum(['sender', 'receiver']),
  senderPort: endpointSchema.shape.port,
  /** The sender that the receiver last connected to. */
  receiverEndpoint: endpointSchema.nullable(),
  isKeepAwakeOn: z.boolean(),
});

export type RepeaterPreferences = z.infer<typeof preferencesSchema>;
export type RepeaterRole = RepeaterPreferences['role'];

export const DEFAULT_REPEATER_PREFERENCES: RepeaterPreferences = {
  role: 'receiver',
  senderPort: DEFAULT_REPEATER_PORT,
  receiverEndpoint: null,
  isKeepAwakeOn: true,
};

export const REPEATER_RECORD: RecordDefinition<RepeaterPreferences> = {
  name: 'repeater',
  version: 1,
  schema: preferencesSchema,
};
