import { translate } from '../../../i18n';
import type {
  FieldsBlock,
  ParagraphBlock,
  SignatureBlock,
  TitleBlock,
  VerdictBlock,
} from '../../../types/report';
import { HEADING_HEIGHT, type PageFlow } from './PageFlow';
import {
  BLOCK_GAP,
  COLORS,
  CONTENT_WIDTH,
  getCellStyle,
  getCellText,
  MARGIN,
  TEXT,
  TONE_COLORS,
  type TextStyle,
} from './style';

const COLUMN_GAP = 24;
const FIELD_LABEL_WIDTH = 78;
const FIELD_GAP = 2;
/** Keeps a summary of many different clients or sites on its page. */
const MAX_FIELD_LINE_COUNT = 12;
const VERDICT_LABEL_WIDTH = 140;
const VERDICT_PADDING = 12;
const VERDICT_MIN_HEIGHT = 48;
const SIGNATURE_HEIGHT = 32;

function drawWrappedText(flow: PageFlow, text: string, style: TextStyle): void {
  for (const line of flow.wrapText(text, style, CONTENT_WIDTH)) {
    flow.reserveHeight(style.lineHeight);
    flow.canvas.drawText(line, { x: MARGIN, y: flow.y }, style);
    flow.y += style.lineHeight;
  }
}

export function drawTitle(flow: PageFlow, { text }: TitleBlock): void {
  drawWrappedText(flow, text, TEXT.title);
}

export function drawParagraph(
  flow: PageFlow,
  { text, tone }: ParagraphBlock,
): void {
  const style = tone
    ? { ...TEXT.body, color: TONE_COLORS[tone].text }
    : TEXT.body;
  drawWrappedText(flow, text, style);
}

export function drawVerdict(
  flow: PageFlow,
  { tone, label, reason }: VerdictBlock,
): void {
  const { canvas, y } = flow;
  const { text: color, tint } = TONE_COLORS[tone];
  const textWidth = CONTENT_WIDTH - VERDICT_LABEL_WIDTH - 2 * VERDICT_PADDING;
  const lines = flow.wrapText(reason, TEXT.lead, textWidth);
  const textHeight = lines.length * TEXT.lead.lineHeight;
  const height = Math.max(VERDICT_MIN_HEIGHT, textHeight + VERDICT_PADDING);
  const box = { x: MARGIN, y, height };
  canvas.fillRectangle({ ...box, width: CONTENT_WIDTH }, tint);
  canvas.fillRectangle({ ...box, width: VERDICT_LABEL_WIDTH }, color);
  canvas.drawText(
    label.toUpperCase(),
    {
      x: MARGIN + VERDICT_LABEL_WIDTH / 2,
      y: y + (height - TEXT.verdict.lineHeight) / 2,
      anchor: 'middle',
    },
    TEXT.verdict,
  );
  canvas.drawLines(
    lines,
    {
      x: MARGIN + VERDICT_LABEL_WIDTH + VERDICT_PADDING,
      y: y + (height - textHeight) / 2,
    },
    TEXT.lead,
  );
  flow.y += height;
}

function getColumnWidth(columnCount: number): number {
  return (CONTENT_WIDTH - COLUMN_GAP * (columnCount - 1)) / columnCount;
}

export function drawFields(flow: PageFlow, { groups }: FieldsBlock): void {
  const width = getColumnWidth(groups.length);
  const columns = groups.map(({ fields }) =>
    fields.map(([label, value]) => {
      const style = getCellStyle(value);
      const lines = limitLines(
        flow.wrapText(getCellText(value), style, width - FIELD_LABEL_WIDTH),
      );
      const height = lines.length * style.lineHeight + FIELD_GAP;
      return { label, lines, style, height };
    }),
  );
  const heights = columns.map(fields =>
    fields.reduce((sum, field) => sum + field.height, HEADING_HEIGHT + 4),
  );
  flow.reserveHeight(Math.max(...heights));
  const { canvas, y: top } = flow;
  columns.forEach((fields, index) => {
    const x = MARGIN + index * (width + COLUMN_GAP);
    canvas.drawText(groups[index].heading, { x, y: top }, TEXT.heading);
    canvas.drawRule({ x, y: top + HEADING_HEIGHT, width }, COLORS.border);
    let y = top + HEADING_HEIGHT + 4;
    for (const { label, lines, style, height } of fields) {
      canvas.drawText(label, { x, y }, TEXT.label);
      canvas.drawLines(lines, { x: x + FIELD_LABEL_WIDTH, y }, style);
      y += height;
    }
  });
  flow.y += Math.max(...heights);
}

function limitLines(lines: string[]): string[] {
  return lines.length > MAX_FIELD_LINE_COUNT
    ? [...lines.slice(0, MAX_FIELD_LINE_COUNT - 1), '…']
    : lines;
}

export function drawSignature(
  flow: PageFlow,
  { statement, name }: SignatureBlock,
): void {
  const labels = ['name', 'signature', 'date'] as const;
  const width = getColumnWidth(labels.length);
  const nameLines = limitLines(flow.wrapText(name, TEXT.lead, width));
  const nameHeight = nameLines.length * TEXT.lead.lineHeight;
  const lines = flow.wrapText(statement, TEXT.caption, CONTENT_WIDTH);
  const height =
    lines.length * TEXT.caption.lineHeight +
    Math.max(SIGNATURE_HEIGHT, nameHeight + BLOCK_GAP);
  flow.reserveHeight(height + TEXT.caption.lineHeight);
  const { canvas } = flow;
  const y = flow.y + height;
  canvas.drawLines(lines, { x: MARGIN, y: flow.y }, TEXT.caption);
  canvas.drawLines(nameLines, { x: MARGIN, y: y - nameHeight }, TEXT.lead);
  labels.forEach((label, index) => {
    const x = MARGIN + index * (width + COLUMN_GAP);
    const text = translate(`report.signature.${label}`);
    canvas.drawRule({ x, y, width }, COLORS.text);
    canvas.drawText(text, { x, y: y + 2 }, TEXT.caption);
  });
  flow.y = y + TEXT.caption.lineHeight;
}
