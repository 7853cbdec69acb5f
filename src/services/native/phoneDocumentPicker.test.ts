import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { createMemoryFileStorage } from '../../../dev/files/memoryFileStorage';
import { createPhoneDocumentPicker } from './phoneDocumentPicker';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: { zip: 'application/zip' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

const CONTENT = '0123456789';

function createPicker(document: { uri?: string; size: number | null }) {
  const fileStorage = createMemoryFileStorage();
  jest.mocked(pick).mockResolvedValue([{ uri: 'content://downloads/1', ...document }] as never);
  jest.mocked(keepLocalCopy).mockImplementation(async ({ files: [{ uri, fileName }] }) => {
    await fileStorage.createDirectory('/container/cache/unique id');
    await fileStorage.writeTextFile(`/container/cache/unique id/${fileName}`, CONTENT);
    return [
      { status: 'success', sourceUri: uri, localUri: `file:///container/cache/unique%20id/${fileName}` },
    ];
  });
  const listCache = () => fileStorage.listDirectory(fileStorage.cacheDirectory);
  return { picker: createPhoneDocumentPicker(fileStorage), fileStorage, listCache };
}

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(Platform, { OS: 'android' });
});

it('leaves only the copy in the cache', async () => {
  const { picker, fileStorage, listCache } = createPicker({ size: CONTENT.length });

  const result = await picker.pickArchive(CONTENT.length);

  const [fileName, ...otherNames] = await listCache();
  expect(otherNames).toEqual([]);
  expect(result).toEqual({ status: 'picked', path: `/container/cache/${fileName}` });
  expect(await fileStorage.readTextFile(`/container/cache/${fileName}`)).toBe(CONTENT);
});

it('reports the cancellation error as a cancelled pick', async () => {
  const { picker } = createPicker({ size: 1 });
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await picker.pickArchive(100)).toEqual({ status: 'cancelled' });
});

it('refuses an oversized file without copying it', async () => {
  const { picker } = createPicker({ size: 101 });

  expect(await picker.pickArchive(100)).toEqual({ status: 'tooLarge', byteCount: 101 });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

it('deletes the copy that iOS imported of an oversized file', async () => {
  Object.assign(Platform, { OS: 'ios' });
  const { picker, fileStorage, listCache } = createPicker({
    uri: 'file:///container/cache/a%20b.zip',
    size: 101,
  });
  await fileStorage.writeTextFile('/container/cache/a b.zip', CONTENT);

  await picker.pickArchive(100);

  expect(await listCache()).toEqual([]);
});

it('refuses and deletes an oversized file whose provider reports no size', async () => {
  const { picker, listCache } = createPicker({ size: null });

  expect(await picker.pickArchive(9)).toEqual({ status: 'tooLarge', byteCount: 10 });
  expect(await listCache()).toEqual([]);
});

it('rejects when the copy resolves with an error status', async () => {
  const { picker } = createPicker({ size: 1 });
  jest.mocked(keepLocalCopy).mockResolvedValue([{ status: 'error', sourceUri: '', copyError: 'ENOSPC' }]);

  await expect(picker.pickArchive(100)).rejects.toThrow('ENOSPC');
});
