import { copyFile } from '@dr.pogodin/react-native-fs';
import type { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { ViewCapturer } from '../../services/ViewCapturer';
import { convertUriToPath } from './fileUri';

export const phoneViewCapturer: ViewCapturer = {
  async capturePng({ view, widthPx, heightPx, destinationPath }) {
    const captureUri = await captureRef(view as View, {
      format: 'png',
      width: widthPx,
      height: heightPx,
      sizeUnit: 'px',
    });
    try {
      // Android can capture to the external cache, from which a file cannot be shared.
      await copyFile(convertUriToPath(captureUri), destinationPath);
    } finally {
      releaseCapture(captureUri);
    }
  },
};
