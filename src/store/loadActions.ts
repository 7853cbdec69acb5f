import { toIsoDate } from '../domain/dates/isoDate';
import { migrateDatabase, NewerDatabaseError } from '../storage/migrateDatabase';
import { readRecords } from '../storage/recordRepository';
import { readSettings } from '../storage/settingsRepository';
import type { AppContext } from './appContext';

/** A failure sets `loadStatus` and leaves the stored data untouched, so the call can be repeated. */
export async function loadStoredState({ store, services }: AppContext): Promise<void> {
  store.setState({ loadStatus: 'loading' });
  try {
    store.setState({ settings: await readSettings(services.settingsStorage) });
    await services.database.openConnection();
    await migrateDatabase(services.database);
    store.setState({ records: await readRecords(services.database), loadStatus: 'ready' });
  } catch (error) {
    store.setState({ loadStatus: error instanceof NewerDatabaseError ? 'databaseIsNewer' : 'failed' });
  }
}

export function refreshToday({ store, services }: AppContext): void {
  const today = toIsoDate(services.clock.getNow());
  if (today !== store.getState().today) {
    store.setState({ today });
  }
}
