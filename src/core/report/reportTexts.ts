import { format } from 'date-fns/format';
import { translate } from '../../i18n';
import type { CellDetails } from '../../types/cell';
import type { FieldGroup } from '../../types/report';
import type { ForceUnit } from '../../types/units';
import { formatDueDate, getCalibrationWarning } from '../cells/cellWarnings';
import { formatForceWithUnit, NO_VALUE } from '../units/force';

/** `UTC+01:00`: the phone's offset at `atMs`, in which the report gives its times. */
export function formatTimeZone(atMs: number): string {
  return `UTC${format(atMs, 'xxx')}`;
}

/** A test and its log have the same id, so their reports have the same reference. */
export function formatReference(id: string): string {
  return translate('report.page.reference', { reference: id.toUpperCase() });
}

/** Serial number, capacity, calibration due date and tare. */
export function listCellFields(
  cell: CellDetails,
  { tareKn, atMs, unit }: { tareKn: number; atMs: number; unit: ForceUnit },
): FieldGroup['fields'] {
  const { serialNumber, capacityKn, calibrationDueDate } = cell;
  const dueDate = calibrationDueDate
    ? formatDueDate(calibrationDueDate)
    : NO_VALUE;
  return [
    [translate('cells.serialNumber'), serialNumber || NO_VALUE],
    [translate('cells.capacity'), formatForceWithUnit(capacityKn, unit)],
    [
      translate('cells.calibrationDue'),
      getCalibrationWarning(cell, atMs)
        ? {
            text: translate('report.overdue', { date: dueDate }),
            tone: 'warning',
          }
        : dueDate,
    ],
    [
      translate('proofTests.field.tare'),
      tareKn === 0
        ? translate('report.none')
        : formatForceWithUnit(tareKn, unit),
    ],
  ];
}
