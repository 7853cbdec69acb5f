import { applyDiffs, buildUndoChanges, diffRecords } from '../domain/records/recordDiff';
import type { RecordChanges } from '../domain/records/records';
import { writeDiffs } from '../storage/recordRepository';
import type { AppContext, AppState } from './appContext';

export interface Commit {
  changes: RecordChanges;
  /** Reverts `changes` in a transaction of its own. */
  undoChanges(): Promise<Commit>;
}

/** The only way that records change: one transaction, then the store. A rejection changes neither. */
export function commitChanges(
  context: AppContext,
  buildChanges: (state: AppState) => RecordChanges,
): Promise<Commit> {
  return context.enqueueWrite(async () => {
    const state = context.store.getState();
    const changes = buildChanges(state);
    const diffs = diffRecords(state.records, changes);
    await writeDiffs(context.services.database, diffs);
    context.store.setState({ records: applyDiffs(state.records, diffs) });

    const undo = buildUndoChanges(diffs);
    return { changes, undoChanges: () => commitChanges(context, () => undo) };
  });
}
