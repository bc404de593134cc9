import { z } from 'zod';
import { cellDetailsSchema } from './cell';
import { slotSchema, transportSchema } from './device';
import { storedPhotoSchema } from './photo';
import type { RecordDefinition } from './RecordDefinition';

export const PROOF_PHOTO_DIRECTORY = 'proof-photos';

const criteriaSchema = z.object({
  /** Net. A hold starts at this force. */
  targetKn: z.number().positive(),
  holdMs: z.number().positive(),
  /** How far below `targetKn` a hold may fall. */
  allowedDropPct: z.number().nonnegative(),
  /** Gross. */
  maximumKn: z.number().positive().nullable(),
});

const setupSchema = z.object({
  deviceId: z.string().min(1),
  item: z.string(),
  client: z.string(),
  site: z.string(),
  tester: z.string(),
  criteria: criteriaSchema,
});

const measurementsSchema = z.object({
  /** `dropped` and `gap` say how the last hold ended. `complete` is final. */
  phase: z.enum(['loading', 'holding', 'dropped', 'gap', 'complete']),
  holdCount: z.int(),
  hasDropped: z.boolean(),
  /** The complete hold, or else the longest one. `startMs` counts from the start of the test. */
  hold: z.object({ startMs: z.number(), durationMs: z.number() }).nullable(),
  /**
   * The lowest net force during the hold time of the complete hold. Without
   * one, the lowest of any hold, including a frame that fell below the band.
   */
  lowestKn: z.number().nullable(),
  // The largest magnitudes.
  peakKn: z.number().nullable(),
  peakGrossKn: z.number().nullable(),
  hasExceededMaximum: z.boolean(),
  hasOverloaded: z.boolean(),
  gapCount: z.int(),
});

const reasonSchema = z.enum([
  'held',
  'overload',
  'maximumExceeded',
  'dropped',
  'gap',
  'stoppedEarly',
  'targetNotReached',
  'logFailed',
  'interrupted',
]);

const proofTestSchema = setupSchema.extend({
  /** Also the id of the test's log, which the user can delete separately. */
  id: z.string().min(1),
  /** Epoch milliseconds, on the log's clock. */
  startedAt: z.number(),
  // The device and its details as they were at the start.
  device: z.object({
    name: z.string(),
    slot: slotSchema,
    transport: transportSchema,
    tareKn: z.number(),
  }),
  cell: cellDetailsSchema,
  photo: storedPhotoSchema.nullable(),
  measurements: measurementsSchema,
  /** The reason for the verdict. Null while the test runs. */
  reason: reasonSchema.nullable(),
});

export type ProofCriteria = z.infer<typeof criteriaSchema>;
export type ProofSetup = z.infer<typeof setupSchema>;
export type ProofMeasurements = z.infer<typeof measurementsSchema>;
export type VerdictReason = z.infer<typeof reasonSchema>;
export type ProofTest = z.infer<typeof proofTestSchema>;
export type FinishedProofTest = ProofTest & { reason: VerdictReason };
export type Verdict = 'passed' | 'failed' | 'inconclusive';

/** `stopped`: by the user, on any screen, on the watch, or by disconnecting the device. */
export type TestEnding = 'stopped' | 'logFailed' | 'interrupted';

/** The state of a running test. */
export interface ProofProgress extends ProofMeasurements {
  /** The duration of the current hold. Zero between holds. */
  heldMs: number;
}

export const PROOF_TEST_RECORD: RecordDefinition<ProofTest> = {
  name: 'proofTest',
  version: 1,
  schema: proofTestSchema,
};

/** The values with which the setup form opens. */
export const PROOF_SETUP_RECORD: RecordDefinition<ProofSetup> = {
  name: 'proofSetup',
  version: 1,
  schema: setupSchema,
};
