import { translate } from '../../i18n';
import type { RuleSettings } from '../../types/alarm';
import type { WatchAction } from '../../types/watch';
import {
  findRuleError,
  getDefaultHysteresisKn,
  mergeRuleSettings,
} from '../alarms/ruleSettings';
import { convertToKn } from '../units/force';
import { parseAlertKey, type WatchDependencies } from './createSnapshot';

/** User-visible text, or null when the action was carried out. */
export type RefusalReason = string | null;

/** Carries out a watch's action through the same validation and gates as the phone's screens. */
export async function runAction(
  dependencies: WatchDependencies,
  action: WatchAction,
): Promise<RefusalReason> {
  if (!dependencies.entitlements.hasEntitlement('watch')) {
    return translate('watch.refusals.locked');
  }
  switch (action.name) {
    case 'setRuleEnabled':
      return updateRule(dependencies, action.ruleId, {
        enabled: action.enabled,
      });
    case 'setThreshold':
      return updateRule(dependencies, action.ruleId, {
        threshold: convertToKn(action.threshold, action.unit),
      });
    case 'addRule':
      return addRule(
        dependencies,
        action.deviceId,
        convertToKn(action.threshold, action.unit),
      );
    case 'acknowledge':
      return acknowledgeAlert(dependencies, action.alertId);
    case 'setRecording':
      return setRecording(dependencies, action.deviceId, action.isRecording);
  }
}

function updateRule(
  { alarms }: WatchDependencies,
  ruleId: string,
  changes: Partial<RuleSettings>,
): RefusalReason {
  const rule = alarms.getRule(ruleId);
  if (!rule) {
    return translate('watch.refusals.ruleMissing');
  }
  const settings = mergeRuleSettings(rule, changes);
  const error = findRuleError(settings);
  // An update rearms the rule, so an unchanged rule is left alone.
  if (
    !error &&
    (settings.enabled !== rule.enabled || settings.threshold !== rule.threshold)
  ) {
    alarms.updateRule(ruleId, changes);
  }
  return error?.message ?? null;
}

function addRule(
  { alarms, devices }: WatchDependencies,
  deviceId: string,
  threshold: number,
): RefusalReason {
  if (!devices.getDevice(deviceId)) {
    return translate('watch.refusals.deviceMissing');
  }
  if (alarms.listRules(deviceId).length > 0) {
    return translate('watch.refusals.ruleExists');
  }
  const limit = {
    threshold,
    direction: 'above',
    hysteresis: getDefaultHysteresisKn(threshold),
  } as const;
  const error = findRuleError(limit);
  if (!error) {
    alarms.addRule(deviceId, limit);
  }
  return error?.message ?? null;
}

/** An alert that is gone was acknowledged already. */
function acknowledgeAlert(
  { alerts }: WatchDependencies,
  alertId: string,
): RefusalReason {
  const key = parseAlertKey(alertId);
  if (alerts.store.getState().alerts.some(alert => alert.key === key)) {
    alerts.acknowledge(key);
  }
  return null;
}

async function setRecording(
  { proofTests, recorder }: WatchDependencies,
  deviceId: string,
  shouldRecord: boolean,
): Promise<RefusalReason> {
  const sessionId = recorder.store.getState().sessionIdByDeviceId[deviceId];
  if (sessionId !== undefined && !shouldRecord) {
    if (proofTests.getTest(sessionId)) {
      return translate('watch.refusals.proofTest');
    }
    await recorder.stop(sessionId);
  } else if (sessionId === undefined && shouldRecord) {
    const { status } = await recorder.start([deviceId]);
    return status === 'started' ? null : translate(`logs.refusal.${status}`);
  }
  return null;
}
