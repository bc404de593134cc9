import { translate } from '../../../i18n';
import { FLAG_OVERLOAD } from '../../../types/reading';
import type {
  CalculationReport,
  DeviceMessage,
  TargetReport,
} from '../../../types/repeaterProtocol';
import { formatTargetLabel } from '../../alarms/alarmText';
import type { AlertRequest } from '../../alarms/AlertRequest';
import { getRemoteName } from './RemoteTargets';

/** A trigger, overload or signal loss on the sender, which raises an alert on the receiver. */
export interface RemoteCondition {
  /** Its `key` need only be unique within the target. */
  request: AlertRequest;
  /** Differs for each occurrence. */
  occurrenceId: string;
  /** On the sender's clock. Null when only the present state is known. */
  startedAtMs: number | null;
  isOngoing: boolean;
  isAcknowledged: boolean;
}

export function listCalculationConditions(
  report: CalculationReport,
): RemoteCondition[] {
  const label = getRemoteLabel(report, report.id);
  const conditions = listTriggerConditions(report, label);
  if (report.isInputLost && report.alarm !== 'none') {
    conditions.push(createLossCondition('inputLost', label));
  }
  return conditions;
}

export function listDeviceConditions(
  message: DeviceMessage,
): RemoteCondition[] {
  const label = getRemoteLabel(message, message.deviceId);
  const conditions = listTriggerConditions(message, label);
  const isOverloaded = (message.flags & FLAG_OVERLOAD) !== 0;
  if (isOverloaded || message.overloadAtMs !== null) {
    conditions.push({
      request: createFaultRequest('overload', label),
      occurrenceId: String(message.overloadAtMs),
      startedAtMs: message.overloadAtMs,
      isOngoing: isOverloaded,
      isAcknowledged: false,
    });
  }
  if (message.state === 'lost' && message.alarm !== 'none') {
    conditions.push(createLossCondition('signalLost', label));
  }
  return conditions;
}

function listTriggerConditions(
  { triggers, isTared }: TargetReport,
  targetLabel: string,
): RemoteCondition[] {
  return triggers.map(trigger => ({
    request: {
      key: `rule/${trigger.ruleId}`,
      kind: 'alarm',
      message: {
        targetLabel,
        forceKn: trigger.force,
        direction: trigger.direction,
        thresholdKn: trigger.threshold,
        basis: isTared ? trigger.basis : null,
      },
      sound: trigger.sound,
      vibrate: trigger.vibrate,
      repeat: trigger.repeat,
    },
    // The count starts again when the sender's app does.
    occurrenceId: `${trigger.count}@${trigger.atMs}`,
    startedAtMs: trigger.atMs,
    isOngoing: trigger.state !== 'idle',
    isAcknowledged: trigger.state === 'acknowledged',
  }));
}

/** For a target whose rules the observer relies on, while they cannot fire. */
function createLossCondition(
  fault: 'signalLost' | 'inputLost',
  name: string,
): RemoteCondition {
  return {
    request: createFaultRequest(fault, name),
    occurrenceId: fault,
    startedAtMs: null,
    isOngoing: true,
    isAcknowledged: false,
  };
}

function createFaultRequest(
  fault: 'overload' | 'signalLost' | 'inputLost',
  name: string,
): AlertRequest {
  return {
    key: fault,
    kind: fault === 'overload' ? 'alarm' : 'fault',
    message: {
      title: translate(`repeater.alerts.${fault}.title`, { name }),
      body: translate(`repeater.alerts.${fault}.body`),
    },
  };
}

function getRemoteLabel(report: TargetReport, id: string): string {
  return translate('repeater.alerts.remoteTarget', {
    name: formatTargetLabel(getRemoteName(report, id), report.simulated),
  });
}
