import { Platform } from 'react-native';
import Config from 'react-native-config';
import { createBundledClimateSource } from '../bundled/climate/bundledClimateSource';
import { createBundledPlaceSearch, createGazetteer } from '../bundled/gazetteer';
import { systemClock } from '../clock';
import { createHttpPlantIdentifier } from '../http/httpPlantIdentifier';
import type { Services } from '../services';
import { asyncSettingsStorage } from './asyncSettingsStorage';
import { createNotifeeReminderScheduler } from './notifeeReminderScheduler';
import { createPhoneArchiver } from './phoneArchiver';
import { createPhoneDatePicker, type SheetComponent } from './PhoneDatePicker';
import { createPhoneDocumentPicker } from './phoneDocumentPicker';
import { phoneFileSharer } from './phoneFileSharer';
import { phoneFileStorage, readFileBytes } from './phoneFileStorage';
import { createPhonePhotoPicker } from './phonePhotoPicker';
import NativeStoreBilling from './specs/NativeStoreBilling';
import { createSqliteDatabase } from './sqliteDatabase';
import { createStoreBilling } from './storeBilling';

interface NativeServicesOptions {
  Sheet: SheetComponent;
  loadGazetteerTable(): Promise<string>;
  loadClimateTable(): Promise<string>;
}

export function createNativeServices({
  Sheet,
  loadGazetteerTable,
  loadClimateTable,
}: NativeServicesOptions): Services {
  const gazetteer = createGazetteer(loadGazetteerTable);
  return {
    archiver: createPhoneArchiver(phoneFileStorage),
    billing: createStoreBilling({
      storeModule: NativeStoreBilling,
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
      clock: systemClock,
    }),
    climateSource: createBundledClimateSource(loadClimateTable, gazetteer),
    clock: systemClock,
    database: createSqliteDatabase(),
    DatePicker: createPhoneDatePicker(Sheet),
    documentPicker: createPhoneDocumentPicker(phoneFileStorage),
    fileSharer: phoneFileSharer,
    fileStorage: phoneFileStorage,
    photoPicker: createPhonePhotoPicker(phoneFileStorage),
    placeSearch: createBundledPlaceSearch(gazetteer),
    plantIdentifier: createHttpPlantIdentifier({
      endpoint: Config.RECOGNITION_ENDPOINT,
      createRequestBody: readFileBytes,
    }),
    reminderScheduler: createNotifeeReminderScheduler(),
    settingsStorage: asyncSettingsStorage,
  };
}
