import { z } from 'zod';
import { endpointSchema } from './endpoint';
import type { RecordDefinition } from './RecordDefinition';

const wifiCellSchema = endpointSchema.extend({ id: z.string().min(1) });

/** The device id and address of a cell behind a serial-to-WiFi bridge. */
export type WifiCell = z.infer<typeof wifiCellSchema>;

export const WIFI_CELL_RECORD: RecordDefinition<WifiCell> = {
  name: 'wifiCell',
  version: 1,
  schema: wifiCellSchema,
};
