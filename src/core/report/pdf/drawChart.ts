import { translate } from '../../../i18n';
import type { ChartBlock } from '../../../types/report';
import {
  computeChartGeometry,
  FORCE_LABEL_GAP,
} from '../../chart/chartGeometry';
import type { Yielder } from '../createYielder';
import { getRectanglePath, type PathStyle } from './Canvas';
import { CHART_STYLES, drawLegend, getMarkPath } from './chartLegend';
import { HEADING_HEIGHT, type PageFlow } from './PageFlow';
import {
  COLORS,
  CONTENT_WIDTH,
  MARGIN,
  SLOT_COLORS,
  TEXT,
  TONE_COLORS,
  type TextStyle,
} from './style';

const CHART_HEIGHT = 164;
const LEGEND_HEIGHT = 2 * TEXT.caption.lineHeight;
/** The geometry is laid out for labels of size 12. */
const SCALE = TEXT.caption.size / 12;
const HOLD_BAR_HEIGHT = 6;

/** Draws the app's chart geometry as vector paths. */
export async function drawChart(
  flow: PageFlow,
  chart: ChartBlock,
  yieldThread: Yielder,
): Promise<void> {
  flow.drawHeading(
    translate('report.chart.heading'),
    CHART_HEIGHT + LEGEND_HEIGHT,
  );
  const { canvas } = flow;
  const origin = { x: MARGIN, y: flow.y, scale: SCALE };
  const geometry = computeChartGeometry({
    ...chart,
    width: CONTENT_WIDTH / SCALE,
    height: CHART_HEIGHT / SCALE,
    timeAxis: 'clock',
  });
  const { plot, targetBand, getX } = geometry;
  const bottom = plot.y + plot.height;
  const drawPaths = (paths: string[], style: PathStyle): void =>
    canvas.drawPath(paths.join(''), style, origin);
  const getLevelPath = ({ y }: { y: number }): string =>
    `M${plot.x} ${y}h${plot.width}`;
  const drawLabel = (
    text: string,
    [x, centerY]: [number, number],
    anchor: 'start' | 'middle' | 'end',
    style: TextStyle = TEXT.caption,
  ): void => {
    const y = origin.y + centerY * SCALE - style.lineHeight / 2;
    canvas.drawText(text, { x: origin.x + x * SCALE, y, anchor }, style);
  };

  canvas.drawText(
    chart.axisLabel,
    {
      x: MARGIN + CONTENT_WIDTH,
      y: flow.y - HEADING_HEIGHT + 3,
      anchor: 'end',
    },
    TEXT.caption,
  );
  drawPaths(geometry.gaps.map(getRectanglePath), CHART_STYLES.gap);
  drawPaths(
    [
      ...geometry.forceTicks.map(getLevelPath),
      ...geometry.timeTicks.map(({ x }) => `M${x} ${plot.y}V${bottom + 4}`),
    ],
    { stroke: COLORS.border, strokeWidth: 0.7 },
  );
  if (targetBand) {
    drawPaths([getRectanglePath(targetBand)], CHART_STYLES.band);
  }
  drawPaths([getRectanglePath(plot)], {
    stroke: COLORS.textSecondary,
    strokeWidth: 0.7,
  });
  if (chart.hold) {
    // After a crash, the log can end before the hold does.
    const [left, right] = [chart.hold.startMs, chart.hold.endMs].map(t =>
      Math.max(plot.x, Math.min(getX(t), plot.x + plot.width)),
    );
    const y = bottom - HOLD_BAR_HEIGHT;
    const bar = { x: left, y, width: right - left, height: HOLD_BAR_HEIGHT };
    drawPaths([getRectanglePath(bar)], CHART_STYLES.hold);
  }
  const dangerColor = TONE_COLORS.danger.text;
  drawPaths(geometry.thresholds.map(getLevelPath), {
    stroke: dangerColor,
    strokeWidth: 1,
    dashes: [5, 4],
  });
  for (const { labelY, label } of geometry.thresholds) {
    const style = { ...TEXT.caption, color: dangerColor };
    const width = canvas.measureText(label, style) / SCALE + 6;
    const backdrop = { x: plot.x + 3, y: labelY - 11, width, height: 14 };
    drawPaths([getRectanglePath(backdrop)], { fill: COLORS.paper });
    drawLabel(label, [plot.x + 6, labelY - 4], 'start', style);
  }
  // After the labels, so that none of them hides a peak.
  for (const { series, linePath, dotsPath } of geometry.lines) {
    await yieldThread();
    const stroke = SLOT_COLORS[series.slot];
    drawPaths([linePath], { stroke, strokeWidth: 1.5 });
    drawPaths([dotsPath], { stroke, strokeWidth: 4 });
  }
  for (const { x, kind } of geometry.marks) {
    drawPaths([getMarkPath(kind, x, plot.y)], CHART_STYLES[kind]);
  }
  geometry.forceTicks.forEach(({ y, label }) =>
    drawLabel(label, [plot.x - FORCE_LABEL_GAP, y], 'end'),
  );
  geometry.timeTicks.forEach(({ labelX, label }) =>
    drawLabel(label, [labelX, bottom + 14], 'middle'),
  );
  flow.y += CHART_HEIGHT + 2;
  drawLegend(flow, chart);
}
