import { toIsoDate } from '../domain/dates/isoDate';
import { countIdentification, getRemainingCount } from '../domain/identification/allowance';
import { filterRecognitionReply } from '../domain/identification/replyFilter';
import type { Identification } from '../domain/records/identification';
import { createRecordId } from '../domain/records/recordId';
import { awaitServiceResult } from '../services/serviceResult';
import type { AppContext } from './appContext';
import { commitChanges } from './commitChanges';
import { deletePhotos, getPhotoUri } from './photoFiles';
import { updateSettings } from './settingsActions';

export type IdentificationOutcome =
  | { status: 'identified'; identification: Identification }
  | { status: 'limitReached' | 'unreachable' | 'cancelled' };

/** Reads the clock, because the month can change while the app stays open. */
export function isIdentificationLimitReached({ store, services }: AppContext): boolean {
  return getRemainingCount(store.getState().settings, toIsoDate(services.clock.getNow())) === 0;
}

/**
 * Uploads a stored photo, then saves and counts the filtered reply. Any other outcome changes nothing
 * and leaves the photo for a retry. Rejects when the record cannot be written.
 */
export async function identifyPhoto(
  context: AppContext,
  photoFileName: string,
  signal?: AbortSignal,
): Promise<IdentificationOutcome> {
  if (isIdentificationLimitReached(context)) {
    return { status: 'limitReached' };
  }

  const { plantIdentifier, clock } = context.services;
  const result = await awaitServiceResult(
    plantIdentifier.identifyPlant(getPhotoUri(context, photoFileName), signal),
  );
  if (signal?.aborted) {
    return { status: 'cancelled' };
  }
  if (!result.isOk) {
    return { status: 'unreachable' };
  }

  const now = clock.getNow();
  const identification: Identification = {
    id: createRecordId(),
    photoFileName,
    ...filterRecognitionReply(result.value),
    createdAt: now.toISOString(),
  };
  await commitChanges(context, () => ({ saved: { identifications: [identification] } }));
  // The record is saved, so a failed settings write costs one uncounted identification and not the answer.
  await updateSettings(context, (settings) => ({
    ...countIdentification(settings, toIsoDate(now)),
    hasSeenUploadNotice: true,
  })).catch(() => undefined);
  return { status: 'identified', identification };
}

/** Deletes the record and its photo. The identification stays counted. */
export async function discardIdentification(
  context: AppContext,
  identification: Identification,
): Promise<void> {
  await commitChanges(context, () => ({ deleted: { identifications: [identification] } }));
  await deletePhotos(context, [identification.photoFileName]);
}
