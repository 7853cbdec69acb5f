import { listAllCrops } from '../crops/cropCatalog';
import { addDays, getEarlierDate, getLaterDate, toEpochDay, type IsoDate } from '../dates/isoDate';
import type { GardenClimate } from '../frost/gardenClimate';
import { resolveGardenClimate } from '../frost/resolveGardenClimate';
import { groupBy, indexById } from '../records/collections';
import type { Task } from '../records/planting';
import type { Records } from '../records/records';
import { createEditDraft } from './plantingDraft';
import { hasStarted, planPlanting, type PlantingPlan, type PlantingPlanInput } from './plantingPlan';
import { findStageTask } from './taskDates';

type UnstartedPlanting = Required<Pick<PlantingPlanInput, 'crop' | 'existing'>>;

function getOutdoorDate(tasks: readonly Task[], today: IsoDate): IsoDate {
  return findStageTask(tasks, 'outdoor')?.plannedDate ?? today;
}

/** The first sowing takes its next window. The others keep their distance from it, up to the last safe sow. */
function replanSuccession(
  sowings: readonly UnstartedPlanting[],
  climate: GardenClimate,
  today: IsoDate,
): PlantingPlan[] {
  const getOldDay = ({ existing }: UnstartedPlanting) => toEpochDay(getOutdoorDate(existing.tasks, today));
  const [first, ...others] = [...sowings].sort((one, another) => getOldDay(one) - getOldDay(another));
  const firstDraft = { ...createEditDraft(first.existing.planting), season: null };
  const firstPlan = planPlanting({ ...first, climate, draft: firstDraft, today });
  const firstDate = getOutdoorDate(firstPlan.tasks, today);
  const lastDate = firstPlan.schedule.windows.at(-1)?.lastSafeSowDate ?? firstDate;

  const otherPlans = others.map((sowing) => {
    const spacedDate = addDays(firstDate, getOldDay(sowing) - getOldDay(first));
    const planting = {
      ...sowing.existing.planting,
      season: firstPlan.planting.season,
      earliestOutdoorDate: getLaterDate(firstDate, getEarlierDate(spacedDate, lastDate)),
    };
    const tasks = sowing.existing.tasks.map((task) => ({ ...task, isRescheduled: false }));
    const draft = createEditDraft(planting);
    return planPlanting({ climate, crop: sowing.crop, draft, today, existing: { planting, tasks } });
  });
  return [firstPlan, ...otherPlans];
}

/** A season of the other hemisphere covers other months, so a planting not yet started takes its next window. */
export function replanUnstartedPlantings(records: Records, today: IsoDate): PlantingPlan[] {
  const climate = resolveGardenClimate(records);
  if (!climate) {
    return [];
  }
  const cropsById = indexById(listAllCrops(records.customCrops));
  const tasksByPlantingId = groupBy(records.tasks, (task) => task.plantingId);
  const sowings = records.plantings.flatMap((planting): UnstartedPlanting[] => {
    const crop = cropsById.get(planting.cropId);
    const tasks = tasksByPlantingId.get(planting.id) ?? [];
    return crop && planting.finishedDate === null && !hasStarted(tasks)
      ? [{ crop, existing: { planting, tasks } }]
      : [];
  });
  const successions = groupBy(sowings, ({ existing: { planting } }) =>
    [planting.bedId, planting.cropId, planting.season, planting.variety].join('/'),
  );
  return [...successions.values()].flatMap((succession) => replanSuccession(succession, climate, today));
}
