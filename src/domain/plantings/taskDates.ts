import { addDays, getEarlierDate, getLaterDate, subtractDays, type IsoDate } from '../dates/isoDate';
import type { GardenClimate } from '../frost/gardenClimate';
import { getSeasonFrostDates } from '../frost/seasonFrostDates';
import type { Crop } from '../records/crop';
import type { Planting, Task } from '../records/planting';
import { computeHarvestStartDate, countIndoorDays } from '../sowing/sowingDates';
import { isOpenAllYear } from '../sowing/sowingOpportunity';
import { computeSowingSchedule } from '../sowing/sowingSchedule';
import { findPlantingWindow, getPlantingTraits, type PlantingWindow } from './plantingWindow';
import { getTaskDate, getTaskStage, isPendingTask, isSupersededTask, type TaskStage } from './taskStatus';

/** A hardy plant that was started early can go out this long before its window, but not into frozen ground. */
const HARDY_EARLY_TRANSPLANT_DAYS = 21;

export interface TaskPlanInput {
  climate: GardenClimate;
  crop: Crop;
  planting: Planting;
  /** The planting's tasks so far; empty for a new planting. */
  tasks: readonly Task[];
  today: IsoDate;
}

/** Null for a stage that the planting does not need. */
export type TaskDates = Record<TaskStage, IsoDate | null>;

/** True when the app, not the gardener, decides the task's planned date. */
export function isMovableTask(task: Task): boolean {
  return isPendingTask(task) && !task.isRescheduled;
}

export function findStageTask(tasks: readonly Task[], stage: TaskStage): Task | undefined {
  return tasks.find((task) => getTaskStage(task) === stage);
}

/** Returns the date of a task that replanning does not move, and null for any other. */
export function getFixedDate(task: Task | undefined, plantingTasks: readonly Task[]): IsoDate | null {
  return task && (!isMovableTask(task) || isSupersededTask(task, plantingTasks)) ? getTaskDate(task) : null;
}

/** A task is never created in the past or moved into it, and an overdue task never moves earlier. */
function clampToPresent(date: IsoDate, task: Task | undefined, today: IsoDate): IsoDate {
  return getLaterDate(date, getEarlierDate(task?.plannedDate ?? today, today));
}

/** Returns the outdoor date that the window and any indoor date set by the gardener lead to. */
function computeTargetOutdoorDate(
  input: TaskPlanInput,
  window: PlantingWindow | null,
  indoorDayCount: number,
) {
  const { climate, planting, tasks, today } = input;
  const indoorTask = findStageTask(tasks, 'indoor');
  const indoorDate = indoorDayCount === 0 || indoorTask?.isSkipped ? null : getFixedDate(indoorTask, tasks);
  if (indoorDate !== null) {
    const readyDate = addDays(indoorDate, indoorDayCount);
    const openingDate = window?.outdoorDate ?? getSeasonFrostDates(climate, planting.season)?.springSafe;
    const earlyDayCount = planting.frostTender ? 0 : HARDY_EARLY_TRANSPLANT_DAYS;
    return openingDate ? getLaterDate(readyDate, subtractDays(openingDate, earlyDayCount)) : readyDate;
  }
  if (window) {
    return getLaterDate(window.outdoorDate, planting.earliestOutdoorDate ?? window.outdoorDate);
  }
  return findStageTask(tasks, 'outdoor')?.plannedDate ?? today;
}

/** Computes each stage's date from the climate and from the dates that the gardener has recorded or chosen. */
export function computeTaskDates(input: TaskPlanInput): TaskDates {
  const { climate, crop, planting, tasks, today } = input;
  const traits = getPlantingTraits(planting, crop);
  const schedule = computeSowingSchedule(climate, traits, planting.season);
  const window = findPlantingWindow(schedule, planting.earliestOutdoorDate);
  const indoorDayCount = countIndoorDays(traits);
  const indoorTask = findStageTask(tasks, 'indoor');
  const outdoorTask = findStageTask(tasks, 'outdoor');
  const harvestTask = findStageTask(tasks, 'harvest');

  const fixedOutdoorDate = getFixedDate(outdoorTask, tasks);
  let outdoorDate =
    fixedOutdoorDate ??
    clampToPresent(computeTargetOutdoorDate(input, window, indoorDayCount), outdoorTask, today);

  let indoorDate = indoorDayCount > 0 ? getFixedDate(indoorTask, tasks) : null;
  if (indoorDayCount > 0 && indoorDate === null && !outdoorTask?.actualDate) {
    indoorDate = clampToPresent(subtractDays(outdoorDate, indoorDayCount), indoorTask, today);
    outdoorDate = fixedOutdoorDate ?? addDays(indoorDate, indoorDayCount);
  }

  const harvestDate = computeHarvestStartDate(climate, traits, outdoorDate);
  const isHarvestOver = !harvestTask && addDays(harvestDate, traits.harvestWindowDays) < today;
  return {
    indoor: indoorDate,
    outdoor: outdoorDate,
    deadline: schedule.windows.some(isOpenAllYear) ? null : (window?.lastSafeSowDate ?? null),
    harvest: isHarvestOver ? null : clampToPresent(harvestDate, harvestTask, today),
  };
}
