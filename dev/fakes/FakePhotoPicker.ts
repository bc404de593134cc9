import type { BinaryString } from '../../src/services/FileSystem';
import type {
  PhotoPicker,
  PhotoResult,
  PhotoSource,
} from '../../src/services/PhotoPicker';
import { addExifOrientation, encodeGrayJpeg } from './encodeJpeg';
import type { FakeFileSystem } from './FakeFileSystem';

/** The orientations for which Android's picker reports width and height exchanged. */
const ROTATED_ORIENTATIONS = [6, 8];

export interface FakePhoto {
  /** As stored: before `orientation` is applied. */
  width: number;
  height: number;
  /** The EXIF orientation, 1 to 8. */
  orientation: number;
}

export class FakePhotoPicker implements PhotoPicker {
  outcome: PhotoResult['status'] = 'picked';
  photo: FakePhoto = { width: 1200, height: 1600, orientation: 1 };
  /** Oldest first. */
  readonly requestedSources: PhotoSource[] = [];

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async pickPhoto(source: PhotoSource): Promise<PhotoResult> {
    this.requestedSources.push(source);
    return this.outcome === 'picked'
      ? this.providePhoto(source)
      : { status: this.outcome };
  }

  protected async providePhoto(source: PhotoSource): Promise<PhotoResult> {
    void source;
    const { width, height, orientation } = this.photo;
    const bytes = addExifOrientation(this.encodePhoto(), orientation);
    return ROTATED_ORIENTATIONS.includes(orientation)
      ? this.writeTemporaryFile(bytes, height, width)
      : this.writeTemporaryFile(bytes, width, height);
  }

  /** Returns the pixels of `photo` as a JPEG without EXIF data. */
  protected encodePhoto(): BinaryString {
    return encodeGrayJpeg(this.photo.width, this.photo.height);
  }

  protected writeTemporaryFile(
    bytes: BinaryString,
    width: number,
    height: number,
  ): PhotoResult {
    const path = `${this.fileSystem.cacheDirectory}/picked-${this.requestedSources.length}.jpg`;
    this.fileSystem.setContent(path, bytes);
    return { status: 'picked', photo: { path, width, height } };
  }
}
