import { useEffect, useRef, useState, type ReactElement } from 'react';
import { usePhotoChooser } from '../../components/photo/usePhotoChooser';
import { deletePhoto } from '../../core/photos/photoFiles';
import { useRuntime } from '../../hooks/useRuntime';
import type { StartLogResult } from '../../types/log';
import type { StoredPhoto } from '../../types/photo';
import { PROOF_PHOTO_DIRECTORY } from '../../types/proofTest';

type StartTest = (photo: StoredPhoto | null) => Promise<StartLogResult>;

export interface DraftPhoto {
  photo: StoredPhoto | null;
  isBusy: boolean;
  dialogs: ReactElement;
  choose(): void;
  remove(): void;
  /** Passes the photo to `startTest`, and keeps its file if the test starts. */
  handOver(startTest: StartTest): Promise<StartLogResult>;
}

/** The setup form's photo. Its file is deleted when it is removed, or when the form closes without a test. */
export function useDraftPhoto(): DraftPhoto {
  const { fileSystem } = useRuntime().services;
  const [photo, setPhoto] = useState<StoredPhoto | null>(null);
  const handedOverPhotoRef = useRef<StoredPhoto>(null);
  const chooser = usePhotoChooser(PROOF_PHOTO_DIRECTORY, setPhoto);

  useEffect(
    () => () => {
      if (photo && photo !== handedOverPhotoRef.current) {
        void deletePhoto(fileSystem, photo);
      }
    },
    [fileSystem, photo],
  );

  return {
    photo,
    isBusy: chooser.isBusy,
    dialogs: chooser.dialogs,
    choose: chooser.open,
    remove: () => setPhoto(null),
    async handOver(startTest) {
      const previousPhoto = handedOverPhotoRef.current;
      handedOverPhotoRef.current = photo;
      const result = await startTest(photo);
      // The refused second tap of a double tap must not take the photo back from the first.
      if (result.status !== 'started') {
        handedOverPhotoRef.current = previousPhoto;
      }
      return result;
    },
  };
}
