import { translate } from '../../i18n';
import type { FinishedProofTest, Verdict } from '../../types/proofTest';
import type {
  FieldsBlock,
  ReportBlock,
  ReportSection,
  ReportTone,
} from '../../types/report';
import type { ForceUnit } from '../../types/units';
import { formatDateTime } from '../format/dates';
import { getTargetBand } from '../proofTests/criteria';
import {
  describeReason,
  getMaximumLines,
  listRemarks,
} from '../proofTests/proofTexts';
import { VERDICTS } from '../proofTests/verdict';
import { NO_VALUE } from '../units/force';
import { createCriteriaTable } from './criteriaTable';
import {
  createChartBlock,
  createEventBlocks,
  formatDeviceName,
  type LogData,
} from './logBlocks';
import { formatReference, formatTimeZone, listCellFields } from './reportTexts';

export const VERDICT_TONES: Record<Verdict, ReportTone> = {
  passed: 'success',
  failed: 'danger',
  inconclusive: 'warning',
};

interface TestSectionInput {
  test: FinishedProofTest;
  /** Null when the test's log has been deleted. */
  logData: LogData | null;
  photoPath: string | null;
  unit: ForceUnit;
}

export function createTestSection({
  test,
  logData,
  photoPath,
  unit,
}: TestSectionInput): ReportSection {
  const verdict = VERDICTS[test.reason];
  const blocks: ReportBlock[] = [
    { type: 'title', text: test.item },
    {
      type: 'verdict',
      tone: VERDICT_TONES[verdict],
      label: translate(`proofTests.verdict.${verdict}`),
      reason: describeReason(test, unit),
    },
    createDetails(test, unit),
    createCriteriaTable(test, unit),
  ];
  const remarks = listRemarks(test, unit);
  if (remarks.length > 0) {
    blocks.push({
      type: 'paragraph',
      text: remarks.join('\n'),
      tone: 'warning',
    });
  }
  blocks.push(createTestChart(test, logData, unit));
  if (logData) {
    blocks.push(...createEventBlocks(logData));
  }
  if (photoPath !== null) {
    blocks.push({ type: 'photo', path: photoPath });
  }
  blocks.push({
    type: 'signature',
    statement: translate('report.test.method'),
    name: test.tester,
  });
  return { reference: formatReference(test.id), blocks };
}

function createDetails(test: FinishedProofTest, unit: ForceUnit): FieldsBlock {
  const { device, startedAt: atMs } = test;
  return {
    type: 'fields',
    groups: [
      {
        heading: translate('report.test.job'),
        fields: [
          [translate('proofTests.field.client'), test.client || NO_VALUE],
          [translate('proofTests.field.site'), test.site || NO_VALUE],
          [translate('proofTests.field.tester'), test.tester || NO_VALUE],
          [translate('report.test.started'), formatDateTime(atMs, 'seconds')],
          [translate('report.timeZone'), formatTimeZone(atMs)],
        ],
      },
      {
        heading: translate('proofTests.field.device'),
        fields: [
          [translate('common.name'), formatDeviceName(device)],
          ...listCellFields(test.cell, { tareKn: device.tareKn, atMs, unit }),
        ],
      },
    ],
  };
}

function createTestChart(
  test: FinishedProofTest,
  logData: LogData | null,
  unit: ForceUnit,
): ReportBlock {
  if (!logData) {
    const text = translate('report.chart.logMissing');
    return { type: 'paragraph', text, tone: 'warning' };
  }
  const { hold } = test.measurements;
  const startMs = test.startedAt + (hold?.startMs ?? 0);
  return createChartBlock(logData, unit, {
    thresholds: getMaximumLines(test, unit),
    targetBand: getTargetBand(test.criteria),
    hold: hold ? { startMs, endMs: startMs + hold.durationMs } : undefined,
  });
}
