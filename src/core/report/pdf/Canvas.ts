import {
  beginText,
  endText,
  LineCapStyle,
  LineJoinStyle,
  moveText,
  popGraphicsState,
  pushGraphicsState,
  rotateDegrees,
  setFillingColor,
  setFontAndSize,
  setGraphicsState,
  setLineJoin,
  showText,
  translate,
  type PDFName,
  type PDFPage,
  type RGB,
} from 'pdf-lib';
import type { Rectangle } from '../../../types/chart';
import type { ReportFont } from './ReportFont';
import { PAGE, type TextStyle } from './style';

export type ReportFonts = Record<TextStyle['weight'], ReportFont>;

/** The distance from the middle of a line to its baseline, as a fraction of the font size. */
const BASELINE_OFFSET_EM = 0.35;
const WATERMARK_SIZE = 104;
const WATERMARK_OPACITY = 0.1;
const WATERMARK_ANGLE_DEGREES = 50;
const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 } as const;

interface TextPosition {
  x: number;
  /** The top of the line. */
  y: number;
  anchor?: keyof typeof ANCHOR_FRACTIONS;
}

export interface PathStyle {
  fill?: RGB;
  stroke?: RGB;
  strokeWidth?: number;
  dashes?: number[];
}

/** Draws on one page, with y growing downward as in the chart geometry. */
export class Canvas {
  private readonly fontKeys: Record<TextStyle['weight'], PDFName>;

  constructor(
    readonly page: PDFPage,
    private readonly fonts: ReportFonts,
  ) {
    this.fontKeys = {
      regular: page.node.newFontDictionary('Regular', fonts.regular.ref),
      bold: page.node.newFontDictionary('Bold', fonts.bold.ref),
    };
    page.pushOperators(setLineJoin(LineJoinStyle.Round));
  }

  measureText(text: string, { weight, size }: TextStyle): number {
    return this.fonts[weight].measureText(text, size);
  }

  drawText(
    text: string,
    { x, y, anchor = 'start' }: TextPosition,
    style: TextStyle,
  ): void {
    const { weight, size, lineHeight, color } = style;
    const offset =
      anchor === 'start'
        ? 0
        : this.measureText(text, style) * ANCHOR_FRACTIONS[anchor];
    const baselineY = y + lineHeight / 2 + size * BASELINE_OFFSET_EM;
    this.page.pushOperators(
      beginText(),
      setFillingColor(color),
      setFontAndSize(this.fontKeys[weight], size),
      moveText(roundLength(x - offset), roundLength(PAGE.height - baselineY)),
      showText(this.fonts[weight].encodeText(text)),
      endText(),
    );
  }

  drawLines(
    lines: readonly string[],
    { x, y }: TextPosition,
    style: TextStyle,
  ): void {
    lines.forEach((line, index) =>
      this.drawText(line, { x, y: y + index * style.lineHeight }, style),
    );
  }

  /** Large, translucent text across the middle of the page. */
  drawWatermark(text: string, color: RGB): void {
    const { context } = this.page.doc;
    const translucency = context.obj({
      Type: 'ExtGState',
      ca: WATERMARK_OPACITY,
    });
    const size = WATERMARK_SIZE;
    this.page.pushOperators(
      pushGraphicsState(),
      setGraphicsState(this.page.node.newExtGState('Watermark', translucency)),
      translate(PAGE.width / 2, PAGE.height / 2),
      rotateDegrees(WATERMARK_ANGLE_DEGREES),
    );
    // The origin, which is the page's bottom left corner, has moved to its center.
    this.drawText(
      text,
      { x: 0, y: PAGE.height - size / 2, anchor: 'middle' },
      { weight: 'bold', size, lineHeight: size, color },
    );
    this.page.pushOperators(popGraphicsState());
  }

  /** `path` is an SVG path. Its lengths and those of `style` are multiplied by `origin.scale`. */
  drawPath(
    path: string,
    { fill, stroke, strokeWidth, dashes }: PathStyle,
    origin = { x: 0, y: 0, scale: 1 },
  ): void {
    if (path !== '') {
      this.page.drawSvgPath(path, {
        ...origin,
        y: PAGE.height - origin.y,
        color: fill,
        borderColor: stroke,
        borderWidth: strokeWidth,
        borderDashArray: dashes,
        borderLineCap: dashes ? LineCapStyle.Butt : LineCapStyle.Round,
      });
    }
  }

  fillRectangle(rectangle: Rectangle, fill: RGB): void {
    this.drawPath(getRectanglePath(rectangle), { fill });
  }

  /** A horizontal line. */
  drawRule(
    { x, y, width }: Omit<Rectangle, 'height'>,
    color: RGB,
    thickness = 0.5,
  ): void {
    this.fillRectangle({ x, y, width, height: thickness }, color);
  }
}

export function getRectanglePath({ x, y, width, height }: Rectangle): string {
  const [left, top, right, bottom] = [x, y, x + width, y + height].map(
    roundLength,
  );
  return `M${left} ${top}H${right}V${bottom}H${left}Z`;
}

function roundLength(length: number): number {
  return Math.round(length * 100) / 100;
}
