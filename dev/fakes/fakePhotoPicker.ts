import { createRecordId } from '../../src/domain/records/recordId';
import type { PhotoPicker, PhotoPickResult, PhotoSource } from '../../src/services/photoPicker';
import type { MemoryFileStorage } from '../files/memoryFileStorage';

export interface FakePhotoPicker extends PhotoPicker {
  /** How later calls end. `unreadable` rejects. */
  outcome: PhotoPickResult['status'] | 'unreadable';
  photoBytes: Uint8Array;
  requestedSources: PhotoSource[];
}

const EMPTY_JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

export function createFakePhotoPicker(fileStorage: MemoryFileStorage): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    outcome: 'picked',
    photoBytes: EMPTY_JPEG_BYTES,
    requestedSources: [],

    async pickPhoto(source) {
      picker.requestedSources.push(source);
      if (picker.outcome === 'unreadable') {
        throw new Error('Injected failure in pickPhoto');
      }
      if (picker.outcome !== 'picked') {
        return { status: picker.outcome };
      }
      const path = `${fileStorage.cacheDirectory}/${createRecordId()}.jpg`;
      await fileStorage.writeBinaryFile(path, picker.photoBytes);
      return { status: 'picked', path };
    },
  };
  return picker;
}
