import type { Font, Glyph } from '@pdf-lib/fontkit';
import {
  Cache,
  CustomFontEmbedder,
  type PDFContext,
  type PDFRef,
} from 'pdf-lib';

/**
 * Embeds a font file as it is. pdf-lib's subsetting waits for a JavaScript
 * timer, and its compression blocks Hermes for about 300 ms a font.
 */
export class FontEmbedder extends CustomFontEmbedder {
  /** Only `usedGlyphs` get a width and a Unicode mapping. */
  constructor(face: Font, fontData: Uint8Array, usedGlyphs: readonly Glyph[]) {
    super(face, fontData);
    this.glyphCache = Cache.populatedBy(() =>
      [...new Set(usedGlyphs)].sort((first, second) => first.id - second.id),
    );
  }

  protected override async embedFontStream(
    context: PDFContext,
  ): Promise<PDFRef> {
    return context.register(
      context.stream(this.fontData, { Length1: this.fontData.length }),
    );
  }
}
