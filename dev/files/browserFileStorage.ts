import { del, entries, set } from 'idb-keyval';
import { createMemoryFileStorage, type FileEntries, type MemoryFileStorage } from './memoryFileStorage';

/** Keeps the in-memory file system in IndexedDB's default store, so that it survives a reload. */
export async function createBrowserFileStorage(): Promise<MemoryFileStorage> {
  const storedEntries = await entries<string, Uint8Array | null>();
  const fileEntries: FileEntries = new Map(storedEntries.filter(([key]) => key.startsWith('/')));
  const fileStorage = createMemoryFileStorage({
    entries: fileEntries,
    saveEntry: (path, content) => (content === undefined ? del(path) : set(path, content)),
  });

  const objectUrls = new WeakMap<Uint8Array, string>();
  fileStorage.getFileUri = (path) => {
    const bytes = fileEntries.get(path);
    if (!bytes) {
      // As on a phone, a missing file fails when the image loads, not here.
      return 'data:,';
    }
    const url =
      objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()], { type: 'image/jpeg' }));
    objectUrls.set(bytes, url);
    return url;
  };
  return fileStorage;
}
