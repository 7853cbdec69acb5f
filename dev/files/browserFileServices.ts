import { createRecordId } from '../../src/domain/records/recordId';
import type { DocumentPicker } from '../../src/services/documentPicker';
import type { FileSharer } from '../../src/services/fileSharer';
import { MAX_PHOTO_SIDE_PX, PHOTO_QUALITY_PERCENT, type PhotoPicker } from '../../src/services/photoPicker';
import type { Services } from '../../src/services/services';
import { createBrowserFileStorage } from './browserFileStorage';
import { createMemoryArchiver } from './memoryArchiver';
import type { MemoryFileStorage } from './memoryFileStorage';

type FileServices = Pick<Services, 'archiver' | 'photoPicker' | 'fileSharer' | 'documentPicker'> & {
  fileStorage: MemoryFileStorage;
};

/** Resolves with undefined when the dialog is cancelled. */
function chooseFile(acceptedTypes: string): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: acceptedTypes });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function encodeResizedJpeg(file: File): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY_PERCENT / 100 });
}

async function writeCacheFile(
  fileStorage: MemoryFileStorage,
  blob: Blob,
  extension: string,
): Promise<string> {
  const path = `${fileStorage.cacheDirectory}/${createRecordId()}.${extension}`;
  await fileStorage.writeBinaryFile(path, new Uint8Array(await blob.arrayBuffer()));
  return path;
}

function createBrowserPhotoPicker(fileStorage: MemoryFileStorage): PhotoPicker {
  return {
    async pickPhoto() {
      const file = await chooseFile('image/*');
      if (!file) {
        return { status: 'cancelled' };
      }
      return {
        status: 'picked',
        path: await writeCacheFile(fileStorage, await encodeResizedJpeg(file), 'jpg'),
      };
    },
  };
}

function createBrowserDocumentPicker(fileStorage: MemoryFileStorage): DocumentPicker {
  return {
    async pickArchive(maxByteCount) {
      const file = await chooseFile('.zip');
      if (!file) {
        return { status: 'cancelled' };
      }
      if (file.size > maxByteCount) {
        return { status: 'tooLarge', byteCount: file.size };
      }
      return { status: 'picked', path: await writeCacheFile(fileStorage, file, 'zip') };
    },
  };
}

/** A download stands in for the share sheet. */
function createBrowserFileSharer(fileStorage: MemoryFileStorage): FileSharer {
  return {
    async shareFile({ path, mimeType }) {
      const href = URL.createObjectURL(
        new Blob([fileStorage.readBinaryFile(path).slice()], { type: mimeType }),
      );
      Object.assign(document.createElement('a'), { href, download: path.split('/').at(-1) }).click();
      URL.revokeObjectURL(href);
    },
  };
}

export async function createBrowserFileServices(): Promise<FileServices> {
  const fileStorage = await createBrowserFileStorage();
  return {
    fileStorage,
    archiver: createMemoryArchiver(fileStorage),
    photoPicker: createBrowserPhotoPicker(fileStorage),
    fileSharer: createBrowserFileSharer(fileStorage),
    documentPicker: createBrowserDocumentPicker(fileStorage),
  };
}
