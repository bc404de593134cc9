import { z } from 'zod';
import { ALARM_DIRECTIONS, ALARM_STATES } from './alarm';
import { slotSchema } from './device';
import { FORCE_UNITS } from './units';

// The JSON protocol between the phone and both watch apps. The phone makes every
// decision; a watch shows only what a snapshot or a result has confirmed.

/** The watch repeats `listen` at this interval while its app is open. */
export const WATCH_LISTEN_INTERVAL_MS = 2000;
/** The phone sends a snapshot at this interval while a watch is listening. */
export const WATCH_SNAPSHOT_INTERVAL_MS = 500;
/** Without a snapshot for this long, the watch draws its values as stale. */
export const WATCH_STALE_AFTER_MS = 1000;
/** Without a snapshot for this long, the watch shows no values and reports the phone unreachable. */
export const WATCH_UNREACHABLE_AFTER_MS = 3000;
/** The watch repeats an unanswered command, with the same `commandId`, until this timeout. */
export const WATCH_COMMAND_TIMEOUT_MS = 3000;

const idSchema = z.string().min(1).max(300);
const unitSchema = z.enum(FORCE_UNITS);

export const watchRuleSchema = z.object({
  id: idSchema,
  direction: z.enum(ALARM_DIRECTIONS),
  /** In the snapshot's unit. */
  threshold: z.number(),
  isAfterTare: z.boolean(),
  enabled: z.boolean(),
  state: z.enum(ALARM_STATES),
});

export const watchDeviceSchema = z.object({
  id: idSchema,
  name: z.string(),
  slot: slotSchema,
  status: z.enum(['connecting', 'live', 'stale', 'lost']),
  /** Formatted in the snapshot's unit; a dash while connecting or lost. */
  value: z.string(),
  peak: z.string(),
  batteryPct: z.number().nullable(),
  isSimulated: z.boolean(),
  /** True while a rule is past its threshold or the cell reports overload. */
  isInAlarm: z.boolean(),
  isRecording: z.boolean(),
  rules: z.array(watchRuleSchema),
  /** Where the stepper starts when the device has no rule. In the snapshot's unit. */
  suggestedThreshold: z.number(),
});

/** An unacknowledged alarm or fault. Each trigger has a new id, on which the watch vibrates. */
export const watchAlertSchema = z.object({
  id: idSchema,
  title: z.string(),
  body: z.string(),
});

export const watchSnapshotSchema = z.object({
  type: z.literal('snapshot'),
  /** True without a paid option; `devices` and `alerts` are then empty. */
  isLocked: z.boolean(),
  unit: unitSchema,
  /** For formatting a threshold. */
  decimals: z.int(),
  thresholdStep: z.number(),
  devices: z.array(watchDeviceSchema),
  alerts: z.array(watchAlertSchema),
});

export const watchResultSchema = z.object({
  type: z.literal('result'),
  commandId: idSchema,
  /** User-visible text; null when the command was carried out. */
  refusalReason: z.string().nullable(),
});

export const phoneMessageSchema = z.discriminatedUnion('type', [
  watchSnapshotSchema,
  watchResultSchema,
]);

/** A threshold carries the unit that the watch showed, because the phone's unit can change meanwhile. */
export const watchActionSchema = z.discriminatedUnion('name', [
  z.object({
    name: z.literal('setRuleEnabled'),
    ruleId: idSchema,
    enabled: z.boolean(),
  }),
  z.object({
    name: z.literal('setThreshold'),
    ruleId: idSchema,
    threshold: z.number(),
    unit: unitSchema,
  }),
  z.object({
    name: z.literal('addRule'),
    deviceId: idSchema,
    threshold: z.number(),
    unit: unitSchema,
  }),
  z.object({ name: z.literal('acknowledge'), alertId: idSchema }),
  z.object({
    name: z.literal('setRecording'),
    deviceId: idSchema,
    isRecording: z.boolean(),
  }),
]);

/** Enough to refuse a command whose action is malformed. */
export const watchCommandHeaderSchema = z.object({
  type: z.literal('command'),
  commandId: idSchema,
});

export const watchMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('listen') }),
  watchCommandHeaderSchema.extend({ action: watchActionSchema }),
]);

export type WatchRule = z.infer<typeof watchRuleSchema>;
export type WatchDevice = z.infer<typeof watchDeviceSchema>;
export type WatchAlert = z.infer<typeof watchAlertSchema>;
export type WatchSnapshot = z.infer<typeof watchSnapshotSchema>;
export type PhoneMessage = z.infer<typeof phoneMessageSchema>;
export type WatchAction = z.infer<typeof watchActionSchema>;
export type WatchMessage = z.infer<typeof watchMessageSchema>;
