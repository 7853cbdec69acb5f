import { PHOTOS_DIRECTORY_NAME, preferencesSchema } from '../domain/backup/backupFormat';
import { EMPTY_RECORDS } from '../domain/records/records';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings/settings';
import type { ProgressListener } from '../services/archiver';
import type { AppContext } from './appContext';
import type { StagedBackup } from './backupReader';
import { commitReplacement } from './commitChanges';
import { updateSettings } from './settingsActions';
import { createPhotoDirectoryName, deleteUnusedDirectories } from './transferFiles';

async function movePhotos(
  { services: { fileStorage } }: AppContext,
  { directory, manifest }: StagedBackup,
  photoDirectory: string,
  onProgress: ProgressListener,
): Promise<void> {
  const outputDirectory = `${fileStorage.documentDirectory}/${photoDirectory}`;
  await fileStorage.createDirectory(outputDirectory);
  for (const [index, { fileName }] of manifest.photos.entries()) {
    await fileStorage.moveFile(
      `${directory}/${PHOTOS_DIRECTORY_NAME}/${fileName}`,
      `${outputDirectory}/${fileName}`,
    );
    onProgress((index + 1) / manifest.photos.length);
  }
}

/** Runs after the records are committed, so a failure is reported and does not reject. */
function applyPreferences(context: AppContext, preferences: Partial<Settings>): Promise<boolean> {
  return updateSettings(context, preferences).then(
    () => true,
    () => false,
  );
}

/**
 * Replaces all records and photos, or rejects and replaces nothing: the photos go to a new directory, and
 * the one transaction switches the garden to it.
 */
export async function restoreBackup(
  context: AppContext,
  backup: StagedBackup,
  onProgress: ProgressListener,
): Promise<{ arePreferencesApplied: boolean }> {
  const photoDirectory = createPhotoDirectoryName();
  const gardens = backup.records.gardens.map((garden) => ({ ...garden, photoDirectory }));
  try {
    await movePhotos(context, backup, photoDirectory, onProgress);
    await commitReplacement(context, { ...backup.records, gardens });
    return { arePreferencesApplied: await applyPreferences(context, backup.manifest.preferences) };
  } finally {
    // Removes the earlier photo directory after a success, and the new one after a failure.
    await deleteUnusedDirectories(context);
  }
}

/** The subscription and this month's identification count stay. */
export async function deleteAllData(context: AppContext): Promise<void> {
  await commitReplacement(context, EMPTY_RECORDS);
  await applyPreferences(context, preferencesSchema.parse(DEFAULT_SETTINGS));
  await deleteUnusedDirectories(context);
}
