import { translate } from '../../i18n';
import type { DeviceThreshold } from '../../types/analysis';
import type { ChartThreshold } from '../../types/chart';
import type { Slot } from '../../types/device';
import type { LogDevice } from '../../types/log';
import type { ForceUnit } from '../../types/units';
import { formatForce } from '../units/force';

/** Each device's first rule to fire under a rising load: its lowest `above`, or else its first `below`. */
export function getDefaultThresholds(
  devices: readonly LogDevice[],
): DeviceThreshold[] {
  return devices.flatMap(({ id, thresholds }) => {
    const [threshold = thresholds[0]] = thresholds
      .filter(({ direction }) => direction === 'above')
      .sort((first, second) => first.thresholdKn - second.thresholdKn);
    return threshold ? [{ ...threshold, deviceId: id }] : [];
  });
}

/** One line for each distinct alarm level of `devices`, and for each of `analyzed` that is none of them. */
export function getThresholdLines(
  devices: readonly LogDevice[],
  analyzed: readonly DeviceThreshold[],
  unit: ForceUnit,
): ChartThreshold[] {
  const slotsByForceKn = new Map<number, Set<Slot>>();
  for (const { slot, thresholds } of devices) {
    for (const { thresholdKn } of thresholds) {
      const slots = slotsByForceKn.get(thresholdKn) ?? new Set();
      slotsByForceKn.set(thresholdKn, slots.add(slot));
    }
  }
  const alarmLines = [...slotsByForceKn].map(([forceKn, slots]) => ({
    forceKn,
    label: translate(
      slots.size === devices.length
        ? 'logDetail.chart.alarm'
        : 'logDetail.chart.slotAlarm',
      { force: formatForce(forceKn, unit), slots: [...slots].join(', ') },
    ),
  }));
  const analyzedLines = analyzed
    .filter(({ thresholdKn }) => !slotsByForceKn.has(thresholdKn))
    .map(({ thresholdKn }) => ({
      forceKn: thresholdKn,
      label: translate('logDetail.chart.threshold', {
        force: formatForce(thresholdKn, unit),
      }),
    }));
  return [...alarmLines, ...analyzedLines];
}
