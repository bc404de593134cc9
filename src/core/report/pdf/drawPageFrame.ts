import { translate } from '../../../i18n';
import type { Report } from '../../../types/report';
import { formatDateTime } from '../../format/dates';
import { formatTimeZone } from '../reportTexts';
import type { Canvas } from './Canvas';
import type { PageFlow } from './PageFlow';
import {
  COLORS,
  CONTENT_BOTTOM,
  CONTENT_WIDTH,
  MARGIN,
  PAGE,
  TEXT,
  TONE_COLORS,
} from './style';

const HEADER_Y = 42;
const FOOTER_Y = CONTENT_BOTTOM + 12;
const RIGHT = MARGIN + CONTENT_WIDTH;
const BANNER_HEIGHT = 18;

/** The header and footer of one page. They are drawn last, when the page count is known. */
export function drawPageFrame(
  flow: PageFlow,
  pageIndex: number,
  { title, issuedAt, isSimulated }: Report,
): void {
  const { canvas, reference } = flow.pages[pageIndex];
  const rule = { x: MARGIN, width: CONTENT_WIDTH };
  canvas.drawText(
    title.toUpperCase(),
    { x: MARGIN, y: HEADER_Y },
    TEXT.heading,
  );
  canvas.drawText(
    reference,
    { x: RIGHT, y: HEADER_Y + 1, anchor: 'end' },
    TEXT.label,
  );
  canvas.drawRule({ ...rule, y: HEADER_Y + 20 }, COLORS.text, 1.25);

  canvas.drawRule({ ...rule, y: FOOTER_Y - 4 }, COLORS.border);
  const footerLines: string[] = [
    translate('report.page.issued', {
      dateTime: formatDateTime(issuedAt),
      timeZone: formatTimeZone(issuedAt),
    }),
  ];
  if (Object.values(flow.fonts).some(font => font.hasMissingGlyphs)) {
    footerLines.push(translate('report.page.missingGlyphs'));
  }
  canvas.drawLines(footerLines, { x: MARGIN, y: FOOTER_Y }, TEXT.caption);
  canvas.drawText(
    translate('report.page.number', {
      pageNumber: pageIndex + 1,
      pageCount: flow.pages.length,
    }),
    { x: RIGHT, y: FOOTER_Y, anchor: 'end' },
    TEXT.caption,
  );
  if (isSimulated) {
    markSimulated(canvas);
  }
}

/** The watermark crosses the content, so that cropping the banner does not remove the mark. */
function markSimulated(canvas: Canvas): void {
  const color = TONE_COLORS.danger.text;
  const y = HEADER_Y - BANNER_HEIGHT - 6;
  canvas.fillRectangle(
    { x: MARGIN, y, width: CONTENT_WIDTH, height: BANNER_HEIGHT },
    color,
  );
  canvas.drawText(
    translate('report.page.simulatedNote'),
    { x: PAGE.width / 2, y, anchor: 'middle' },
    { weight: 'bold', size: 9, lineHeight: BANNER_HEIGHT, color: COLORS.paper },
  );
  canvas.drawWatermark(translate('report.page.simulated'), color);
}
