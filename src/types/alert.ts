import { z } from 'zod';
import { ALARM_DIRECTIONS, FORCE_BASES } from './alarm';
import type { RecordDefinition } from './RecordDefinition';
import { FORCE_UNITS } from './units';

const textMessageSchema = z.object({ title: z.string(), body: z.string() });

/** Holds kN, so that it can be shown in any display unit. */
const limitMessageSchema = z.object({
  targetLabel: z.string(),
  forceKn: z.number(),
  direction: z.enum(ALARM_DIRECTIONS),
  thresholdKn: z.number(),
  /** Null without a tare, when gross and net are equal. */
  basis: z.enum(FORCE_BASES).nullable(),
  /** A calculation's own unit, which overrides the display unit. */
  unit: z.enum(FORCE_UNITS).optional(),
});

const historyEntrySchema = z.object({
  id: z.string().min(1),
  /** Orders the entries, whatever happens to the wall clock. */
  sequenceNumber: z.int(),
  key: z.string(),
  /** `alarm` is red, `fault` is amber, and `notice` is green. */
  kind: z.enum(['alarm', 'fault', 'notice']),
  message: z.union([textMessageSchema, limitMessageSchema]),
  /** Epoch milliseconds. */
  startedAt: z.number(),
  /** From the start of the first occurrence to the end of the last. */
  durationMs: z.number(),
  /** `interrupted`: the app ended first, so `durationMs` is a lower bound. */
  status: z.enum(['ongoing', 'ended', 'interrupted']),
  /** More than 1 when occurrences in quick succession were grouped. */
  occurrenceCount: z.int().min(1),
  extremeKn: z.number().nullable(),
  /** Epoch milliseconds. */
  acknowledgedAt: z.number().nullable(),
});

export type TextMessage = z.infer<typeof textMessageSchema>;
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
export type AlertKind = HistoryEntry['kind'];
export type AlertMessage = HistoryEntry['message'];

/** An alert that awaits acknowledgement. It sums up all history entries of its key since the last one. */
export type Alert = Pick<
  HistoryEntry,
  | 'key'
  | 'kind'
  | 'message'
  | 'startedAt'
  | 'durationMs'
  | 'status'
  | 'occurrenceCount'
  | 'extremeKn'
>;

export const HISTORY_ENTRY_RECORD: RecordDefinition<HistoryEntry> = {
  name: 'alertHistory',
  version: 1,
  schema: historyEntrySchema,
};
