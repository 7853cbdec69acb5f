import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { shareBackup } from '../src/store/backupActions';
import { pickBackup } from '../src/store/backupReader';
import { getPhotoDirectoryPath } from '../src/store/photoFiles';
import { restoreBackup } from '../src/store/restoreActions';
import { createTestContext, type TestOptions } from './createTestContext';
import { EVERY_TABLE_PHOTOS, EVERY_TABLE_RECORDS } from './everyTableRecords';

export function ignoreProgress() {}

/** Returns a context with a record in every table and the files of its photos. */
export async function createFilledContext(options: TestOptions = {}) {
  const context = await createTestContext({ records: EVERY_TABLE_RECORDS, ...options });
  const directory = getPhotoDirectoryPath(context);
  await context.services.fileStorage.createDirectory(directory);
  for (const [fileName, bytes] of Object.entries(EVERY_TABLE_PHOTOS)) {
    await context.services.fileStorage.writeBinaryFile(`${directory}/${fileName}`, bytes);
  }
  return context;
}

export async function createBackupBytes(context): Promise<Uint8Array> {
  await shareBackup(context, ignoreProgress);
  return context.services.fileSharer.sharedFiles.at(-1).bytes;
}

export function pickBackupBytes(context, bytes: Uint8Array) {
  context.services.documentPicker.fileBytes = bytes;
  return pickBackup(context, ignoreProgress);
}

export async function restoreBackupBytes(context, bytes: Uint8Array) {
  return restoreBackup(context, await pickBackupBytes(context, bytes), ignoreProgress);
}

/** Returns the contents of the garden's photo directory by file name. */
export async function readPhotos(context) {
  const { fileStorage } = context.services;
  const directory = getPhotoDirectoryPath(context);
  const fileNames = await fileStorage.listDirectory(directory);
  return Object.fromEntries(
    fileNames.map((name) => [name, fileStorage.readBinaryFile(`${directory}/${name}`)]),
  );
}

export function editZip(bytes: Uint8Array, editEntries): Uint8Array {
  const entries = unzipSync(bytes);
  editEntries(entries);
  return zipSync(entries);
}

export function editZippedJson(bytes: Uint8Array, entryName: string, editJson): Uint8Array {
  return editZip(bytes, (entries) => {
    const json = JSON.parse(strFromU8(entries[entryName]));
    editJson(json);
    entries[entryName] = strToU8(JSON.stringify(json));
  });
}
