import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { translate } from '../../i18n';
import type { CellDetails } from '../../types/cell';
import type { ForceUnit } from '../../types/units';
import { formatDate } from '../format/dates';
import { formatForceWithUnit } from '../units/force';

/** `new Date` would read a date without a time as UTC, which is the previous day west of Greenwich. */
export function formatDueDate(dueDate: string): string {
  return formatDate(parseISO(dueDate).getTime());
}

/** Null unless the due date lies before the day of `atMs`. */
export function getCalibrationWarning(
  { calibrationDueDate }: CellDetails,
  atMs: number,
): string | null {
  return calibrationDueDate !== null &&
    differenceInCalendarDays(atMs, parseISO(calibrationDueDate)) > 0
    ? translate('cells.warning.calibration', {
        date: formatDueDate(calibrationDueDate),
      })
    : null;
}

/** Null unless the magnitude of `grossKn` exceeds the cell's capacity. */
export function getCapacityWarning(
  { capacityKn }: CellDetails,
  grossKn: number,
  unit: ForceUnit,
): string | null {
  return capacityKn !== null && Math.abs(grossKn) > capacityKn
    ? translate('cells.warning.capacity', {
        force: formatForceWithUnit(grossKn, unit),
        capacity: formatForceWithUnit(capacityKn, unit),
      })
    : null;
}
