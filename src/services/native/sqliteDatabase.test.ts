import initSqlJs, { type Database as SqlJsConnection } from 'sql.js';
import type { SqlValue } from '../database';
import { createSqliteDatabase } from './sqliteDatabase';

// The library's JavaScript runs unchanged, over a stand-in for its patched native module.

type Callback = (value: unknown) => void;

let mockConnection: SqlJsConnection;
let mockIsOpenFailing = false;
const mockOpenOptions: unknown[] = [];

function mockExecuteBatch(statements: { sql: string; params: SqlValue[] }[]) {
  let failure: unknown = null;
  return statements.map(({ sql, params }) => {
    try {
      const [table] = failure ? [] : mockConnection.exec(sql, params);
      // Android omits `rows` when there are none.
      const rows = table?.values.map((row) =>
        Object.fromEntries(table.columns.map((name, i) => [name, row[i]])),
      );
      return failure ?? { type: 'success', result: { rows } };
    } catch (error) {
      failure = { type: 'error', result: { message: String(error) } };
      return failure;
    }
  });
}

jest.mock('react-native', () => ({
  NativeModules: {
    SQLite: {
      open(options: unknown, onSuccess: Callback, onError: Callback) {
        mockOpenOptions.push(options);
        setImmediate(mockIsOpenFailing ? onError : onSuccess, 'message');
      },
      backgroundExecuteSqlBatch({ executes }: { executes: [] }, onSuccess: Callback) {
        setImmediate(() => onSuccess(mockExecuteBatch(executes)));
      },
    },
  },
}));

async function openDatabase() {
  const database = createSqliteDatabase();
  await database.openConnection();
  await database.runTransaction([
    { sql: 'CREATE TABLE beds (id TEXT PRIMARY KEY, note TEXT, widthM REAL)' },
    { sql: 'CREATE TABLE obstacles (bedId TEXT NOT NULL REFERENCES beds (id))' },
  ]);
  return database;
}

function buildBedInsert(...parameters: SqlValue[]) {
  return { sql: 'INSERT INTO beds VALUES (?, ?, ?)', parameters };
}

beforeEach(async () => {
  mockConnection = new (await initSqlJs()).Database();
  mockIsOpenFailing = false;
});

// First, because the library keeps a database open for the life of the process.
it('rejects a failed open, and opens in the backed-up iOS location on the next attempt', async () => {
  const database = createSqliteDatabase();
  mockIsOpenFailing = true;
  await expect(database.openConnection()).rejects.toThrow('Could not open database');
  await expect(database.selectRows('SELECT 1')).rejects.toThrow('openConnection');

  mockIsOpenFailing = false;
  await database.openConnection();

  expect(mockOpenOptions.at(-1)).toMatchObject({ name: 'sowlight.db', dblocation: 'libs' });
});

it('keeps nulls, empty strings and doubles distinct', async () => {
  const database = await openDatabase();

  await database.runTransaction([buildBedInsert('a', '', 0.1 + 0.2), buildBedInsert('b', null, 0)]);

  expect(await database.selectRows('SELECT * FROM beds')).toEqual([
    { id: 'a', note: '', widthM: 0.1 + 0.2 },
    { id: 'b', note: null, widthM: 0 },
  ]);
});

it('rolls back the whole transaction when a foreign key fails', async () => {
  const database = await openDatabase();

  const transaction = database.runTransaction([
    buildBedInsert('a', '', 1),
    { sql: 'INSERT INTO obstacles VALUES (?)', parameters: ['missing'] },
    buildBedInsert('b', '', 1),
  ]);

  await expect(transaction).rejects.toMatchObject({ message: expect.stringContaining('FOREIGN KEY') });
  expect(await database.selectRows('SELECT * FROM beds')).toEqual([]);
});

it('commits a transaction that was queued behind a failing one', async () => {
  const database = await openDatabase();

  await Promise.allSettled([
    database.runTransaction([buildBedInsert('a', '', 1), buildBedInsert('a', '', 1)]),
    database.runTransaction([buildBedInsert('b', '', 1)]),
  ]);

  expect(await database.selectRows('SELECT id FROM beds')).toEqual([{ id: 'b' }]);
});

it('rejects a query that fails', async () => {
  const database = await openDatabase();

  await expect(database.selectRows('SELECT * FROM missing')).rejects.toMatchObject({
    message: expect.stringContaining('no such table'),
  });
});
