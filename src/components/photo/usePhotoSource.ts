import { useMemo } from 'react';
import type { ImageURISource } from 'react-native';
import { getPhotoPath } from '../../core/photos/photoFiles';
import { useRuntime } from '../../hooks/useRuntime';
import type { StoredPhoto } from '../../types/photo';

/** The `source` of an `Image` that shows `photo`. */
export function usePhotoSource(photo: StoredPhoto): ImageURISource {
  const { fileSystem } = useRuntime().services;
  const path = getPhotoPath(fileSystem, photo);
  return useMemo(
    () => ({ uri: fileSystem.getImageUri(path) }),
    [fileSystem, path],
  );
}
