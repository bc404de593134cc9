import type { FontLoader } from '../../src/services/FontLoader';

export class FakeFontLoader implements FontLoader {
  async readFontBase64(): Promise<string> {
    throw new Error('No font');
  }
}
