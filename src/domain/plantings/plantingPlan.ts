import { addDays, getLaterDate, subtractDays, type IsoDate } from '../dates/isoDate';
import { getSeasonOfDate } from '../dates/season';
import type { GardenClimate } from '../frost/gardenClimate';
import type { Crop } from '../records/crop';
import type { Planting, Task } from '../records/planting';
import { createRecordId } from '../records/recordId';
import { countIndoorDays } from '../sowing/sowingDates';
import { computeSowingSchedule } from '../sowing/sowingSchedule';
import type { SowingSchedule, SowingTraits } from '../sowing/sowingWindow';
import { findOpenOrNextWindow } from '../sowing/upcomingWindow';
import type { PlantingDraft } from './plantingDraft';
import { assessWindowFit, findPlantingWindow, getPlantingTraits, type WindowFit } from './plantingWindow';
import { findStageTask } from './taskDates';
import { createTask, planTasks } from './taskPlan';
import { getTaskDate } from './taskStatus';

export interface PlantingPlanInput {
  climate: GardenClimate;
  crop: Crop;
  draft: PlantingDraft;
  today: IsoDate;
  /** The stored planting and its tasks, when the draft edits one. */
  existing?: { planting: Planting; tasks: readonly Task[] };
}

export interface PlantingPlan {
  planting: Planting;
  tasks: Task[];
  traits: SowingTraits;
  schedule: SowingSchedule;
  /** The window of `schedule` in which the planting goes outside, or -1 when there is none. */
  windowIndex: number;
  windowFit: WindowFit;
  /** False when a planting that has not been started could give no harvest in the chosen season. */
  canSave: boolean;
}

export function hasStarted(tasks: readonly Task[]): boolean {
  return tasks.some((task) => task.actualDate !== null);
}

function isHarvestPossible({ type }: WindowFit): boolean {
  return type === 'open' || type === 'partial';
}

function resolveEarliestOutdoorDate(input: PlantingPlanInput, indoorDayCount: number): IsoDate | null {
  const { crop, draft, today, existing } = input;
  if (draft.pastStart) {
    return addDays(draft.pastStart.date, draft.pastStart.stage === 'indoor' ? indoorDayCount : 0);
  }
  const readyDate = addDays(today, indoorDayCount);
  if (!existing) {
    return getLaterDate(readyDate, draft.earliestOutdoorDate ?? readyDate);
  }
  const { planting, tasks } = existing;
  if (draft.season !== planting.season) {
    return readyDate;
  }
  // An edit that changes the time indoors keeps the day on which the planting can first be started.
  const savedDayCount = countIndoorDays(getPlantingTraits(planting, crop));
  if (hasStarted(tasks) || planting.earliestOutdoorDate === null || savedDayCount === indoorDayCount) {
    return planting.earliestOutdoorDate;
  }
  return getLaterDate(readyDate, subtractDays(planting.earliestOutdoorDate, savedDayCount - indoorDayCount));
}

function resolveSeason(
  { climate, draft }: PlantingPlanInput,
  traits: SowingTraits,
  outdoorDate: IsoDate,
): number {
  const dateSeason = getSeasonOfDate(climate.hemisphere, outdoorDate);
  const windowSeason = findOpenOrNextWindow(climate, traits, outdoorDate)?.season;
  // A winter window belongs to the season in which it opened.
  const season = Math.min(dateSeason, windowSeason ?? dateSeason);
  if (draft.pastStart) {
    return season;
  }
  if (draft.season !== null) {
    return draft.season;
  }
  const { type } = assessWindowFit(computeSowingSchedule(climate, traits, season), traits, outdoorDate);
  return type === 'closed' ? season + 1 : season;
}

function listInitialTasks({ draft, existing }: PlantingPlanInput, planting: Planting): readonly Task[] {
  if (existing) {
    // A date that the gardener chose for one season does not apply to another.
    return existing.planting.season === planting.season
      ? existing.tasks
      : existing.tasks.map((task) => ({ ...task, isRescheduled: false }));
  }
  const { pastStart } = draft;
  return pastStart
    ? [{ ...createTask(planting, pastStart.stage, pastStart.date), actualDate: pastStart.date }]
    : [];
}

/** Builds the planting and the tasks that saving `draft` writes. The editor previews the same result. */
export function planPlanting(input: PlantingPlanInput): PlantingPlan {
  const { climate, crop, today, existing } = input;
  const { pastStart, ...fields } = input.draft;
  if (pastStart && pastStart.date > today) {
    throw new RangeError(`pastStart.date must be ${today} or earlier, received ${pastStart.date}`);
  }
  const traits = getPlantingTraits(fields, crop);
  const earliestOutdoorDate = resolveEarliestOutdoorDate(input, countIndoorDays(traits));
  const planting: Planting = {
    ...fields,
    id: existing?.planting.id ?? createRecordId(),
    season: resolveSeason(input, traits, earliestOutdoorDate ?? today),
    earliestOutdoorDate,
    finishedDate: existing?.planting.finishedDate ?? null,
  };
  const tasks = planTasks({ climate, crop, planting, tasks: listInitialTasks(input, planting), today });

  const schedule = computeSowingSchedule(climate, traits, planting.season);
  const outdoorTask = findStageTask(tasks, 'outdoor');
  const outdoorDate = outdoorTask ? getTaskDate(outdoorTask) : today;
  const window = findPlantingWindow(schedule, outdoorDate);
  const windowIndex = schedule.windows.findIndex((candidate) => candidate === window);
  const windowFit = assessWindowFit(schedule, traits, outdoorDate);
  const canSave =
    isHarvestPossible(windowFit) || hasStarted(tasks) || existing?.planting.season === planting.season;
  return { planting, tasks, traits, schedule, windowIndex, windowFit, canSave };
}
