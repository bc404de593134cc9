import { EntitlementManager } from '../core/billing/EntitlementManager';
import { PurchaseManager } from '../core/billing/PurchaseManager';
import type { Foundation } from './createFoundation';

export interface BillingFeature {
  entitlements: EntitlementManager;
  purchases: PurchaseManager;
}

export function wireBilling({
  services,
  records,
  scheduler,
}: Foundation): BillingFeature {
  const { billing, appLifecycle } = services;
  const entitlements = new EntitlementManager({ billing, records, scheduler });
  void entitlements.refresh();
  billing.onChange(() => void entitlements.refresh());
  appLifecycle.onChange(isForeground => {
    if (isForeground) {
      void entitlements.refresh();
    }
  });
  return {
    entitlements,
    purchases: new PurchaseManager({ billing, entitlements, scheduler }),
  };
}
