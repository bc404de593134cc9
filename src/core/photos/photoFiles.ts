import type { FileSystem } from '../../services/FileSystem';
import type { PhotoSource, PickedPhoto } from '../../services/PhotoPicker';
import type { Services } from '../../services/Services';
import type { PhotoProblem, StoredPhoto } from '../../types/photo';
import { createId } from '../storage/createId';
import { readJpegHeader } from './readJpegHeader';

const FIRST_TRANSPOSING_ORIENTATION = 5;

export type PhotoImportResult =
  | { status: 'imported'; photo: StoredPhoto }
  | { status: 'canceled' | PhotoProblem };

/** Opens the picker and copies its photo into `directory`, which is relative to the data directory. Never rejects. */
export async function importPhoto(
  { photoPicker, fileSystem, clock }: Services,
  source: PhotoSource,
  directory: string,
): Promise<PhotoImportResult> {
  const result = await photoPicker.pickPhoto(source);
  if (result.status !== 'picked') {
    return result;
  }
  const size = await readDisplayedSize(fileSystem, result.photo).catch(
    () => null,
  );
  if (!size?.width || !size.height) {
    return { status: 'unreadable' };
  }
  // iOS loads only image extensions. Both platforms detect the format from the content.
  const path = `${directory}/${createId(clock.getWallTimeMs())}.jpg`;
  const photo = { ...size, path };
  return (await copyToPhoto(fileSystem, result.photo.path, photo))
    ? { status: 'imported', photo }
    : { status: 'notCopied' };
}

/** Resolves to a copy of `photo` in `directory`, or to null when the copy fails. */
export async function copyPhoto(
  fileSystem: FileSystem,
  photo: StoredPhoto,
  directory: string,
): Promise<StoredPhoto | null> {
  const fileName = photo.path.slice(photo.path.lastIndexOf('/') + 1);
  const copy = { ...photo, path: `${directory}/${fileName}` };
  const sourcePath = getPhotoPath(fileSystem, photo);
  return (await copyToPhoto(fileSystem, sourcePath, copy)) ? copy : null;
}

/** Never rejects: a file that remains only takes space. */
export async function deletePhoto(
  fileSystem: FileSystem,
  photo: StoredPhoto,
): Promise<void> {
  await fileSystem.deletePath(getPhotoPath(fileSystem, photo)).catch(() => {});
}

/** Returns the absolute path. */
export function getPhotoPath(
  fileSystem: FileSystem,
  photo: StoredPhoto,
): string {
  return `${fileSystem.dataDirectory}/${photo.path}`;
}

/** Android's picker reports the unrotated size for the mirrored EXIF orientations, so a JPEG's own header decides. */
async function readDisplayedSize(
  fileSystem: FileSystem,
  pickedPhoto: PickedPhoto,
): Promise<Omit<StoredPhoto, 'path'>> {
  const header = await readJpegHeader(fileSystem, pickedPhoto.path);
  const { width, height } = header ?? pickedPhoto;
  return header && header.orientation >= FIRST_TRANSPOSING_ORIENTATION
    ? { width: height, height: width }
    : { width, height };
}

/** Resolves to false, and leaves no partial file, when the copy fails. */
async function copyToPhoto(
  fileSystem: FileSystem,
  sourcePath: string,
  destination: StoredPhoto,
): Promise<boolean> {
  const path = getPhotoPath(fileSystem, destination);
  try {
    await fileSystem.createDirectory(path.slice(0, path.lastIndexOf('/')));
    await fileSystem.copyFile(sourcePath, path);
    return true;
  } catch {
    await deletePhoto(fileSystem, destination);
    return false;
  }
}
