import { createRecordId } from '../domain/records/recordId';
import type { Records } from '../domain/records/records';
import type { AppContext } from './appContext';
import { selectGarden, selectHasGarden } from './gardenSelectors';

// Records hold only file names, because iOS moves the app's container on every update.

export function getPhotoDirectoryPath({ store, services }: AppContext): string {
  return `${services.fileStorage.documentDirectory}/${selectGarden(store.getState()).photoDirectory}`;
}

export function getPhotoUri(context: AppContext, fileName: string): string {
  return context.services.fileStorage.getFileUri(`${getPhotoDirectoryPath(context)}/${fileName}`);
}

/** Moves a picked photo out of the cache, which the system may clear, and resolves with its file name. */
export async function storePhoto(context: AppContext, pickedPath: string): Promise<string> {
  const { fileStorage } = context.services;
  const directoryPath = getPhotoDirectoryPath(context);
  const fileName = `${createRecordId()}.jpg`;
  await fileStorage.createDirectory(directoryPath);
  await fileStorage.moveFile(pickedPath, `${directoryPath}/${fileName}`);
  return fileName;
}

/** Never rejects: `sweepPhotos` deletes a remaining file at the next launch. */
export async function deletePhotos(context: AppContext, fileNames: readonly string[]): Promise<void> {
  if (!selectHasGarden(context.store.getState())) {
    return;
  }
  const directoryPath = getPhotoDirectoryPath(context);
  await Promise.allSettled(
    fileNames.map((fileName) => context.services.fileStorage.deletePath(`${directoryPath}/${fileName}`)),
  );
}

export function listPhotoFileNames({ journalEntries, identifications }: Records): string[] {
  const journalFileNames = journalEntries.flatMap((entry) => entry.photoFileNames);
  return [...new Set([...journalFileNames, ...identifications.map(({ photoFileName }) => photoFileName)])];
}

/**
 * Deletes the photos that no record references, and never rejects. Call it only at launch: later, an
 * open form or a pending Undo may hold a photo that has no record.
 */
export async function sweepPhotos(context: AppContext): Promise<void> {
  const state = context.store.getState();
  if (!selectHasGarden(state)) {
    return;
  }
  const referencedNames = new Set(listPhotoFileNames(state.records));
  const storedNames = await context.services.fileStorage
    .listDirectory(getPhotoDirectoryPath(context))
    .catch(() => []);
  await deletePhotos(
    context,
    storedNames.filter((fileName) => !referencedNames.has(fileName)),
  );
}
