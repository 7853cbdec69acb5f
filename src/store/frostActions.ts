import type { OwnFrostDates } from '../domain/frost/ownFrostDates';
import type { FrostLog } from '../domain/records/garden';
import { createRecordId } from '../domain/records/recordId';
import type { AppContext } from './appContext';
import { commitClimateChanges, type ClimateCommit } from './climateActions';
import { selectGarden } from './gardenSelectors';

export type FrostLogDraft = Pick<FrostLog, 'date' | 'kind' | 'isConfirmed'>;

/** Saves a new log, or replaces the one with `logId`. One log is kept per date and kind. */
export function saveFrostLog(
  context: AppContext,
  draft: FrostLogDraft,
  logId?: string,
): Promise<ClimateCommit> {
  return commitClimateChanges(context, (state) => {
    if (draft.date > state.today) {
      throw new RangeError(`date must not be after today (${state.today}), received ${draft.date}`);
    }
    const id = logId ?? createRecordId();
    const sameFrostLogs = state.records.frostLogs.filter(
      (log) => log.date === draft.date && log.kind === draft.kind,
    );
    const log = { ...draft, id, gardenId: selectGarden(state).id, loggedDate: state.today };
    return { saved: { frostLogs: [log] }, deleted: { frostLogs: sameFrostLogs } };
  });
}

export function confirmFrostLog(context: AppContext, log: FrostLog): Promise<ClimateCommit> {
  return commitClimateChanges(context, () => ({ saved: { frostLogs: [{ ...log, isConfirmed: true }] } }));
}

export function deleteFrostLog(context: AppContext, log: FrostLog): Promise<ClimateCommit> {
  return commitClimateChanges(context, () => ({ deleted: { frostLogs: [log] } }));
}

export function saveOwnFrostDates(context: AppContext, ownDates: OwnFrostDates): Promise<ClimateCommit> {
  return commitClimateChanges(context, (state) => ({
    saved: { gardens: [{ ...selectGarden(state), ...ownDates }] },
  }));
}
