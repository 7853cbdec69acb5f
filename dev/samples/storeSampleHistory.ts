import { addDays, subtractDays, type IsoDate } from '../../src/domain/dates/isoDate';
import { getSeasonRange } from '../../src/domain/dates/season';
import { getSeasonFrostDates } from '../../src/domain/frost/seasonFrostDates';
import { createPlantingDraft } from '../../src/domain/plantings/plantingDraft';
import { planPlanting } from '../../src/domain/plantings/plantingPlan';
import type { SeedLot } from '../../src/domain/records/crop';
import type { FrostLog } from '../../src/domain/records/garden';
import type { JournalEntry } from '../../src/domain/records/journalEntry';
import type { Harvest, Task } from '../../src/domain/records/planting';
import { createRecordId } from '../../src/domain/records/recordId';
import type { AppContext, AppState } from '../../src/store/appContext';
import { selectGardenClimate } from '../../src/store/climateSelectors';
import { commitChanges } from '../../src/store/commitChanges';
import { selectCropsById } from '../../src/store/cropSelectors';
import { selectCurrentSeason, selectGarden, selectHemisphere } from '../../src/store/gardenSelectors';
import { storeSamplePhoto } from './samplePhotos';
import { SAMPLE_PLANTINGS, type SamplePlanting } from './samplePlantings';

/** The tasks of the last few days stay undone, so that some are due or overdue. */
const UNDONE_DAY_COUNT = 4;
const HARVEST_INTERVAL_DAYS = 9;

const SEED_LOTS: SeedLot[] = [
  { id: 'tomato-lot', cropId: 'tomato', label: 'Sungold, new packet', sown: 24, germinated: 22 },
  { id: 'carrot-lot', cropId: 'carrot', label: 'Nantes, two years old', sown: 100, germinated: 58 },
  { id: 'lettuce-lot', cropId: 'lettuce', label: 'Little Gem, saved seed', sown: 40, germinated: 31 },
  { id: 'parsnip-lot', cropId: 'parsnip', label: 'Back of the drawer', sown: 50, germinated: 12 },
];

const NOTES = [
  {
    daysAgo: 1,
    bedId: 'kitchen-bed',
    cropId: 'tomato',
    photoCropIds: ['tomato', 'lettuce', 'carrot'],
    text: 'Seedlings have their first true leaves. Moved them to the brighter windowsill.',
  },
  {
    daysAgo: 9,
    bedId: 'under-the-apple',
    cropId: null,
    photoCropIds: [],
    text: 'Spread two barrows of compost. Slugs already hiding under the edging.',
  },
  {
    daysAgo: 30,
    bedId: 'kitchen-bed',
    cropId: 'garlic',
    photoCropIds: ['garlic'],
    text: 'Garlic came through the winter without a gap.',
  },
];

function buildPlantingRecords(state: AppState, sample: SamplePlanting, lastDoneDate: IsoDate) {
  const crop = selectCropsById(state).get(sample.cropId)!;
  const season = selectCurrentSeason(state) + sample.seasonOffset;
  const seedLot = sample.seasonOffset === 0 ? SEED_LOTS.find(({ cropId }) => cropId === crop.id) : undefined;
  const { planting, tasks: plannedTasks } = planPlanting({
    climate: selectGardenClimate(state)!,
    crop,
    draft: {
      ...createPlantingDraft(crop, sample.bedId),
      season,
      variety: sample.variety,
      seedLotId: seedLot?.id ?? null,
    },
    today: getSeasonRange(selectHemisphere(state), season).startDate,
  });

  const tasks = plannedTasks.map((task): Task => {
    const date = addDays(task.plannedDate, task.kind === 'harvestStart' ? sample.harvestDelayDays : 0);
    return task.kind !== 'lastSow' && date <= lastDoneDate ? { ...task, actualDate: date } : task;
  });
  const firstHarvestDate = tasks.find(({ kind }) => kind === 'harvestStart')?.actualDate;
  const harvests = (
    firstHarvestDate ? [firstHarvestDate, addDays(firstHarvestDate, HARVEST_INTERVAL_DAYS)] : []
  )
    .filter((date) => date <= lastDoneDate)
    .map((date): Harvest => ({
      id: createRecordId(),
      plantingId: planting.id,
      date,
      quantity: sample.quantity / 2,
      unit: sample.unit,
    }));
  return { planting, tasks, harvests };
}

function buildFrostLogs(state: AppState): FrostLog[] {
  const date = getSeasonFrostDates(selectGardenClimate(state)!, selectCurrentSeason(state) - 1)?.springMedian;
  const gardenId = selectGarden(state).id;
  return date
    ? [{ id: createRecordId(), gardenId, date, kind: 'spring', isConfirmed: true, loggedDate: date }]
    : [];
}

function buildJournalEntries(context: AppContext): Promise<JournalEntry[]> {
  return Promise.all(
    NOTES.map(async ({ daysAgo, photoCropIds, ...note }) => ({
      ...note,
      id: createRecordId(),
      date: subtractDays(context.store.getState().today, daysAgo),
      photoFileNames: await Promise.all(photoCropIds.map((cropId) => storeSamplePhoto(context, cropId))),
    })),
  );
}

/** Adds four seasons of records, up to today, to a garden that has the sample beds. */
export async function storeSampleHistory(context: AppContext): Promise<void> {
  const journalEntries = await buildJournalEntries(context);
  await commitChanges(context, (state) => ({
    saved: { frostLogs: buildFrostLogs(state), seedLots: SEED_LOTS, journalEntries },
  }));
  await commitChanges(context, (state) => {
    const lastDoneDate = subtractDays(state.today, UNDONE_DAY_COUNT);
    const plans = SAMPLE_PLANTINGS.map((sample) => buildPlantingRecords(state, sample, lastDoneDate));
    return {
      saved: {
        plantings: plans.map(({ planting }) => planting),
        tasks: plans.flatMap(({ tasks }) => tasks),
        harvests: plans.flatMap(({ harvests }) => harvests),
      },
    };
  });
}
