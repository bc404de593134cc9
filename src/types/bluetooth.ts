import { z } from 'zod';
import type { DeviceIdentity } from './device';
import type { RecordDefinition } from './RecordDefinition';

export interface NearbyCell extends DeviceIdentity {
  rssiDbm: number | null;
}

/** Neither platform tells "never asked" from "denied" without a prompt, so the app remembers it. */
export const BLUETOOTH_ACCESS_RECORD: RecordDefinition<{
  wasPermissionRequested: boolean;
}> = {
  name: 'bluetoothAccess',
  version: 1,
  schema: z.object({ wasPermissionRequested: z.boolean() }),
};
