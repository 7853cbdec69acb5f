import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SettingsStorage } from '../../src/services/settingsStorage';
import { createSqlJsDatabase, type SqlJsDatabase } from '../database/sqlJsDatabase';

const DATABASE_KEY = 'database';
const SETTINGS_KEY = 'settings';

export async function createBrowserDatabase(): Promise<SqlJsDatabase> {
  return createSqlJsDatabase({
    sqlJs: await initSqlJs({ locateFile: () => wasmUrl }),
    initialFile: await get<Uint8Array>(DATABASE_KEY),
    saveFile: (file) => set(DATABASE_KEY, file),
  });
}

export const browserSettingsStorage: SettingsStorage = {
  readText: async () => (await get<string>(SETTINGS_KEY)) ?? null,
  writeText: (text) => set(SETTINGS_KEY, text),
};
