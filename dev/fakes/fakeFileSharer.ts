import type { FileSharer, SharedFile } from '../../src/services/fileSharer';
import type { MemoryFileStorage } from '../files/memoryFileStorage';

export interface FakeFileSharer extends FileSharer {
  isFailing: boolean;
  /** Each file with its contents at the time of the call. */
  sharedFiles: (SharedFile & { bytes: Uint8Array })[];
}

export function createFakeFileSharer(fileStorage: MemoryFileStorage): FakeFileSharer {
  const sharer: FakeFileSharer = {
    isFailing: false,
    sharedFiles: [],

    async shareFile(file) {
      if (sharer.isFailing) {
        throw new Error('Injected failure in shareFile');
      }
      if (!file.path.startsWith(`${fileStorage.cacheDirectory}/`)) {
        throw new Error(`path must be inside cacheDirectory, received ${file.path}`);
      }
      sharer.sharedFiles.push({ ...file, bytes: fileStorage.readBinaryFile(file.path) });
    },
  };
  return sharer;
}
