import type { Database } from '../services/database';
import { createTables } from './migrations/001_createTables';

/** The migration at index N produces version N + 1. Append only: a released migration never changes. */
const MIGRATIONS: string[][] = [createTables];

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`Database version ${version} is newer than the supported version ${MIGRATIONS.length}`);
  }
}

async function readDatabaseVersion(database: Database): Promise<number> {
  const versionTables = await database.selectRows("SELECT name FROM sqlite_master WHERE name = 'migrations'");
  if (versionTables.length === 0) {
    return 0;
  }
  const [row] = await database.selectRows('SELECT max(version) AS version FROM migrations');
  return Number(row.version);
}

/** Applies each pending migration in a transaction of its own. A current database is not written to. */
export async function migrateDatabase(database: Database): Promise<void> {
  const currentVersion = await readDatabaseVersion(database);
  if (currentVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(currentVersion);
  }
  for (let version = currentVersion + 1; version <= MIGRATIONS.length; version += 1) {
    await database.runTransaction([
      { sql: 'CREATE TABLE IF NOT EXISTS migrations (version INTEGER PRIMARY KEY)' },
      ...MIGRATIONS[version - 1].map((sql) => ({ sql })),
      { sql: 'INSERT INTO migrations (version) VALUES (?)', parameters: [version] },
    ]);
  }
}
