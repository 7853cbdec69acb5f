import type { FakeMode } from '../../dev/fakes/fakeMode';
import { createFakePlantIdentifier } from '../../dev/fakes/fakePlantIdentifier';
import { createMemoryFileStorage } from '../../dev/files/memoryFileStorage';
import { createTestContext } from '../../test/createTestContext';
import { SERVICE_TIMEOUT_MS } from '../services/serviceResult';
import { discardIdentification, identifyPhoto } from './identificationActions';
import { storePhoto } from './photoFiles';

async function setUpIdentification({ mode = 'working' as FakeMode, idCount = 4, today = '2027-03-15' } = {}) {
  const fileStorage = createMemoryFileStorage();
  const plantIdentifier = createFakePlantIdentifier(mode);
  const context = await createTestContext({
    today,
    settings: { idMonth: '2027-03', idCount },
    services: { fileStorage, plantIdentifier },
  });
  const pickedPath = `${fileStorage.cacheDirectory}/picked.jpg`;
  await fileStorage.writeTextFile(pickedPath, 'jpeg');
  const photoFileName = await storePhoto(context, pickedPath);

  return {
    context,
    plantIdentifier,
    runIdentification: (signal?: AbortSignal) => identifyPhoto(context, photoFileName, signal),
    getCounts: () => ({
      idCount: context.store.getState().settings.idCount,
      recordCount: context.store.getState().records.identifications.length,
      photoCount: fileStorage.listFilePaths(fileStorage.documentDirectory).length,
    }),
  };
}

const UNCHANGED_COUNTS = { idCount: 4, recordCount: 0, photoCount: 1 };

afterEach(() => jest.useRealTimers());

it('stores the filtered reply', async () => {
  const { context, plantIdentifier, runIdentification } = await setUpIdentification();
  plantIdentifier.replyKind = 'edibility';

  await runIdentification();

  expect(context.store.getState().records.identifications).toMatchObject([{ commonName: 'Fig' }]);
});

it('counts an unsure reply', async () => {
  const { plantIdentifier, runIdentification, getCounts } = await setUpIdentification();
  plantIdentifier.replyKind = 'unsure';

  await runIdentification();

  expect(getCounts()).toEqual({ idCount: 5, recordCount: 1, photoCount: 1 });
});

it.each(['unreachable', 'refusing'] as const)('changes nothing when the identifier is %s', async (mode) => {
  const { runIdentification, getCounts } = await setUpIdentification({ mode });

  expect(await runIdentification()).toEqual({ status: 'unreachable' });
  expect(getCounts()).toEqual(UNCHANGED_COUNTS);
});

it('ignores a reply that arrives after the timeout', async () => {
  const { runIdentification, getCounts } = await setUpIdentification({ mode: 'slow' });
  jest.useFakeTimers();

  const outcome = runIdentification();
  await jest.advanceTimersByTimeAsync(2 * SERVICE_TIMEOUT_MS);

  expect(await outcome).toEqual({ status: 'unreachable' });
  expect(getCounts()).toEqual(UNCHANGED_COUNTS);
});

it('changes nothing when cancelled', async () => {
  const { runIdentification, getCounts } = await setUpIdentification();
  const controller = new AbortController();

  const outcome = runIdentification(controller.signal);
  controller.abort();

  expect(await outcome).toEqual({ status: 'cancelled' });
  expect(getCounts()).toEqual(UNCHANGED_COUNTS);
});

it('uploads nothing at the limit', async () => {
  const { plantIdentifier, runIdentification } = await setUpIdentification({ idCount: 10 });

  expect(await runIdentification()).toEqual({ status: 'limitReached' });
  expect(plantIdentifier.receivedPhotoUris).toEqual([]);
});

it('starts a new count in the next month', async () => {
  const { runIdentification, getCounts } = await setUpIdentification({ idCount: 10, today: '2027-04-01' });

  await runIdentification();

  expect(getCounts().idCount).toBe(1);
});

it('deletes the record and the photo on discard, and keeps the count', async () => {
  const { context, runIdentification, getCounts } = await setUpIdentification();
  await runIdentification();

  await discardIdentification(context, context.store.getState().records.identifications[0]);

  expect(getCounts()).toEqual({ idCount: 5, recordCount: 0, photoCount: 0 });
});
