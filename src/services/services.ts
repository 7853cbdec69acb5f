import type { Archiver } from './archiver';
import type { Billing } from './billing';
import type { ClimateSource } from './climateSource';
import type { Clock } from './clock';
import type { Database } from './database';
import type { DatePicker } from './datePicker';
import type { DocumentPicker } from './documentPicker';
import type { FileSharer } from './fileSharer';
import type { FileStorage } from './fileStorage';
import type { PhotoPicker } from './photoPicker';
import type { PlaceSearch } from './placeSearch';
import type { PlantIdentifier } from './plantIdentifier';
import type { ReminderScheduler } from './reminderScheduler';
import type { SettingsStorage } from './settingsStorage';

/** Everything outside the app's own code. An entry point builds one and passes it to `App`. */
export interface Services {
  archiver: Archiver;
  billing: Billing;
  climateSource: ClimateSource;
  clock: Clock;
  database: Database;
  DatePicker: DatePicker;
  documentPicker: DocumentPicker;
  fileSharer: FileSharer;
  fileStorage: FileStorage;
  photoPicker: PhotoPicker;
  placeSearch: PlaceSearch;
  plantIdentifier: PlantIdentifier;
  reminderScheduler: ReminderScheduler;
  settingsStorage: SettingsStorage;
}
