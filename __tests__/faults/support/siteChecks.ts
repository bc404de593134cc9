import { SUM_THRESHOLD_KN, type Site } from './createSite';

// Each check returns a description of every violation that it finds.

/** A value is live for 1 s, and stores are published every 100 ms. */
const MAX_LIVE_AGE_MS = 1100;
/** The watch shows a snapshot as live for 1 s, checked on its 50 ms tick. */
const MAX_SNAPSHOT_AGE_MS = 1050;
/** Two roundings to whole kgf. */
const TOLERANCE_KN = 0.011;

function findStaleDevices({ oracle }: Site, viewName: string, valuesById) {
  return Object.entries(valuesById)
    .filter(([, { freshness }]) => freshness === 'live')
    .filter(
      ([id, { lastGrossKn }]) =>
        !oracle
          .listRecentForcesKn(id, MAX_LIVE_AGE_MS)
          .some(forceKn => Math.abs(forceKn - lastGrossKn) < TOLERANCE_KN),
    )
    .map(
      ([id, { lastGrossKn }]) =>
        `${viewName} shows ${id} as live with ${lastGrossKn} kN`,
    );
}

function findStaleSum({ oracle }: Site, viewName: string, netKn) {
  const hasStaleInput = ([1, 2] as const).some(
    slot => oracle.listRecentForcesKn(slot, MAX_LIVE_AGE_MS).length === 0,
  );
  return typeof netKn === 'number' && hasStaleInput
    ? [`${viewName} shows a sum of ${netKn} kN with a stale input`]
    : [];
}

export function findStalePhoneValues(site: Site) {
  const { devices, calculations } = site.runtime;
  const sum = calculations.store.getState().values[site.sumId];
  return [
    ...findStaleDevices(site, 'the phone', devices.liveStore.getState().values),
    ...findStaleSum(site, 'the phone', sum.netKn),
  ];
}

export function findStaleReceiverValues(site: Site) {
  const { devices, calculations } =
    site.receiver.runtime.repeater.receiver.store.getState();
  const valuesById = Object.fromEntries(
    devices.map(({ device, value }) => [device.id, value]),
  );
  return [
    ...findStaleDevices(site, 'the receiver', valuesById),
    ...findStaleSum(site, 'the receiver', calculations[0]?.netKn),
  ];
}

/** A suspended phone cannot correct its last snapshot, so the watch's own timeout adds to the age. */
export function findStaleWatchValues(site: Site, isPhoneSuspended: boolean) {
  const maxAgeMs =
    MAX_LIVE_AGE_MS + (isPhoneSuspended ? MAX_SNAPSHOT_AGE_MS : 0);
  return listWatchDevices(site)
    .filter(({ status }) => status === 'live')
    .filter(
      ({ id }) => site.oracle.listRecentForcesKn(id, maxAgeMs).length === 0,
    )
    .map(({ id }) => `the watch shows ${id} as live`);
}

export function findWrongTriggerCounts({ runtime, oracle, cells }: Site) {
  const { triggerCounts } = runtime.alarms.store.getState();
  return cells
    .filter(({ id }) => triggerCounts[id] !== oracle.triggerCounts[id])
    .map(
      ({ id }) =>
        `${id} has ${triggerCounts[id]} triggers, expected ${oracle.triggerCounts[id]}`,
    );
}

/** Triggers in quick succession share one signal, so it can be up to 1 s old. */
export function findSilentAlarms(site: Site, signalAgeMs: number) {
  const { alerts } = site.runtime.alerts.store.getState();
  return site.oracle.triggeredRuleIds
    .splice(0)
    .filter(id => signalAgeMs > 1000 || !alerts.some(({ key }) => key === id))
    .map(id => `rule ${id} triggered without a banner or a siren`);
}

export function findMissedSumAlarm({ runtime, oracle, sumRule }: Site) {
  const isStreaming = ([1, 2] as const).every(
    slot => oracle.listRecentForcesKn(slot, 50).length === 2,
  );
  const [firstKn, secondKn] = ([1, 2] as const).map(slot =>
    Math.min(...oracle.listRecentForcesKn(slot, 50)),
  );
  const state =
    runtime.alarms.store.getState().ruleStates[sumRule.id] ?? 'idle';
  return isStreaming &&
    firstKn + secondKn > SUM_THRESHOLD_KN &&
    state === 'idle'
    ? [`the rule on the sum is idle at ${firstKn + secondKn} kN`]
    : [];
}

/** Call it only when no alarm has changed for 1 s, the time that the observers may lag. */
export function findMissedRemoteAlarms(site: Site) {
  const { status, devices } =
    site.receiver.runtime.repeater.receiver.store.getState();
  const remoteIds = (status === 'connected' ? devices : [])
    .filter(({ alarm }) => ['none', 'armed'].includes(alarm.level))
    .map(({ device }) => device.id);
  const watchIds = listWatchDevices(site)
    .filter(({ isInAlarm }) => !isInAlarm)
    .map(({ id }) => id);
  const describeMissed = (viewName: string, ids: string[]) =>
    ids
      .filter(id => site.oracle.isInAlarm(id))
      .map(id => `${viewName} shows no alarm on ${id}`);
  return [
    ...describeMissed('the receiver', remoteIds),
    ...describeMissed('the watch', watchIds),
  ];
}

function listWatchDevices({ watch }: Site) {
  const { phone } = watch.client.store.getState();
  return typeof phone === 'string' ? [] : phone.devices;
}
