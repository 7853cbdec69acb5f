import { createRecordId } from '../../src/domain/records/recordId';
import type { DocumentPicker } from '../../src/services/documentPicker';
import type { MemoryFileStorage } from '../files/memoryFileStorage';

export interface FakeDocumentPicker extends DocumentPicker {
  /** The file that later calls pick. Null cancels the picker. */
  fileBytes: Uint8Array | null;
}

export function createFakeDocumentPicker(fileStorage: MemoryFileStorage): FakeDocumentPicker {
  const picker: FakeDocumentPicker = {
    fileBytes: null,

    async pickArchive(maxByteCount) {
      if (!picker.fileBytes) {
        return { status: 'cancelled' };
      }
      if (picker.fileBytes.length > maxByteCount) {
        return { status: 'tooLarge', byteCount: picker.fileBytes.length };
      }
      const path = `${fileStorage.cacheDirectory}/${createRecordId()}.zip`;
      await fileStorage.writeBinaryFile(path, picker.fileBytes);
      return { status: 'picked', path };
    },
  };
  return picker;
}
