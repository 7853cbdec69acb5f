import {
  createBackupBytes,
  createFilledContext,
  editZippedJson,
  ignoreProgress,
  pickBackupBytes,
  readPhotos,
  restoreBackupBytes,
} from '../../test/backupFiles';
import { createTestContext } from '../../test/createTestContext';
import { EVERY_TABLE_PHOTOS, EVERY_TABLE_RECORDS } from '../../test/everyTableRecords';
import { buildBed, buildGarden } from '../../test/recordBuilders';
import { countRecords, EMPTY_RECORDS, TABLE_NAMES } from '../domain/records/records';
import { readRecords } from '../storage/recordRepository';
import { getPhotoDirectoryPath } from './photoFiles';
import { deleteAllData, restoreBackup } from './restoreActions';
import { deleteUnusedDirectories } from './transferFiles';

const RESTORED_RECORDS = {
  ...EVERY_TABLE_RECORDS,
  gardens: [{ ...EVERY_TABLE_RECORDS.gardens[0], photoDirectory: expect.any(String) }],
};
/** One DELETE a table, then one INSERT a record. */
const STATEMENT_INDEXES = [...Array(TABLE_NAMES.length + countRecords(EVERY_TABLE_RECORDS)).keys()];

let backupBytes;

beforeAll(async () => {
  const settings = { units: 'imperial', reminderHour: 19, isPro: true, idCount: 1 };
  backupBytes = await createBackupBytes(await createFilledContext({ settings }));
});

async function restoreOnFreshInstall(bytes = backupBytes, settings = {}) {
  const context = await createTestContext({ records: EMPTY_RECORDS, settings });
  await restoreBackupBytes(context, bytes);
  return context;
}

describe('restoreBackup', () => {
  it('gives a fresh install the same records', async () => {
    const { services } = await restoreOnFreshInstall();

    expect(await readRecords(services.database)).toEqual(RESTORED_RECORDS);
  });

  it('gives a fresh install the same photos', async () => {
    expect(await readPhotos(await restoreOnFreshInstall())).toEqual(EVERY_TABLE_PHOTOS);
  });

  it('applies the preferences', async () => {
    const { store } = await restoreOnFreshInstall();

    expect(store.getState().settings).toMatchObject({ units: 'imperial', reminderHour: 19 });
  });

  it('never restores the subscription or the identification count', async () => {
    const editedBytes = editZippedJson(backupBytes, 'manifest.json', ({ preferences }) =>
      Object.assign(preferences, { isPro: true, idCount: 0 }),
    );

    const { store } = await restoreOnFreshInstall(editedBytes, { idCount: 9 });

    expect(store.getState().settings).toMatchObject({ isPro: false, idCount: 9 });
  });

  it('removes the records that the backup lacks', async () => {
    const context = await createTestContext({ records: { beds: [buildBed({ id: 'later-bed' })] } });

    await restoreBackupBytes(context, backupBytes);

    expect(context.store.getState().records).toEqual(RESTORED_RECORDS);
  });

  it('leaves only the restored photos on the phone', async () => {
    const context = await createFilledContext();

    await restoreBackupBytes(context, backupBytes);

    const directory = getPhotoDirectoryPath(context);
    expect(context.services.fileStorage.listFilePaths('')).toEqual([
      `${directory}/journal.jpg`,
      `${directory}/identified.jpg`,
    ]);
  });

  it('restores a backup that was made while one photo was missing', async () => {
    const source = await createFilledContext();
    await source.services.fileStorage.deletePath(`${getPhotoDirectoryPath(source)}/journal.jpg`);

    const context = await restoreOnFreshInstall(await createBackupBytes(source));

    expect(Object.keys(await readPhotos(context))).toEqual(['identified.jpg']);
  });

  it.each(STATEMENT_INDEXES)(
    'keeps the earlier state whole when statement %i fails',
    async (statementIndex) => {
      const records = { ...EVERY_TABLE_RECORDS, gardens: [buildGarden({ name: 'Earlier garden' })] };
      const context = await createFilledContext({ records });
      const { database, fileStorage } = context.services;
      const earlierState = context.store.getState();
      const earlierPaths = fileStorage.listFilePaths('');
      database.failingStatementIndex = statementIndex;

      await expect(restoreBackupBytes(context, backupBytes)).rejects.toThrow('Injected');

      expect(context.store.getState()).toBe(earlierState);
      expect(await readRecords(database)).toEqual(records);
      expect(fileStorage.listFilePaths('')).toEqual(earlierPaths);
    },
  );

  it('keeps the earlier photos when the disk is full', async () => {
    const context = await createFilledContext();
    const backup = await pickBackupBytes(context, backupBytes);
    context.services.fileStorage.isWriteFailing = true;

    await expect(restoreBackup(context, backup, ignoreProgress)).rejects.toThrow('ENOSPC');

    expect(await readPhotos(context)).toEqual(EVERY_TABLE_PHOTOS);
  });
});

describe('deleteUnusedDirectories', () => {
  it('removes the photos of an interrupted restore and keeps the current ones', async () => {
    const context = await createFilledContext();
    const { fileStorage } = context.services;
    await fileStorage.createDirectory(`${fileStorage.documentDirectory}/photos-interrupted`);

    await deleteUnusedDirectories(context);

    expect(await fileStorage.listDirectory(fileStorage.documentDirectory)).toEqual(['photos']);
  });
});

describe('deleteAllData', () => {
  it('empties the database', async () => {
    const context = await createFilledContext();

    await deleteAllData(context);

    expect(await readRecords(context.services.database)).toEqual(EMPTY_RECORDS);
  });

  it('removes the photos and earlier exports', async () => {
    const context = await createFilledContext();
    await createBackupBytes(context);

    await deleteAllData(context);

    expect(context.services.fileStorage.listFilePaths('')).toEqual([]);
  });

  it('keeps the subscription and the identification count', async () => {
    const context = await createFilledContext({ settings: { isPro: true, idCount: 7 } });

    await deleteAllData(context);

    expect(context.store.getState().settings).toMatchObject({ isPro: true, idCount: 7 });
  });
});
