import { z } from 'zod';
import type { RecordDefinition } from './RecordDefinition';

const wifiCellSchema = z.object({
  /** The device id. */
  id: z.string().min(1),
  host: z.string().min(1),
  port: z.int().min(1).max(65_535),
});

/** The address of a serial-to-WiFi bridge with one cell behind it. */
export type WifiCell = z.infer<typeof wifiCellSchema>;

export const WIFI_CELL_RECORD: RecordDefinition<WifiCell> = {
  name: 'wifiCell',
  version: 1,
  schema: wifiCellSchema,
};
