import {
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFRawStream,
  type PDFPage,
} from 'pdf-lib';

const TEXT_OPERATORS = /\/(\S+) [\d.]+ Tf\n(\S+) (\S+) Td\n<(\w*)> Tj/g;

/** Parses a report as a viewer would: its text comes from each font's Unicode map. */
export async function readPdfPages(bytes: Uint8Array) {
  const pdf = await PDFDocument.load(new Uint8Array(bytes), {
    parseSpeed: Infinity,
    throwOnInvalidObject: true,
  });
  return pdf.getPages().map(readPage);
}

function readPage(page: PDFPage) {
  const contents = page.node.lookup(PDFName.of('Contents'), PDFArray);
  const operators = contents
    .asArray()
    .map((_, index) => decodeStream(contents.lookup(index, PDFRawStream)))
    .join('');
  const { Font, XObject } = page.node.normalizedEntries();
  const mapsByFontKey = new Map(
    Font.keys().map(key => [
      key.decodeText(),
      readUnicodeMap(Font.lookup(key, PDFDict)),
    ]),
  );
  const texts = [...operators.matchAll(TEXT_OPERATORS)].map(
    ([, fontKey, x, y, codes]) => ({
      x: Number(x),
      y: Number(y),
      text: codes.replace(
        /.{4}/g,
        code => mapsByFontKey.get(fontKey)?.get(code.toUpperCase()) ?? '\ufffd',
      ),
    }),
  );
  return {
    operators,
    texts,
    lines: texts.map(({ text }) => text),
    images: XObject.keys().map(key => XObject.lookup(key) as PDFRawStream),
  };
}

function readUnicodeMap(font: PDFDict) {
  const stream = font.lookup(PDFName.of('ToUnicode')) as PDFRawStream;
  const pairs = decodeStream(stream).matchAll(/<(\w{4})> <(\w{4})>/g);
  return new Map(
    [...pairs].map(([, code, unicode]) => [
      code.toUpperCase(),
      String.fromCharCode(parseInt(unicode, 16)),
    ]),
  );
}

function decodeStream(stream: PDFRawStream) {
  return Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1');
}
