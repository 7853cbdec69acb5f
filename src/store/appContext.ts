import { createStore, type StoreApi } from 'zustand/vanilla';
import { toIsoDate, type IsoDate } from '../domain/dates/isoDate';
import { EMPTY_RECORDS, type Records } from '../domain/records/records';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings/settings';
import type { ReminderPermission } from '../services/reminderScheduler';
import type { Services } from '../services/services';

export interface AppState {
  loadStatus: 'loading' | 'ready' | 'failed' | 'databaseIsNewer';
  records: Records;
  settings: Settings;
  today: IsoDate;
  /** Null until the first check. */
  reminderPermission: ReminderPermission | null;
}

/** The first argument of every action. */
export interface AppContext {
  store: StoreApi<AppState>;
  services: Services;
  /** Runs writes one at a time, so that each reads the state that the previous one left. */
  enqueueWrite<Result>(write: () => Promise<Result>): Promise<Result>;
}

export function createAppContext(services: Services): AppContext {
  const store = createStore<AppState>(() => ({
    loadStatus: 'loading',
    records: EMPTY_RECORDS,
    settings: DEFAULT_SETTINGS,
    today: toIsoDate(services.clock.getNow()),
    reminderPermission: null,
  }));

  let lastWrite: Promise<unknown> = Promise.resolve();
  function enqueueWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    const result = lastWrite.then(write);
    // The caller receives the rejection through `result`; the queue continues.
    lastWrite = result.catch(() => undefined);
    return result;
  }

  return { store, services, enqueueWrite };
}
