import { applyDiffs, buildUndoChanges, diffRecords } from '../domain/records/recordDiff';
import type { RecordChanges, Records } from '../domain/records/records';
import { replaceRecords, writeDiffs } from '../storage/recordRepository';
import type { AppContext, AppState } from './appContext';

export interface Commit {
  changes: RecordChanges;
  /** Reverts `changes` in a transaction of its own. Rejects when one of its records has changed since. */
  undoChanges(): Promise<Commit>;
}

/** Writes one transaction, then updates the store. A rejection changes neither. */
export function commitChanges(
  context: AppContext,
  buildChanges: (state: AppState) => RecordChanges | Promise<RecordChanges>,
): Promise<Commit> {
  return context.enqueueWrite(async () => {
    const state = context.store.getState();
    const changes = await buildChanges(state);
    const diffs = diffRecords(state.records, changes);
    await writeDiffs(context.services.database, diffs);
    context.store.setState({ records: applyDiffs(state.records, diffs) });

    return {
      changes,
      undoChanges: () => commitChanges(context, ({ records }) => buildUndoChanges(records, diffs)),
    };
  });
}

/** Replaces every table in one transaction, then updates the store. */
export function commitReplacement(
  { store, services, enqueueWrite }: AppContext,
  records: Records,
): Promise<void> {
  return enqueueWrite(async () => {
    await replaceRecords(services, records);
    store.setState({ records });
  });
}
