import { z } from 'zod';
import { ALARM_DIRECTIONS } from './alarm';
import { slotSchema, transportSchema } from './device';
import type { RecordDefinition } from './RecordDefinition';

// Times in a log are epoch milliseconds on the log's own clock, which is
// anchored to UTC once, at its start. Forces are net, in kN.

export const MAX_LOG_NAME_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_NOTE_LENGTH = 200;

const thresholdSchema = z.object({
  direction: z.enum(ALARM_DIRECTIONS),
  /** A rule on gross force is stored as its threshold minus the tare. */
  thresholdKn: z.number(),
});

const logDeviceSchema = z.object({
  id: z.string().min(1),
  name: z.string(),
  /** The text of the CSV's device column, before quoting. Unique in a session. */
  csvLabel: z.string(),
  slot: slotSchema,
  transport: transportSchema,
  tareKn: z.number(),
  thresholds: z.array(thresholdSchema),
  /** True when a row is the frame of largest magnitude in its interval, not every frame. */
  isDecimated: z.boolean(),
});

const logSessionSchema = z.object({
  id: z.string().min(1),
  name: z.string(),
  description: z.string(),
  state: z.enum(['recording', 'stopped', 'failed']),
  /** `interrupted`: the process ended. `metadataLost`: listed from its CSV alone. `rowsLost`: its CSV was damaged afterward. */
  failureReason: z
    .enum([
      'lowStorage',
      'writeError',
      'interrupted',
      'metadataLost',
      'rowsLost',
    ])
    .nullable(),
  startedAt: z.number(),
  /** Null while recording, and until an interrupted log has been read. */
  endedAt: z.number().nullable(),
  /** As they were at the start. */
  devices: z.array(logDeviceSchema),
  /** Null when every frame was requested, or when the metadata was lost. */
  sampleRateHz: z.int().nullable(),
  /** Relative to the data directory. */
  filePath: z.string(),
  // While recording, the current totals are in LogProgress.
  sampleCount: z.int(),
  /** The largest magnitude of any device. */
  peakKn: z.number().nullable(),
  /** The slot of the device that has `peakKn`. Null until `sparkline` is computed. */
  peakSlot: slotSchema.nullable(),
  /** The CSV's header and complete rows. */
  byteLength: z.int(),
  /** The CSV, its summaries and its events. */
  diskByteLength: z.int(),
  /** The outline of the device in `peakSlot`: its forces of largest magnitude in a few equal intervals. Null until computed after the end. */
  sparkline: z.array(z.number()).nullable(),
});

export type LogThreshold = z.infer<typeof thresholdSchema>;
export type LogDevice = z.infer<typeof logDeviceSchema>;
export type LogSession = z.infer<typeof logSessionSchema>;
export type LogFailureReason = NonNullable<LogSession['failureReason']>;

export const LOG_SESSION_RECORD: RecordDefinition<LogSession> = {
  name: 'log',
  version: 1,
  schema: logSessionSchema,
};

export const logEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('gap'),
    t: z.number(),
    deviceId: z.string(),
    /** Null when the device had not returned by the end of the log. */
    endMs: z.number().nullable(),
  }),
  z.object({
    type: z.enum(['alarm', 'acknowledgement']),
    t: z.number(),
    /** Null for an alarm on a calculation. */
    deviceId: z.string().nullable(),
    /** What the alarm said to the user. */
    text: z.string(),
  }),
  z.object({ type: z.literal('note'), t: z.number(), text: z.string() }),
]);

export type LogEvent = z.infer<typeof logEventSchema>;

/** The totals of an active session, as far as it has been written. Updated once a second. */
export interface LogProgress {
  durationMs: number;
  sampleCount: number;
  peakKn: number | null;
  diskByteLength: number;
  /** Changes whenever `readEvents` has something new. */
  eventCount: number;
}

export interface StartLogOptions {
  name?: string;
  /** Ignores the log rate setting. */
  shouldLogEveryFrame?: boolean;
}

export type StartLogRefusal =
  | 'needsMultiLog'
  /** Also the result of the second tap of a double tap. */
  | 'alreadyRecording'
  | 'noCurrentValue'
  | 'lowStorage'
  | 'writeError';

export type StartLogResult =
  | {
      status: 'started';
      sessionId: string;
      /** Converts a monotonic time, such as `Sample.t`, to the log's time. */
      toLogTimeMs(monotonicMs: number): number;
    }
  | { status: StartLogRefusal };

export interface LogEnd {
  /** Its state is `stopped` or `failed`, and its rows are on disk. */
  session: LogSession;
  /** The session in which the recording continues, after the size limit. */
  nextSessionId: string | null;
}
