import { Buffer } from 'buffer';
import type { BinaryString } from '../../../src/services/FileSystem';
import type {
  PhotoResult,
  PhotoSource,
} from '../../../src/services/PhotoPicker';
import { FakePhotoPicker } from '../../fakes/FakePhotoPicker';
import { drawSamplePicture } from './drawSamplePicture';

const MAX_SIDE_PX = 2560;
const UNCONVERTED_TYPES = ['image/jpeg', 'image/png'];
const ROTATED_CLOCKWISE_ORIENTATION = 6;

/** The camera gives a sample picture, and the library opens the browser's file chooser. */
export class BrowserPhotoPicker extends FakePhotoPicker {
  protected override async providePhoto(
    source: PhotoSource,
  ): Promise<PhotoResult> {
    if (source === 'camera') {
      return super.providePhoto(source);
    }
    const file = await chooseFile();
    return file
      ? this.readFile(file).catch(() => ({ status: 'unreadable' }))
      : { status: 'canceled' };
  }

  protected override encodePhoto(): BinaryString {
    const { width, height, orientation } = this.photo;
    return renderJpeg(width, height, context => {
      if (orientation === ROTATED_CLOCKWISE_ORIENTATION) {
        // Stored on its side, as a camera does, so that it displays upright.
        context.setTransform(0, -1, 1, 0, 0, height);
        drawSamplePicture(context, height, width);
      } else {
        drawSamplePicture(context, width, height);
      }
    });
  }

  /** Like the phone's picker, it converts only a photo that is too large or in another format. */
  private async readFile(file: File): Promise<PhotoResult> {
    const image = await createImageBitmap(file);
    const scale = Math.min(
      1,
      MAX_SIDE_PX / Math.max(image.width, image.height),
    );
    const width = Math.ceil(image.width * scale);
    const height = Math.ceil(image.height * scale);
    const bytes =
      scale === 1 && UNCONVERTED_TYPES.includes(file.type)
        ? Buffer.from(await file.arrayBuffer()).toString('latin1')
        : renderJpeg(width, height, context =>
            context.drawImage(image, 0, 0, width, height),
          );
    return this.writeTemporaryFile(bytes, width, height);
  }
}

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

function renderJpeg(
  width: number,
  height: number,
  draw: (context: CanvasRenderingContext2D) => void,
): BinaryString {
  const canvas = document.createElement('canvas');
  canvas.width = width;
  canvas.height = height;
  draw(canvas.getContext('2d')!);
  return atob(canvas.toDataURL('image/jpeg', 0.8).split(',')[1]);
}
