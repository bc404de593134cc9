const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];

/** `60,880` */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `512 B`, `4.2 MB` or `120 MB`, in the decimal units that phones use for storage. */
export function formatByteCount(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${BYTE_UNITS[unitIndex]}`;
}

/** `99.4`, for a fraction from 0 to 1. Rounds down, so that only the whole reads as 100. */
export function formatPercent(fraction: number): string {
  // The epsilon keeps a product such as 0.57 * 1000 = 569.999... from losing a digit.
  return String(Math.floor(fraction * 1000 + 1e-9) / 10);
}
