import { translate } from '../../i18n';
import type {
  DeviceStatistics,
  DeviceThreshold,
  ThresholdTime,
} from '../../types/analysis';
import type { CellDetails } from '../../types/cell';
import type { LogSession } from '../../types/log';
import type {
  FieldsBlock,
  ReportBlock,
  ReportSection,
  TableBlock,
} from '../../types/report';
import type { ForceUnit } from '../../types/units';
import { formatDateTime } from '../format/dates';
import {
  formatDuration,
  formatMeasuredDurationWithUnit,
} from '../format/durations';
import { formatCount, formatPercent } from '../format/numbers';
import { formatForceWithUnit, NO_VALUE } from '../units/force';
import {
  createChartBlock,
  createEventBlocks,
  formatDeviceName,
  type LogData,
} from './logBlocks';
import { formatReference, formatTimeZone, listCellFields } from './reportTexts';

interface LogSectionInput extends LogData {
  /** In the order of the session's devices. */
  statistics: DeviceStatistics[];
  /** In the order of the session's devices. */
  cells: CellDetails[];
  thresholds: DeviceThreshold[];
  /** In the order of `thresholds`. */
  thresholdTimes: ThresholdTime[];
  unit: ForceUnit;
}

export function createLogSection(input: LogSectionInput): ReportSection {
  const { id, name, description, state, failureReason, devices, sampleRateHz } =
    input.log.session;
  const blocks: ReportBlock[] = [{ type: 'title', text: name }];
  if (description !== '') {
    blocks.push({ type: 'paragraph', text: description });
  }
  if (failureReason || state === 'recording') {
    const text = failureReason
      ? translate(`logs.failure.${failureReason}`)
      : translate('report.log.stillRecording');
    blocks.push({ type: 'paragraph', text, tone: 'warning' });
  }
  blocks.push(createDetails(input), createChartBlock(input, input.unit));
  if (devices.length > 0) {
    blocks.push(createStatisticsTable(input));
    if (sampleRateHz && devices.some(device => device.isDecimated)) {
      const text = translate('logDetail.statistics.decimated', {
        rateHz: sampleRateHz,
      });
      blocks.push({ type: 'paragraph', text });
    }
    blocks.push(createCellTable(input));
  }
  blocks.push(...createEventBlocks(input), {
    type: 'signature',
    statement: translate('report.log.cellsNote'),
    name: '',
  });
  return { reference: formatReference(id), blocks };
}

function createDetails({ log, statistics }: LogSectionInput): FieldsBlock {
  const { startMs, endMs } = log.range;
  const sampleCount = statistics.reduce(
    (sum, device) => sum + device.sampleCount,
    0,
  );
  return {
    type: 'fields',
    groups: [
      {
        heading: translate('report.log.recording'),
        fields: [
          [
            translate('report.test.started'),
            formatDateTime(startMs, 'seconds'),
          ],
          [translate('report.log.ended'), formatDateTime(endMs, 'seconds')],
          [translate('report.timeZone'), formatTimeZone(startMs)],
        ],
      },
      {
        heading: translate('report.log.data'),
        fields: [
          [translate('report.log.duration'), formatDuration(endMs - startMs)],
          [translate('report.log.samples'), formatCount(sampleCount)],
          [translate('report.log.rate'), formatLogRate(log.session)],
        ],
      },
    ],
  };
}

function formatLogRate({ sampleRateHz, failureReason }: LogSession): string {
  if (sampleRateHz !== null) {
    return translate('report.log.rateHz', { rateHz: sampleRateHz });
  }
  return failureReason === 'metadataLost'
    ? NO_VALUE
    : translate('report.log.everyFrame');
}

function createStatisticsTable(input: LogSectionInput): TableBlock {
  const { log, statistics, thresholds, thresholdTimes, unit } = input;
  return {
    type: 'table',
    heading: translate('report.log.statistics'),
    columns: [
      { label: translate('proofTests.field.device'), weight: 110 },
      { label: translate('logDetail.statistics.max'), weight: 60 },
      { label: translate('logDetail.statistics.min'), weight: 60 },
      { label: translate('logDetail.statistics.mean'), weight: 60 },
      { label: translate('logDetail.statistics.coverage'), weight: 60 },
      { label: translate('report.log.limit'), weight: 82 },
      { label: translate('report.log.timePastLimit'), weight: 80 },
    ],
    rows: statistics.map((values, deviceIndex) => {
      const index = thresholds.findIndex(
        ({ deviceId }) => deviceId === values.deviceId,
      );
      const limitCells =
        index < 0
          ? [NO_VALUE, NO_VALUE]
          : [
              translate(`logDetail.statistics.${thresholds[index].direction}`, {
                force: formatForceWithUnit(thresholds[index].thresholdKn, unit),
              }),
              formatMeasuredDurationWithUnit(thresholdTimes[index].totalMs),
            ];
      return [
        formatDeviceName(log.session.devices[deviceIndex]),
        formatForceWithUnit(values.maxKn, unit),
        formatForceWithUnit(values.minKn, unit),
        formatForceWithUnit(values.meanKn, unit),
        translate('common.percent', {
          percent: formatPercent(values.coverage),
        }),
        ...limitCells,
      ];
    }),
  };
}

function createCellTable({ log, cells, unit }: LogSectionInput): TableBlock {
  const { devices, startedAt: atMs } = log.session;
  const fieldsByDevice = devices.map(({ tareKn }, index) =>
    listCellFields(cells[index], { tareKn, atMs, unit }),
  );
  return {
    type: 'table',
    heading: translate('report.log.cells'),
    columns: [
      translate('common.name'),
      ...fieldsByDevice[0].map(([label]) => label),
    ].map(label => ({ label, weight: 1 })),
    rows: fieldsByDevice.map((fields, index) => [
      formatDeviceName(devices[index]),
      ...fields.map(([, value]) => value),
    ]),
  };
}
