import { addDays, type IsoDate } from '../dates/isoDate';
import { TASK_KINDS, type Planting, type Task, type TaskKind } from '../records/planting';

/** Used when `harvestWindowDays` is 0, as for leek, which stays in its bed once mature. */
const DEFAULT_HARVEST_WINDOW_DAYS = 120;

/** A harvest can run this late in a cool year, so undone tasks stay overdue for as long after its planned end. */
const EXPIRY_DELAY_DAYS = 30;

/**
 * `obsolete` is an undone task that no longer applies: a superseded task, a passed deadline, or any task of a
 * planting that is finished or whose harvest ended more than `EXPIRY_DELAY_DAYS` ago.
 */
export type TaskStatus = 'done' | 'skipped' | 'obsolete' | 'overdue' | 'due' | 'upcoming';

/** The fields that decide when a task is due. */
export type SchedulableTask = Pick<
  Task,
  'id' | 'plantingId' | 'kind' | 'plannedDate' | 'actualDate' | 'isSkipped'
>;

/** A planting has at most one task of each stage. */
export const TASK_STAGES = ['indoor', 'outdoor', 'deadline', 'harvest'] as const;
export type TaskStage = (typeof TASK_STAGES)[number];

const STAGE_BY_KIND: Record<TaskKind, TaskStage> = {
  startIndoors: 'indoor',
  transplant: 'outdoor',
  directSow: 'outdoor',
  lastSow: 'deadline',
  harvestStart: 'harvest',
};

export function getTaskStage({ kind }: Pick<Task, 'kind'>): TaskStage {
  return STAGE_BY_KIND[kind];
}

export function isOutdoorTask(task: Pick<Task, 'kind'>): boolean {
  return getTaskStage(task) === 'outdoor';
}

export function isDoneOutdoorTask(task: SchedulableTask): boolean {
  return task.actualDate !== null && isOutdoorTask(task);
}

/** True when the task is neither done nor skipped. */
export function isPendingTask(task: SchedulableTask): boolean {
  return task.actualDate === null && !task.isSkipped;
}

/** A `lastSow` task is a deadline: it is due on its planned date only and is never overdue. */
export function isDeadlineTask({ kind }: Pick<Task, 'kind'>): boolean {
  return kind === 'lastSow';
}

/** For each stage, the stages whose completion supersedes it. */
const SUPERSEDING_STAGES: Record<TaskStage, readonly TaskStage[]> = {
  indoor: ['outdoor', 'harvest'],
  outdoor: ['harvest'],
  deadline: ['outdoor', 'harvest'],
  harvest: [],
};

/**
 * True while a later stage is done, and for the deadline and the harvest while the outdoor task is skipped.
 * It is derived, not stored, so that reopening that task restores this one.
 */
export function isSupersededTask(task: SchedulableTask, plantingTasks: readonly SchedulableTask[]): boolean {
  const stage = getTaskStage(task);
  const requiresOutdoorTask = stage === 'deadline' || stage === 'harvest';
  return plantingTasks.some((other) =>
    other.actualDate === null
      ? other.isSkipped && requiresOutdoorTask && isOutdoorTask(other)
      : SUPERSEDING_STAGES[stage].includes(getTaskStage(other)),
  );
}

/** True when the task is neither done, skipped nor superseded. */
export function isActiveTask(task: SchedulableTask, plantingTasks: readonly SchedulableTask[]): boolean {
  return isPendingTask(task) && !isSupersededTask(task, plantingTasks);
}

/** True when the task is done or active. */
export function isApplicableTask(task: SchedulableTask, plantingTasks: readonly SchedulableTask[]): boolean {
  return task.actualDate !== null || isActiveTask(task, plantingTasks);
}

export function isOpenStatus(status: TaskStatus): boolean {
  return status === 'overdue' || status === 'due' || status === 'upcoming';
}

/** Returns the actual date of a done task and the planned date of any other. */
export function getTaskDate(task: SchedulableTask): IsoDate {
  return task.actualDate ?? task.plannedDate;
}

/** Orders by date, then by kind, then by `plantingId`, so that a list keeps its order across edits. */
export function compareTasks(first: SchedulableTask, second: SchedulableTask): number {
  const firstDate = getTaskDate(first);
  const secondDate = getTaskDate(second);
  if (firstDate !== secondDate) {
    return firstDate < secondDate ? -1 : 1;
  }
  if (first.kind !== second.kind) {
    return TASK_KINDS.indexOf(first.kind) - TASK_KINDS.indexOf(second.kind);
  }
  return Number(first.plantingId > second.plantingId) - Number(first.plantingId < second.plantingId);
}

/** Null without a `harvestStart` task. */
export function getHarvestEndDate(planting: Planting, plantingTasks: readonly Task[]): IsoDate | null {
  const harvestTask = plantingTasks.find((task) => task.kind === 'harvestStart');
  return harvestTask
    ? addDays(getTaskDate(harvestTask), planting.harvestWindowDays || DEFAULT_HARVEST_WINDOW_DAYS)
    : null;
}

export function getTaskStatus(
  task: Task,
  planting: Planting,
  plantingTasks: readonly Task[],
  today: IsoDate,
): TaskStatus {
  if (task.actualDate !== null) {
    return 'done';
  }
  if (task.isSkipped) {
    return 'skipped';
  }
  const isPassedDeadline = isDeadlineTask(task) && task.plannedDate < today;
  if (planting.finishedDate !== null || isPassedDeadline || isSupersededTask(task, plantingTasks)) {
    return 'obsolete';
  }
  if (task.plannedDate === today) {
    return 'due';
  }
  if (task.plannedDate > today) {
    return 'upcoming';
  }
  const harvestEndDate = getHarvestEndDate(planting, plantingTasks);
  return harvestEndDate !== null && addDays(harvestEndDate, EXPIRY_DELAY_DAYS) < today
    ? 'obsolete'
    : 'overdue';
}
