import type { FileStorage } from '../../src/services/fileStorage';

/** Maps an absolute path to the file's bytes, or to null for a directory. */
export type FileEntries = Map<string, Uint8Array | null>;

export interface MemoryFileStorage extends FileStorage {
  /** Every write, copy and move rejects, as on a full disk. */
  isWriteFailing: boolean;
  readBinaryFile(path: string): Uint8Array;
  writeBinaryFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns the absolute paths of the files under `directory`, at any depth. */
  listFilePaths(directory: string): string[];
}

interface MemoryFileStorageOptions {
  /** The parent of the document and cache directories. */
  containerDirectory?: string;
  entries?: FileEntries;
  /** Called after each change. `content` is undefined when the entry was deleted. */
  saveEntry?(path: string, content: Uint8Array | null | undefined): Promise<void>;
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** As strict as the phones: a write needs its directory, and a copy or move needs a free destination. */
export function createMemoryFileStorage({
  containerDirectory = '/container',
  entries = new Map(),
  saveEntry,
}: MemoryFileStorageOptions = {}): MemoryFileStorage {
  const documentDirectory = `${containerDirectory}/documents`;
  const cacheDirectory = `${containerDirectory}/cache`;
  entries.set(documentDirectory, null).set(cacheDirectory, null);

  function listDescendants(directory: string): string[] {
    return [...entries.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  async function setEntry(path: string, content: Uint8Array | null): Promise<void> {
    if (storage.isWriteFailing) {
      throw new Error(`ENOSPC: no space left on device, write '${path}'`);
    }
    entries.set(path, content);
    await saveEntry?.(path, content);
  }

  async function deleteEntry(path: string): Promise<void> {
    entries.delete(path);
    await saveEntry?.(path, undefined);
  }

  const storage: MemoryFileStorage = {
    documentDirectory,
    cacheDirectory,
    isWriteFailing: false,

    readBinaryFile(path) {
      const bytes = entries.get(path);
      if (!bytes) {
        throw new Error(`ENOENT: no such file, open '${path}'`);
      }
      return bytes;
    },

    async writeBinaryFile(path, bytes) {
      if (entries.get(getParentDirectory(path)) !== null) {
        throw new Error(`ENOENT: no such directory, open '${path}'`);
      }
      await setEntry(path, bytes);
    },

    async createDirectory(path) {
      if (path !== '' && !entries.has(path)) {
        await storage.createDirectory(getParentDirectory(path));
        await setEntry(path, null);
      }
    },

    async appendTextFile(path, text) {
      const head = entries.get(path) ?? new Uint8Array();
      const tail = new TextEncoder().encode(text);
      const bytes = new Uint8Array(head.length + tail.length);
      bytes.set(head);
      bytes.set(tail, head.length);
      await storage.writeBinaryFile(path, bytes);
    },

    async copyFile(sourcePath, destinationPath) {
      if (entries.has(destinationPath)) {
        throw new Error(`EEXIST: file already exists, copy '${sourcePath}' to '${destinationPath}'`);
      }
      await storage.writeBinaryFile(destinationPath, storage.readBinaryFile(sourcePath));
    },

    async moveFile(sourcePath, destinationPath) {
      await storage.copyFile(sourcePath, destinationPath);
      await deleteEntry(sourcePath);
    },

    async deletePath(path) {
      const paths = entries.get(path) ? [path] : [path, ...listDescendants(path)];
      await Promise.all(paths.map(deleteEntry));
    },

    listFilePaths: (directory) => listDescendants(directory).filter((path) => entries.get(path)),
    listDirectory: async (directory) =>
      listDescendants(directory)
        .filter((path) => getParentDirectory(path) === directory)
        .map((path) => path.slice(directory.length + 1)),
    readTextFile: async (path) =>
      new TextDecoder('utf-8', { ignoreBOM: true }).decode(storage.readBinaryFile(path)),
    writeTextFile: (path, text) => storage.writeBinaryFile(path, new TextEncoder().encode(text)),
    getFileByteCount: async (path) => storage.readBinaryFile(path).length,
    getFileUri: (path) => `file://${path}`,
  };
  return storage;
}
