import { PDFDocument } from 'pdf-lib';
import type { FontLoader, FontName } from '../../../services/FontLoader';
import type { Report, ReportBlock } from '../../../types/report';
import type { FileReader } from '../../logs/FileReader';
import type { Yielder } from '../createYielder';
import { decodeBase64 } from './bytes';
import { drawChart } from './drawChart';
import { drawPageFrame } from './drawPageFrame';
import { drawPhoto } from './drawPhoto';
import { drawTable } from './drawTable';
import { PageFlow } from './PageFlow';
import { PdfFileWriter } from './PdfFileWriter';
import { ReportFont } from './ReportFont';
import { BLOCK_GAP } from './style';
import {
  drawFields,
  drawParagraph,
  drawSignature,
  drawTitle,
  drawVerdict,
} from './textBlocks';

const APP_NAME = 'Tautline';

interface PdfTask {
  fileReader: FileReader;
  fontLoader: FontLoader;
  yieldThread: Yielder;
  onProgress?(fraction: number): void;
}

/** Creates the file at `path`. Drawing is the first half of the progress, and writing the second. */
export async function writePdf(
  report: Report,
  path: string,
  task: PdfTask,
): Promise<void> {
  const { fileReader, yieldThread, onProgress } = task;
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(`${report.title}: ${report.subject}`);
  pdf.setCreator(APP_NAME);
  pdf.setCreationDate(new Date(report.issuedAt));
  const flow = new PageFlow(pdf, {
    regular: await loadFont(pdf, 'Poppins-Regular', task),
    bold: await loadFont(pdf, 'Poppins-SemiBold', task),
  });
  for (const [index, { reference, blocks }] of report.sections.entries()) {
    flow.addPage(reference);
    for (const block of blocks) {
      await yieldThread();
      await drawBlock(flow, block, task);
      flow.y += BLOCK_GAP;
    }
    onProgress?.((index + 1) / report.sections.length / 2);
  }
  for (const pageIndex of flow.pages.keys()) {
    await yieldThread();
    drawPageFrame(flow, pageIndex, report);
  }
  for (const font of Object.values(flow.fonts)) {
    await font.embed(pdf.context);
  }
  await pdf.flush();
  const { fileSystem } = fileReader;
  await new PdfFileWriter(pdf.context, fileSystem, path, yieldThread).writeFile(
    fraction => onProgress?.((1 + fraction) / 2),
  );
}

async function loadFont(
  pdf: PDFDocument,
  name: FontName,
  { fontLoader, yieldThread }: PdfTask,
): Promise<ReportFont> {
  const base64 = await fontLoader.readFontBase64(name);
  const bytes = await decodeBase64(base64, yieldThread);
  return new ReportFont(pdf.context.nextRef(), bytes);
}

function drawBlock(
  flow: PageFlow,
  block: ReportBlock,
  { fileReader, yieldThread }: PdfTask,
): Promise<void> | void {
  switch (block.type) {
    case 'title':
      return drawTitle(flow, block);
    case 'verdict':
      return drawVerdict(flow, block);
    case 'fields':
      return drawFields(flow, block);
    case 'table':
      return drawTable(flow, block, yieldThread);
    case 'paragraph':
      return drawParagraph(flow, block);
    case 'chart':
      return drawChart(flow, block, yieldThread);
    case 'photo':
      return drawPhoto(flow, block, fileReader, yieldThread);
    case 'signature':
      return drawSignature(flow, block);
  }
}
