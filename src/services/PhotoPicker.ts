export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  /** A temporary file; copy it at once. Its extension says nothing about its format. */
  path: string;
  /** As reported by the picker, which does not swap them for mirrored EXIF orientations. */
  width: number;
  height: number;
}

export type PhotoResult =
  | { status: 'picked'; photo: PickedPhoto }
  | { status: 'canceled' | 'denied' | 'cameraUnavailable' | 'unreadable' };

export interface PhotoPicker {
  /** The photo is a JPEG or PNG of at most 2,560 pixels a side. Never rejects. */
  pickPhoto(source: PhotoSource): Promise<PhotoResult>;
}
