import { translate } from '../../i18n';
import { ruleSettingsSchema, type RuleSettings } from '../../types/alarm';
import { MAX_FORCE_KN } from '../forms/fieldSchemas';

const DEFAULT_HYSTERESIS_FRACTION = 0.02;
const ZERO_THRESHOLD_HYSTERESIS_KN = 0.02;

export const DEFAULT_RULE_OPTIONS = {
  direction: 'above',
  basis: 'gross',
  sound: 'siren',
  vibrate: true,
  notify: true,
  repeat: false,
  enabled: true,
} as const satisfies Partial<RuleSettings>;

export type RuleLimit = Pick<
  RuleSettings,
  'threshold' | 'direction' | 'hysteresis'
>;

export interface RuleError {
  field: 'threshold' | 'hysteresis';
  /** User-visible. */
  message: string;
}

export function getDefaultHysteresisKn(thresholdKn: number): number {
  return thresholdKn === 0
    ? ZERO_THRESHOLD_HYSTERESIS_KN
    : Math.abs(thresholdKn) * DEFAULT_HYSTERESIS_FRACTION;
}

export function hasDefaultHysteresis(limit: RuleLimit): boolean {
  return limit.hysteresis === getDefaultHysteresisKn(limit.threshold);
}

/** The force that a triggered rule must move back past before it can trigger again. */
export function getRearmKn({
  threshold,
  direction,
  hysteresis,
}: RuleLimit): number {
  return direction === 'above'
    ? threshold - hysteresis
    : threshold + hysteresis;
}

/** Applies `changes`. A default hysteresis follows the threshold unless `changes` sets one. */
export function mergeRuleSettings(
  settings: RuleSettings,
  changes: Partial<RuleSettings>,
): RuleSettings {
  const hysteresis = hasDefaultHysteresis(settings)
    ? getDefaultHysteresisKn(changes.threshold ?? settings.threshold)
    : settings.hysteresis;
  return { ...settings, hysteresis, ...changes };
}

/** The validation of every rule, whether it comes from the form or a watch. Null when `limit` is valid. */
export function findRuleError(limit: RuleLimit): RuleError | null {
  const { threshold, direction, hysteresis } = limit;
  // The negations also reject NaN.
  if (!(Math.abs(threshold) <= MAX_FORCE_KN)) {
    return {
      field: 'threshold',
      message: translate('alarms.errors.thresholdOutOfRange'),
    };
  }
  if (!(hysteresis >= 0 && hysteresis <= MAX_FORCE_KN)) {
    return {
      field: 'hysteresis',
      message: translate('alarms.errors.hysteresisOutOfRange'),
    };
  }
  // Removing the load must rearm an overload rule, or it would trigger only once.
  const isOverloadLimit = direction === 'above' ? threshold > 0 : threshold < 0;
  if (isOverloadLimit && hysteresis >= Math.abs(threshold)) {
    return {
      field: 'hysteresis',
      message: translate('alarms.errors.hysteresisTooLarge'),
    };
  }
  return null;
}

/** Returns the settings fields of `settings`. Throws unless they pass `findRuleError`. */
export function parseRuleSettings(settings: RuleSettings): RuleSettings {
  const error = findRuleError(settings);
  if (error) {
    throw new RangeError(
      `Invalid alarm rule: ${error.field} is ${settings[error.field]}`,
    );
  }
  return ruleSettingsSchema.parse(settings);
}

export function isPastThreshold(
  { direction, threshold }: RuleLimit,
  forceKn: number,
): boolean {
  return direction === 'above' ? forceKn > threshold : forceKn < threshold;
}
