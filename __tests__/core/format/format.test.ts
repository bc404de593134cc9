import {
  formatDateTime,
  formatDayHeading,
  formatTime,
} from '../../../src/core/format/dates';
import {
  formatDuration,
  formatMeasuredDurationWithUnit,
  formatStopwatch,
} from '../../../src/core/format/durations';
import {
  formatByteCount,
  formatCount,
  formatPercent,
} from '../../../src/core/format/numbers';

const NOW_MS = new Date(2027, 0, 10, 14, 2, 51, 350).getTime();

test('formats a date and time in the local time zone', () => {
  expect(formatDateTime(NOW_MS)).toBe('10 Jan 2027, 14:02');
});

test('formats an ISO timestamp to the millisecond', () => {
  const timestamp = new Date(NOW_MS).toISOString();
  expect(formatTime(timestamp, 'milliseconds')).toBe('14:02:51.350');
});

test.each([
  [new Date(2027, 0, 10, 0, 0), 'Today'],
  [new Date(2027, 0, 9, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 8, 16, 45), 'Friday 8 January'],
  [new Date(2026, 11, 31, 9, 0), 'Thursday 31 December 2026'],
])('formats the day of %s as %s', (date, expected) => {
  expect(formatDayHeading(date.getTime(), NOW_MS)).toBe(expected);
});

test.each([
  [-5, '0 s', '0:00'],
  [59_999, '59 s', '0:59'],
  [127_000, '2 min 07 s', '2:07'],
  [29_100_000, '8 h 05 min', '8:05:00'],
])('formats %d ms as %s and %s', (durationMs, duration, stopwatch) => {
  expect(formatDuration(durationMs)).toBe(duration);
  expect(formatStopwatch(durationMs)).toBe(stopwatch);
});

test.each([
  [0, '0 s'],
  [25, '25 ms'],
  [4250, '4.2 s'],
  [59_999, '59.9 s'],
  [312_000, '5:12 min'],
  [3_600_000, '1:00:00 h'],
])('formats a measured %d ms as %s', (durationMs, expected) => {
  expect(formatMeasuredDurationWithUnit(durationMs)).toBe(expected);
});

test.each([
  [999, '999'],
  [1_048_576, '1,048,576'],
])('formats the count %d as %s', (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});

test.each([
  [0, '0 B'],
  [4_240_000, '4.2 MB'],
  [999_600, '1 MB'],
  [120_400_000, '120 MB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});

test.each([
  [1, '100'],
  [0.99999, '99.9'],
  [0.57, '57'],
])('formats the fraction %d as %s percent', (fraction, expected) => {
  expect(formatPercent(fraction)).toBe(expected);
});
