import type { ZodType } from 'zod';

/** The format of one kind of stored record. */
export interface RecordDefinition<Value> {
  /** The storage key. A member of a collection is stored under `<name>/<id>`. */
  name: string;
  version: number;
  schema: ZodType<Value>;
}
