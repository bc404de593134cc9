import { PlanManager } from '../core/plans/PlanManager';
import type { Foundation } from './createFoundation';
import type { BillingFeature } from './wireBilling';

export interface PlansFeature {
  plans: PlanManager;
}

export function wirePlans({
  services: { fileSystem },
  clock,
  records,
  entitlements,
}: Foundation & BillingFeature): PlansFeature {
  const plans = new PlanManager({ clock, fileSystem, records, entitlements });
  void plans.deleteAbandonedPhotos();
  return { plans };
}
