import { translate } from '../../i18n';
import type { FinishedProofTest, Verdict } from '../../types/proofTest';
import type { FieldGroup, ReportSection, TableBlock } from '../../types/report';
import type { ForceUnit } from '../../types/units';
import { formatDate, formatDateTime } from '../format/dates';
import {
  formatDrop,
  formatHold,
  formatPeak,
  summarizeCriteria,
} from '../proofTests/proofTexts';
import { VERDICTS } from '../proofTests/verdict';
import { NO_VALUE } from '../units/force';
import { formatDeviceName } from './logBlocks';
import { formatTimeZone } from './reportTexts';
import { VERDICT_TONES } from './testSection';

/** The first page of a report on several tests, which are in time order. */
export function createSummarySection(
  tests: readonly FinishedProofTest[],
  unit: ForceUnit,
): ReportSection {
  const title = translate('report.summary.title', { count: tests.length });
  return {
    reference: title,
    blocks: [
      { type: 'title', text: title },
      { type: 'fields', groups: [listJobFields(tests), countVerdicts(tests)] },
      createResultTable(tests, unit),
      {
        type: 'signature',
        statement: translate('report.test.method'),
        name: joinDistinct(tests.map(test => test.tester)),
      },
    ],
  };
}

function joinDistinct(texts: readonly string[]): string {
  return [...new Set(texts)].filter(text => text !== '').join('; ');
}

function listJobFields(tests: readonly FinishedProofTest[]): FieldGroup {
  const startTimesMs = tests.map(test => test.startedAt);
  const firstDate = formatDate(Math.min(...startTimesMs));
  const lastDate = formatDate(Math.max(...startTimesMs));
  const joinField = (name: 'client' | 'site'): [string, string] => [
    translate(`proofTests.field.${name}`),
    joinDistinct(tests.map(test => test[name])) || NO_VALUE,
  ];
  return {
    heading: translate('report.test.job'),
    fields: [
      joinField('client'),
      joinField('site'),
      [
        translate('proofTests.field.date'),
        firstDate === lastDate ? firstDate : `${firstDate} – ${lastDate}`,
      ],
      [
        translate('report.timeZone'),
        joinDistinct(startTimesMs.map(formatTimeZone)),
      ],
    ],
  };
}

function countVerdicts(tests: readonly FinishedProofTest[]): FieldGroup {
  const verdicts: Verdict[] = ['passed', 'failed', 'inconclusive'];
  return {
    heading: translate('report.summary.tests'),
    fields: verdicts.map(verdict => {
      const count = tests.filter(
        ({ reason }) => VERDICTS[reason] === verdict,
      ).length;
      const text = String(count);
      return [
        translate(`proofTests.verdict.${verdict}`),
        count > 0 ? { text, tone: VERDICT_TONES[verdict] } : text,
      ];
    }),
  };
}

function createResultTable(
  tests: readonly FinishedProofTest[],
  unit: ForceUnit,
): TableBlock {
  return {
    type: 'table',
    heading: translate('report.summary.heading'),
    columns: [
      { label: translate('report.summary.item'), weight: 110 },
      { label: translate('report.test.started'), weight: 90 },
      { label: translate('report.test.required'), weight: 92 },
      { label: translate('report.summary.hold'), weight: 54 },
      { label: translate('proofTests.field.peak'), weight: 58 },
      { label: translate('proofTests.field.drop'), weight: 44 },
      { label: translate('report.summary.verdict'), weight: 70 },
    ],
    rows: tests.map(test => {
      const verdict = VERDICTS[test.reason];
      return [
        formatDeviceName({ name: test.item, transport: test.device.transport }),
        formatDateTime(test.startedAt),
        summarizeCriteria(test, unit),
        formatHold(test),
        formatPeak(test, 'net', unit),
        formatDrop(test),
        {
          text: translate(`proofTests.verdict.${verdict}`),
          tone: VERDICT_TONES[verdict],
        },
      ];
    }),
  };
}
