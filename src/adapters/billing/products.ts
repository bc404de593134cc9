import {
  BILLING_PERIODS,
  PAID_OPTIONS,
  type BillingPeriod,
  type PaidOption,
} from '../../types/entitlement';

export interface Product {
  /** The same in both stores. It is the only source of the period, which a Play purchase does not report. */
  id: string;
  key: PaidOption;
  period: BillingPeriod;
  isSubscription: boolean;
}

export function getProduct(key: PaidOption, period: BillingPeriod): Product {
  return {
    id: `${key}_${period}`,
    key,
    period,
    isSubscription: period !== 'lifetime',
  };
}

export const PRODUCTS: readonly Product[] = PAID_OPTIONS.flatMap(key =>
  BILLING_PERIODS.map(period => getProduct(key, period)),
);
