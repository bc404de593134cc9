import type { FakeStorage } from '../../dev/fakes/FakeStorage';
import { BleLink } from '../../src/core/links/BleLink';
import { wireAlarms } from '../../src/runtime/wireAlarms';
import { wireBilling } from '../../src/runtime/wireBilling';
import { wireCalculations } from '../../src/runtime/wireCalculations';
import type { AlarmEvent } from '../../src/types/alarm';
import type { ToastMessage } from '../../src/types/toast';
import { createDeviceHarness } from './createDeviceHarness';

/** Alarms on mock links, with the devices `north` and `east` connecting. Forces are not quantized. */
export function createAlarmHarness(storage?: FakeStorage) {
  const base = createDeviceHarness(storage);
  const withBilling = {
    ...base,
    ...wireBilling(base),
    bleLink: new BleLink(base),
  };
  const withCalculations = { ...withBilling, ...wireCalculations(withBilling) };
  const harness = { ...withCalculations, ...wireAlarms(withCalculations) };
  const events: AlarmEvent[] = [];
  const shownToasts: ToastMessage[] = [];
  harness.alarms.events.subscribe(event => events.push(event));
  harness.toasts.subscribe(toast => shownToasts.push(toast));
  harness.connectDevices('north', 'east');

  /** Sends `forceKn` every 100 ms. */
  const holdForce = (
    deviceId: string,
    forceKn: number,
    durationMs: number,
    battery = 80,
  ) => {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
      harness.sendForce(deviceId, forceKn, { battery });
      harness.clock.advance(100);
    }
  };

  return {
    ...harness,
    events,
    shownToasts,
    holdForce,
    playedSounds: harness.services.soundPlayer.playedSounds,
    sendForces: (deviceId: string, ...forcesKn: number[]) =>
      forcesKn.forEach(forceKn => harness.sendForce(deviceId, forceKn)),
    countTriggers: () => events.filter(({ type }) => type === 'trigger').length,
    listAlerts: () => harness.alerts.store.getState().alerts,
    getRuleState: (ruleId: string) =>
      harness.alarms.store.getState().ruleStates[ruleId],
  };
}
