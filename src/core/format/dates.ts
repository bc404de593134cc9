import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { translate } from '../../i18n';
import type { TimeRange } from '../../types/analysis';

// Every function formats in the phone's time zone.

/** Epoch milliseconds, or an ISO 8601 string. */
type Timestamp = number | string;

const TIME_PATTERNS = {
  minutes: 'HH:mm',
  seconds: 'HH:mm:ss',
  milliseconds: 'HH:mm:ss.SSS',
} as const;

export type TimePrecision = keyof typeof TIME_PATTERNS;

/** `10 Jan 2027` */
export function formatDate(timestamp: Timestamp): string {
  return format(timestamp, 'd MMM yyyy');
}

/** `Sunday 10 January 2027` */
export function formatLongDate(timestamp: Timestamp): string {
  return format(timestamp, 'EEEE d MMMM yyyy');
}

/** `14:02`, `14:02:51` or `14:02:51.350` */
export function formatTime(
  timestamp: Timestamp,
  precision: TimePrecision = 'minutes',
): string {
  return format(timestamp, TIME_PATTERNS[precision]);
}

/** `10 Jan 2027, 14:02` */
export function formatDateTime(
  timestamp: Timestamp,
  precision: TimePrecision = 'minutes',
): string {
  return `${formatDate(timestamp)}, ${formatTime(timestamp, precision)}`;
}

/** `Today`, `Yesterday`, `Friday 8 January`, or with the year when it is not that of `nowMs`. */
export function formatDayHeading(timestamp: Timestamp, nowMs: number): string {
  switch (differenceInCalendarDays(nowMs, timestamp)) {
    case 0:
      return translate('chart.today');
    case 1:
      return translate('chart.yesterday');
    default:
      return isSameYear(timestamp, nowMs)
        ? format(timestamp, 'EEEE d MMMM')
        : formatLongDate(timestamp);
  }
}

/** `14:02:10 – 14:14:51`, to the millisecond when the range is shorter than 10 s. */
export function formatTimeRange({ startMs, endMs }: TimeRange): string {
  const precision = endMs - startMs < 10_000 ? 'milliseconds' : 'seconds';
  return `${formatTime(startMs, precision)} – ${formatTime(endMs, precision)}`;
}
