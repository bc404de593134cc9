import { z } from 'zod';

/** The JSON that `@tautline/billing` returns on both platforms. */
export const productsSchema = z.array(
  z.object({ productId: z.string(), displayPrice: z.string() }),
);

export const purchasesSchema = z.array(
  z.object({
    productId: z.string(),
    state: z.enum(['purchased', 'pending', 'suspended', 'revoked', 'unknown']),
    /** App Store subscriptions only. It is in the past during a billing grace period. */
    expiresAtMs: z.number().optional(),
    /** Google Play only. */
    unacknowledgedToken: z.string().optional(),
  }),
);

export type NativePurchase = z.infer<typeof purchasesSchema>[number];
