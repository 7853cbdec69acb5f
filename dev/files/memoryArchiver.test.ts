import { strToU8, zipSync } from 'fflate';
import { createMemoryArchiver } from './memoryArchiver';
import { createMemoryFileStorage } from './memoryFileStorage';

const ARCHIVE_PATH = '/container/cache/archive.zip';

it.each(['../escaped.txt', 'photos/../../escaped.txt', '/escaped.txt', '..\\escaped.txt'])(
  'refuses the entry name %s',
  async (entryName) => {
    const fileStorage = createMemoryFileStorage();
    await fileStorage.writeBinaryFile(ARCHIVE_PATH, zipSync({ [entryName]: strToU8('text') }));

    const extraction = createMemoryArchiver(fileStorage).extractArchive(ARCHIVE_PATH, '/output', jest.fn());

    await expect(extraction).rejects.toThrow('outside outputDirectory');
    expect(fileStorage.listFilePaths('')).toEqual([ARCHIVE_PATH]);
  },
);
