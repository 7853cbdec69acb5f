import * as fs from '@dr.pogodin/react-native-fs';
import { convertUriToPath } from './fileUri';
import { phoneFileStorage, readFileBytes } from './phoneFileStorage';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: jest.fn(),
  readdir: jest.fn(() => Promise.reject(new Error('Folder does not exist'))),
  unlink: jest.fn(() => Promise.reject(new Error('File does not exist'))),
  readFile: jest.fn(),
}));

it('lists a missing directory as empty', async () => {
  jest.mocked(fs.exists).mockResolvedValue(false);

  expect(await phoneFileStorage.listDirectory('/missing')).toEqual([]);
});

it('resolves when the path to delete is missing', async () => {
  jest.mocked(fs.exists).mockResolvedValue(false);

  await expect(phoneFileStorage.deletePath('/missing')).resolves.toBeUndefined();
});

it('rejects when an existing path cannot be deleted', async () => {
  jest.mocked(fs.exists).mockResolvedValue(true);

  await expect(phoneFileStorage.deletePath('/locked')).rejects.toThrow();
});

it('percent-encodes a file URI and decodes it again', () => {
  const uri = phoneFileStorage.getFileUri('/My Files/50% #1.jpg');

  expect(uri).toBe('file:///My%20Files/50%25%20%231.jpg');
  expect(convertUriToPath(uri)).toBe('/My Files/50% #1.jpg');
});

it('refuses to convert a content URI to a path', () => {
  expect(() => convertUriToPath('content://media/1')).toThrow('file://');
});

it('reads every byte value of a file unchanged', async () => {
  const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
  jest.mocked(fs.readFile).mockResolvedValue(Buffer.from(bytes).toString('latin1'));

  expect(await readFileBytes('file:///My%20Files/photo.jpg')).toEqual(bytes);
  expect(fs.readFile).toHaveBeenCalledWith('/My Files/photo.jpg', 'ascii');
});
