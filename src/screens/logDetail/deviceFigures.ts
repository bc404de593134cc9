import { formatMeasuredDuration } from '../../core/format/durations';
import { formatPercent } from '../../core/format/numbers';
import {
  formatForce,
  formatForceWithUnit,
  NO_VALUE,
} from '../../core/units/force';
import { translate } from '../../i18n';
import type { LogDevice } from '../../types/log';
import type { ForceUnit } from '../../types/units';
import type { LogAnalysis } from './useLogAnalysis';

interface Figure {
  label: string;
  value: string;
  unit?: string;
}

interface DeviceFigures {
  /** Max, min, mean and coverage. */
  statistics: Figure[];
  /** Null when the device has no threshold. */
  thresholdTimes: { total: Figure; longestRun: Figure } | null;
  /** What a reader of the figures must know: the tare and the log rate. May be empty. */
  notes: string;
}

const PENDING_VALUE = '…';

export function formatFigureValue({ value, unit }: Figure): string {
  return unit === undefined ? value : `${value} ${unit}`;
}

function formatNotes(
  { tareKn, isDecimated }: LogDevice,
  rateHz: number | null,
  unit: ForceUnit,
): string {
  const notes: string[] = [];
  if (tareKn !== 0) {
    const force = formatForceWithUnit(tareKn, unit);
    notes.push(translate('logDetail.statistics.tare', { force }));
  }
  if (isDecimated && rateHz !== null) {
    notes.push(translate('logDetail.statistics.decimated', { rateHz }));
  }
  return notes.join(' ');
}

/** One device's statistics as text, for the screen and the PNG. A figure of another range is never shown. */
export function getDeviceFigures(
  { log, statistics, thresholds, thresholdTimes }: LogAnalysis,
  device: LogDevice,
  unit: ForceUnit,
): DeviceFigures {
  const isOfDevice = (item: { deviceId: string }): boolean =>
    item.deviceId === device.id;
  const values = statistics.isCurrent
    ? statistics.value?.find(isOfDevice)
    : undefined;
  const times = thresholdTimes.isCurrent
    ? thresholdTimes.value?.find(isOfDevice)
    : undefined;
  const threshold = thresholds.find(isOfDevice);
  const missingValue =
    (statistics.errorCode ?? thresholdTimes.errorCode) === null
      ? PENDING_VALUE
      : NO_VALUE;

  const createForceFigure = (name: 'max' | 'min' | 'mean'): Figure => {
    const forceKn = values?.[`${name}Kn`];
    return {
      label: translate(`logDetail.statistics.${name}`),
      value: forceKn === undefined ? missingValue : formatForce(forceKn, unit),
      unit: typeof forceKn === 'number' ? unit : undefined,
    };
  };
  const createTimeFigure = (label: string, durationMs?: number): Figure =>
    durationMs === undefined
      ? { label, value: missingValue }
      : { label, ...formatMeasuredDuration(durationMs) };

  return {
    statistics: [
      createForceFigure('max'),
      createForceFigure('min'),
      createForceFigure('mean'),
      {
        label: translate('logDetail.statistics.coverage'),
        value: values ? formatPercent(values.coverage) : missingValue,
        unit: values && '%',
      },
    ],
    thresholdTimes: threshold
      ? {
          total: createTimeFigure(
            translate(`logDetail.statistics.${threshold.direction}`, {
              force: formatForceWithUnit(threshold.thresholdKn, unit),
            }),
            times?.totalMs,
          ),
          longestRun: createTimeFigure(
            translate(`logDetail.statistics.longest.${threshold.direction}`),
            times?.longestRunMs,
          ),
        }
      : null,
    notes: formatNotes(device, log.session.sampleRateHz, unit),
  };
}
