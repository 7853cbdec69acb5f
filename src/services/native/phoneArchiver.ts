import { BEST_SPEED, getUncompressedSize, subscribe, unzip, zip } from 'react-native-zip-archive';
import type { Archiver, ProgressListener } from '../archiver';
import type { FileStorage } from '../fileStorage';

async function runWithProgress(
  operation: () => Promise<unknown>,
  onProgress: ProgressListener,
): Promise<void> {
  // The library has one event stream and runs one operation at a time.
  const subscription = subscribe(({ progress }) => onProgress(progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

/** On both platforms, `unzip` rejects an entry outside `outputDirectory` and skips symbolic links. */
export function createPhoneArchiver(fileStorage: FileStorage): Archiver {
  return {
    async createArchive(sourceDirectory, archivePath, onProgress) {
      // Android adds to an existing archive instead of replacing it.
      await fileStorage.deletePath(archivePath);
      // Most of a backup is JPEG data, which a higher level cannot shrink.
      await runWithProgress(() => zip(sourceDirectory, archivePath, BEST_SPEED), onProgress);
    },

    getUncompressedByteCount: (archivePath) => getUncompressedSize(archivePath),

    extractArchive: (archivePath, outputDirectory, onProgress) =>
      runWithProgress(() => unzip(archivePath, outputDirectory), onProgress),
  };
}
