import { z, type ZodType } from 'zod';
import {
  ruleSettingsSchema,
  type AlarmRule,
  type RuleSettings,
} from '../../types/alarm';
import type { ForceUnit } from '../../types/units';
import {
  allowBlank,
  createForceSchema,
  formatForceInput,
} from '../forms/fieldSchemas';
import {
  DEFAULT_RULE_OPTIONS,
  findRuleError,
  getDefaultHysteresisKn,
  hasDefaultHysteresis,
} from './ruleSettings';

/** The forces are text in the display unit. A blank hysteresis means the default. */
export interface RuleFormValues extends Omit<
  RuleSettings,
  'threshold' | 'hysteresis'
> {
  threshold: string;
  hysteresis: string;
  shouldCopy: boolean;
}

export interface RuleFormResult extends RuleSettings {
  shouldCopy: boolean;
}

export function getRuleFormValues(
  rule: AlarmRule | undefined,
  unit: ForceUnit,
): RuleFormValues {
  return {
    ...(rule ? ruleSettingsSchema.parse(rule) : DEFAULT_RULE_OPTIONS),
    threshold: rule ? formatForceInput(rule.threshold, unit) : '',
    hysteresis:
      rule && !hasDefaultHysteresis(rule)
        ? formatForceInput(rule.hysteresis, unit)
        : '',
    shouldCopy: false,
  };
}

/** A force field that was not edited keeps the stored value of `rule`, unrounded. */
export function createRuleFormSchema(
  rule: AlarmRule | undefined,
  unit: ForceUnit,
): ZodType<RuleFormResult, RuleFormValues> {
  return ruleSettingsSchema
    .extend({
      threshold: createForceSchema({ unit, initialKn: rule?.threshold }),
      hysteresis: allowBlank(
        createForceSchema({ unit, minKn: 0, initialKn: rule?.hysteresis }),
      ),
      shouldCopy: z.boolean(),
    })
    .transform((fields, context) => {
      const result = {
        ...fields,
        hysteresis:
          fields.hysteresis ?? getDefaultHysteresisKn(fields.threshold),
      };
      const error = findRuleError(result);
      if (error) {
        const { field, message } = error;
        context.addIssue({ code: 'custom', path: [field], message });
      }
      return result;
    });
}
