import { readFileSync } from 'node:fs';
import { createMemorySettingsStorage } from '../dev/fakes/memorySettingsStorage';
import { EMPTY_RECORDS } from '../src/domain/records/records';
import { migrateDatabase } from '../src/storage/migrateDatabase';
import { readRecords } from '../src/storage/recordRepository';
import { readSettings } from '../src/storage/settingsRepository';
import { readPhotos, restoreBackupBytes } from './backupFiles';
import { createTestContext, createTestDatabase } from './createTestContext';

function readFixture(fileName) {
  return readFileSync(`${__dirname}/fixtures/format-1/${fileName}`);
}

const expectedRecords = JSON.parse(readFixture('expectedRecords.json').toString());

async function restoreFixture() {
  const context = await createTestContext({ records: EMPTY_RECORDS });
  await restoreBackupBytes(context, new Uint8Array(readFixture('backup.zip')));
  return context;
}

describe('format version 1', () => {
  it('opens the database with every record', async () => {
    const database = await createTestDatabase(readFixture('database.sqlite'));

    await migrateDatabase(database);

    expect(await readRecords(database)).toMatchObject(expectedRecords);
  });

  it('opens the settings with every value', async () => {
    const text = readFixture('settings.json').toString();
    const { formatVersion, ...storedValues } = JSON.parse(text);

    expect(await readSettings(createMemorySettingsStorage(text))).toMatchObject(storedValues);
  });

  it('restores every record of the backup', async () => {
    const { store } = await restoreFixture();

    const gardens = [{ ...expectedRecords.gardens[0], photoDirectory: expect.any(String) }];
    expect(store.getState().records).toMatchObject({ ...expectedRecords, gardens });
  });

  it('restores the photos of the backup', async () => {
    expect(Object.keys(await readPhotos(await restoreFixture()))).toEqual(['journal.jpg', 'identified.jpg']);
  });
});
