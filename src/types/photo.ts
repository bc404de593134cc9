import { z } from 'zod';

export const storedPhotoSchema = z.object({
  /** Relative to the data directory. */
  path: z.string().min(1),
  /** In pixels, as displayed: after the EXIF orientation is applied. */
  width: z.int().positive(),
  height: z.int().positive(),
});

export type StoredPhoto = z.infer<typeof storedPhotoSchema>;

export type PhotoProblem =
  'denied' | 'cameraUnavailable' | 'unreadable' | 'notCopied';
