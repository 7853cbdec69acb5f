import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createMemoryFileStorage } from '../../../dev/files/memoryFileStorage';
import { createPhonePhotoPicker } from './phonePhotoPicker';

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));

const ORIGINAL_URI = 'file:///container/cache/IMG%201.heic';
const RESIZED_PATH = '/container/cache/resized.jpg';

async function createPickerWithPhoto() {
  const fileStorage = createMemoryFileStorage();
  await fileStorage.writeTextFile('/container/cache/IMG 1.heic', 'pixels and GPS');
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri: ORIGINAL_URI }] });
  jest
    .mocked(ImageResizer.createResizedImage)
    .mockResolvedValue({ path: RESIZED_PATH, uri: '', name: '', size: 1, width: 1280, height: 960 });
  return { picker: createPhonePhotoPicker(fileStorage), fileStorage };
}

it('re-encodes the photo as a JPEG of at most 1280 px without metadata', async () => {
  const { picker } = await createPickerWithPhoto();

  expect(await picker.pickPhoto('library')).toEqual({ status: 'picked', path: RESIZED_PATH });
  const options = { mode: 'contain', onlyScaleDown: true };
  expect(ImageResizer.createResizedImage).toHaveBeenLastCalledWith(
    ...[ORIGINAL_URI, 1280, 1280, 'JPEG', 80, 0, null, false, options],
  );
});

it('deletes the full-size temporary copy', async () => {
  const { picker, fileStorage } = await createPickerWithPhoto();

  await picker.pickPhoto('library');

  expect(fileStorage.listFilePaths(fileStorage.cacheDirectory)).toEqual([]);
});

it('rejects and deletes the temporary copy when the photo cannot be decoded', async () => {
  const { picker, fileStorage } = await createPickerWithPhoto();
  jest.mocked(ImageResizer.createResizedImage).mockRejectedValue(new Error('Unable to load source image'));

  await expect(picker.pickPhoto('library')).rejects.toThrow('Unable to load');
  expect(fileStorage.listFilePaths(fileStorage.cacheDirectory)).toEqual([]);
});

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'permissionDenied'],
  [{ errorCode: 'camera_unavailable' }, 'cameraUnavailable'],
] as const)('maps the response %j to %s', async (response, status) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await createPhonePhotoPicker(createMemoryFileStorage()).pickPhoto('camera')).toEqual({ status });
});

it('rejects with the message of any other picker error', async () => {
  jest.mocked(launchCamera).mockResolvedValue({ errorCode: 'others', errorMessage: 'Activity error' });

  await expect(createPhonePhotoPicker(createMemoryFileStorage()).pickPhoto('camera')).rejects.toThrow(
    'Activity error',
  );
});
