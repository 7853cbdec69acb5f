import { buildBedSave, type BedDraft } from '../domain/beds/bedDraft';
import { buildBedDeletion } from '../domain/plantings/deletions';
import type { AppContext } from './appContext';
import { commitChanges, type Commit } from './commitChanges';
import { selectGarden } from './gardenSelectors';

/** Creates or updates the bed with `draft.id`, and recomputes its light. */
export function saveBed(context: AppContext, draft: BedDraft): Promise<Commit> {
  return commitChanges(context, (state) =>
    buildBedSave(state.records, selectGarden(state), draft, context.services.clock.getNow()),
  );
}

export function deleteBed(context: AppContext, bedId: string): Promise<Commit> {
  return commitChanges(context, (state) => buildBedDeletion(state.records, bedId));
}
