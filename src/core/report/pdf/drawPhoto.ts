import {
  concatTransformationMatrix,
  drawObject,
  popGraphicsState,
  pushGraphicsState,
} from 'pdf-lib';
import { translate } from '../../../i18n';
import type { PhotoBlock } from '../../../types/report';
import type { FileReader } from '../../logs/FileReader';
import {
  readJpegHeader,
  UPRIGHT_ORIENTATION,
} from '../../photos/readJpegHeader';
import type { Yielder } from '../createYielder';
import { readFileBytes } from './bytes';
import { embedPng } from './embedPng';
import type { PageFlow } from './PageFlow';
import { CONTENT_WIDTH, MARGIN, PAGE, TEXT } from './style';
import { drawParagraph } from './textBlocks';

const MAX_PHOTO_HEIGHT = 340;

type Matrix = [number, number, number, number, number, number];

/** By EXIF orientation, which a PDF viewer ignores: turns the unit square of the stored image upright. */
const ORIENTATION_MATRICES: Record<number, Matrix> = {
  1: [1, 0, 0, 1, 0, 0],
  2: [-1, 0, 0, 1, 1, 0],
  3: [-1, 0, 0, -1, 1, 1],
  4: [1, 0, 0, -1, 0, 1],
  5: [0, -1, -1, 0, 1, 1],
  6: [0, -1, 1, 0, 0, 1],
  7: [0, 1, 1, 0, 0, 0],
  8: [0, 1, -1, 0, 1, 0],
};

/** A photo that cannot be printed is replaced by a note, so that it never fails the report. */
export async function drawPhoto(
  flow: PageFlow,
  { path }: PhotoBlock,
  fileReader: FileReader,
  yieldThread: Yielder,
): Promise<void> {
  const heading = translate('report.photo.heading');
  const bytes = await readFileBytes(fileReader, path, yieldThread);
  const jpegHeader = await readJpegHeader(fileReader.fileSystem, path).catch(
    () => null,
  );
  const image = jpegHeader
    ? await flow.pdf.embedJpg(bytes).catch(() => null)
    : embedPng(flow.pdf.context, bytes);
  if (!image) {
    const text = translate('report.photo.unavailable');
    flow.drawHeading(heading, TEXT.body.lineHeight);
    drawParagraph(flow, { type: 'paragraph', text, tone: 'warning' });
    return;
  }
  const matrix =
    ORIENTATION_MATRICES[jpegHeader?.orientation ?? UPRIGHT_ORIENTATION];
  const isTransposed = matrix[0] === 0;
  const aspectRatio = isTransposed
    ? image.height / image.width
    : image.width / image.height;
  const height = Math.min(MAX_PHOTO_HEIGHT, CONTENT_WIDTH / aspectRatio);
  flow.drawHeading(heading, height);
  flow.y += height;
  const { page } = flow.canvas;
  const bottom = PAGE.height - flow.y;
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(
      height * aspectRatio,
      0,
      0,
      height,
      MARGIN,
      bottom,
    ),
    concatTransformationMatrix(...matrix),
    drawObject(page.node.newXObject('Photo', image.ref)),
    popGraphicsState(),
  );
}
