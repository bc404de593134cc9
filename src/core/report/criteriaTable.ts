import { translate } from '../../i18n';
import type { FinishedProofTest } from '../../types/proofTest';
import type { TableBlock, TableCell } from '../../types/report';
import type { ForceUnit } from '../../types/units';
import { formatMeasuredDurationWithUnit } from '../format/durations';
import { getBandMinKn } from '../proofTests/criteria';
import {
  formatDrop,
  formatHold,
  formatPct,
  formatPeak,
} from '../proofTests/proofTexts';
import { formatForceWithUnit, NO_VALUE } from '../units/force';

const OUTCOME_TONES = {
  met: 'success',
  metOutsideGaps: 'warning',
  notMet: 'danger',
  notProven: 'warning',
} as const;

type Outcome = keyof typeof OUTCOME_TONES;

/** One row for each criterion: what was required, what was measured, and whether it was met. */
export function createCriteriaTable(
  test: FinishedProofTest,
  unit: ForceUnit,
): TableBlock {
  const { criteria, measurements } = test;
  const { lowestKn, holdCount } = measurements;
  const isTared = test.device.tareKn !== 0;
  const formatLoad = (forceKn: number): string =>
    formatForceWithUnit(forceKn, unit);
  const holdOutcome = createOutcomeCell(getHoldOutcome(test));
  const formatPeakCell = (basis: 'net' | 'gross'): string =>
    measurements.peakKn === null
      ? NO_VALUE
      : translate('report.test.peak', { force: formatPeak(test, basis, unit) });
  return {
    type: 'table',
    heading: translate('report.test.heading'),
    columns: [
      { label: translate('report.test.criterion'), weight: 3 },
      { label: translate('report.test.required'), weight: 3 },
      { label: translate('report.test.measured'), weight: 3 },
      { label: translate('report.test.outcome'), weight: 1.5 },
    ],
    rows: [
      [
        translate(
          isTared ? 'report.test.netTarget' : 'proofTests.field.target',
        ),
        translate('report.test.atLeast', {
          value: formatLoad(criteria.targetKn),
        }),
        formatPeakCell('net'),
        createOutcomeCell(holdCount > 0 ? 'met' : 'notProven'),
      ],
      [
        translate('report.test.continuousHold'),
        translate('report.test.atLeast', {
          value: formatMeasuredDurationWithUnit(criteria.holdMs),
        }),
        formatHold(test),
        holdOutcome,
      ],
      [
        translate('report.test.drop'),
        translate('report.test.allowedDrop', {
          drop: formatPct(criteria.allowedDropPct),
          force: formatLoad(getBandMinKn(criteria)),
        }),
        lowestKn === null
          ? NO_VALUE
          : translate('report.test.lowest', {
              drop: formatDrop(test),
              force: formatLoad(lowestKn),
            }),
        holdOutcome,
      ],
      [
        translate(
          isTared ? 'report.test.grossMaximum' : 'proofTests.field.maximum',
        ),
        criteria.maximumKn === null
          ? translate('report.test.notSet')
          : translate('report.test.atMost', {
              value: formatLoad(criteria.maximumKn),
            }),
        formatPeakCell('gross'),
        getMaximumCell(test),
      ],
    ],
  };
}

function createOutcomeCell(outcome: Outcome): TableCell {
  const text = translate(`report.test.${outcome}`);
  return { text, tone: OUTCOME_TONES[outcome] };
}

function getHoldOutcome({ measurements }: FinishedProofTest): Outcome {
  if (measurements.phase === 'complete') {
    return 'met';
  }
  return measurements.hasDropped ? 'notMet' : 'notProven';
}

function getMaximumCell({
  criteria,
  measurements,
  reason,
}: FinishedProofTest): TableCell {
  if (measurements.hasExceededMaximum || measurements.hasOverloaded) {
    return createOutcomeCell('notMet');
  }
  if (criteria.maximumKn === null) {
    return NO_VALUE;
  }
  if (reason === 'interrupted' || reason === 'logFailed') {
    return createOutcomeCell('notProven');
  }
  return createOutcomeCell(
    measurements.gapCount > 0 ? 'metOutsideGaps' : 'met',
  );
}
