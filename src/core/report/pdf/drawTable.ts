import { translate } from '../../../i18n';
import type { TableBlock, TableCell } from '../../../types/report';
import type { Yielder } from '../createYielder';
import type { PageFlow } from './PageFlow';
import {
  COLORS,
  CONTENT_WIDTH,
  getCellStyle,
  getCellText,
  MARGIN,
  TEXT,
  type TextStyle,
} from './style';

const CELL_PADDING_X = 6;
const CELL_PADDING_Y = 3;

interface Row {
  cells: { lines: string[]; style: TextStyle }[];
  height: number;
}

/** Repeats the heading and the column labels on each page. A row is never split. */
export async function drawTable(
  flow: PageFlow,
  { heading, columns, rows }: TableBlock,
  yieldThread: Yielder,
): Promise<void> {
  const totalWeight = columns.reduce((sum, { weight }) => sum + weight, 0);
  const widths = columns.map(
    ({ weight }) => (CONTENT_WIDTH * weight) / totalWeight,
  );
  const labels = columns.map(({ label }) => label);
  const header = layOutRow(flow, labels, widths, TEXT.label);
  const drawHeader = (text: string, firstRow: Row): void => {
    flow.drawHeading(text, header.height + firstRow.height);
    flow.canvas.fillRectangle(
      { x: MARGIN, y: flow.y, width: CONTENT_WIDTH, height: header.height },
      COLORS.surface,
    );
    drawRow(flow, header, widths);
  };
  for (const [index, cells] of rows.entries()) {
    const row = layOutRow(flow, cells, widths);
    if (index === 0) {
      drawHeader(heading, row);
    } else if (flow.reserveHeight(row.height)) {
      drawHeader(translate('report.page.continued', { heading }), row);
    }
    drawRow(flow, row, widths);
    await yieldThread();
  }
}

function layOutRow(
  flow: PageFlow,
  contents: readonly TableCell[],
  widths: readonly number[],
  rowStyle?: TextStyle,
): Row {
  const cells = contents.map((content, index) => {
    const style = rowStyle ?? getCellStyle(content);
    const width = widths[index] - 2 * CELL_PADDING_X;
    return { style, lines: flow.wrapText(getCellText(content), style, width) };
  });
  const textHeights = cells.map(
    ({ lines, style }) => lines.length * style.lineHeight,
  );
  return { cells, height: Math.max(...textHeights) + 2 * CELL_PADDING_Y };
}

function drawRow(flow: PageFlow, row: Row, widths: readonly number[]): void {
  let x = MARGIN + CELL_PADDING_X;
  row.cells.forEach(({ lines, style }, index) => {
    flow.canvas.drawLines(lines, { x, y: flow.y + CELL_PADDING_Y }, style);
    x += widths[index];
  });
  flow.y += row.height;
  flow.canvas.drawRule(
    { x: MARGIN, y: flow.y, width: CONTENT_WIDTH },
    COLORS.border,
  );
}
