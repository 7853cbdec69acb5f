import { createRecordId } from '../domain/records/recordId';
import type { AppContext } from './appContext';

const PHOTO_DIRECTORY_PREFIX = 'photos';

function getTransferRoot({ services }: AppContext): string {
  return `${services.fileStorage.cacheDirectory}/transfers`;
}

/** Resolves with the path of a new, empty directory in the cache for an export, backup or restore. */
export async function createTransferDirectory(context: AppContext): Promise<string> {
  const path = `${getTransferRoot(context)}/${createRecordId()}`;
  await context.services.fileStorage.createDirectory(path);
  return path;
}

export function createPhotoDirectoryName(): string {
  return `${PHOTO_DIRECTORY_PREFIX}-${createRecordId()}`;
}

/** Never rejects: `deleteUnusedDirectories` runs at every launch, and the system may clear the cache. */
export async function deleteTemporaryPath({ services }: AppContext, path: string): Promise<void> {
  await services.fileStorage.deletePath(path).catch(() => undefined);
}

/**
 * Deletes the transfer files and every photo directory but the garden's, and never rejects. A shared file
 * stays until this runs, because on Android the receiving app reads it after the share sheet closes.
 */
export async function deleteUnusedDirectories(context: AppContext): Promise<void> {
  const { fileStorage } = context.services;
  const names = await fileStorage.listDirectory(fileStorage.documentDirectory).catch(() => []);
  const usedName = context.store.getState().records.gardens[0]?.photoDirectory;
  const unusedPaths = names
    .filter((name) => name.startsWith(PHOTO_DIRECTORY_PREFIX) && name !== usedName)
    .map((name) => `${fileStorage.documentDirectory}/${name}`);
  await Promise.all(
    [getTransferRoot(context), ...unusedPaths].map((path) => deleteTemporaryPath(context, path)),
  );
}
