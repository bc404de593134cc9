/* eslint-disable @typescript-eslint/no-require-imports -- an inline require is React Native's way to defer a module */
import type { Yielder } from './createYielder';
import type * as PdfModule from './pdf/writePdf';

/**
 * The only way into ./pdf, so that its large libraries run only when a report
 * is made. Each of them initializes in a step of its own.
 */
export async function loadPdfWriter(
  yieldThread: Yielder,
): Promise<typeof PdfModule.writePdf> {
  require('pdf-lib');
  await yieldThread();
  require('@pdf-lib/fontkit');
  await yieldThread();
  return (require('./pdf/writePdf') as typeof PdfModule).writePdf;
}
