import type { Billing, PurchaseOutcome } from '../../services/Billing';
import { createPurchaseStore } from '../../store/purchaseStore';
import type { BillingPeriod, PaidOption } from '../../types/entitlement';
import type { Scheduler } from '../time/Scheduler';
import {
  STORE_TIMEOUT_MS,
  type EntitlementManager,
} from './EntitlementManager';
import { getOptionStatus } from './getOptionStatus';

/**
 * `refused`: the option is already owned or pending, or another request is open.
 * `unconfirmed`: the store took the payment and has not listed the purchase yet.
 */
export type PurchaseResult =
  PurchaseOutcome | 'refused' | 'unconfirmed' | 'failed';
export type RestoreResult =
  'restored' | 'nothingToRestore' | 'refused' | 'failed';

interface Dependencies {
  billing: Billing;
  entitlements: EntitlementManager;
  scheduler: Scheduler;
}

/** Prices, purchases and Restore. One store request runs at a time. */
export class PurchaseManager {
  readonly store = createPurchaseStore();

  constructor(private readonly dependencies: Dependencies) {}

  /** Offers that arrive after the timeout still apply. */
  async loadOffers(): Promise<void> {
    const { billing, scheduler } = this.dependencies;
    const reportUnavailable = (): void =>
      this.store.setState({ offerStatus: 'unavailable' });
    this.store.setState({ offerStatus: 'loading' });
    const cancelTimeout = scheduler.runAfter(
      STORE_TIMEOUT_MS,
      reportUnavailable,
    );
    try {
      const offers = await billing.getOffers();
      this.store.setState({
        offers,
        offerStatus: offers.length > 0 ? 'loaded' : 'unavailable',
      });
    } catch {
      reportUnavailable();
    } finally {
      cancelTimeout();
    }
  }

  purchase(key: PaidOption, period: BillingPeriod): Promise<PurchaseResult> {
    const { billing, entitlements } = this.dependencies;
    return this.runRequest(key, async () => {
      // Only the store knows whether another phone has bought the option meanwhile.
      await entitlements.refresh();
      const state = entitlements.store.getState();
      if (state.storeStatus !== 'available') {
        return 'failed';
      }
      if (
        !getOptionStatus(state.entitlements, key).purchasablePeriods.includes(
          period,
        )
      ) {
        return 'refused';
      }
      const outcome = await billing.purchase(key, period);
      if (outcome !== 'canceled') {
        await entitlements.refresh();
      }
      return outcome === 'purchased' && !entitlements.hasEntitlement(key)
        ? 'unconfirmed'
        : outcome;
    });
  }

  restore(): Promise<RestoreResult> {
    const { entitlements } = this.dependencies;
    return this.runRequest('restore', async () => {
      await entitlements.restore();
      return entitlements.hasEntitlement('watch')
        ? 'restored'
        : 'nothingToRestore';
    });
  }

  private async runRequest<Result>(
    openRequest: PaidOption | 'restore',
    sendRequest: () => Promise<Result>,
  ): Promise<Result | 'refused' | 'failed'> {
    if (this.store.getState().openRequest !== null) {
      return 'refused';
    }
    this.store.setState({ openRequest });
    try {
      return await sendRequest();
    } catch {
      return 'failed';
    } finally {
      this.store.setState({ openRequest: null });
    }
  }
}
