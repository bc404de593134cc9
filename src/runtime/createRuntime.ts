import type { AppLifecycle } from '../services/AppLifecycle';
import type { Services } from '../services/Services';
import { createFoundation, type Foundation } from './createFoundation';
import { wireAlarms, type AlarmsFeature } from './wireAlarms';
import { wireAnalysis, type AnalysisFeature } from './wireAnalysis';
import { wireBackground, type BackgroundFeature } from './wireBackground';
import { wireBilling, type BillingFeature } from './wireBilling';
import { wireCalculations, type CalculationsFeature } from './wireCalculations';
import { wireDevices, type DevicesFeature } from './wireDevices';
import { wireLogs, type LogsFeature } from './wireLogs';
import { wirePlans, type PlansFeature } from './wirePlans';
import { wireProofTests, type ProofTestsFeature } from './wireProofTests';
import { wireRepeater, type RepeaterFeature } from './wireRepeater';
import { wireWatch, type WatchFeature } from './wireWatch';

export type Runtime = Foundation &
  BillingFeature &
  DevicesFeature &
  CalculationsFeature &
  AlarmsFeature &
  LogsFeature &
  AnalysisFeature &
  PlansFeature &
  ProofTestsFeature &
  RepeaterFeature &
  WatchFeature &
  BackgroundFeature;

/**
 * Builds everything that monitors and records. The runtime lives outside React,
 * so it continues with no screen mounted. Features receive each frame in the
 * order in which they are wired, so alarms precede logs.
 */
export function createRuntime(services: Services): Runtime {
  const foundation = createFoundation(services);
  const withBilling = addFeature(foundation, wireBilling);
  const withDevices = addFeature(withBilling, wireDevices);
  const withCalculations = addFeature(withDevices, wireCalculations);
  const withAlarms = addFeature(withCalculations, wireAlarms);
  const withLogs = addFeature(withAlarms, wireLogs);
  const withAnalysis = addFeature(withLogs, wireAnalysis);
  const withPlans = addFeature(withAnalysis, wirePlans);
  const withProofTests = addFeature(withPlans, wireProofTests);
  const withRepeater = addFeature(withProofTests, wireRepeater);
  const withWatch = addFeature(withRepeater, wireWatch);
  const runtime = addFeature(withWatch, wireBackground);
  // Android also starts the process for a notification event, and refuses a foreground service then.
  runOnceInForeground(services.appLifecycle, () =>
    runtime.devices.restoreConnections(),
  );
  return runtime;
}

function runOnceInForeground(
  appLifecycle: AppLifecycle,
  action: () => void,
): void {
  if (appLifecycle.isForeground()) {
    action();
    return;
  }
  const unsubscribe = appLifecycle.onChange(isForeground => {
    if (isForeground) {
      unsubscribe();
      action();
    }
  });
}

function addFeature<Base extends object, Feature extends object>(
  base: Base,
  wireFeature: (base: Base) => Feature,
): Base & Feature {
  return { ...base, ...wireFeature(base) };
}
