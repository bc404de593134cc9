import {
  BILLING_PERIODS,
  type BillingPeriod,
  type Entitlement,
  type PaidOption,
} from '../../types/entitlement';

export interface OptionStatus {
  lifetime: Entitlement | undefined;
  subscription: Entitlement | undefined;
  isPending: boolean;
  /** Google Play would bill a second subscription beside the first, so a subscriber can buy only lifetime. */
  purchasablePeriods: readonly BillingPeriod[];
}

export function getOptionStatus(
  entitlements: readonly Entitlement[],
  key: PaidOption,
): OptionStatus {
  const purchases = entitlements.filter(entitlement => entitlement.key === key);
  const lifetime = purchases.find(
    ({ active, period }) => active && period === 'lifetime',
  );
  const subscription = purchases.find(
    ({ active, period }) => active && period !== 'lifetime',
  );
  const isPending = purchases.some(({ active }) => !active);
  const purchasablePeriods = BILLING_PERIODS.filter(
    period =>
      !lifetime && !isPending && (!subscription || period === 'lifetime'),
  );
  return { lifetime, subscription, isPending, purchasablePeriods };
}
