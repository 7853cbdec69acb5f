import {
  assertByteCountWithin,
  BACKUP_APP_ID,
  BACKUP_FORMAT_VERSION,
  MANIFEST_FILE_NAME,
  MAX_BACKUP_BYTE_COUNT,
  MAX_JSON_BYTE_COUNT,
  PHOTOS_DIRECTORY_NAME,
  preferencesSchema,
  RECORDS_FILE_NAME,
  type BackupManifest,
} from '../domain/backup/backupFormat';
import type { Records } from '../domain/records/records';
import type { ProgressListener } from '../services/archiver';
import type { AppContext } from './appContext';
import { getPhotoDirectoryPath, listPhotoFileNames } from './photoFiles';
import { createTransferDirectory, deleteTemporaryPath } from './transferFiles';

/** A photo that is missing from the phone is left out, so that it cannot block the rest of the backup. */
async function copyPhotos(
  context: AppContext,
  records: Records,
  outputDirectory: string,
  onProgress: ProgressListener,
): Promise<BackupManifest['photos']> {
  const { fileStorage } = context.services;
  const sourceDirectory = getPhotoDirectoryPath(context);
  const storedNames = new Set(await fileStorage.listDirectory(sourceDirectory));
  const fileNames = listPhotoFileNames(records).filter((fileName) => storedNames.has(fileName));

  await fileStorage.createDirectory(outputDirectory);
  const photos: BackupManifest['photos'] = [];
  for (const fileName of fileNames) {
    const path = `${outputDirectory}/${fileName}`;
    await fileStorage.copyFile(`${sourceDirectory}/${fileName}`, path);
    photos.push({ fileName, byteCount: await fileStorage.getFileByteCount(path) });
    onProgress(photos.length / fileNames.length);
  }
  return photos;
}

async function writeBackupContents(
  context: AppContext,
  directory: string,
  onProgress: ProgressListener,
): Promise<void> {
  const { fileStorage, clock } = context.services;
  const { records, settings } = context.store.getState();
  const manifest: BackupManifest = {
    app: BACKUP_APP_ID,
    formatVersion: BACKUP_FORMAT_VERSION,
    createdAt: clock.getNow().toISOString(),
    preferences: preferencesSchema.parse(settings),
    photos: await copyPhotos(context, records, `${directory}/${PHOTOS_DIRECTORY_NAME}`, onProgress),
  };
  await fileStorage.writeTextFile(`${directory}/${MANIFEST_FILE_NAME}`, JSON.stringify(manifest));

  const recordsPath = `${directory}/${RECORDS_FILE_NAME}`;
  await fileStorage.writeTextFile(recordsPath, JSON.stringify(records));
  assertByteCountWithin(await fileStorage.getFileByteCount(recordsPath), MAX_JSON_BYTE_COUNT);
}

/** Rejects with a `BackupError`, and shares nothing, when a restore would refuse the backup for its size. */
export async function shareBackup(context: AppContext, onProgress: ProgressListener): Promise<void> {
  const { archiver, fileStorage, fileSharer } = context.services;
  const directory = await createTransferDirectory(context);
  const contentsDirectory = `${directory}/contents`;
  const path = `${directory}/sowlight-backup-${context.store.getState().today}.zip`;

  try {
    // Copying and zipping each take half of the progress.
    await writeBackupContents(context, contentsDirectory, (fraction) => onProgress(fraction / 2));
    await archiver.createArchive(contentsDirectory, path, (fraction) => onProgress((1 + fraction) / 2));
    assertByteCountWithin(await fileStorage.getFileByteCount(path), MAX_BACKUP_BYTE_COUNT);
    assertByteCountWithin(await archiver.getUncompressedByteCount(path), MAX_BACKUP_BYTE_COUNT);
  } catch (error) {
    await deleteTemporaryPath(context, directory);
    throw error;
  }
  await deleteTemporaryPath(context, contentsDirectory);
  await fileSharer.shareFile({ path, mimeType: 'application/zip' });
}
