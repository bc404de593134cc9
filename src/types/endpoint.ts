import { z } from 'zod';

export const MAX_PORT = 65_535;

export const endpointSchema = z.object({
  host: z.string().min(1),
  port: z.int().min(1).max(MAX_PORT),
});

/** An IPv4 address or a host name, and a TCP port. */
export type Endpoint = z.infer<typeof endpointSchema>;
