import type { Foundation } from './createFoundation';
import type { BillingFeature } from './wireBilling';

export type PlansFeature = object;

export function wirePlans(runtime: Foundation & BillingFeature): PlansFeature {
  void runtime;
  return {};
}
