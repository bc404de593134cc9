import { Emitter } from '../../src/core/events/Emitter';
import type {
  Billing,
  Offer,
  PurchaseOutcome,
} from '../../src/services/Billing';
import type { Clock } from '../../src/services/Clock';
import {
  BILLING_PERIODS,
  PAID_OPTIONS,
  type BillingPeriod,
  type Entitlement,
  type PaidOption,
} from '../../src/types/entitlement';
import type { Unsubscribe } from '../../src/types/Unsubscribe';

const DAY_MS = 86_400_000;
const DURATION_MS = { month: 30 * DAY_MS, year: 365 * DAY_MS };
const PRICES: Record<BillingPeriod, string> = {
  month: '$2.99',
  year: '$24.99',
  lifetime: '$59.99',
};

/** A store in memory. Nothing is charged. */
export class FakeBilling implements Billing {
  delayMs = 0;
  isUnreachable = false;
  purchaseOutcome: PurchaseOutcome = 'purchased';
  purchaseCallCount = 0;
  managementOpenCount = 0;

  private purchases: Entitlement[] = [];
  private readonly changes = new Emitter();

  constructor(private readonly clock: Clock) {}

  /** An expired subscription is omitted, as by the real stores. */
  listPurchases(): Entitlement[] {
    return this.purchases.filter(
      ({ expiresAt }) =>
        expiresAt === null ||
        Date.parse(expiresAt) > this.clock.getWallTimeMs(),
    );
  }

  /** Grants an option outside the app, which also approves a pending purchase of it. */
  grantOption(key: PaidOption, period: BillingPeriod = 'year'): void {
    this.addPurchase(key, period, true);
    this.changes.emit();
  }

  /** Ends an option, as a refund does. */
  revokeOption(key: PaidOption): void {
    this.purchases = this.purchases.filter(purchase => purchase.key !== key);
    this.changes.emit();
  }

  /** Expires every subscription now. Lifetime purchases stay. */
  expireSubscriptions(): void {
    const now = new Date(this.clock.getWallTimeMs()).toISOString();
    this.purchases = this.purchases.map(purchase => ({
      ...purchase,
      expiresAt: purchase.expiresAt && now,
    }));
    this.changes.emit();
  }

  async getEntitlements(): Promise<Entitlement[]> {
    const purchases = this.listPurchases();
    await this.waitForStore();
    return purchases;
  }

  async getOffers(): Promise<Offer[]> {
    await this.waitForStore();
    return PAID_OPTIONS.flatMap(key =>
      BILLING_PERIODS.map(period => ({
        key,
        period,
        displayPrice: PRICES[period],
      })),
    );
  }

  async purchase(
    key: PaidOption,
    period: BillingPeriod,
  ): Promise<PurchaseOutcome> {
    this.purchaseCallCount++;
    await this.waitForStore();
    if (this.purchaseOutcome !== 'canceled') {
      this.addPurchase(key, period, this.purchaseOutcome === 'purchased');
    }
    return this.purchaseOutcome;
  }

  restore(): Promise<Entitlement[]> {
    return this.getEntitlements();
  }

  onChange(listener: () => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  async openSubscriptionManagement(): Promise<void> {
    this.managementOpenCount++;
  }

  private addPurchase(
    key: PaidOption,
    period: BillingPeriod,
    active: boolean,
  ): void {
    const expiresAt =
      period === 'lifetime'
        ? null
        : new Date(
            this.clock.getWallTimeMs() + DURATION_MS[period],
          ).toISOString();
    const otherPurchases = this.purchases.filter(
      purchase =>
        purchase.key !== key || (purchase.active && purchase.period !== period),
    );
    this.purchases = [...otherPurchases, { key, period, active, expiresAt }];
  }

  private async waitForStore(): Promise<void> {
    const deadlineMs = this.clock.getMonotonicMs() + this.delayMs;
    if (this.delayMs > 0) {
      await new Promise<void>(resolve => {
        const unsubscribe = this.clock.onTick(() => {
          if (this.clock.getMonotonicMs() >= deadlineMs) {
            unsubscribe();
            resolve();
          }
        });
      });
    }
    if (this.isUnreachable) {
      throw new Error('FakeBilling: the store is unreachable');
    }
  }
}
