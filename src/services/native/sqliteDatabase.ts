import SQLite, { type SQLiteDatabase } from 'react-native-sqlite-storage';
import type { Database, SqlRow } from '../database';

// This uses the library's callbacks. Its promise for `openDatabase` resolves before the file opens,
// and after a failed open the first statement then never settles.

function openDatabaseFile(): Promise<SQLiteDatabase> {
  return new Promise((resolve, reject) => {
    // On iOS, the default location is left out of device backups and `Library` is not.
    const connection = SQLite.openDatabase(
      { name: 'sowlight.db', location: 'Library' },
      () => connection.executeSql('PRAGMA foreign_keys = ON', [], () => resolve(connection), reject),
      reject,
    );
  });
}

export function createSqliteDatabase(): Database {
  let connection: SQLiteDatabase | null = null;

  function getConnection(): SQLiteDatabase {
    if (!connection) {
      throw new Error('openConnection must resolve before the first statement');
    }
    return connection;
  }

  return {
    async openConnection() {
      connection = await openDatabaseFile();
    },

    selectRows: (sql) =>
      new Promise((resolve, reject) => {
        getConnection().readTransaction((transaction) => {
          transaction.executeSql(sql, [], (_, result) => resolve(result.rows.raw() as SqlRow[]));
        }, reject);
      }),

    runTransaction: (statements) =>
      new Promise((resolve, reject) => {
        // The library commits when the first callback returns, so every statement is queued synchronously.
        getConnection().transaction(
          (transaction) =>
            statements.forEach(({ sql, parameters }) => transaction.executeSql(sql, parameters)),
          reject,
          () => resolve(),
        );
      }),
  };
}
