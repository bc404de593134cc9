import type { TaskOptions } from '../../types/analysis';

/** Returns a function that turns a position from `start` to `end` into calls of `onProgress`. */
export function createProgressReporter(
  { onProgress }: TaskOptions,
  start: number,
  end: number,
): (position: number) => void {
  let reportedPercent = 0;
  return position => {
    const percent = Math.min(
      Math.floor((100 * (position - start)) / (end - start)),
      100,
    );
    if (percent > reportedPercent) {
      reportedPercent = percent;
      onProgress?.(percent / 100);
    }
  };
}
