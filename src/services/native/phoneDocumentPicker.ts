import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { createRecordId } from '../../domain/records/recordId';
import type { DocumentPicker } from '../documentPicker';
import type { FileStorage } from '../fileStorage';
import { convertUriToPath } from './fileUri';

/** Android's mail and cloud providers often report a zip under one of these types. */
const ANDROID_ZIP_ALIASES = ['application/x-zip-compressed', 'application/octet-stream'];

/** Resolves with null when the picker is cancelled. */
async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    const aliases = Platform.OS === 'android' ? ANDROID_ZIP_ALIASES : [];
    const [document] = await pick({ mode: 'import', type: [types.zip, ...aliases] });
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function copyToCache(fileStorage: FileStorage, uri: string): Promise<string> {
  const fileName = `${createRecordId()}.zip`;
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName }], destination: 'cachesDirectory' });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for ${uri}: ${copy.copyError}`);
  }
  // The library creates a directory for each copy, and the caller deletes only the file.
  const copyPath = convertUriToPath(copy.localUri);
  const path = `${fileStorage.cacheDirectory}/${fileName}`;
  await fileStorage.moveFile(copyPath, path);
  await fileStorage.deletePath(copyPath.slice(0, copyPath.lastIndexOf('/')));
  return path;
}

export function createPhoneDocumentPicker(fileStorage: FileStorage): DocumentPicker {
  return {
    async pickArchive(maxByteCount) {
      const document = await pickDocument();
      if (!document) {
        return { status: 'cancelled' };
      }
      if (document.size !== null && document.size > maxByteCount) {
        // iOS has already imported a temporary copy. On Android, `uri` is the gardener's own file.
        if (Platform.OS === 'ios') {
          await fileStorage.deletePath(convertUriToPath(document.uri));
        }
        return { status: 'tooLarge', byteCount: document.size };
      }

      // Some Android providers report no size, so the copy is measured too.
      const path = await copyToCache(fileStorage, document.uri);
      const byteCount = await fileStorage.getFileByteCount(path);
      if (byteCount > maxByteCount) {
        await fileStorage.deletePath(path);
        return { status: 'tooLarge', byteCount };
      }
      return { status: 'picked', path };
    },
  };
}
