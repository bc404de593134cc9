import type { StoredPhoto } from '../../types/photo';
import type { Plan } from '../../types/plan';

/** No record refers to a file here, so the directory is deleted at each launch. */
export const DRAFT_PHOTO_DIRECTORY = 'plan-drafts';
/** A file here is deleted only through its plan, so it outlives a damaged record. */
export const SAVED_PHOTO_DIRECTORY = 'plans';

type PhotoFields = Pick<Plan, 'photoUri' | 'width' | 'height'>;

export function getPlanPhoto({
  photoUri,
  width,
  height,
}: PhotoFields): StoredPhoto {
  return { path: photoUri, width, height };
}

export function getPhotoFields({
  path,
  width,
  height,
}: StoredPhoto): PhotoFields {
  return { photoUri: path, width, height };
}

export function hasDraftPhoto({ photoUri }: PhotoFields): boolean {
  return photoUri.startsWith(`${DRAFT_PHOTO_DIRECTORY}/`);
}
