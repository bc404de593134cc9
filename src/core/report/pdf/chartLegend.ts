import { translate } from '../../../i18n';
import type { ChartMark } from '../../../types/chart';
import type { ChartBlock } from '../../../types/report';
import { getRectanglePath, type PathStyle } from './Canvas';
import type { PageFlow } from './PageFlow';
import {
  COLORS,
  CONTENT_WIDTH,
  MARGIN,
  SLOT_COLORS,
  TEXT,
  TONE_COLORS,
} from './style';

const { success, danger } = TONE_COLORS;

export const CHART_STYLES = {
  band: { fill: success.tint, stroke: success.text, strokeWidth: 0.7 },
  hold: { fill: success.text },
  gap: { fill: COLORS.border },
  alarm: { fill: danger.text },
  note: { fill: COLORS.textSecondary },
} satisfies Record<string, PathStyle>;

const SYMBOL_WIDTH = 16;
const SYMBOL_SCALE = 0.7;
const ENTRY_GAP = 14;

interface LegendEntry {
  label: string;
  /** Within 16 by 16 units. */
  path: string;
  style: PathStyle;
}

/** A triangle or a square that stands on the point (`x`, `y`), as on the screen. */
export function getMarkPath(
  kind: ChartMark['kind'],
  x: number,
  y: number,
): string {
  return kind === 'alarm'
    ? `M${x} ${y}l-4.5 -8h9z`
    : getRectanglePath({ x: x - 3, y: y - 7, width: 6, height: 6 });
}

function listEntries(chart: ChartBlock): LegendEntry[] {
  const hasMark = (kind: ChartMark['kind']): boolean =>
    chart.marks.some(mark => mark.kind === kind);
  const getBarPath = (height: number): string =>
    getRectanglePath({ x: 0, y: 8 - height / 2, width: 16, height });
  const symbols = [
    { name: 'band', isShown: chart.targetBand, path: getBarPath(8) },
    { name: 'hold', isShown: chart.hold, path: getBarPath(5) },
    { name: 'gap', isShown: chart.gaps.length > 0, path: getBarPath(10) },
    {
      name: 'alarm',
      isShown: hasMark('alarm'),
      path: getMarkPath('alarm', 11, 12),
    },
    {
      name: 'note',
      isShown: hasMark('note'),
      path: getMarkPath('note', 13, 12),
    },
  ] as const;
  return [
    ...chart.series.map(({ label, slot }) => ({
      label,
      path: getBarPath(2),
      style: { fill: SLOT_COLORS[slot] },
    })),
    ...symbols
      .filter(({ isShown }) => isShown)
      .map(({ name, path }) => ({
        label: translate(`report.chart.${name}`),
        path,
        style: CHART_STYLES[name],
      })),
  ];
}

export function drawLegend(flow: PageFlow, chart: ChartBlock): void {
  const { canvas } = flow;
  let x = MARGIN;
  for (const { label, path, style } of listEntries(chart)) {
    const width = SYMBOL_WIDTH + canvas.measureText(label, TEXT.caption);
    if (x + width > MARGIN + CONTENT_WIDTH) {
      x = MARGIN;
      flow.y += TEXT.caption.lineHeight;
    }
    canvas.drawPath(path, style, { x, y: flow.y, scale: SYMBOL_SCALE });
    canvas.drawText(label, { x: x + SYMBOL_WIDTH, y: flow.y }, TEXT.caption);
    x += width + ENTRY_GAP;
  }
  flow.y += TEXT.caption.lineHeight;
}
