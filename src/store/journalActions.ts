import type { JournalEntry } from '../domain/records/journalEntry';
import type { PhotoPickResult, PhotoSource } from '../services/photoPicker';
import type { AppContext } from './appContext';
import { commitChanges } from './commitChanges';
import { selectBedsById } from './gardenSelectors';
import { deletePhotos, listPhotoFileNames, storePhoto } from './photoFiles';

type AddPhotoResult = { status: 'stored'; fileName: string } | Exclude<PhotoPickResult, { status: 'picked' }>;

/** The stored photo belongs to no record yet. Pass it to `deleteUnusedPhotos` when its form closes. */
export async function addJournalPhoto(context: AppContext, source: PhotoSource): Promise<AddPhotoResult> {
  const result = await context.services.photoPicker.pickPhoto(source);
  return result.status === 'picked'
    ? { status: 'stored', fileName: await storePhoto(context, result.path) }
    : result;
}

/** Deletes those of `fileNames` that no record uses, after any write in progress. Never rejects. */
export function deleteUnusedPhotos(context: AppContext, fileNames: readonly string[]): Promise<void> {
  return context.enqueueWrite(async () => {
    const usedNames = new Set(listPhotoFileNames(context.store.getState().records));
    const unusedNames = fileNames.filter((fileName) => !usedNames.has(fileName));
    await deletePhotos(context, unusedNames);
  });
}

export async function saveJournalEntry(context: AppContext, entry: JournalEntry): Promise<void> {
  const storedEntry = context.store.getState().records.journalEntries.find(({ id }) => id === entry.id);
  await commitChanges(context, (state) => {
    // The bed may have been deleted in another tab while the form was open.
    const bedId = selectBedsById(state).has(entry.bedId ?? '') ? entry.bedId : null;
    return { saved: { journalEntries: [{ ...entry, bedId }] } };
  });
  await deleteUnusedPhotos(context, storedEntry?.photoFileNames ?? []);
}

export async function deleteJournalEntry(context: AppContext, entry: JournalEntry): Promise<void> {
  await commitChanges(context, () => ({ deleted: { journalEntries: [entry] } }));
  await deleteUnusedPhotos(context, entry.photoFileNames);
}
