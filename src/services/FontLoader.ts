/** PostScript names. Each is bundled as `<name>.ttf`. */
export type FontName =
  'Poppins-Regular' | 'Poppins-Medium' | 'Poppins-SemiBold' | 'Outfit-SemiBold';

/** Reads the app's bundled fonts, for embedding in a PDF. */
export interface FontLoader {
  readFontBase64(font: FontName): Promise<string>;
}
