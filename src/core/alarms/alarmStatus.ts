import type { AlarmStoreState } from '../../store/alarmStore';
import type { AlarmLevel, AlarmRule, AlarmState } from '../../types/alarm';

export interface TargetForce {
  grossKn: number;
  netKn: number;
}

export interface AlarmStatus {
  level: AlarmLevel;
  /** The rule in alarm, or else the enabled rule nearest to its limit. Null at level `none`. */
  rule: AlarmRule | null;
  /** 0 far from the limit of `rule`, 1 at it, and possibly more past it. Null without a rule or a force. */
  fraction: number | null;
}

export interface NetThreshold {
  rule: AlarmRule;
  thresholdKn: number;
}

const LEVEL_PRIORITIES: Record<AlarmLevel, number> = {
  none: 0,
  armed: 1,
  acknowledged: 2,
  triggered: 3,
};

const NO_ALARM: AlarmStatus = { level: 'none', rule: null, fraction: null };

/** True from a trigger until the rule rearms, whether or not it is acknowledged. */
export function isAlarmActive(
  state: AlarmLevel | AlarmState | undefined,
): boolean {
  return state === 'triggered' || state === 'acknowledged';
}

export function listEnabledRules(
  rules: readonly AlarmRule[],
  targetId: string,
): AlarmRule[] {
  return rules.filter(rule => rule.targetId === targetId && rule.enabled);
}

/** `force` is null when the target has no current value. The level does not depend on it. */
export function getAlarmStatus(
  { rules, ruleStates }: Pick<AlarmStoreState, 'rules' | 'ruleStates'>,
  targetId: string,
  force: TargetForce | null = null,
): AlarmStatus {
  return listEnabledRules(rules, targetId)
    .map((rule): AlarmStatus => {
      const state = ruleStates[rule.id] ?? 'idle';
      return {
        level: state === 'idle' ? 'armed' : state,
        rule,
        fraction: force && getLimitFraction(rule, force),
      };
    })
    .reduce(chooseMoreUrgent, NO_ALARM);
}

/** The enabled thresholds of a target on a scale of net force, as a chart or a log needs them. */
export function listNetThresholds(
  rules: readonly AlarmRule[],
  targetId: string,
  tareKn: number,
): NetThreshold[] {
  return listEnabledRules(rules, targetId).map(rule => ({
    rule,
    thresholdKn: rule.threshold - (rule.basis === 'gross' ? tareKn : 0),
  }));
}

function getLimitFraction(rule: AlarmRule, force: TargetForce): number {
  // Negating both sides turns a `below` rule into an `above` rule.
  const sign = rule.direction === 'above' ? 1 : -1;
  const forceKn = sign * (rule.basis === 'gross' ? force.grossKn : force.netKn);
  const thresholdKn = sign * rule.threshold;
  if (thresholdKn > 0) {
    return Math.max(0, forceKn / thresholdKn);
  }
  // The force approaches this limit by shrinking, as when a leg goes slack.
  return forceKn >= thresholdKn ? 1 : Math.abs(thresholdKn / forceKn);
}

function chooseMoreUrgent(
  first: AlarmStatus,
  second: AlarmStatus,
): AlarmStatus {
  const difference =
    LEVEL_PRIORITIES[second.level] - LEVEL_PRIORITIES[first.level] ||
    (second.fraction ?? 0) - (first.fraction ?? 0);
  return difference > 0 ? second : first;
}
