import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { z, type ZodType } from 'zod';
import { translate } from '../../i18n';
import type { CellDetails } from '../../types/cell';
import { MAX_NAME_LENGTH } from '../../types/device';
import type { ForceUnit } from '../../types/units';
import {
  allowBlank,
  createForceSchema,
  createLineSchema,
  formatForceInput,
} from '../forms/fieldSchemas';

const MIN_CAPACITY_KN = 0.01;
/** Only patterns in which day and month cannot be confused. */
const DATE_PATTERNS = ['y M d', 'd MMMM y', 'MMMM d y'];
/** Rejects a two-digit year, which would make `05-03-27` a valid date. */
const MIN_YEAR = 2000;
const MAX_YEAR = 2099;

export type CellFormValues = Record<keyof CellDetails, string>;

const dateSchema = z.string().transform((text, context) => {
  const words = text.replace(/[\s.,/–-]+/g, ' ').trim();
  const date = DATE_PATTERNS.map(pattern => parse(words, pattern, 0)).find(
    candidate =>
      isValid(candidate) &&
      candidate.getFullYear() >= MIN_YEAR &&
      candidate.getFullYear() <= MAX_YEAR,
  );
  if (!date) {
    context.addIssue({ code: 'custom', message: translate('cells.dateError') });
    return z.NEVER;
  }
  return format(date, 'yyyy-MM-dd');
});

export function createCellFormSchema(
  { capacityKn }: CellDetails,
  unit: ForceUnit,
): ZodType<CellDetails, CellFormValues> {
  return z.object({
    serialNumber: createLineSchema(MAX_NAME_LENGTH),
    capacityKn: allowBlank(
      createForceSchema({
        unit,
        minKn: MIN_CAPACITY_KN,
        initialKn: capacityKn ?? undefined,
      }),
    ),
    calibrationDueDate: allowBlank(dateSchema),
  });
}

export function getCellFormValues(
  { serialNumber, capacityKn, calibrationDueDate }: CellDetails,
  unit: ForceUnit,
): CellFormValues {
  return {
    serialNumber,
    capacityKn: capacityKn === null ? '' : formatForceInput(capacityKn, unit),
    calibrationDueDate: calibrationDueDate ?? '',
  };
}
