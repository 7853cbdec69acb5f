import { median } from 'simple-statistics';
import { countDaysBetween, getEarlierDate, type IsoDate } from '../dates/isoDate';
import { isOutdoorTask } from '../plantings/taskStatus';
import { groupBy } from '../records/collections';
import type { Crop } from '../records/crop';
import { RANGES } from '../records/limits';
import type { Records } from '../records/records';
import { foldText } from '../text/foldText';

export interface LearnedDtm {
  cropId: string;
  /** As typed on the latest of its plantings. Null groups the plantings without a variety. */
  variety: string | null;
  /** The median days from the actual outdoor date to the first harvest, rounded. */
  dtm: number;
  sampleCount: number;
}

/** Equal for two spellings of a variety that differ only in case, accents or spacing. */
export function getVarietyKey(cropId: string, variety: string | null): string {
  return `${cropId}/${foldText(variety ?? '')}`;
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
  for (const [plantingId, firstHarvestDate] of firstHarvestDates) {
    const outdoorDate = outdoorDates.get(plantingId);
    const dayCount = outdoorDate ? countDaysBetween(outdoorDate, firstHarvestDate) : 0;
    if (dayCount >= RANGES.dtm.min && dayCount <= RANGES.dtm.max) {
      actualDtms.set(plantingId, dayCount);
    }
  }
  return actualDtms;
}

/** Overwintered crops are left out: their `dtm` counts from spring, not from the outdoor date. */
export function computeLearnedDtms(
  records: Pick<Records, 'plantings' | 'tasks' | 'harvests'>,
  cropsById: ReadonlyMap<string, Crop>,
): LearnedDtm[] {
  const actualDtms = computeActualDtms(records);
  const samples = records.plantings.flatMap(({ id, cropId, variety }) => {
    const dtm = actualDtms.get(id);
    const isComparable = dtm !== undefined && cropsById.get(cropId)?.lifecycle !== 'overwintered';
    return isComparable ? [{ cropId, variety, dtm }] : [];
  });
  const groups = groupBy(samples, ({ cropId, variety }) => getVarietyKey(cropId, variety));
  return [...groups.values()].flatMap((group) =>
    group.slice(-1).map(({ cropId, variety }) => ({
      cropId,
      variety,
      dtm: Math.round(median(group.map((sample) => sample.dtm))),
      sampleCount: group.length,
    })),
  );
}

export function findLearnedDtm(
  learnedDtms: readonly LearnedDtm[],
  cropId: string,
  variety: string | null,
): LearnedDtm | null {
  const key = getVarietyKey(cropId, variety);
  return learnedDtms.find((learned) => getVarietyKey(learned.cropId, learned.variety) === key) ?? null;
}
