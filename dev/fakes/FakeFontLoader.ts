import type { FontLoader, FontName } from '../../src/services/FontLoader';

/** Gives the fonts that its user supplies, because Node, Hermes and a browser each read files differently. */
export class FakeFontLoader implements FontLoader {
  constructor(
    private readonly base64ByFont: Partial<Record<FontName, string>> = {},
  ) {}

  async readFontBase64(font: FontName): Promise<string> {
    const base64 = this.base64ByFont[font];
    if (base64 === undefined) {
      throw new Error(`base64ByFont has no entry for ${font}`);
    }
    return base64;
  }
}
