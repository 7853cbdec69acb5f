import { findUpdatedIndexes } from './rowUpdates';

/** An insert has no `oldRow`, and a delete has no `newRow`. */
export interface RowChange<Row> {
  oldRow?: Row;
  newRow?: Row;
}

/** A commit keeps the order of the rows and appends its inserts, so one pass pairs the two tables. */
function scanRowChanges<Row extends { id: string }>(
  previousTable: readonly Row[],
  table: readonly Row[],
): RowChange<Row>[] {
  const changes: RowChange<Row>[] = [];
  let index = 0;
  for (const oldRow of previousTable) {
    const newRow: Row | undefined = table[index];
    if (newRow === oldRow) {
      index++;
    } else if (newRow?.id === oldRow.id) {
      changes.push({ oldRow, newRow });
      index++;
    } else {
      changes.push({ oldRow });
    }
  }
  return changes.concat(table.slice(index).map((newRow) => ({ newRow })));
}

/** Returns the changes that turn `previousTable` into `table`. Only an insert or a delete needs a scan. */
export function listRowChanges<Row extends { id: string }>(
  previousTable: readonly Row[],
  table: readonly Row[],
): RowChange<Row>[] {
  const updatedIndexes = findUpdatedIndexes(previousTable, table);
  return updatedIndexes
    ? updatedIndexes.map((index) => ({ oldRow: previousTable[index], newRow: table[index] }))
    : scanRowChanges(previousTable, table);
}
