import { createTestDatabase } from '../../test/createTestContext';
import { TABLE_NAMES } from '../domain/records/records';
import { migrateDatabase, NewerDatabaseError } from './migrateDatabase';
import { createTables } from './migrations/001_createTables';
import { getColumnNames } from './rowMapping';

/** The migration's own statements, between the creation of `migrations` and the insert of its version. */
const STATEMENT_INDEXES = [...Array(createTables.length + 2).keys()];

describe('migrateDatabase', () => {
  it.each(TABLE_NAMES)('gives %s one column for each field of its schema', async (tableName) => {
    const database = await createTestDatabase();

    await migrateDatabase(database);

    const columns = await database.selectRows(`SELECT name FROM pragma_table_info('${tableName}')`);
    expect(columns.map((column) => column.name)).toEqual(getColumnNames(tableName));
  });

  it('does not write to a current database', async () => {
    const database = await createTestDatabase();
    await migrateDatabase(database);
    const runTransaction = jest.spyOn(database, 'runTransaction');

    await migrateDatabase(database);

    expect(runTransaction).not.toHaveBeenCalled();
  });

  it('rejects a database from a later release', async () => {
    const database = await createTestDatabase();
    await migrateDatabase(database);
    await database.runTransaction([{ sql: 'INSERT INTO migrations (version) VALUES (999)' }]);

    await expect(migrateDatabase(database)).rejects.toThrow(NewerDatabaseError);
  });

  it.each(STATEMENT_INDEXES)('leaves no table behind when statement %i fails', async (statementIndex) => {
    const database = await createTestDatabase();
    database.failingStatementIndex = statementIndex;

    await expect(migrateDatabase(database)).rejects.toThrow('Injected');

    expect(await database.selectRows('SELECT name FROM sqlite_master')).toEqual([]);
  });
});
