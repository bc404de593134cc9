import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { encodeGrayJpeg } from '../../../dev/fakes/encodeJpeg';
import { VirtualClock } from '../../../dev/fakes/VirtualClock';
import { importPhoto } from '../../../src/core/photos/photoFiles';

const createServices = () => createFakeServices(new VirtualClock());

/** Imports a file that the picker reports as 40 by 30 pixels. */
function importBytes(bytes: string) {
  const services = createServices();
  const path = '/cache/picked';
  services.fileSystem.setContent(path, bytes);
  jest.spyOn(services.photoPicker, 'pickPhoto').mockResolvedValue({
    status: 'picked',
    photo: { path, width: 40, height: 30 },
  });
  return importPhoto(services, 'library', 'photos');
}

function createJpegWithTiff(tiff: string) {
  const length = String.fromCharCode(0, tiff.length + 8);
  return `\xff\xd8\xff\xe1${length}Exif\0\0${tiff}${encodeGrayJpeg(40, 30).slice(2)}`;
}

test('copies the picked file to a path relative to the data directory', async () => {
  const services = createServices();

  const result = await importPhoto(services, 'camera', 'photos');

  const [{ name }] = await services.fileSystem.listFiles('/data/photos');
  expect(result).toMatchObject({ photo: { path: `photos/${name}` } });
  expect(services.fileSystem.getContent(`/data/photos/${name}`)).toBe(
    services.fileSystem.getContent('/cache/picked-1.jpg'),
  );
});

test.each([
  [1, 400, 300],
  [2, 400, 300],
  [3, 400, 300],
  [4, 400, 300],
  [5, 300, 400],
  [6, 300, 400],
  [7, 300, 400],
  [8, 300, 400],
])(
  'EXIF orientation %i gives a displayed size of %i by %i',
  async (orientation, width, height) => {
    const services = createServices();
    services.photoPicker.photo = { width: 400, height: 300, orientation };

    expect(await importPhoto(services, 'camera', 'photos')).toMatchObject({
      photo: { width, height },
    });
  },
);

test('reads a little-endian orientation that follows another tag', async () => {
  const makeEntry = '\x0f\x01\x02\0\x02\0\0\0A\0\0\0';
  const orientationEntry = '\x12\x01\x03\0\x01\0\0\0\x07\0\0\0';
  const tiff = `II\x2a\0\x08\0\0\0\x02\0${makeEntry}${orientationEntry}`;

  expect(await importBytes(createJpegWithTiff(tiff))).toMatchObject({
    photo: { width: 30, height: 40 },
  });
});

test('a photo with damaged EXIF data counts as upright', async () => {
  const result = await importBytes(createJpegWithTiff('MM\0\x2a\0\0\xff\xff'));

  expect(result).toMatchObject({ photo: { width: 40, height: 30 } });
});

test('a PNG keeps the size that the picker reports', async () => {
  expect(await importBytes('\x89PNG\r\n\x1a\n')).toMatchObject({
    photo: { width: 40, height: 30 },
  });
});

test('a JPEG that ends inside its header is unreadable', async () => {
  expect(await importBytes(encodeGrayJpeg(40, 30).slice(0, 50))).toEqual({
    status: 'unreadable',
  });
});

test('a failed copy leaves no partial file', async () => {
  const services = createServices();
  const { fileSystem } = services;
  jest.spyOn(fileSystem, 'copyFile').mockImplementation(async (_, path) => {
    fileSystem.setContent(path, 'partial');
    throw new Error('ENOSPC');
  });

  const result = await importPhoto(services, 'camera', 'photos');

  expect(result).toEqual({ status: 'notCopied' });
  expect(await fileSystem.listFiles('/data/photos')).toEqual([]);
});
