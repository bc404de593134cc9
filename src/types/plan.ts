import { z } from 'zod';
import { slotSchema } from './device';
import { storedPhotoSchema } from './photo';
import type { RecordDefinition } from './RecordDefinition';

export const MAX_POINT_COUNT = 50;

const planPointSchema = z.object({
  id: z.string().min(1),
  label: z.string().min(1),
  /** Fractions of the displayed photo's width and height, from its top left corner. */
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
  deviceSlot: slotSchema.nullable(),
});

const planSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  /** Relative to the data directory, whose own path changes with an iOS update. */
  photoUri: storedPhotoSchema.shape.path,
  width: storedPhotoSchema.shape.width,
  height: storedPhotoSchema.shape.height,
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  points: z.array(planPointSchema),
});

export type PlanPoint = z.infer<typeof planPointSchema>;
export type Plan = z.infer<typeof planSchema>;

export const PLAN_RECORD: RecordDefinition<Plan> = {
  name: 'plan',
  version: 1,
  schema: planSchema,
};
