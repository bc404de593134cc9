import NativeBilling from '@tautline/billing';
import { Linking, Platform } from 'react-native';
import type { Billing, Offer, PurchaseOutcome } from '../../services/Billing';
import type {
  BillingPeriod,
  Entitlement,
  PaidOption,
} from '../../types/entitlement';
import type { Unsubscribe } from '../../types/Unsubscribe';
import {
  productsSchema,
  purchasesSchema,
  type NativePurchase,
} from './nativeRecords';
import { getProduct, PRODUCTS } from './products';

const SUBSCRIPTIONS_URLS = {
  android: 'https://play.google.com/store/account/subscriptions',
  ios: 'https://apps.apple.com/account/subscriptions',
};

export class StoreBilling implements Billing {
  /** Pending product ids that the store has not listed. The App Store never lists a pending purchase. */
  private readonly unlistedPendingIds = new Set<string>();

  async getEntitlements(): Promise<Entitlement[]> {
    const purchases = await queryPurchases();
    purchases.forEach(({ productId }) =>
      this.unlistedPendingIds.delete(productId),
    );
    const unlistedPurchases = [...this.unlistedPendingIds].map(
      (productId): NativePurchase => ({ productId, state: 'pending' }),
    );
    return [...purchases, ...unlistedPurchases].flatMap(convertToEntitlements);
  }

  async getOffers(): Promise<Offer[]> {
    // Google Play accepts one product type per query.
    const offerLists = await Promise.all([
      queryOffers({ isSubscription: true }),
      queryOffers({ isSubscription: false }),
    ]);
    return offerLists.flat();
  }

  async purchase(
    key: PaidOption,
    period: BillingPeriod,
  ): Promise<PurchaseOutcome> {
    const { id, isSubscription } = getProduct(key, period);
    const result = await NativeBilling.purchase(id, isSubscription);
    switch (result) {
      case 'purchased':
        // The query acknowledges the purchase. If it fails, the next one does.
        queryPurchases().catch(() => {});
        return 'purchased';
      case 'pending':
        this.unlistedPendingIds.add(id);
        return 'pending';
      case 'canceled':
        return 'canceled';
      case 'alreadyOwned':
        return queryOwnedOutcome(id);
      default:
        throw new Error(`The purchase of ${id} ended in state ${result}`);
    }
  }

  async restore(): Promise<Entitlement[]> {
    await NativeBilling.syncPurchases();
    // The App Store does not report a declined purchase, so Restore is what clears it.
    this.unlistedPendingIds.clear();
    return this.getEntitlements();
  }

  onChange(listener: () => void): Unsubscribe {
    const subscription = NativeBilling.onPurchasesChanged(listener);
    NativeBilling.startObserving();
    return () => subscription.remove();
  }

  async openSubscriptionManagement(): Promise<void> {
    await Linking.openURL(
      Platform.OS === 'android'
        ? SUBSCRIPTIONS_URLS.android
        : SUBSCRIPTIONS_URLS.ios,
    );
  }
}

/**
 * Google Play refunds a purchase that is not acknowledged within three days, so
 * every query retries. A failed acknowledgement does not withhold the entitlement.
 */
async function queryPurchases(): Promise<NativePurchase[]> {
  const purchases = purchasesSchema.parse(
    JSON.parse(await NativeBilling.getPurchases()),
  );
  for (const { state, unacknowledgedToken } of purchases) {
    if (state === 'purchased' && unacknowledgedToken !== undefined) {
      NativeBilling.acknowledgePurchase(unacknowledgedToken).catch(() => {});
    }
  }
  return purchases;
}

/** Google Play also answers "already owned" for a pending purchase or a subscription on hold. */
async function queryOwnedOutcome(productId: string): Promise<PurchaseOutcome> {
  const purchases = await queryPurchases();
  const state = purchases.find(
    purchase => purchase.productId === productId,
  )?.state;
  if (state === 'purchased' || state === 'pending') {
    return state;
  }
  throw new Error(
    `${productId} is already owned, but its state is ${state ?? 'unlisted'}`,
  );
}

async function queryOffers({
  isSubscription,
}: {
  isSubscription: boolean;
}): Promise<Offer[]> {
  const products = PRODUCTS.filter(
    product => product.isSubscription === isSubscription,
  );
  const json = await NativeBilling.getProducts(
    products.map(({ id }) => id),
    isSubscription,
  );
  const records = productsSchema.parse(JSON.parse(json));
  return products.flatMap(({ id, key, period }) => {
    const record = records.find(({ productId }) => productId === id);
    return record ? [{ key, period, displayPrice: record.displayPrice }] : [];
  });
}

/** Returns an empty list for an unknown product and for a suspended or revoked purchase. */
function convertToEntitlements({
  productId,
  state,
  expiresAtMs,
}: NativePurchase): Entitlement[] {
  const product = PRODUCTS.find(({ id }) => id === productId);
  if (!product || (state !== 'purchased' && state !== 'pending')) {
    return [];
  }
  return [
    {
      key: product.key,
      period: product.period,
      active: state === 'purchased',
      expiresAt:
        expiresAtMs === undefined ? null : new Date(expiresAtMs).toISOString(),
    },
  ];
}
