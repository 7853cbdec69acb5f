import { set } from 'date-fns/set';
import { parseIsoDate } from '../../src/domain/dates/isoDate';
import { createBundledClimateSource } from '../../src/services/bundled/climate/bundledClimateSource';
import { createBundledPlaceSearch, createGazetteer } from '../../src/services/bundled/gazetteer';
import { systemClock, type Clock } from '../../src/services/clock';
import { createHttpPlantIdentifier } from '../../src/services/http/httpPlantIdentifier';
import type { Services } from '../../src/services/services';
import { createFakeBilling } from '../fakes/fakeBilling';
import { createFakeClimateSource } from '../fakes/fakeClimateSource';
import { createFakePlaceSearch } from '../fakes/fakePlaceSearch';
import { createFakePlantIdentifier } from '../fakes/fakePlantIdentifier';
import { createFakeReminderScheduler } from '../fakes/fakeReminderScheduler';
import { createBrowserFileServices } from '../files/browserFileServices';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserSettingsStorage, createBrowserDatabase } from './browserStorage';
import type { PreviewOptions } from './previewOptions';

/** A chosen date starts before the default reminder hour, so that its own reminder is still pending. */
const CHOSEN_DATE_HOUR = 7;

/** Each service reads `options` when it is called, so a change in the panel needs no reload. */
export async function createPreviewServices(options: PreviewOptions) {
  const clock: Clock = {
    ...systemClock,
    getNow: () =>
      options.today ? set(parseIsoDate(options.today), { hours: CHOSEN_DATE_HOUR }) : new Date(),
  };
  const gazetteer = createGazetteer(async () => (await import('../../assets/data/gazetteer.json')).default);
  const placeSearch = createBundledPlaceSearch(gazetteer);
  const climateSource = createBundledClimateSource(
    async () => (await import('../../assets/data/climateTable.json')).default,
    gazetteer,
  );
  const fileServices = await createBrowserFileServices();

  function getPlantIdentifier() {
    if (!options.endpoint) {
      return Object.assign(createFakePlantIdentifier(options.identifier), { replyKind: options.reply });
    }
    const createRequestBody = async (photoUri: string) => (await fetch(photoUri)).blob();
    return createHttpPlantIdentifier({ endpoint: options.endpoint, createRequestBody });
  }

  return {
    ...fileServices,
    clock,
    database: await createBrowserDatabase(),
    settingsStorage: browserSettingsStorage,
    DatePicker: BrowserDatePicker,
    billing: createFakeBilling(clock),
    reminderScheduler: createFakeReminderScheduler(clock),
    placeSearch: {
      searchPlaces: (text) =>
        (options.places === 'bundled' ? placeSearch : createFakePlaceSearch(options.places)).searchPlaces(
          text,
        ),
    },
    climateSource: {
      getClimateHistory: (...parameters) =>
        (options.climate === 'bundled'
          ? climateSource
          : createFakeClimateSource(options.climate)
        ).getClimateHistory(...parameters),
    },
    plantIdentifier: { identifyPlant: (...parameters) => getPlantIdentifier().identifyPlant(...parameters) },
    photoPicker: {
      pickPhoto: async (source) =>
        source === 'camera' && options.camera !== 'available'
          ? { status: options.camera }
          : fileServices.photoPicker.pickPhoto(source),
    },
  } satisfies Services;
}

export type PreviewServices = Awaited<ReturnType<typeof createPreviewServices>>;
