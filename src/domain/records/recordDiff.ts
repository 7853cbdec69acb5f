import { indexById } from './collections';
import { TABLE_NAMES, type RecordChanges, type Records, type TableName } from './records';

export interface StoredRecord {
  id: string;
}

export interface TableDiff {
  tableName: TableName;
  inserted: StoredRecord[];
  updated: StoredRecord[];
  deleted: StoredRecord[];
  /** The earlier versions of `updated`. */
  replaced: StoredRecord[];
  /** The whole table after the change. */
  nextRecords: StoredRecord[];
}

function diffTable(tableName: TableName, records: Records, changes: RecordChanges): TableDiff {
  const unmatchedSaves = indexById<StoredRecord>(changes.saved?.[tableName] ?? []);
  const deletions = indexById<StoredRecord>(changes.deleted?.[tableName] ?? []);
  const diff: TableDiff = {
    tableName,
    inserted: [],
    updated: [],
    deleted: [],
    replaced: [],
    nextRecords: [],
  };

  for (const record of records[tableName]) {
    const savedRecord = unmatchedSaves.get(record.id);
    if (savedRecord) {
      unmatchedSaves.delete(record.id);
      diff.updated.push(savedRecord);
      diff.replaced.push(record);
      diff.nextRecords.push(savedRecord);
    } else if (deletions.has(record.id)) {
      diff.deleted.push(record);
    } else {
      diff.nextRecords.push(record);
    }
  }
  diff.inserted = [...unmatchedSaves.values()];
  diff.nextRecords = diff.nextRecords.concat(diff.inserted);
  return diff;
}

/** Returns a diff for each table that `changes` touches, referenced tables first. A save outranks a delete. */
export function diffRecords(records: Records, changes: RecordChanges): TableDiff[] {
  return TABLE_NAMES.filter((name) => changes.saved?.[name]?.length || changes.deleted?.[name]?.length).map(
    (name) => diffTable(name, records, changes),
  );
}

function collectTables(
  diffs: TableDiff[],
  getRecords: (diff: TableDiff) => StoredRecord[],
): Partial<Records> {
  return Object.fromEntries(diffs.map((diff) => [diff.tableName, getRecords(diff)]));
}

/** Untouched tables keep their identity, so that selectors over them do not recompute. */
export function applyDiffs(records: Records, diffs: TableDiff[]): Records {
  return { ...records, ...collectTables(diffs, (diff) => diff.nextRecords) };
}

export function buildUndoChanges(diffs: TableDiff[]): RecordChanges {
  return {
    saved: collectTables(diffs, (diff) => [...diff.replaced, ...diff.deleted]),
    deleted: collectTables(diffs, (diff) => diff.inserted),
  };
}
