import type { GardenLocation } from '../domain/places/gardenLocation';
import { buildRelocationChanges, type RelocationChoices } from '../domain/places/relocation';
import { findTimeZone } from '../domain/places/timeZone';
import type { Bed } from '../domain/records/bed';
import type { ClimateSummary, Garden } from '../domain/records/garden';
import { createRecordId } from '../domain/records/recordId';
import type { UnitSystem } from '../domain/settings/settings';
import { computeMonthlyEffectiveHours } from '../domain/sun/effectiveHours';
import { runInTasks } from '../services/runInTasks';
import type { ServiceResult } from '../services/serviceResult';
import type { AppContext, AppState } from './appContext';
import { selectBedObstacles } from './bedSelectors';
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

function* recomputeBedLight(state: AppState, location: GardenLocation): Generator<void, Bed[]> {
  const beds: Bed[] = [];
  for (const bed of state.records.beds) {
    yield;
    const obstacles = selectBedObstacles(state, bed.id);
    beds.push({ ...bed, monthlyEffHours: computeMonthlyEffectiveHours(location, bed, obstacles) });
  }
  yield;
  return beds;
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
  const { clock } = context.services;
  const climateFetchedAt = clock.getNow().toISOString();
  const { changes } = await commitChanges(context, async (state) => {
    const garden = { ...selectGarden(state), ...buildLocationFields(location), climateFetchedAt };
    const beds = await runInTasks(clock, recomputeBedLight(state, location));
    return buildRelocationChanges(
      state.records,
      { garden, beds, climateSummary: climate.value, ...choices },
      state.today,
    );
  });
  // The store's subscribers have just read every moved task, so the page closes in a later task.
  await clock.yieldToEventLoop();
  const movedTaskCount = choices.shouldMoveTasks ? (changes.saved?.tasks?.length ?? 0) : 0;
  return { isOk: true, value: { movedTaskCount } };
}
