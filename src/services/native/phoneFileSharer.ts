import Share from 'react-native-share';
import type { FileSharer } from '../fileSharer';
import { convertPathToUri } from './fileUri';

export const phoneFileSharer: FileSharer = {
  async shareFile({ path, mimeType }) {
    // By default the library rejects when the sheet is dismissed.
    await Share.open({ url: convertPathToUri(path), type: mimeType, failOnCancel: false });
  },
};
