import { strToU8, zipSync } from 'fflate';
import {
  createBackupBytes,
  createFilledContext,
  editZip,
  editZippedJson,
  pickBackupBytes,
} from '../../test/backupFiles';
import { createTestContext } from '../../test/createTestContext';

const editRecords = (editJson) => (bytes) => editZippedJson(bytes, 'records.json', editJson);
const editManifest = (editJson) => (bytes) => editZippedJson(bytes, 'manifest.json', editJson);
const editEntries = (edit) => (bytes) => editZip(bytes, edit);

const REFUSED_FILES = [
  ['a truncated zip', 'notAZip', (bytes) => bytes.slice(0, bytes.length / 2)],
  ['an empty file', 'notAZip', () => new Uint8Array()],
  ['a CSV file', 'notAZip', () => strToU8('record_type,name\r\n')],
  ['another zip', 'foreign', () => zipSync({ 'holiday.jpg': Uint8Array.of(1) })],
  ['the manifest of another app', 'foreign', editManifest((manifest) => (manifest.app = 'org.example'))],
  ['a later format', 'newer', editManifest((manifest) => (manifest.formatVersion = 2))],
  [
    'an entry outside the zip',
    'notExtractable',
    editEntries((entries) => (entries['../../x'] = Uint8Array.of(1))),
  ],
  [
    'a listed photo outside its directory',
    'damaged',
    editManifest((manifest) => (manifest.photos[0].fileName = '../records.json')),
  ],
  [
    'a record with a photo outside its directory',
    'damaged',
    editRecords((records) => (records.journalEntries[0].photoFileNames = ['../x'])),
  ],
  ['a missing photo', 'damaged', editEntries((entries) => delete entries['photos/journal.jpg'])],
  [
    'a shortened photo',
    'damaged',
    editEntries((entries) => (entries['photos/journal.jpg'] = Uint8Array.of(1))),
  ],
  ['missing records', 'damaged', editEntries((entries) => delete entries['records.json'])],
  [
    'records that are not JSON',
    'damaged',
    editEntries((entries) => (entries['records.json'] = strToU8('{"a'))),
  ],
  ['an impossible date', 'damaged', editRecords((records) => (records.tasks[0].plannedDate = '2027-02-30'))],
  ['a task without its planting', 'damaged', editRecords((records) => (records.plantings = []))],
  ['an unknown crop', 'damaged', editRecords((records) => (records.customCrops = []))],
  ['a repeated id', 'damaged', editRecords((records) => records.beds.push(records.beds[0]))],
  ['no garden', 'damaged', editRecords((records) => (records.gardens = []))],
];

let backupBytes;

beforeAll(async () => {
  backupBytes = await createBackupBytes(await createFilledContext());
});

describe('pickBackup', () => {
  it('resolves with null when the picker is cancelled', async () => {
    expect(await pickBackupBytes(await createTestContext(), null)).toBeNull();
  });

  it('changes no record before the restore is confirmed', async () => {
    const context = await createTestContext();
    const earlierRecords = context.store.getState().records;

    await pickBackupBytes(context, backupBytes);

    expect(context.store.getState().records).toBe(earlierRecords);
  });

  it.each(REFUSED_FILES)('refuses %s as %s and leaves no file', async (_description, code, buildFile) => {
    const context = await createTestContext();

    await expect(pickBackupBytes(context, buildFile(backupBytes))).rejects.toMatchObject({ code });

    expect(context.services.fileStorage.listFilePaths('')).toEqual([]);
  });

  it('refuses a file over 2 GB', async () => {
    const context = await createTestContext();

    await expect(pickBackupBytes(context, { length: 2_000_000_001 })).rejects.toMatchObject({
      code: 'tooLarge',
    });
  });

  it('refuses a zip that would expand past 2 GB without extracting it', async () => {
    const context = await createTestContext();
    jest.spyOn(context.services.archiver, 'getUncompressedByteCount').mockResolvedValue(2_000_000_001);
    const extractArchive = jest.spyOn(context.services.archiver, 'extractArchive');

    await expect(pickBackupBytes(context, backupBytes)).rejects.toMatchObject({ code: 'tooLarge' });

    expect(extractArchive).not.toHaveBeenCalled();
  });
});
