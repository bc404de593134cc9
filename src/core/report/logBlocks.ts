import { translate } from '../../i18n';
import type { ChartData, OpenLog } from '../../types/analysis';
import type { LogDevice, LogEvent } from '../../types/log';
import type { ChartBlock, ReportBlock } from '../../types/report';
import type { ForceUnit } from '../../types/units';
import { getLogGaps, getLogMarks, getLogSegments } from '../chart/logSeries';
import { getThresholdLines } from '../chart/logThresholds';
import { formatDateTime } from '../format/dates';
import { formatMeasuredDurationWithUnit } from '../format/durations';
import { formatCount } from '../format/numbers';
import { SIMULATED_LABEL_SUFFIX } from '../logs/sessions';

// The parts that a test's report and a log's report share.

/** About twelve pages. */
const MAX_EVENT_COUNT = 500;

/** What a report needs from a log's files. */
export interface LogData {
  log: OpenLog;
  chart: ChartData;
  events: LogEvent[];
}

export function formatDeviceName({
  name,
  transport,
}: Pick<LogDevice, 'name' | 'transport'>): string {
  return transport === 'sim' ? name + SIMULATED_LABEL_SUFFIX : name;
}

/** `overlays` replace the log's own alarm lines. */
export function createChartBlock(
  { log, chart, events }: LogData,
  unit: ForceUnit,
  overlays?: Pick<ChartBlock, 'thresholds' | 'targetBand' | 'hold'>,
): ReportBlock {
  if (log.isEmpty) {
    return { type: 'paragraph', text: translate('report.chart.empty') };
  }
  const { devices } = log.session;
  const isTared = devices.some(({ tareKn }) => tareKn !== 0);
  return {
    type: 'chart',
    axisLabel: translate(
      isTared ? 'report.chart.netForceAxis' : 'report.chart.forceAxis',
      { unit },
    ),
    unit,
    timeRange: log.range,
    series: chart.series.map((series, index) => ({
      label: formatDeviceName(devices[index]),
      slot: devices[index].slot,
      segments: getLogSegments(series, chart.columnMs, log.range),
    })),
    thresholds: getThresholdLines(devices, [], unit),
    gaps: getLogGaps(chart),
    marks: getLogMarks(events),
    ...overlays,
  };
}

/** Empty for a log without events. */
export function createEventBlocks({ log, events }: LogData): ReportBlock[] {
  if (events.length === 0) {
    return [];
  }
  const blocks: ReportBlock[] = [
    {
      type: 'table',
      heading: translate('logDetail.events.title'),
      columns: [
        { label: translate('report.events.time'), weight: 3 },
        { label: translate('report.events.type'), weight: 2.2 },
        { label: translate('report.events.text'), weight: 8 },
      ],
      rows: events.slice(0, MAX_EVENT_COUNT).map(event => {
        const type = translate(`logDetail.events.types.${event.type}`);
        return [
          formatDateTime(event.t, 'seconds'),
          event.type === 'alarm' ? { text: type, tone: 'danger' } : type,
          describeEvent(event, log.session.devices),
        ];
      }),
    },
  ];
  if (events.length > MAX_EVENT_COUNT) {
    const text = translate('report.events.omitted', {
      shownCount: formatCount(MAX_EVENT_COUNT),
      totalCount: formatCount(events.length),
    });
    blocks.push({ type: 'paragraph', text, tone: 'warning' });
  }
  return blocks;
}

function describeEvent(event: LogEvent, devices: readonly LogDevice[]): string {
  if (event.type !== 'gap') {
    return event.text;
  }
  const device = devices.find(({ id }) => id === event.deviceId);
  const name = device?.name ?? event.deviceId;
  const duration =
    event.endMs === null
      ? translate('logDetail.events.gapToEnd')
      : formatMeasuredDurationWithUnit(event.endMs - event.t);
  return `${translate('logDetail.events.gap', { name })}, ${duration}`;
}
