interface DurationParts {
  hours: number;
  minutes: number;
  seconds: number;
}

/** Rounds down to whole seconds. A negative duration counts as zero. */
function splitDuration(durationMs: number): DurationParts {
  const totalSeconds = Math.floor(Math.max(0, durationMs) / 1000);
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `18 s`, `2 min 07 s` or `8 h 05 min` */
export function formatDuration(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  if (hours > 0) {
    return `${hours} h ${padToTwoDigits(minutes)} min`;
  }
  return minutes > 0
    ? `${minutes} min ${padToTwoDigits(seconds)} s`
    : `${seconds} s`;
}

/** `0:07`, `12:41` or `8:05:00` */
export function formatStopwatch(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  return hours > 0
    ? `${hours}:${padToTwoDigits(minutes)}:${padToTwoDigits(seconds)}`
    : `${minutes}:${padToTwoDigits(seconds)}`;
}

/** For a measured duration, where a short one must not read as zero: `25 ms`, `4.2 s`, `5:12 min`, `8:05:00 h`. */
export function formatMeasuredDuration(durationMs: number): {
  value: string;
  unit: string;
} {
  const roundedMs = Math.round(durationMs);
  if (roundedMs > 0 && roundedMs < 1000) {
    return { value: String(roundedMs), unit: 'ms' };
  }
  if (roundedMs < 60_000) {
    return { value: String(Math.floor(roundedMs / 100) / 10), unit: 's' };
  }
  return {
    value: formatStopwatch(roundedMs),
    unit: roundedMs < 3_600_000 ? 'min' : 'h',
  };
}

/** `formatMeasuredDuration` as one string. */
export function formatMeasuredDurationWithUnit(durationMs: number): string {
  const { value, unit } = formatMeasuredDuration(durationMs);
  return `${value} ${unit}`;
}
