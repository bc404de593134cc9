import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import { flushMicrotasks, VirtualClock } from '../../dev/fakes/VirtualClock';
import { createRuntime } from '../../src/runtime/createRuntime';
import type { PaidOption } from '../../src/types/entitlement';

type ServiceOverrides = Partial<FakeServices<VirtualClock>>;

export type TestRuntime = ReturnType<typeof createTestRuntime>;

/** The real runtime on stand-ins and a virtual clock. */
export function createTestRuntime(overrides: ServiceOverrides = {}) {
  const clock = overrides.clock ?? new VirtualClock();
  const services = createFakeServices(clock, overrides);
  return { runtime: createRuntime(services), services, clock };
}

/** A new process on the same storage, files and store account. The old runtime receives no more ticks. */
export async function restartRuntime(
  { services, clock }: TestRuntime,
  overrides: ServiceOverrides = {},
) {
  const restarted = createTestRuntime({
    clock: new VirtualClock(clock.getWallTimeMs()),
    platform: services.platform,
    storage: services.storage,
    fileSystem: services.fileSystem,
    billing: services.billing,
    ...overrides,
  });
  await flushMicrotasks();
  return restarted;
}

export async function grantOptions(
  { services }: TestRuntime,
  ...options: PaidOption[]
) {
  options.forEach(option => services.billing.grantOption(option));
  await flushMicrotasks();
}
