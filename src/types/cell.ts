import { z } from 'zod';
import type { RecordDefinition } from './RecordDefinition';

export const cellDetailsSchema = z.object({
  serialNumber: z.string(),
  capacityKn: z.number().positive().nullable(),
  /** `yyyy-MM-dd`. The calibration is valid through that day, in local time. */
  calibrationDueDate: z.iso.date().nullable(),
});

/** What the user has entered about a load cell. Every field is optional. */
export type CellDetails = z.infer<typeof cellDetailsSchema>;

export const EMPTY_CELL_DETAILS: CellDetails = {
  serialNumber: '',
  capacityKn: null,
  calibrationDueDate: null,
};

/** Stored by device id. */
export const CELL_DETAILS_RECORD: RecordDefinition<CellDetails> = {
  name: 'cellDetails',
  version: 1,
  schema: cellDetailsSchema,
};
