import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { FileStorage } from '../fileStorage';
import { MAX_PHOTO_SIDE_PX, PHOTO_QUALITY_PERCENT, type PhotoPicker } from '../photoPicker';
import { convertUriToPath } from './fileUri';

const ROTATION_DEG = 0;
/** Null selects the cache directory. */
const OUTPUT_DIRECTORY = null;
/** False drops EXIF, which holds the GPS position. The resizer applies the orientation to the pixels. */
const KEEPS_METADATA = false;

async function encodeResizedJpeg(uri: string): Promise<string> {
  const { path } = await ImageResizer.createResizedImage(
    uri,
    MAX_PHOTO_SIDE_PX,
    MAX_PHOTO_SIDE_PX,
    'JPEG',
    PHOTO_QUALITY_PERCENT,
    ROTATION_DEG,
    OUTPUT_DIRECTORY,
    KEEPS_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );
  return path;
}

export function createPhonePhotoPicker(fileStorage: FileStorage): PhotoPicker {
  return {
    async pickPhoto(source) {
      const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
      // The picker never rejects: it reports cancellation and errors in its response.
      const { didCancel, errorCode, errorMessage, assets } = await launchPicker({ mediaType: 'photo' });
      if (didCancel) {
        return { status: 'cancelled' };
      }
      if (errorCode === 'permission') {
        return { status: 'permissionDenied' };
      }
      if (errorCode === 'camera_unavailable') {
        return { status: 'cameraUnavailable' };
      }
      const uri = assets?.[0]?.uri;
      if (!uri) {
        throw new Error(`The ${source} picker returned no photo: ${errorMessage ?? errorCode}`);
      }

      try {
        return { status: 'picked', path: await encodeResizedJpeg(uri) };
      } finally {
        // `uri` is the picker's full-size temporary copy. The system clears it if this fails.
        await fileStorage.deletePath(convertUriToPath(uri)).catch(() => undefined);
      }
    },
  };
}
