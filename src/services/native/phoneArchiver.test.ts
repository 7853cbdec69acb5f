import { subscribe, unzip, zip } from 'react-native-zip-archive';
import { createMemoryFileStorage } from '../../../dev/files/memoryFileStorage';
import { createPhoneArchiver } from './phoneArchiver';

jest.mock('react-native-zip-archive', () => ({ subscribe: jest.fn(), unzip: jest.fn(), zip: jest.fn() }));

const ARCHIVE_PATH = '/container/cache/backup.zip';
const removeSubscription = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(subscribe).mockReturnValue({ remove: removeSubscription });
});

it('deletes an earlier archive, to which Android would add', async () => {
  const fileStorage = createMemoryFileStorage();
  await fileStorage.writeTextFile(ARCHIVE_PATH, 'earlier backup');
  let pathsAtStart: string[] | undefined;
  jest.mocked(zip).mockImplementation(async () => {
    pathsAtStart = fileStorage.listFilePaths(fileStorage.cacheDirectory);
    return ARCHIVE_PATH;
  });

  await createPhoneArchiver(fileStorage).createArchive('/source', ARCHIVE_PATH, jest.fn());

  expect(pathsAtStart).toEqual([]);
});

it('reports progress during an extraction', async () => {
  const onProgress = jest.fn();
  jest.mocked(unzip).mockImplementation(async () => {
    const [[listener]] = jest.mocked(subscribe).mock.calls;
    listener({ progress: 0.5, filePath: 'photo.jpg' });
    return '/output';
  });

  await createPhoneArchiver(createMemoryFileStorage()).extractArchive(ARCHIVE_PATH, '/output', onProgress);

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

it('rejects and unsubscribes when an entry points outside outputDirectory', async () => {
  jest.mocked(unzip).mockRejectedValue({ code: 'ERR_UNSAFE_PATH' });
  const archiver = createPhoneArchiver(createMemoryFileStorage());

  await expect(archiver.extractArchive(ARCHIVE_PATH, '/output', jest.fn())).rejects.toEqual({
    code: 'ERR_UNSAFE_PATH',
  });
  expect(removeSubscription).toHaveBeenCalledTimes(1);
});
