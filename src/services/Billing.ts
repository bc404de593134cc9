import type {
  BillingPeriod,
  Entitlement,
  PaidOption,
} from '../types/entitlement';
import type { Unsubscribe } from '../types/Unsubscribe';

export interface Offer {
  key: PaidOption;
  period: BillingPeriod;
  /** Localized by the store, with its currency. */
  displayPrice: string;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'canceled';

/** The store's own billing. A method rejects when the store is unreachable or refuses. */
export interface Billing {
  /**
   * One entry per owned or pending product. A pending purchase has `active`
   * false. The derived `watch` entitlement is not listed.
   */
  getEntitlements(): Promise<Entitlement[]>;
  /** Omits products that the store does not know. */
  getOffers(): Promise<Offer[]>;
  purchase(key: PaidOption, period: BillingPeriod): Promise<PurchaseOutcome>;
  /** Can prompt for the store's sign-in. */
  restore(): Promise<Entitlement[]>;
  /** Reports that purchases changed outside a `purchase` call: a renewal, refund or approval. */
  onChange(listener: () => void): Unsubscribe;
  openSubscriptionManagement(): Promise<void>;
}
