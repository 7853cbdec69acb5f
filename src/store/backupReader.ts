import {
  assertByteCountWithin,
  BackupError,
  MANIFEST_FILE_NAME,
  MAX_BACKUP_BYTE_COUNT,
  MAX_JSON_BYTE_COUNT,
  parseBackupManifest,
  PHOTOS_DIRECTORY_NAME,
  RECORDS_FILE_NAME,
  type BackupErrorCode,
  type BackupManifest,
} from '../domain/backup/backupFormat';
import { parseBackupRecords } from '../domain/backup/backupRecords';
import type { Records } from '../domain/records/records';
import type { ProgressListener } from '../services/archiver';
import type { FileStorage } from '../services/fileStorage';
import { runInTasks } from '../services/runInTasks';
import type { AppContext } from './appContext';
import { createTransferDirectory, deleteTemporaryPath } from './transferFiles';

/** A validated backup, extracted into the cache. */
export interface StagedBackup {
  directory: string;
  manifest: BackupManifest;
  records: Records;
}

function createRefusal(code: BackupErrorCode) {
  return (cause: unknown): never => {
    throw new BackupError(code, String(cause));
  };
}

async function readJsonFile(
  fileStorage: FileStorage,
  path: string,
  errorCode: BackupErrorCode,
): Promise<unknown> {
  const throwRefusal = createRefusal(errorCode);
  assertByteCountWithin(await fileStorage.getFileByteCount(path).catch(throwRefusal), MAX_JSON_BYTE_COUNT);
  return fileStorage.readTextFile(path).then(JSON.parse).catch(throwRefusal);
}

async function assertPhotosComplete(fileStorage: FileStorage, directory: string, manifest: BackupManifest) {
  for (const { fileName, byteCount } of manifest.photos) {
    const path = `${directory}/${PHOTOS_DIRECTORY_NAME}/${fileName}`;
    const actualByteCount = await fileStorage.getFileByteCount(path).catch(createRefusal('damaged'));
    if (actualByteCount !== byteCount) {
      throw new BackupError('damaged', `${fileName} has ${actualByteCount} bytes, expected ${byteCount}`);
    }
  }
}

async function stageBackup(
  context: AppContext,
  archivePath: string,
  onProgress: ProgressListener,
): Promise<StagedBackup> {
  const { archiver, clock, fileStorage } = context.services;
  const byteCount = await archiver.getUncompressedByteCount(archivePath).catch(createRefusal('notAZip'));
  assertByteCountWithin(byteCount, MAX_BACKUP_BYTE_COUNT);

  const directory = await createTransferDirectory(context);
  try {
    await archiver.extractArchive(archivePath, directory, onProgress).catch(createRefusal('notExtractable'));
    const manifest = parseBackupManifest(
      await readJsonFile(fileStorage, `${directory}/${MANIFEST_FILE_NAME}`, 'foreign'),
    );
    const recordsJson = await readJsonFile(fileStorage, `${directory}/${RECORDS_FILE_NAME}`, 'damaged');
    const records = await runInTasks(clock, parseBackupRecords(recordsJson));
    await assertPhotosComplete(fileStorage, directory, manifest);
    return { directory, manifest, records };
  } catch (error) {
    await deleteTemporaryPath(context, directory);
    throw error;
  }
}

/** Changes no record. Resolves with null when the picker is cancelled; a refused file is a `BackupError`. */
export async function pickBackup(
  context: AppContext,
  onProgress: ProgressListener,
): Promise<StagedBackup | null> {
  const picked = await context.services.documentPicker.pickArchive(MAX_BACKUP_BYTE_COUNT);
  if (picked.status === 'cancelled') {
    return null;
  }
  if (picked.status === 'tooLarge') {
    throw new BackupError('tooLarge', `byteCount ${picked.byteCount} exceeds ${MAX_BACKUP_BYTE_COUNT}`);
  }
  try {
    return await stageBackup(context, picked.path, onProgress);
  } finally {
    await deleteTemporaryPath(context, picked.path);
  }
}
