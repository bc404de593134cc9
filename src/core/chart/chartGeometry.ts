import type { TimeRange } from '../../types/analysis';
import type {
  ChartMark,
  ChartSegment,
  ChartThreshold,
  ForceRange,
  Rectangle,
} from '../../types/chart';
import type { ForceUnit } from '../../types/units';
import {
  placeGaps,
  placeMarks,
  placeThresholds,
  type PlacedMark,
  type PlacedThreshold,
} from './annotations';
import {
  createForceAxis,
  createTimeTicks,
  estimateLabelWidth,
  placeTimeTicks,
  type PlacedTimeTick,
  type TimeAxisKind,
} from './axes';
import { createDotsPath, createLinePath, type Projection } from './paths';
import { createProjection } from './projection';
import { clipSegments, getForceExtent, widenForceRange } from './segments';

export interface ChartInput<Series> {
  width: number;
  height: number;
  unit: ForceUnit;
  /** Must be longer than zero. In epoch milliseconds for the `clock` axis. */
  timeRange: TimeRange;
  timeAxis: TimeAxisKind;
  series: readonly Series[];
  thresholds?: readonly ChartThreshold[];
  targetBand?: ForceRange;
  /** In time order. */
  gaps?: readonly TimeRange[];
  /** In time order. */
  marks?: readonly ChartMark[];
  /** Scales the force axis to the lines alone. By default it also spans zero, `thresholds` and `targetBand`. */
  shouldFitLines?: boolean;
}

/** Coordinates are in points from the top left corner. Labels are laid out for a font size of 12. */
export interface ChartGeometry<Series = unknown> extends Projection {
  plot: Rectangle;
  forceTicks: { y: number; label: string }[];
  timeTicks: PlacedTimeTick[];
  /** SVG paths, to be stroked with round caps and joins. */
  lines: { series: Series; linePath: string; dotsPath: string }[];
  thresholds: PlacedThreshold[];
  targetBand: Rectangle | null;
  gaps: Rectangle[];
  marks: PlacedMark[];
}

export const FORCE_LABEL_GAP = 6;
const TOP_MARGIN = 10;
const BOTTOM_MARGIN = 24;
const RIGHT_MARGIN = 6;
/** Keeps the plot from shifting whenever a label gains a digit. */
const MIN_LEFT_MARGIN = 28;
/** Ten steps of the cell's resolution, so that a constant force is a level line. */
const MIN_FORCE_SPAN_KN = 0.1;

function getForceRange(
  extent: ForceRange | null,
  { thresholds = [], targetBand, shouldFitLines }: ChartInput<unknown>,
): ForceRange {
  if (extent && shouldFitLines) {
    return widenForceRange(extent, MIN_FORCE_SPAN_KN);
  }
  const forcesKn = [
    0,
    MIN_FORCE_SPAN_KN,
    ...(extent ? [extent.minKn, extent.maxKn] : []),
    ...(targetBand ? [targetBand.minKn, targetBand.maxKn] : []),
    // The headroom holds the threshold's label.
    ...thresholds.map(({ forceKn }) => forceKn * 1.1),
  ];
  return { minKn: Math.min(...forcesKn), maxKn: Math.max(...forcesKn) };
}

/** Lays out a chart of force over time for any renderer: the screen, a PNG or a PDF. */
export function computeChartGeometry<
  Series extends { segments: readonly ChartSegment[] },
>(input: ChartInput<Series>): ChartGeometry<Series> {
  const { width, height, unit, timeRange, series, targetBand } = input;
  const clippedSegments = series.map(({ segments }) =>
    clipSegments(segments, timeRange),
  );
  const plotHeight = height - TOP_MARGIN - BOTTOM_MARGIN;
  const forceAxis = createForceAxis(
    getForceRange(getForceExtent(clippedSegments.flat()), input),
    unit,
    plotHeight,
  );
  const leftMargin = Math.max(
    MIN_LEFT_MARGIN,
    ...forceAxis.ticks.map(
      ({ label }) => estimateLabelWidth(label) + FORCE_LABEL_GAP,
    ),
  );
  const plot = {
    x: leftMargin,
    y: TOP_MARGIN,
    width: width - leftMargin - RIGHT_MARGIN,
    height: plotHeight,
  };
  const projection = createProjection(timeRange, forceAxis, plot);
  const { getY } = projection;
  const isVisible = ({ t }: { t: number }): boolean =>
    t >= timeRange.startMs && t <= timeRange.endMs;

  return {
    ...projection,
    plot,
    forceTicks: forceAxis.ticks.map(({ forceKn, label }) => ({
      y: getY(forceKn),
      label,
    })),
    timeTicks: placeTimeTicks(
      createTimeTicks(input.timeAxis, timeRange, plot.width),
      projection,
      width,
    ),
    lines: series.map((item, index) => ({
      series: item,
      linePath: createLinePath(clippedSegments[index], projection),
      dotsPath: createDotsPath(
        item.segments.flat().filter(isVisible),
        projection,
        plot.width,
      ),
    })),
    thresholds: placeThresholds(input.thresholds ?? [], projection, plot),
    targetBand: targetBand
      ? {
          ...plot,
          y: getY(targetBand.maxKn),
          height: getY(targetBand.minKn) - getY(targetBand.maxKn),
        }
      : null,
    gaps: placeGaps(input.gaps ?? [], projection, plot),
    marks: placeMarks(input.marks ?? [], timeRange, projection, plot),
  };
}
