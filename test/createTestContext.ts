import initSqlJs from 'sql.js';
import { createSqlJsDatabase } from '../dev/database/sqlJsDatabase';
import { createFakeClock } from '../dev/fakes/fakeClock';
import { createMemorySettingsStorage } from '../dev/fakes/memorySettingsStorage';
import type { Records } from '../src/domain/records/records';
import type { Settings } from '../src/domain/settings/settings';
import type { Services } from '../src/services/services';
import { createAppContext } from '../src/store/appContext';
import { commitChanges } from '../src/store/commitChanges';
import { loadStoredState } from '../src/store/loadActions';
import { updateSettings } from '../src/store/settingsActions';
import { buildClimateSummary, buildGarden } from './recordBuilders';

export interface TestOptions {
  /** Merged over a London garden with regular frost. Pass `EMPTY_RECORDS` for a fresh install. */
  records?: Partial<Records>;
  settings?: Partial<Settings>;
  /** The clock reads 07:00 local time on this date. */
  today?: string;
  services?: Partial<Services>;
}

const sqlJs = initSqlJs();

export async function createTestDatabase(initialFile?: Uint8Array) {
  return createSqlJsDatabase({ sqlJs: await sqlJs, initialFile });
}

/** Returns a loaded context over a fresh SQLite database. */
export async function createTestContext({
  records,
  settings,
  today = '2027-03-01',
  services,
}: TestOptions = {}) {
  const testServices = {
    database: await createTestDatabase(),
    settingsStorage: createMemorySettingsStorage(),
    clock: createFakeClock(new Date(`${today}T07:00`)),
    ...services,
  };
  const context = createAppContext(testServices as Services);
  await loadStoredState(context);
  await commitChanges(context, () => ({
    saved: { gardens: [buildGarden()], climateSummaries: [buildClimateSummary()], ...records },
  }));
  await updateSettings(context, settings ?? {});
  return { ...context, services: testServices };
}
