import type { IsoDate } from '../dates/isoDate';
import { TASK_KINDS, type Planting, type Task, type TaskKind } from '../records/planting';

/** `obsolete` is an undone task that no longer applies: a passed deadline, or any task of a finished planting. */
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
  const isObsoleteDeadline =
    isDeadlineTask(task) && (task.plannedDate < today || plantingTasks.some(isDoneOutdoorTask));
  if (isObsoleteDeadline || planting.finishedDate !== null) {
    return 'obsolete';
  }
  if (task.plannedDate === today) {
    return 'due';
  }
  return task.plannedDate < today ? 'overdue' : 'upcoming';
}
