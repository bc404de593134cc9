import Share from 'react-native-share';
import type { FileSharer } from '../../services/FileSharer';
import { convertPathToUri } from './fileUri';

export const phoneFileSharer: FileSharer = {
  async shareFile(path, mimeType) {
    await Share.open({
      url: convertPathToUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
