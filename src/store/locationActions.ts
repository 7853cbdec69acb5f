import type { GardenLocation } from '../domain/places/gardenLocation';
import { buildRelocationChanges, type RelocationChoices } from '../domain/places/relocation';
import { findTimeZone } from '../domain/places/timeZone';
import type { ClimateSummary, Garden } from '../domain/records/garden';
import { createRecordId } from '../domain/records/recordId';
import type { UnitSystem } from '../domain/settings/settings';
import type { ServiceResult } from '../services/serviceResult';
import type { AppContext } from './appContext';
import { requestClimateSummary } from './climateActions';
import { commitChanges } from './commitChanges';
import { selectGarden, selectHasGarden } from './gardenSelectors';
import { updateSettings } from './settingsActions';

const INITIAL_PHOTO_DIRECTORY = 'photos';

function buildLocationFields({ name, lat, lon }: GardenLocation) {
  return { name, lat, lon, tz: findTimeZone({ lat, lon }) };
}

function buildNewGarden(location: GardenLocation): Garden {
  return {
    id: createRecordId(),
    ...buildLocationFields(location),
    climateFetchedAt: null,
    ownSpringMedian: null,
    ownAutumnMedian: null,
    photoDirectory: INITIAL_PHOTO_DIRECTORY,
  };
}

async function saveNewGarden(
  context: AppContext,
  garden: Garden,
  climateSummaries: ClimateSummary[],
  units: UnitSystem,
): Promise<void> {
  // The units go first: the commit ends onboarding, and the next screen shows measures at once.
  await updateSettings(context, { units });
  await commitChanges(context, (state) => {
    if (selectHasGarden(state)) {
      throw new Error('saveNewGarden requires records.gardens to be empty, found a garden');
    }
    return { saved: { gardens: [garden], climateSummaries } };
  });
}

/** Stores nothing when the climate source fails. */
export async function createGarden(
  context: AppContext,
  location: GardenLocation,
  units: UnitSystem,
): Promise<ServiceResult<null>> {
  const garden = buildNewGarden(location);
  const climate = await requestClimateSummary(context, garden);
  if (!climate.isOk) {
    return climate;
  }
  const climateFetchedAt = context.services.clock.getNow().toISOString();
  await saveNewGarden(context, { ...garden, climateFetchedAt }, [climate.value], units);
  return { isOk: true, value: null };
}

export function createGardenWithoutClimate(
  context: AppContext,
  location: GardenLocation,
  units: UnitSystem,
): Promise<void> {
  return saveNewGarden(context, buildNewGarden(location), [], units);
}

/** Stores nothing when the climate source fails. */
export async function changeLocation(
  context: AppContext,
  location: GardenLocation,
  choices: RelocationChoices,
): Promise<ServiceResult<{ movedTaskCount: number }>> {
  const climate = await requestClimateSummary(context, {
    ...selectGarden(context.store.getState()),
    ...location,
  });
  if (!climate.isOk) {
    return climate;
  }
  const climateFetchedAt = context.services.clock.getNow().toISOString();
  const { changes } = await commitChanges(context, (state) => {
    const garden = { ...selectGarden(state), ...buildLocationFields(location), climateFetchedAt };
    return buildRelocationChanges(
      state.records,
      { garden, climateSummary: climate.value, ...choices },
      state.today,
    );
  });
  const movedTaskCount = choices.shouldMoveTasks ? (changes.saved?.tasks?.length ?? 0) : 0;
  return { isOk: true, value: { movedTaskCount } };
}
