import { z } from 'zod';
import { translate } from '../../i18n';
import {
  CALCULATION_OPS,
  MAX_ANGLE_DEG,
  MIN_INPUT_COUNT,
  type CalculationFields,
} from '../../types/calculation';
import { SLOTS, slotSchema } from '../../types/device';
import { FORCE_UNITS } from '../../types/units';
import {
  allowBlank,
  createNumberSchema,
  nameSchema,
} from '../forms/fieldSchemas';
import { formatNumberInput } from '../units/parseNumber';

const angleSchema = allowBlank(
  createNumberSchema({ min: 0, max: MAX_ANGLE_DEG, unit: '°' }),
);

export const calculationFormSchema = z
  .object({
    name: nameSchema,
    op: z.enum(CALCULATION_OPS),
    deviceSlots: z
      .array(slotSchema)
      .min(MIN_INPUT_COUNT, translate('calculations.form.tooFewInputs')),
    /** Indexed by slot minus 1, so that an angle follows its slot when the inputs are reordered. */
    angleTexts: z.array(z.string()),
    unit: z.enum(FORCE_UNITS),
    isPinned: z.boolean(),
  })
  .transform(({ angleTexts, ...fields }, context): CalculationFields => {
    const anglesDeg = fields.deviceSlots.map(slot => {
      const text = fields.op === 'sum' ? angleTexts[slot - 1] : '';
      const { data, error } = angleSchema.safeParse(text);
      if (error) {
        context.addIssue({
          code: 'custom',
          path: ['angleTexts', slot - 1],
          message: error.issues[0].message,
        });
      }
      return data ?? 0;
    });
    return { ...fields, anglesDeg };
  });

export type CalculationForm = z.input<typeof calculationFormSchema>;

export function createCalculationForm({
  anglesDeg,
  ...fields
}: CalculationFields): CalculationForm {
  const angleTexts = SLOTS.map(slot =>
    formatNumberInput(anglesDeg[fields.deviceSlots.indexOf(slot)] ?? 0),
  );
  return { ...fields, angleTexts };
}
