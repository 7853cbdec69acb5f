import type { IsoDate } from '../dates/isoDate';
import type { Planting, Task, TaskKind } from '../records/planting';
import { createRecordId } from '../records/recordId';
import {
  computeTaskDates,
  findStageTask,
  getFixedDate,
  type TaskDates,
  type TaskPlanInput,
} from './taskDates';
import { getTaskStage, isActiveTask, isDoneOutdoorTask, TASK_STAGES, type TaskStage } from './taskStatus';

function getTaskKind(planting: Pick<Planting, 'startMethod' | 'weeksIndoors'>, stage: TaskStage): TaskKind {
  const isTransplanted = planting.startMethod === 'boughtPlants' || planting.weeksIndoors > 0;
  const kinds: Record<TaskStage, TaskKind> = {
    indoor: 'startIndoors',
    outdoor: isTransplanted ? 'transplant' : 'directSow',
    deadline: 'lastSow',
    harvest: 'harvestStart',
  };
  return kinds[stage];
}

export function createTask(planting: Planting, stage: TaskStage, plannedDate: IsoDate): Task {
  return {
    id: createRecordId(),
    plantingId: planting.id,
    kind: getTaskKind(planting, stage),
    plannedDate,
    actualDate: null,
    notes: '',
    isSkipped: false,
    isRescheduled: false,
  };
}

/** A rescheduled harvest follows the plan again once the outdoor date has moved past it. */
function isHarvestBeforeOutdoorDate(task: Task, dates: TaskDates, plantingTasks: readonly Task[]): boolean {
  return (
    task.kind === 'harvestStart' &&
    isActiveTask(task, plantingTasks) &&
    dates.outdoor !== null &&
    task.plannedDate < dates.outdoor
  );
}

function moveTask(task: Task, dates: TaskDates, { tasks }: TaskPlanInput): Task {
  const plannedDate = dates[getTaskStage(task)];
  if (plannedDate === null || plannedDate === task.plannedDate) {
    return task;
  }
  const shouldMove = getFixedDate(task, tasks) === null || isHarvestBeforeOutdoorDate(task, dates, tasks);
  return shouldMove ? { ...task, plannedDate, isRescheduled: false } : task;
}

/** Returns `input.tasks` with new planned dates. A task that does not move keeps its identity. */
export function moveTasks(input: TaskPlanInput): Task[] {
  const dates = computeTaskDates(input);
  return input.tasks.map((task) => moveTask(task, dates, input));
}

/** A deadline is only created while it can still be met. */
function isNewTaskNeeded(stage: TaskStage, date: IsoDate, dates: TaskDates, input: TaskPlanInput): boolean {
  return (
    stage !== 'deadline' ||
    (date >= input.today && date >= (dates.outdoor ?? date) && !input.tasks.some(isDoneOutdoorTask))
  );
}

/** A task that is no longer needed is dropped, unless that would lose its actual date or its notes. */
function removeOrSkipTask(task: Task): Task[] {
  if (task.actualDate !== null) {
    return [task];
  }
  return task.notes === '' ? [] : [{ ...task, isSkipped: true }];
}

/** Returns all the tasks that the planting needs, reusing the ids, actual dates and notes of `input.tasks`. */
export function planTasks(input: TaskPlanInput): Task[] {
  const { planting, tasks } = input;
  const dates = computeTaskDates(input);
  return TASK_STAGES.flatMap((stage) => {
    const date = dates[stage];
    const task = findStageTask(tasks, stage);
    if (date === null) {
      return task ? removeOrSkipTask(task) : [];
    }
    if (task) {
      return [{ ...moveTask(task, dates, input), kind: getTaskKind(planting, stage) }];
    }
    return isNewTaskNeeded(stage, date, dates, input) ? [createTask(planting, stage, date)] : [];
  });
}
