import type { PDFDocument } from 'pdf-lib';
import { Canvas, type ReportFonts } from './Canvas';
import {
  CONTENT_BOTTOM,
  CONTENT_TOP,
  MARGIN,
  PAGE,
  TEXT,
  type TextStyle,
} from './style';

export const HEADING_HEIGHT = TEXT.heading.lineHeight + 3;

/** Places blocks from top to bottom, and adds pages as they fill. */
export class PageFlow {
  readonly pages: { canvas: Canvas; reference: string }[] = [];
  /** The top of the free space on the current page. */
  y = CONTENT_TOP;

  constructor(
    readonly pdf: PDFDocument,
    readonly fonts: ReportFonts,
  ) {}

  get canvas(): Canvas {
    return this.pages[this.pages.length - 1].canvas;
  }

  /** Without a `reference`, the page continues the current section. */
  addPage(reference = this.pages[this.pages.length - 1].reference): void {
    const page = this.pdf.addPage([PAGE.width, PAGE.height]);
    this.pages.push({ canvas: new Canvas(page, this.fonts), reference });
    this.y = CONTENT_TOP;
  }

  /** Adds a page unless `height` fits on the current one. Returns true when it added one. */
  reserveHeight(height: number): boolean {
    const isFull = this.y + height > CONTENT_BOTTOM && this.y > CONTENT_TOP;
    if (isFull) {
      this.addPage();
    }
    return isFull;
  }

  wrapText(text: string, { weight, size }: TextStyle, width: number): string[] {
    return this.fonts[weight].wrapText(text, size, width);
  }

  /** Stays on one page with the `followingHeight` under it. */
  drawHeading(text: string, followingHeight: number): void {
    this.reserveHeight(HEADING_HEIGHT + followingHeight);
    this.canvas.drawText(text, { x: MARGIN, y: this.y }, TEXT.heading);
    this.y += HEADING_HEIGHT;
  }
}
