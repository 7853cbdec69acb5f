import type { IsoDate } from '../dates/isoDate';
import { getHemisphere } from '../dates/season';
import { replanUnstartedPlantings } from '../plantings/hemisphereChange';
import { replanTasks } from '../plantings/replanTasks';
import { isMovableTask } from '../plantings/taskDates';
import { getTaskStatus, isOpenStatus } from '../plantings/taskStatus';
import type { Bed } from '../records/bed';
import { groupBy } from '../records/collections';
import type { ClimateSummary, Garden } from '../records/garden';
import type { Task } from '../records/planting';
import type { RecordChanges, Records } from '../records/records';

export interface RelocationChoices {
  shouldMoveTasks: boolean;
  shouldKeepFrostLogs: boolean;
}

export interface Relocation extends RelocationChoices {
  /** The stored garden with its new name, coordinates and time zone. */
  garden: Garden;
  /** Every bed, with its light at the new coordinates. */
  beds: readonly Bed[];
  climateSummary: ClimateSummary;
}

/** Returns the open tasks whose dates follow the frost dates. */
export function listMovableTasks({ tasks, plantings }: Records, today: IsoDate): Task[] {
  const tasksByPlantingId = groupBy(tasks, (task) => task.plantingId);
  return plantings.flatMap((planting) => {
    const plantingTasks = tasksByPlantingId.get(planting.id) ?? [];
    return plantingTasks.filter(
      (task) => isMovableTask(task) && isOpenStatus(getTaskStatus(task, planting, plantingTasks, today)),
    );
  });
}

function buildTaskMoves(records: Records, isHemisphereChanged: boolean, today: IsoDate): Partial<Records> {
  const plans = isHemisphereChanged ? replanUnstartedPlantings(records, today) : [];
  const plantings = plans.map((plan) => plan.planting);
  const replannedIds = new Set(plantings.map(({ id }) => id));
  const otherTasks = replanTasks(records, today).filter((task) => !replannedIds.has(task.plantingId));
  return { plantings, tasks: [...plans.flatMap((plan) => plan.tasks), ...otherTasks] };
}

export function buildRelocationChanges(
  records: Records,
  relocation: Relocation,
  today: IsoDate,
): RecordChanges {
  const { beds, climateSummary, shouldMoveTasks, shouldKeepFrostLogs } = relocation;
  // The gardener's own frost dates describe the old location.
  const garden = { ...relocation.garden, ownSpringMedian: null, ownAutumnMedian: null };
  const relocated = { gardens: [garden], climateSummaries: [climateSummary], beds };

  const isHemisphereChanged = getHemisphere(garden.lat) !== getHemisphere(records.gardens[0].lat);
  // A confirmed April frost would otherwise count as the end of a southern spring.
  const frostLogs = (shouldKeepFrostLogs ? records.frostLogs : []).map((log) =>
    isHemisphereChanged ? { ...log, isConfirmed: false } : log,
  );
  // Without `isRescheduled`, the next change of frost dates would move the tasks after all.
  const taskChanges = shouldMoveTasks
    ? buildTaskMoves({ ...records, ...relocated, frostLogs }, isHemisphereChanged, today)
    : { tasks: listMovableTasks(records, today).map((task) => ({ ...task, isRescheduled: true })) };

  return {
    saved: { ...relocated, frostLogs, ...taskChanges },
    deleted: { frostLogs: shouldKeepFrostLogs ? [] : records.frostLogs },
  };
}
