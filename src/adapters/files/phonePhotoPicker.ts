import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import type { PhotoPicker, PhotoResult } from '../../services/PhotoPicker';
import { convertUriToPath } from './fileUri';

const MAX_SIDE_PX = 2560;

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_SIDE_PX,
  maxHeight: MAX_SIDE_PX,
  // A quality below 1 forces re-encoding, which converts HEIC to JPEG.
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

export const phonePhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    try {
      return convertResponse(await launchPicker(PICKER_OPTIONS));
    } catch {
      return { status: 'unreadable' };
    }
  },
};

function convertResponse({
  didCancel,
  errorCode,
  assets,
}: ImagePickerResponse): PhotoResult {
  if (didCancel) {
    return { status: 'canceled' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (errorCode === 'camera_unavailable') {
    return { status: 'cameraUnavailable' };
  }
  // An image that cannot be decoded has a size of 0 or -1.
  const { uri, width = 0, height = 0 } = assets?.[0] ?? {};
  return uri && width > 0 && height > 0
    ? {
        status: 'picked',
        photo: { path: convertUriToPath(uri), width, height },
      }
    : { status: 'unreadable' };
}
