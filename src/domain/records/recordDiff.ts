import { indexById } from './collections';
import { TABLE_NAMES, type RecordChanges, type Records, type TableName } from './records';
import { updateRows } from './rowUpdates';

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
  const table: readonly StoredRecord[] = records[tableName];
  const saves = indexById<StoredRecord>(changes.saved?.[tableName] ?? []);
  const deletions = indexById<StoredRecord>(changes.deleted?.[tableName] ?? []);
  const isDeleted = ({ id }: StoredRecord) => deletions.has(id) && !saves.has(id);

  const { updatedTable, inserted, updated, replaced } = updateRows(table, [...saves.values()]);
  const deleted = deletions.size > 0 ? table.filter(isDeleted) : [];
  const keptRecords = deleted.length > 0 ? updatedTable.filter((record) => !isDeleted(record)) : updatedTable;
  const nextRecords = inserted.length > 0 ? keptRecords.concat(inserted) : keptRecords;
  return { tableName, inserted, updated, deleted, replaced, nextRecords };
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

function hasSameValues(record: StoredRecord, other: StoredRecord | undefined): boolean {
  const fieldNames = Object.keys(record);
  return JSON.stringify(record, fieldNames) === JSON.stringify(other, fieldNames);
}

/** Throws when a record that `diffs` saved has changed since, because an undo would erase that change. */
export function buildUndoChanges(records: Records, diffs: TableDiff[]): RecordChanges {
  for (const { tableName, inserted, updated } of diffs) {
    const recordsById = indexById<StoredRecord>(records[tableName]);
    const changedRecord = [...inserted, ...updated].find(
      (record) => !hasSameValues(record, recordsById.get(record.id)),
    );
    if (changedRecord) {
      throw new Error(`Record ${changedRecord.id} of ${tableName} changed after the commit to undo`);
    }
  }
  return {
    saved: collectTables(diffs, (diff) => [...diff.replaced, ...diff.deleted]),
    deleted: collectTables(diffs, (diff) => diff.inserted),
  };
}
