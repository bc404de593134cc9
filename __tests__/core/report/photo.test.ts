import { deflateSync } from 'node:zlib';
import {
  addExifOrientation,
  encodeGrayJpeg,
} from '../../../dev/fakes/encodeJpeg';
import { createProofHarness } from '../../support/proofTests';
import { readReport, runPassingTest } from '../../support/reports';

const PHOTO = { path: 'photo.jpg', width: 40, height: 20 };
const JPEG = encodeGrayJpeg(40, 20);
const PIXELS = deflateSync(Buffer.alloc(100)).toString('latin1');

/** Returns the last page of a test whose photo file has `content`, or is missing. */
async function exportPhotoPage(content: string | null) {
  const harness = await createProofHarness();
  const test = await runPassingTest(harness, {}, PHOTO);
  if (content !== null) {
    harness.services.fileSystem.setContent('/data/photo.jpg', content);
  }
  const file = await harness.runtime.reportExporter.exportTests([test]);
  const pages = await readReport(harness, file);
  return pages.findLast(({ lines }) => lines.includes('Photo'))!;
}

/** The checksums are zero, and the pixels are split over two chunks. */
function encodePng(colorType: number, interlace = 0) {
  const encodeChunk = (type: string, data: string) =>
    `\0\0\0${String.fromCharCode(data.length)}${type}${data}\0\0\0\0`;
  const header = [0, 0, 0, 4, 0, 0, 0, 2, 8, colorType, 0, 0, interlace];
  return [
    '\x89PNG\r\n\x1a\n',
    encodeChunk('IHDR', String.fromCharCode(...header)),
    encodeChunk('PLTE', '\xff\0\0'),
    encodeChunk('IDAT', PIXELS.slice(0, 5)),
    encodeChunk('IDAT', PIXELS.slice(5)),
    encodeChunk('IEND', ''),
  ].join('');
}

test('a JPEG is embedded unchanged', async () => {
  const { images } = await exportPhotoPage(JPEG);
  expect(images[0].getContentsString()).toBe(JPEG);
});

// From the EXIF definition: the displayed corners of the stored first row's first and last pixel.
test.each([
  [1, 'top left', 'top right'],
  [2, 'top right', 'top left'],
  [3, 'bottom right', 'bottom left'],
  [4, 'bottom left', 'bottom right'],
  [5, 'top left', 'bottom left'],
  [6, 'top right', 'bottom right'],
  [7, 'bottom right', 'top right'],
  [8, 'bottom left', 'top left'],
])(
  'with EXIF orientation %d, the first row runs from %s to %s',
  async (orientation, from, to) => {
    const { operators } = await exportPhotoPage(
      addExifOrientation(JPEG, orientation),
    );
    const [[width, , , height], [a, b, c, d, e, f]] = /(.*) cm\n(.*) cm\n\S+ Do/
      .exec(operators)!
      .slice(1)
      .map(matrix => matrix.split(' ').map(Number));
    // In a PDF, the first row is at y = 1, and y grows upward.
    const getCorner = (x: number) =>
      `${b * x + d + f ? 'top' : 'bottom'} ${a * x + c + e ? 'right' : 'left'}`;

    expect([getCorner(0), getCorner(1)]).toEqual([from, to]);
    expect(width / height).toBeCloseTo(orientation < 5 ? 2 : 0.5);
  },
);

test.each([
  [0, '/DeviceGray', 1],
  [2, '/DeviceRGB', 3],
  [3, '/Indexed', 1],
  [4, '/DeviceN', 2],
  [6, '/DeviceN', 4],
])(
  'a PNG of color type %d keeps its compressed pixels, in %s',
  async (colorType, space, channelCount) => {
    const [image] = (await exportPhotoPage(encodePng(colorType))).images;
    expect(image.getContentsString()).toBe(PIXELS);
    expect(image.dict.toString()).toContain(space);
    expect(image.dict.toString()).toContain(`/Colors ${channelCount}`);
  },
);

test.each([
  ['missing', null],
  ['a GIF', 'GIF89a\0\0\0\0'],
  ['a truncated JPEG', JPEG.slice(0, 10)],
  ['a truncated PNG', encodePng(2).slice(0, 60)],
  ['an interlaced PNG', encodePng(2, 1)],
])('a photo that is %s is replaced by a note', async (_, content) => {
  const { lines, images } = await exportPhotoPage(content);
  expect(images).toEqual([]);
  expect(lines).toContain(
    'The photo is missing, or its format cannot be printed.',
  );
});
