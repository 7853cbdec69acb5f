import initSqlJs from 'sql.js';
import { createSqlJsDatabase } from '../dev/database/sqlJsDatabase';
import { createFakeBilling } from '../dev/fakes/fakeBilling';
import { createFakeClimateSource } from '../dev/fakes/fakeClimateSource';
import { createFakeDocumentPicker } from '../dev/fakes/fakeDocumentPicker';
import { createFakeFileSharer } from '../dev/fakes/fakeFileSharer';
import { createFakePhotoPicker } from '../dev/fakes/fakePhotoPicker';
import { createFakePlaceSearch } from '../dev/fakes/fakePlaceSearch';
import { createFakePlantIdentifier } from '../dev/fakes/fakePlantIdentifier';
import { createFakeReminderScheduler } from '../dev/fakes/fakeReminderScheduler';
import { createMemoryArchiver } from '../dev/files/memoryArchiver';
import { createMemoryFileStorage } from '../dev/files/memoryFileStorage';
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
import { TestDatePicker } from './TestDatePicker';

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

async function createTestServices(today: string) {
  const clock = createFakeClock(new Date(`${today}T07:00`));
  const fileStorage = createMemoryFileStorage();
  return {
    archiver: createMemoryArchiver(fileStorage),
    billing: createFakeBilling(clock),
    climateSource: createFakeClimateSource(),
    clock,
    database: await createTestDatabase(),
    DatePicker: TestDatePicker,
    documentPicker: createFakeDocumentPicker(fileStorage),
    fileSharer: createFakeFileSharer(fileStorage),
    fileStorage,
    photoPicker: createFakePhotoPicker(fileStorage),
    placeSearch: createFakePlaceSearch(),
    plantIdentifier: createFakePlantIdentifier(),
    reminderScheduler: createFakeReminderScheduler(clock),
    settingsStorage: createMemorySettingsStorage(),
  };
}

/** Returns a loaded context over a fresh SQLite database and working fakes. */
export async function createTestContext({
  records,
  settings,
  today = '2027-03-01',
  services,
}: TestOptions = {}) {
  const defaultServices = await createTestServices(today);
  defaultServices.billing.scenario = settings?.isPro ? 'subscribed' : 'free';
  const testServices = Object.assign(defaultServices, services);

  const context = createAppContext(testServices);
  await loadStoredState(context);
  await commitChanges(context, () => ({
    saved: { gardens: [buildGarden()], climateSummaries: [buildClimateSummary()], ...records },
  }));
  await updateSettings(context, settings ?? {});
  return { ...context, services: testServices };
}
