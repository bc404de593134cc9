import { translate } from '../../i18n';
import type { ChartThreshold } from '../../types/chart';
import type { FinishedProofTest, ProofTest } from '../../types/proofTest';
import type { ForceUnit } from '../../types/units';
import {
  getCalibrationWarning,
  getCapacityWarning,
} from '../cells/cellWarnings';
import {
  formatMeasuredDurationWithUnit,
  formatStopwatch,
} from '../format/durations';
import { formatForceWithUnit, NO_VALUE } from '../units/force';
import { formatNumberInput } from '../units/parseNumber';
import { getBandMinKn, getDropPct } from './criteria';

// The texts that the screens and the report share.

export function describeReason(
  { reason, criteria, measurements }: FinishedProofTest,
  unit: ForceUnit,
): string {
  return translate(`proofTests.reason.${reason}`, {
    target: formatForceWithUnit(criteria.targetKn, unit),
    bandMin: formatForceWithUnit(getBandMinKn(criteria), unit),
    maximum: formatForceWithUnit(criteria.maximumKn ?? 0, unit),
    peak: formatForceWithUnit(measurements.peakGrossKn ?? 0, unit),
    holdTime: formatMeasuredDurationWithUnit(criteria.holdMs),
  });
}

/** What a reader of the verdict should know, though it does not change the verdict. */
export function listRemarks(test: ProofTest, unit: ForceUnit): string[] {
  const { holdCount, gapCount, peakGrossKn } = test.measurements;
  return [
    holdCount > 1 && translate('proofTests.remark.holds', { count: holdCount }),
    gapCount > 0 && translate('proofTests.remark.gaps', { count: gapCount }),
    getCalibrationWarning(test.cell, test.startedAt),
    getCapacityWarning(test.cell, peakGrossKn ?? 0, unit),
  ].filter(remark => typeof remark === 'string');
}

/** `5.00 kN for 1:00` */
export function summarizeCriteria(
  { criteria }: ProofTest,
  unit: ForceUnit,
): string {
  return translate('proofTests.criteriaSummary', {
    target: formatForceWithUnit(criteria.targetKn, unit),
    holdTime: formatStopwatch(criteria.holdMs),
  });
}

export function formatHold({ measurements: { hold } }: ProofTest): string {
  return hold ? formatMeasuredDurationWithUnit(hold.durationMs) : NO_VALUE;
}

/** After an overload, the true peak may be higher. */
export function formatPeak(
  { measurements }: ProofTest,
  basis: 'net' | 'gross',
  unit: ForceUnit,
): string {
  const peakKn =
    basis === 'net' ? measurements.peakKn : measurements.peakGrossKn;
  const prefix = measurements.hasOverloaded ? '≥ ' : '';
  return peakKn === null
    ? NO_VALUE
    : prefix + formatForceWithUnit(peakKn, unit);
}

export function formatDrop({ criteria, measurements }: ProofTest): string {
  return measurements.lowestKn === null
    ? NO_VALUE
    : formatPct(getDropPct(criteria, measurements.lowestKn));
}

export function formatPct(valuePct: number): string {
  return translate('common.percent', { percent: formatNumberInput(valuePct) });
}

/** The maximum as a line on a chart of net force. */
export function getMaximumLines(
  { criteria: { maximumKn }, device: { tareKn } }: ProofTest,
  unit: ForceUnit,
): ChartThreshold[] {
  if (maximumKn === null) {
    return [];
  }
  const label = translate(
    tareKn === 0 ? 'proofTests.maximumLine' : 'proofTests.grossMaximumLine',
    { force: formatForceWithUnit(maximumKn, unit) },
  );
  return [{ forceKn: maximumKn - tareKn, label }];
}
