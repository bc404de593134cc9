import { scaleLinear, scaleTime, scaleUtc } from 'd3-scale';
import { format } from 'date-fns/format';
import { translate } from '../../i18n';
import type { TimeRange } from '../../types/analysis';
import type { ForceRange } from '../../types/chart';
import type { ForceUnit } from '../../types/units';
import { formatStopwatch } from '../format/durations';
import { convertFromKn, convertToKn } from '../units/force';
import type { Projection } from './paths';

interface ForceAxis extends ForceRange {
  ticks: { forceKn: number; label: string }[];
}

export interface PlacedTimeTick {
  x: number;
  /** The center of the label, which stays inside the chart. */
  labelX: number;
  label: string;
}

interface TimeTick {
  t: number;
  label: string;
}

/** `clock`: time of day. `elapsed`: time since the start. `recent`: seconds before the end. */
export type TimeAxisKind = 'clock' | 'elapsed' | 'recent';

const FORCE_TICK_SPACING = 48;
const TIME_LABEL_GAP = 14;
/** Letters can be wider than `estimateLabelWidth` assumes. */
const EDGE_PADDING = 3;
const RECENT_TICK_INTERVAL_MS = 10_000;

/** The widest digit of the app's fonts at the labels' size of 12. */
const CHARACTER_WIDTH = 7.2;

export function estimateLabelWidth(label: string): number {
  return label.length * CHARACTER_WIDTH;
}

/** Extends `range` to round values of `unit`, with ticks that suit an axis of `height`. */
export function createForceAxis(
  range: ForceRange,
  unit: ForceUnit,
  height: number,
): ForceAxis {
  const tickCount = Math.max(3, Math.round(height / FORCE_TICK_SPACING));
  const scale = scaleLinear()
    .domain([range.minKn, range.maxKn].map(kn => convertFromKn(kn, unit)))
    .nice(tickCount);
  const formatTick = scale.tickFormat(tickCount, 'f');
  const [minKn, maxKn] = scale.domain().map(force => convertToKn(force, unit));
  return {
    minKn,
    maxKn,
    ticks: scale.ticks(tickCount).map(force => ({
      forceKn: convertToKn(force, unit),
      label: formatTick(force),
    })),
  };
}

/** The shortest date-fns pattern that tells `times` apart. */
function getClockPattern(times: readonly number[]): string {
  const areMultiplesOf = (intervalMs: number): boolean =>
    times.every(t => t % intervalMs === 0);
  if (times.length > 1 && times[1] - times[0] >= 23 * 3_600_000) {
    return 'd MMM';
  }
  if (areMultiplesOf(60_000)) {
    return 'HH:mm';
  }
  if (areMultiplesOf(1000)) {
    return 'HH:mm:ss';
  }
  return areMultiplesOf(100) ? 'HH:mm:ss.S' : 'HH:mm:ss.SSS';
}

function createClockTicks(range: TimeRange, count: number): TimeTick[] {
  const times = scaleTime()
    .domain([range.startMs, range.endMs])
    .ticks(count)
    .map(Number);
  const pattern = getClockPattern(times);
  return times.map(t => ({ t, label: format(t, pattern) }));
}

function createElapsedTicks(range: TimeRange, count: number): TimeTick[] {
  return scaleUtc()
    .domain([0, range.endMs - range.startMs])
    .ticks(count)
    .map(Number)
    .filter(elapsedMs => elapsedMs % 1000 === 0)
    .map(elapsedMs => ({
      t: range.startMs + elapsedMs,
      label: formatStopwatch(elapsedMs),
    }));
}

function createRecentTicks({ startMs, endMs }: TimeRange): TimeTick[] {
  const ticks: TimeTick[] = [{ t: endMs, label: translate('chart.now') }];
  for (
    let ageMs = RECENT_TICK_INTERVAL_MS;
    ageMs <= endMs - startMs;
    ageMs += RECENT_TICK_INTERVAL_MS
  ) {
    ticks.unshift({
      t: endMs - ageMs,
      label: translate('chart.secondsAgo', { seconds: ageMs / 1000 }),
    });
  }
  return ticks;
}

/** As many round times as fit side by side on an axis of `width`. */
export function createTimeTicks(
  kind: TimeAxisKind,
  range: TimeRange,
  width: number,
): TimeTick[] {
  if (kind === 'recent') {
    return createRecentTicks(range);
  }
  const createTicks = kind === 'clock' ? createClockTicks : createElapsedTicks;
  const ticks = createTicks(range, Math.max(3, Math.round(width / 60)));
  if (ticks.length < 2) {
    return ticks;
  }
  const intervalMs = ticks[1].t - ticks[0].t;
  const spacing = (intervalMs / (range.endMs - range.startMs)) * width;
  const labelWidth = estimateLabelWidth(ticks[ticks.length - 1].label);
  const stride = Math.ceil((labelWidth + TIME_LABEL_GAP) / spacing);
  // Selecting by time, not by index, keeps the same labels while the chart pans.
  const originMs = kind === 'clock' ? 0 : range.startMs;
  return ticks.filter(
    ({ t }) => Math.round((t - originMs) / intervalMs) % stride === 0,
  );
}

/** Omits a tick whose label would have to move onto its neighbor to fit in `chartWidth`. */
export function placeTimeTicks(
  ticks: readonly TimeTick[],
  { getX }: Projection,
  chartWidth: number,
): PlacedTimeTick[] {
  return ticks
    .map(({ t, label }) => {
      const halfWidth = estimateLabelWidth(label) / 2 + EDGE_PADDING;
      const x = getX(t);
      const labelX = Math.max(halfWidth, Math.min(x, chartWidth - halfWidth));
      return { x, labelX, label };
    })
    .filter(({ x, labelX }) => Math.abs(labelX - x) < TIME_LABEL_GAP);
}
