import { translate } from '../../i18n';
import type { AlarmRule } from '../../types/alarm';
import type { AlertMessage, TextMessage } from '../../types/alert';
import type { ForceUnit } from '../../types/units';
import { formatForceWithUnit } from '../units/force';

/** The name of a device or calculation in an alert. */
export function formatTargetLabel(name: string, isSimulated: boolean): string {
  return isSimulated ? translate('alarms.simulatedTarget', { name }) : name;
}

/** "Above 10.00 kN". It names the basis when a tare makes gross and net differ, or the rule is net. */
export function formatRuleLimit(
  rule: Pick<AlarmRule, 'direction' | 'threshold' | 'basis'>,
  unit: ForceUnit,
  isTared: boolean,
): string {
  const force = formatForceWithBasis(
    rule.threshold,
    unit,
    isTared || rule.basis === 'net' ? rule.basis : null,
  );
  return translate(`alarms.limit.${rule.direction}`, { force });
}

export function getMessageUnit(
  message: AlertMessage,
  displayUnit: ForceUnit,
): ForceUnit {
  return 'title' in message ? displayUnit : (message.unit ?? displayUnit);
}

export function formatAlertMessage(
  message: AlertMessage,
  displayUnit: ForceUnit,
): TextMessage {
  if ('title' in message) {
    return message;
  }
  const unit = getMessageUnit(message, displayUnit);
  return {
    title: translate('alarms.alert.title', {
      name: message.targetLabel,
      force: formatForceWithBasis(message.forceKn, unit, message.basis),
    }),
    body: translate(`alarms.alert.${message.direction}`, {
      force: formatForceWithUnit(message.thresholdKn, unit),
    }),
  };
}

export function formatForceWithBasis(
  forceKn: number,
  unit: ForceUnit,
  basis: AlarmRule['basis'] | null,
): string {
  const force = formatForceWithUnit(forceKn, unit);
  return basis ? translate(`alarms.forceWithBasis.${basis}`, { force }) : force;
}
