import type { TimeRange } from '../../types/analysis';
import type { ChartMark, ChartThreshold, Rectangle } from '../../types/chart';
import type { Projection } from './paths';

export interface PlacedThreshold {
  y: number;
  label: string;
  /** The label's baseline. */
  labelY: number;
}

export interface PlacedMark {
  x: number;
  kind: ChartMark['kind'];
}

const LABEL_HEIGHT = 14;
const LABEL_OFFSET = 5;
const MIN_GAP_WIDTH = 2;
const MARK_SPACING = 8;

/** Omits thresholds outside `plot` and repeated ones. A label moves down until it covers no other. */
export function placeThresholds(
  thresholds: readonly ChartThreshold[],
  { getY }: Projection,
  plot: Rectangle,
): PlacedThreshold[] {
  const placed: PlacedThreshold[] = [];
  let minLabelY = LABEL_HEIGHT - LABEL_OFFSET;
  const descending = [...thresholds].sort((a, b) => b.forceKn - a.forceKn);
  for (const { forceKn, label } of descending) {
    const y = getY(forceKn);
    const isRepeated = placed.some(
      other => other.y === y && other.label === label,
    );
    if (y >= plot.y && y <= plot.y + plot.height && !isRepeated) {
      const labelY =
        y - LABEL_OFFSET >= minLabelY
          ? y - LABEL_OFFSET
          : Math.max(y + LABEL_HEIGHT, minLabelY);
      placed.push({ y, label, labelY });
      minLabelY = labelY + LABEL_HEIGHT;
    }
  }
  return placed;
}

/** Merges gaps that touch on screen, so the result's length is bounded by the width of `plot`. */
export function placeGaps(
  gaps: readonly TimeRange[],
  { getX }: Projection,
  plot: Rectangle,
): Rectangle[] {
  const placed: Rectangle[] = [];
  for (const { startMs, endMs } of gaps) {
    const left = Math.max(plot.x, getX(startMs));
    const right = Math.min(plot.x + plot.width, getX(endMs));
    if (left >= right) {
      continue;
    }
    const previous = placed[placed.length - 1];
    if (previous && left <= previous.x + previous.width) {
      previous.width = Math.max(previous.width, right - previous.x);
    } else {
      const width = Math.max(MIN_GAP_WIDTH, right - left);
      placed.push({ ...plot, x: left, width });
    }
  }
  return placed;
}

/** The index of the first of `marks` at or after `t`. */
function findMarkIndex(marks: readonly ChartMark[], t: number): number {
  let low = 0;
  let high = marks.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (marks[middle].t < t) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Keeps one mark per `MARK_SPACING`, and skips the others unread. `marks` are in time order. */
export function placeMarks(
  marks: readonly ChartMark[],
  { startMs, endMs }: TimeRange,
  { getX }: Projection,
  plot: Rectangle,
): PlacedMark[] {
  const spacingMs = ((endMs - startMs) * MARK_SPACING) / plot.width;
  const placed: PlacedMark[] = [];
  let index = findMarkIndex(marks, startMs);
  while (index < marks.length && marks[index].t <= endMs) {
    const { t, kind } = marks[index];
    placed.push({ x: getX(t), kind });
    index = Math.max(index + 1, findMarkIndex(marks, t + spacingMs));
  }
  return placed;
}
