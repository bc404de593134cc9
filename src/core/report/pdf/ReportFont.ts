import fontkit, { type Font, type Glyph } from '@pdf-lib/fontkit';
import { PDFHexString, type PDFContext, type PDFRef } from 'pdf-lib';
import { FontEmbedder } from './FontEmbedder';

const REPLACEMENT_CHARACTER = '?';
/** The font has Devanagari glyphs, but they are unreadable without shaping. */
const NEEDS_SHAPING = /[\u0900-\u097f]/;
/** Marks that normalization could not combine, joiners, variation selectors and control characters. */
const INVISIBLE_CHARACTERS = /[\p{M}\p{Cf}\p{Cc}]/gu;

interface EncodedGlyph {
  /** The glyph id as four hexadecimal digits: its code in a fully embedded font. */
  code: string;
  widthEm: number;
}

/**
 * Maps each character to one glyph. pdf-lib's own text methods shape every
 * string again, which is slow on Hermes and throws for some scripts.
 */
export class ReportFont {
  hasMissingGlyphs = false;
  private readonly glyphs = new Map<string, EncodedGlyph>();
  private readonly face: Font;
  private readonly usedGlyphs: Glyph[] = [];

  /** Pages refer to the font by `ref` before `embed` has defined it. */
  constructor(
    readonly ref: PDFRef,
    private readonly bytes: Uint8Array,
  ) {
    this.face = fontkit.create(bytes);
  }

  /** Call it once, after the last text has been drawn. */
  async embed(context: PDFContext): Promise<void> {
    const embedder = new FontEmbedder(this.face, this.bytes, this.usedGlyphs);
    await embedder.embedIntoContext(context, this.ref);
  }

  measureText(text: string, size: number): number {
    const glyphs = this.listGlyphs(text);
    return glyphs.reduce((sum, { widthEm }) => sum + widthEm, 0) * size;
  }

  encodeText(text: string): PDFHexString {
    const codes = this.listGlyphs(text).map(({ code }) => code);
    return PDFHexString.of(codes.join(''));
  }

  /** Breaks at line feeds and spaces, and inside a word that is wider than `maxWidth`. */
  wrapText(text: string, size: number, maxWidth: number): string[] {
    const spaceWidth = this.measureText(' ', size);
    return text.split('\n').flatMap(paragraph => {
      const lines: string[] = [];
      let lineWidth = Infinity;
      for (const word of paragraph.trim().split(/\s+/)) {
        for (const piece of this.splitWord(word, size, maxWidth)) {
          const pieceWidth = this.measureText(piece, size);
          lineWidth += spaceWidth + pieceWidth;
          if (lineWidth <= maxWidth) {
            lines[lines.length - 1] += ` ${piece}`;
          } else {
            lines.push(piece);
            lineWidth = pieceWidth;
          }
        }
      }
      return lines;
    });
  }

  private splitWord(word: string, size: number, maxWidth: number): string[] {
    const pieces = [''];
    let width = 0;
    for (const character of normalizeText(word)) {
      const characterWidth = this.getGlyph(character).widthEm * size;
      width += characterWidth;
      if (width > maxWidth) {
        pieces.push('');
        width = characterWidth;
      }
      pieces[pieces.length - 1] += character;
    }
    return pieces;
  }

  private listGlyphs(text: string): EncodedGlyph[] {
    return Array.from(normalizeText(text), character =>
      this.getGlyph(character),
    );
  }

  private getGlyph(character: string): EncodedGlyph {
    let glyph = this.glyphs.get(character);
    if (!glyph) {
      const fontGlyph = this.face.glyphForCodePoint(
        this.findPrintableCodePoint(character),
      );
      const { id, advanceWidth } = fontGlyph;
      this.usedGlyphs.push(fontGlyph);
      glyph = {
        code: id.toString(16).padStart(4, '0'),
        widthEm: advanceWidth / this.face.unitsPerEm,
      };
      this.glyphs.set(character, glyph);
    }
    return glyph;
  }

  /** A letter that the font lacks keeps as many of its accents as the font has: ễ becomes ê. */
  private findPrintableCodePoint(character: string): number {
    const parts = Array.from(character.normalize('NFD'));
    for (let partCount = parts.length; partCount > 0; partCount--) {
      const candidate = parts.slice(0, partCount).join('').normalize('NFC');
      const codePoint = candidate.codePointAt(0) ?? 0;
      const isLetterOrWhole =
        partCount === parts.length || /\p{L}/u.test(candidate);
      if (
        isLetterOrWhole &&
        !NEEDS_SHAPING.test(candidate) &&
        this.face.hasGlyphForCodePoint(codePoint)
      ) {
        return codePoint;
      }
      this.hasMissingGlyphs = true;
    }
    return REPLACEMENT_CHARACTER.charCodeAt(0);
  }
}

function normalizeText(text: string): string {
  const isPrintableAscii = /^[ -~]*$/.test(text);
  return isPrintableAscii
    ? text
    : text.normalize('NFC').replace(INVISIBLE_CHARACTERS, '');
}
