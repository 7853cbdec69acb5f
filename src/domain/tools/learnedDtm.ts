import { median } from 'simple-statistics';
import { countDaysBetween, getEarlierDate, type IsoDate } from '../dates/isoDate';
import { isOutdoorTask } from '../plantings/taskStatus';
import type { Crop } from '../records/crop';
import { RANGES } from '../records/limits';
import type { Planting } from '../records/planting';
import type { Records } from '../records/records';
import { getVarietyKey, groupByVariety } from './varieties';

export interface LearnedDtm {
  cropId: string;
  /** As typed on the latest of its plantings. Null groups the plantings without a variety. */
  variety: string | null;
  /** The median days from the actual outdoor date to the first harvest, rounded. */
  dtm: number;
  sampleCount: number;
}

/**
 * Maps a planting's id to the days from its actual outdoor date to its first harvest, which is the
 * earlier of its first logged harvest and its done `harvestStart` task. Values outside `RANGES.dtm` are dropped.
 */
export function computeActualDtms({
  tasks,
  harvests,
}: Pick<Records, 'tasks' | 'harvests'>): Map<string, number> {
  const outdoorDates = new Map<string, IsoDate>();
  const firstHarvestDates = new Map<string, IsoDate>();
  const addHarvestDate = (plantingId: string, date: IsoDate) =>
    firstHarvestDates.set(plantingId, getEarlierDate(date, firstHarvestDates.get(plantingId) ?? date));

  harvests.forEach((harvest) => addHarvestDate(harvest.plantingId, harvest.date));
  for (const task of tasks) {
    if (task.actualDate !== null && isOutdoorTask(task)) {
      outdoorDates.set(task.plantingId, task.actualDate);
    } else if (task.actualDate !== null && task.kind === 'harvestStart') {
      addHarvestDate(task.plantingId, task.actualDate);
    }
  }

  const actualDtms = new Map<string, number>();
  firstHarvestDates.forEach((firstHarvestDate, plantingId) => {
    const outdoorDate = outdoorDates.get(plantingId);
    const dayCount = outdoorDate ? countDaysBetween(outdoorDate, firstHarvestDate) : 0;
    if (dayCount >= RANGES.dtm.min && dayCount <= RANGES.dtm.max) {
      actualDtms.set(plantingId, dayCount);
    }
  });
  return actualDtms;
}

/** Returns the rounded median of the plantings' `actualDtms`, or null when none has one. */
export function computeMedianDtm(
  plantings: readonly Planting[],
  actualDtms: ReadonlyMap<string, number>,
): number | null {
  const dtms = plantings.map(({ id }) => actualDtms.get(id)).filter((dtm) => dtm !== undefined);
  return dtms.length > 0 ? Math.round(median(dtms)) : null;
}

/** Overwintered crops are left out: their `dtm` counts from spring, not from the outdoor date. */
export function computeLearnedDtms(
  records: Pick<Records, 'plantings' | 'tasks' | 'harvests'>,
  cropsById: ReadonlyMap<string, Crop>,
): LearnedDtm[] {
  const actualDtms = computeActualDtms(records);
  const timedPlantings = records.plantings.filter(
    ({ id, cropId }) => actualDtms.has(id) && cropsById.get(cropId)?.lifecycle !== 'overwintered',
  );
  return groupByVariety(timedPlantings).flatMap((plantings) => {
    const { cropId, variety } = plantings[plantings.length - 1];
    const dtm = computeMedianDtm(plantings, actualDtms);
    return dtm === null ? [] : { cropId, variety, dtm, sampleCount: plantings.length };
  });
}

export function findLearnedDtm(
  learnedDtms: readonly LearnedDtm[],
  cropId: string,
  variety: string | null,
): LearnedDtm | null {
  const key = getVarietyKey(cropId, variety);
  return learnedDtms.find((learned) => getVarietyKey(learned.cropId, learned.variety) === key) ?? null;
}
