import type { IsoDate } from '../domain/dates/isoDate';
import { getPlannedDateBounds, isWithinBounds, type DateBounds } from '../domain/plantings/taskDateBounds';
import { moveTasks } from '../domain/plantings/taskPlan';
import { taskSchema, type Task } from '../domain/records/planting';
import type { AppContext, AppState } from './appContext';
import { selectGardenClimate } from './climateSelectors';
import { commitChanges, type Commit } from './commitChanges';
import { selectPlantingDetails, selectPlantingTasks } from './plantingSelectors';

/** Identifies a task without a scan of the whole table. */
export type TaskReference = Pick<Task, 'id' | 'plantingId'>;

function assertValidPlannedDate(plannedDate: IsoDate, bounds: DateBounds | null): void {
  if (!bounds || !isWithinBounds(plannedDate, bounds)) {
    throw new RangeError(`plannedDate must be within ${JSON.stringify(bounds)}, received ${plannedDate}`);
  }
}

/** Returns the edited task and the tasks of its planting that move with it. */
export function listEditedTasks(
  state: AppState,
  { id, plantingId }: TaskReference,
  edit: Partial<Task>,
): Task[] {
  const storedTasks = selectPlantingTasks(state, plantingId);
  const storedTask = storedTasks.find((task) => task.id === id);
  const details = selectPlantingDetails(state, plantingId);
  if (!storedTask || !details) {
    throw new Error(`No task with id ${id} exists in the planting with id ${plantingId}`);
  }
  const { today } = state;
  if (edit.actualDate && edit.actualDate > today) {
    throw new RangeError(`actualDate must be ${today} or earlier, received ${edit.actualDate}`);
  }
  if (edit.plannedDate) {
    assertValidPlannedDate(edit.plannedDate, getPlannedDateBounds(storedTask, storedTasks, today));
  }
  const climate = selectGardenClimate(state);
  const editedTask = taskSchema.parse({ ...storedTask, ...edit });
  const tasks = storedTasks.map((task) => (task === storedTask ? editedTask : task));
  const movedTasks = climate ? moveTasks({ ...details, climate, tasks, today }) : tasks;
  return movedTasks.filter((task, index) => task !== storedTasks[index]);
}

function editTask(context: AppContext, task: TaskReference, edit: Partial<Task>): Promise<Commit> {
  return commitChanges(context, (state) => ({ saved: { tasks: listEditedTasks(state, task, edit) } }));
}

/** Also changes the date of a task that is already done. `actualDate` defaults to today. */
export function completeTask(
  context: AppContext,
  task: TaskReference,
  actualDate: IsoDate = context.store.getState().today,
): Promise<Commit> {
  return editTask(context, task, { actualDate, isSkipped: false });
}

/** Returns a done or skipped task to the list of tasks to do. */
export function reopenTask(context: AppContext, task: TaskReference): Promise<Commit> {
  return editTask(context, task, { actualDate: null, isSkipped: false });
}

export function skipTask(context: AppContext, task: TaskReference): Promise<Commit> {
  return editTask(context, task, { actualDate: null, isSkipped: true });
}

export function rescheduleTask(
  context: AppContext,
  task: TaskReference,
  plannedDate: IsoDate,
): Promise<Commit> {
  return editTask(context, task, { plannedDate, actualDate: null, isSkipped: false, isRescheduled: true });
}

export function saveTaskNotes(context: AppContext, task: TaskReference, notes: string): Promise<Commit> {
  return editTask(context, task, { notes: notes.trim() });
}
