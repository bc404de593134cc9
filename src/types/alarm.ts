import { z } from 'zod';
import type { AlertMessage } from './alert';
import type { RecordDefinition } from './RecordDefinition';

export const ALARM_SOUNDS = ['siren', 'horn', 'beep', 'bell'] as const;
export const RULE_SOUNDS = [...ALARM_SOUNDS, 'none'] as const;
export const ALARM_DIRECTIONS = ['above', 'below'] as const;
export const ALARM_STATES = ['idle', 'triggered', 'acknowledged'] as const;
export const ALARM_LEVELS = [
  'none',
  'armed',
  'triggered',
  'acknowledged',
] as const;
export const FORCE_BASES = ['gross', 'net'] as const;

export const ruleSettingsSchema = z.object({
  /** In kN. */
  threshold: z.number(),
  direction: z.enum(ALARM_DIRECTIONS),
  /** In kN. */
  hysteresis: z.number().min(0),
  /** The force that the rule compares. With `gross`, a tare cannot hide an overload. */
  basis: z.enum(FORCE_BASES),
  sound: z.enum(RULE_SOUNDS),
  vibrate: z.boolean(),
  notify: z.boolean(),
  /** Repeats the sound and vibration until the alarm is acknowledged. */
  repeat: z.boolean(),
  enabled: z.boolean(),
});

const alarmRuleSchema = ruleSettingsSchema.extend({
  id: z.string().min(1),
  /** A device id or a calculation id. */
  targetId: z.string().min(1),
  /** Orders the rules of one target. */
  sequenceNumber: z.int(),
});

export type RuleSettings = z.infer<typeof ruleSettingsSchema>;
export type AlarmRule = z.infer<typeof alarmRuleSchema>;

/** `triggered` and `acknowledged` both last until the rule rearms. */
export type AlarmState = (typeof ALARM_STATES)[number];

/** A target's state as a whole. `none`: it has no enabled rule. */
export type AlarmLevel = (typeof ALARM_LEVELS)[number];

export type FaultKind =
  | 'signalLost'
  | 'lowBattery'
  | 'bluetoothOff'
  | 'overload'
  | 'calculationUnavailable';

/** `t` is in monotonic milliseconds. `forceKn` is gross or net according to `rule.basis`. */
export type AlarmEvent = { targetId: string; t: number } & (
  | { type: 'trigger'; rule: AlarmRule; forceKn: number; message: AlertMessage }
  | { type: 'rearm'; rule: AlarmRule; forceKn: number }
  | { type: 'acknowledge' }
  | { type: 'fault'; fault: FaultKind; message: AlertMessage }
);

export const ALARM_RULE_RECORD: RecordDefinition<AlarmRule> = {
  name: 'alarmRule',
  version: 1,
  schema: alarmRuleSchema,
};

export const FAULT_ALERTS_RECORD: RecordDefinition<{ isEnabled: boolean }> = {
  name: 'faultAlerts',
  version: 1,
  schema: z.object({ isEnabled: z.boolean() }),
};
