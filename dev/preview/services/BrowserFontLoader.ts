import { Buffer } from 'buffer';
import type { FontName } from '../../../src/services/FontLoader';
import { FakeFontLoader } from '../../fakes/FakeFontLoader';

/** Fetches the app's fonts from the preview's server. */
export class BrowserFontLoader extends FakeFontLoader {
  override async readFontBase64(font: FontName): Promise<string> {
    const response = await fetch(`/fonts/${font}.ttf`);
    if (!response.ok) {
      throw new Error(`GET ${response.url} returned ${response.status}`);
    }
    return Buffer.from(await response.arrayBuffer()).toString('base64');
  }
}
