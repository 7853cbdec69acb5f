import { unzipSync, zipSync } from 'fflate';
import type { Archiver } from '../../src/services/archiver';
import { getParentDirectory, type MemoryFileStorage } from './memoryFileStorage';

function assertRelativeEntryName(entryName: string): void {
  if (entryName.startsWith('/') || entryName.split(/[/\\]/).includes('..')) {
    throw new Error(`Zip entry '${entryName}' points outside outputDirectory`);
  }
}

export function createMemoryArchiver(fileStorage: MemoryFileStorage): Archiver {
  return {
    async createArchive(sourceDirectory, archivePath, onProgress) {
      const zipEntries = fileStorage
        .listFilePaths(sourceDirectory)
        .map((path) => [path.slice(sourceDirectory.length + 1), fileStorage.readBinaryFile(path)] as const);
      onProgress(0);
      await fileStorage.writeBinaryFile(archivePath, zipSync(Object.fromEntries(zipEntries), { level: 1 }));
      onProgress(1);
    },

    async getUncompressedByteCount(archivePath) {
      let byteCount = 0;
      unzipSync(fileStorage.readBinaryFile(archivePath), {
        filter({ originalSize }) {
          byteCount += originalSize;
          return false;
        },
      });
      return byteCount;
    },

    async extractArchive(archivePath, outputDirectory, onProgress) {
      const zipEntries = Object.entries(unzipSync(fileStorage.readBinaryFile(archivePath)));
      await fileStorage.createDirectory(outputDirectory);
      for (const [index, [entryName, bytes]] of zipEntries.entries()) {
        assertRelativeEntryName(entryName);
        const path = `${outputDirectory}/${entryName}`;
        await fileStorage.createDirectory(getParentDirectory(path));
        if (!entryName.endsWith('/')) {
          await fileStorage.writeBinaryFile(path, bytes);
        }
        onProgress((index + 1) / zipEntries.length);
      }
    },
  };
}
