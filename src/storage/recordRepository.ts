import { mapInSteps } from '../domain/records/collections';
import type { StoredRecord, TableDiff } from '../domain/records/recordDiff';
import { TABLE_NAMES, TABLE_SCHEMAS, type Records, type TableName } from '../domain/records/records';
import type { Database, SqlStatement } from '../services/database';
import { runInTasks } from '../services/runInTasks';
import type { Services } from '../services/services';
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

/** Each throws a ZodError for an invalid record, so that nothing is stored that a backup could not restore. */
function createStatementBuilders(tableName: TableName) {
  const schema = TABLE_SCHEMAS[tableName];
  const columnNames = getColumnNames(tableName);
  const placeholders = columnNames.map(() => '?').join(', ');
  const assignments = columnNames.map((name) => `${name} = ?`).join(', ');
  const insertSql = `INSERT INTO ${tableName} (${columnNames.join(', ')}) VALUES (${placeholders})`;
  const updateSql = `UPDATE ${tableName} SET ${assignments} WHERE id = ?`;

  return {
    buildInsert: (record: StoredRecord): SqlStatement => ({
      sql: insertSql,
      parameters: encodeRecord(schema.parse(record), columnNames),
    }),
    buildUpdate: (record: StoredRecord): SqlStatement => ({
      sql: updateSql,
      parameters: [...encodeRecord(schema.parse(record), columnNames), record.id],
    }),
  };
}

function buildSaveStatements({ tableName, inserted, updated }: TableDiff): SqlStatement[] {
  const { buildInsert, buildUpdate } = createStatementBuilders(tableName);
  return [...inserted.map(buildInsert), ...updated.map(buildUpdate)];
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

export function* buildReplacementStatements(records: Records): Generator<void, SqlStatement[]> {
  let statements: SqlStatement[] = [...TABLE_NAMES]
    .reverse()
    .map((tableName) => ({ sql: `DELETE FROM ${tableName}` }));
  for (const tableName of TABLE_NAMES) {
    const { buildInsert } = createStatementBuilders(tableName);
    statements = statements.concat(
      yield* mapInSteps<StoredRecord, SqlStatement>(records[tableName], buildInsert),
    );
  }
  return statements;
}

export async function replaceRecords(
  { clock, database }: Pick<Services, 'clock' | 'database'>,
  records: Records,
): Promise<void> {
  await database.runTransaction(await runInTasks(clock, buildReplacementStatements(records)));
}
