import { EntitlementManager } from '../core/billing/EntitlementManager';
import type { Foundation } from './createFoundation';

export interface BillingFeature {
  entitlements: EntitlementManager;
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
  return { entitlements };
}
