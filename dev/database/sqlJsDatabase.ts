import type { Database as SqlJsConnection, SqlJsStatic } from 'sql.js';
import type { Database, SqlRow } from '../../src/services/database';
import { assertPhoneSupportsSql } from './phoneSqlRules';

export interface SqlJsDatabase extends Database {
  isOpenFailing: boolean;
  /** Every transaction fails when it reaches the statement at this index. */
  failingStatementIndex: number | null;
  exportFile(): Uint8Array;
}

interface SqlJsDatabaseOptions {
  sqlJs: SqlJsStatic;
  initialFile?: Uint8Array;
  /** Receives the database file after each commit. */
  saveFile?(file: Uint8Array): Promise<void>;
}

function readRows(connection: SqlJsConnection, sql: string): SqlRow[] {
  const statement = connection.prepare(sql);
  const rows: SqlRow[] = [];
  while (statement.step()) {
    rows.push(statement.getAsObject() as SqlRow);
  }
  statement.free();
  return rows;
}

export function createSqlJsDatabase({ sqlJs, initialFile, saveFile }: SqlJsDatabaseOptions): SqlJsDatabase {
  const connection = new sqlJs.Database(initialFile);

  const database: SqlJsDatabase = {
    isOpenFailing: false,
    failingStatementIndex: null,
    exportFile: () => connection.export(),

    async openConnection() {
      if (database.isOpenFailing) {
        throw new Error('Injected failure in openConnection');
      }
      connection.run('PRAGMA foreign_keys = ON');
    },

    async selectRows(sql) {
      assertPhoneSupportsSql(sql);
      return readRows(connection, sql);
    },

    async runTransaction(statements) {
      new Set(statements.map(({ sql }) => sql)).forEach(assertPhoneSupportsSql);
      connection.run('BEGIN');
      try {
        statements.forEach(({ sql, parameters }, index) => {
          if (index === database.failingStatementIndex) {
            throw new Error(`Injected failure at statement index ${index}`);
          }
          connection.run(sql, parameters);
        });
        connection.run('COMMIT');
      } catch (error) {
        connection.run('ROLLBACK');
        throw error;
      }
      await saveFile?.(connection.export());
    },
  };
  return database;
}
