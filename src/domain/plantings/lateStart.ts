import { addDays, getLaterDate } from '../dates/isoDate';
import { countIndoorDays } from '../sowing/sowingDates';
import { isOpenAllYear } from '../sowing/sowingOpportunity';
import { computeSowingSchedule } from '../sowing/sowingSchedule';
import { findOpenOrNextWindow } from '../sowing/upcomingWindow';
import { hasStarted } from './plantingPlan';
import { assessWindowFit, getPlantingTraits } from './plantingWindow';
import { findStageTask, type TaskPlanInput } from './taskDates';
import { isActiveTask } from './taskStatus';

export interface LateStart {
  /** 0 when the season leaves no harvest. */
  harvestDayCount: number;
  /** The season that the planting can move to; null once it has been started. */
  nextSeason: number | null;
}

/** Returns null unless the planting is still to go outside and can no longer do so within its window. */
export function assessLateStart({ climate, crop, planting, tasks, today }: TaskPlanInput): LateStart | null {
  const outdoorTask = findStageTask(tasks, 'outdoor');
  if (planting.finishedDate !== null || !outdoorTask || !isActiveTask(outdoorTask, tasks)) {
    return null;
  }
  const traits = getPlantingTraits(planting, crop);
  const schedule = computeSowingSchedule(climate, traits, planting.season);
  const indoorTask = findStageTask(tasks, 'indoor');
  const readyDate = addDays(
    today,
    indoorTask && isActiveTask(indoorTask, tasks) ? countIndoorDays(traits) : 0,
  );
  const outdoorDate = getLaterDate(readyDate, outdoorTask.plannedDate);
  const fit = assessWindowFit(schedule, traits, outdoorDate);
  if (fit.type === 'open' || fit.type === 'noWindow' || schedule.windows.some(isOpenAllYear)) {
    return null;
  }
  const nextSeason = findOpenOrNextWindow(climate, traits, outdoorDate)?.season ?? null;
  return {
    harvestDayCount: fit.type === 'partial' ? fit.harvestDayCount : 0,
    nextSeason: hasStarted(tasks) ? null : nextSeason,
  };
}
