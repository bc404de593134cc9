export const PAID_OPTIONS = ['pro', 'multilog', 'wifi'] as const;
export const BILLING_PERIODS = ['month', 'year', 'lifetime'] as const;

export type PaidOption = (typeof PAID_OPTIONS)[number];
export type BillingPeriod = (typeof BILLING_PERIODS)[number];

/** `watch` is never sold: any paid option grants it. */
export type EntitlementKey = PaidOption | 'watch';

export interface Entitlement {
  key: EntitlementKey;
  active: boolean;
  period: BillingPeriod;
  /** ISO date and time; null for a lifetime purchase, and always on Google Play. */
  expiresAt: string | null;
}
