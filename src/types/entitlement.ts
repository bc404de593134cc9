import { z } from 'zod';
import type { RecordDefinition } from './RecordDefinition';

export const PAID_OPTIONS = ['pro', 'multilog', 'wifi'] as const;
export const BILLING_PERIODS = ['month', 'year', 'lifetime'] as const;

const entitlementSchema = z.object({
  /** `watch` is never sold: any paid option grants it. */
  key: z.enum([...PAID_OPTIONS, 'watch']),
  /** False while the purchase is pending. */
  active: z.boolean(),
  period: z.enum(BILLING_PERIODS),
  /** Null for a lifetime purchase, and always on Google Play. */
  expiresAt: z.iso.datetime().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type EntitlementKey = Entitlement['key'];
export type PaidOption = (typeof PAID_OPTIONS)[number];
export type BillingPeriod = Entitlement['period'];

/** The store's last answer. */
export const ENTITLEMENTS_RECORD: RecordDefinition<Entitlement[]> = {
  name: 'entitlements',
  version: 1,
  schema: z.array(entitlementSchema),
};
