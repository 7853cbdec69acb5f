import { createMemoryFileStorage, type MemoryFileStorage } from '../../dev/files/memoryFileStorage';
import { createTestContext } from '../../test/createTestContext';
import { buildJournalEntry } from '../../test/recordBuilders';
import type { AppContext } from './appContext';
import { commitChanges } from './commitChanges';
import { deletePhotos, getPhotoDirectoryPath, getPhotoUri, storePhoto, sweepPhotos } from './photoFiles';

async function createContext(fileStorage: MemoryFileStorage = createMemoryFileStorage()) {
  return { context: await createTestContext({ services: { fileStorage } }), fileStorage };
}

async function storeSamplePhoto(context: AppContext): Promise<string> {
  const pickedPath = `${context.services.fileStorage.cacheDirectory}/picked.jpg`;
  await context.services.fileStorage.writeTextFile(pickedPath, 'pixels');
  return storePhoto(context, pickedPath);
}

it('leaves no copy of a stored photo in the cache', async () => {
  const { context, fileStorage } = await createContext();

  await storeSamplePhoto(context);

  expect(await fileStorage.listDirectory(fileStorage.cacheDirectory)).toEqual([]);
});

it('finds a photo after the container path changes and the cache is cleared', async () => {
  const { context, fileStorage } = await createContext(
    createMemoryFileStorage({ containerDirectory: '/old' }),
  );
  const fileName = await storeSamplePhoto(context);

  const movedEntries = fileStorage
    .listFilePaths(fileStorage.documentDirectory)
    .map((path) => [path.replace('/old', '/new'), fileStorage.readBinaryFile(path)] as const);
  const updated = await createContext(
    createMemoryFileStorage({ containerDirectory: '/new', entries: new Map(movedEntries) }),
  );

  const path = `/new/documents/photos/${fileName}`;
  expect(getPhotoUri(updated.context, fileName)).toBe(`file://${path}`);
  expect(await updated.fileStorage.readTextFile(path)).toBe('pixels');
});

it('sweeps only the photos that no record references', async () => {
  const { context, fileStorage } = await createContext();
  const journalFileName = await storeSamplePhoto(context);
  const identifiedFileName = await storeSamplePhoto(context);
  await storeSamplePhoto(context);
  await commitChanges(context, () => ({
    saved: {
      journalEntries: [buildJournalEntry({ photoFileNames: [journalFileName] })],
      identifications: [
        {
          id: 'identification',
          photoFileName: identifiedFileName,
          rank: 'unsure',
          scientificName: null,
          commonName: null,
          createdAt: '2027-03-01T07:00:00.000Z',
        },
      ],
    },
  }));

  await sweepPhotos(context);

  expect(await fileStorage.listDirectory(getPhotoDirectoryPath(context))).toEqual([
    journalFileName,
    identifiedFileName,
  ]);
});

it('sweeps nothing when the records have not loaded', async () => {
  const { context, fileStorage } = await createContext();
  await storeSamplePhoto(context);
  context.store.setState(context.store.getInitialState());

  await sweepPhotos(context);

  expect(fileStorage.listFilePaths(fileStorage.documentDirectory)).toHaveLength(1);
});

it('resolves when a photo cannot be deleted', async () => {
  const { context, fileStorage } = await createContext();
  fileStorage.deletePath = () => Promise.reject(new Error('EACCES'));

  await expect(deletePhotos(context, ['photo.jpg'])).resolves.toBeUndefined();
});
