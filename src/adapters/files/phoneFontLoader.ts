import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { FontLoader } from '../../services/FontLoader';

export const phoneFontLoader: FontLoader = {
  readFontBase64: font =>
    Platform.OS === 'android'
      ? readFileAssets(`fonts/${font}.ttf`, 'base64')
      : readFile(`${MainBundlePath}/${font}.ttf`, 'base64'),
};
