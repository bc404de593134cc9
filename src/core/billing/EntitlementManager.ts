import type { StoreApi } from 'zustand/vanilla';
import type { Billing } from '../../services/Billing';
import {
  createEntitlementStore,
  type EntitlementStoreState,
} from '../../store/entitlementStore';
import {
  ENTITLEMENTS_RECORD,
  type Entitlement,
  type EntitlementKey,
} from '../../types/entitlement';
import type { RecordStorage } from '../storage/RecordStorage';
import type { Scheduler } from '../time/Scheduler';

export const STORE_TIMEOUT_MS = 5000;

interface Dependencies {
  billing: Billing;
  records: RecordStorage;
  scheduler: Scheduler;
}

export function includesEntitlement(
  entitlements: readonly Entitlement[],
  key: EntitlementKey,
): boolean {
  return entitlements.some(
    entitlement => entitlement.key === key && entitlement.active,
  );
}

/**
 * The cached entitlements. Only an answer from the store changes them: not a
 * timeout, an error or `expiresAt`, which has passed during a billing grace period.
 */
export class EntitlementManager {
  readonly store: StoreApi<EntitlementStoreState>;
  private requestCount = 0;
  private lastAnsweredRequest = 0;

  constructor(private readonly dependencies: Dependencies) {
    this.store = createEntitlementStore(
      addWatchEntitlement(dependencies.records.read(ENTITLEMENTS_RECORD) ?? []),
    );
  }

  /** A gate checks this when an action starts. A running action continues when it turns false. */
  hasEntitlement(key: EntitlementKey): boolean {
    return includesEntitlement(this.store.getState().entitlements, key);
  }

  /** Resolves after at most STORE_TIMEOUT_MS. A later answer still applies. */
  refresh(): Promise<void> {
    const { billing, scheduler } = this.dependencies;
    const request = ++this.requestCount;
    return new Promise(resolve => {
      const reportUnavailable = (): void => {
        if (request > this.lastAnsweredRequest) {
          this.store.setState({ storeStatus: 'unavailable' });
        }
        resolve();
      };
      const cancelTimeout = scheduler.runAfter(
        STORE_TIMEOUT_MS,
        reportUnavailable,
      );
      billing
        .getEntitlements()
        .then(
          purchases => this.applyAnswer(request, purchases),
          reportUnavailable,
        )
        .finally(() => {
          cancelTimeout();
          resolve();
        });
    });
  }

  /** Has no timeout, because the store may be waiting for a sign-in. Rejects when the store fails. */
  async restore(): Promise<void> {
    const purchases = await this.dependencies.billing.restore();
    this.applyAnswer(++this.requestCount, purchases);
  }

  private applyAnswer(request: number, purchases: Entitlement[]): void {
    if (request < this.lastAnsweredRequest) {
      return;
    }
    this.lastAnsweredRequest = request;
    this.dependencies.records.write(ENTITLEMENTS_RECORD, purchases);
    this.store.setState({
      entitlements: addWatchEntitlement(purchases),
      storeStatus: 'available',
    });
  }
}

function addWatchEntitlement(
  purchases: readonly Entitlement[],
): readonly Entitlement[] {
  const activePurchase = purchases.find(purchase => purchase.active);
  return activePurchase
    ? [...purchases, { ...activePurchase, key: 'watch' }]
    : purchases;
}
