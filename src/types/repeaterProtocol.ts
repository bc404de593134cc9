import { z } from 'zod';
import {
  ALARM_DIRECTIONS,
  ALARM_LEVELS,
  ALARM_STATES,
  FORCE_BASES,
  RULE_SOUNDS,
} from './alarm';
import { SLOTS, slotSchema } from './device';
import { FORCE_UNITS } from './units';

// The JSON messages from a sender to a receiver. Forces are net kN unless
// stated. `sentAtMs`, `atMs` and `overloadAtMs` are on the sender's monotonic clock.

export const MAX_REMOTE_DEVICE_COUNT = SLOTS.length;
const MAX_REMOTE_CALCULATION_COUNT = 12;
export const MAX_TRIGGERS_PER_TARGET = 8;
/** Leaves room for the suffix of a duplicate name. A longer name is cut. */
export const MAX_REMOTE_NAME_LENGTH = 60;
const MAX_ID_LENGTH = 300;
/** Far beyond any cell, and small enough to be formatted without an exponent. */
const MAX_REMOTE_FORCE_KN = 1e9;

const idSchema = z.string().min(1).max(MAX_ID_LENGTH);
const forceSchema = z
  .number()
  .min(-MAX_REMOTE_FORCE_KN)
  .max(MAX_REMOTE_FORCE_KN);
const batterySchema = z.number().min(0).max(100);

const limitSchema = z.object({
  direction: z.enum(ALARM_DIRECTIONS),
  threshold: forceSchema,
  basis: z.enum(FORCE_BASES),
});

/** The latest trigger of one rule. */
const triggerSchema = limitSchema.extend({
  ruleId: idSchema,
  /** The target's `triggerCount` after this trigger. */
  count: z.int(),
  atMs: z.number(),
  /** The most extreme force so far, gross or net according to `basis`. */
  force: forceSchema,
  /** `idle` once the rule has rearmed. */
  state: z.enum(ALARM_STATES),
  sound: z.enum(RULE_SOUNDS).catch('siren'),
  vibrate: z.boolean(),
  repeat: z.boolean(),
});

/** What devices and calculations share. The defaults serve a sender that omits a field. */
const targetSchema = z.object({
  name: z.string().default(''),
  /** The age of the force when the message was sent. */
  ageMs: z.number().min(0).default(0),
  peak: forceSchema.nullable().optional(),
  isPeakLowerBound: z.boolean().default(false),
  isTared: z.boolean().default(false),
  simulated: z.boolean().default(false),
  alarm: z.enum(ALARM_LEVELS).default('none'),
  /** The rule in alarm, or else the one nearest to its limit. */
  limit: limitSchema.nullable().default(null),
  limitFraction: z.number().nullable().default(null),
  triggerCount: z.int().default(0),
  triggers: z.array(triggerSchema).max(MAX_TRIGGERS_PER_TARGET).default([]),
});

const frameSchema = targetSchema.extend({
  type: z.literal('frame'),
  deviceId: idSchema,
  /** Epoch milliseconds. */
  t: z.number(),
  force: forceSchema,
  battery: batterySchema,
  flags: z.int(),
  slot: slotSchema.optional(),
  state: z
    .enum(['disconnected', 'connecting', 'connected', 'lost'])
    .default('connected'),
  tare: forceSchema.default(0),
  /** The latest overload that the cell reported. */
  overloadAtMs: z.number().nullable().default(null),
});

/** Replaces `frame` while a device is not live, so that no client takes its last force as current. */
const statusSchema = frameSchema.extend({
  type: z.literal('status'),
  force: forceSchema.nullable(),
  battery: batterySchema.nullable(),
});

const calculationSchema = targetSchema.extend({
  id: idSchema,
  force: forceSchema.nullable(),
  unit: z.enum(FORCE_UNITS),
  isInputLost: z.boolean().default(false),
});

/** Every message has this shape, whether or not its type is known. */
export const envelopeSchema = z.object({
  type: z.string(),
  sentAtMs: z.number().optional(),
});

export const senderMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal(['hello', 'heartbeat']) }),
  frameSchema,
  statusSchema,
  /** A receiver removes whatever is not listed. */
  z.object({
    type: z.literal('targets'),
    deviceIds: z.array(idSchema).max(MAX_REMOTE_DEVICE_COUNT),
    calculationIds: z.array(idSchema).max(MAX_REMOTE_CALCULATION_COUNT),
  }),
  z.object({
    type: z.literal('calculations'),
    calculations: z.array(calculationSchema).max(MAX_REMOTE_CALCULATION_COUNT),
  }),
]);

export type SenderMessage = z.infer<typeof senderMessageSchema>;
export type DeviceMessage = z.infer<typeof frameSchema | typeof statusSchema>;
export type CalculationReport = z.infer<typeof calculationSchema>;
export type TargetReport = z.infer<typeof targetSchema>;
export type TriggerReport = z.infer<typeof triggerSchema>;
export type RemoteLimit = z.infer<typeof limitSchema>;
