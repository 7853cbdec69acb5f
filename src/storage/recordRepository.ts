import type { TableDiff } from '../domain/records/recordDiff';
import { TABLE_NAMES, TABLE_SCHEMAS, type Records } from '../domain/records/records';
import type { Database, SqlStatement } from '../services/database';
import { decodeRows, encodeRecord, getColumnNames } from './rowMapping';

export async function readRecords(database: Database): Promise<Records> {
  const tables = await Promise.all(
    TABLE_NAMES.map(async (tableName) => {
      const rows = await database.selectRows(`SELECT * FROM ${tableName} ORDER BY rowid`);
      return [tableName, decodeRows(tableName, rows)];
    }),
  );
  return Object.fromEntries(tables);
}

/** Throws a ZodError for an invalid record, so that nothing is stored that a backup could not restore. */
function buildSaveStatements({
  tableName,
  inserted,
  updated,
}: Pick<TableDiff, 'tableName' | 'inserted' | 'updated'>): SqlStatement[] {
  const schema = TABLE_SCHEMAS[tableName];
  const columnNames = getColumnNames(tableName);
  const placeholders = columnNames.map(() => '?').join(', ');
  const assignments = columnNames.map((name) => `${name} = ?`).join(', ');
  const insertSql = `INSERT INTO ${tableName} (${columnNames.join(', ')}) VALUES (${placeholders})`;
  const updateSql = `UPDATE ${tableName} SET ${assignments} WHERE id = ?`;

  return [
    ...inserted.map((record) => ({
      sql: insertSql,
      parameters: encodeRecord(schema.parse(record), columnNames),
    })),
    ...updated.map((record) => ({
      sql: updateSql,
      parameters: [...encodeRecord(schema.parse(record), columnNames), record.id],
    })),
  ];
}

function buildDeleteStatements({ tableName, deleted }: TableDiff): SqlStatement[] {
  return deleted.map(({ id }) => ({ sql: `DELETE FROM ${tableName} WHERE id = ?`, parameters: [id] }));
}

/** Saves referenced tables first and deletes from them last, so that every foreign key holds throughout. */
export async function writeDiffs(database: Database, diffs: TableDiff[]): Promise<void> {
  await database.runTransaction([
    ...diffs.flatMap(buildSaveStatements),
    ...[...diffs].reverse().flatMap(buildDeleteStatements),
  ]);
}

export async function replaceRecords(database: Database, records: Records): Promise<void> {
  await database.runTransaction([
    ...[...TABLE_NAMES].reverse().map((tableName) => ({ sql: `DELETE FROM ${tableName}` })),
    ...TABLE_NAMES.flatMap((tableName) =>
      buildSaveStatements({ tableName, inserted: [...records[tableName]], updated: [] }),
    ),
  ]);
}
