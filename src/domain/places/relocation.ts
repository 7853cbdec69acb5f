import { replanTasks } from '../plantings/replanTasks';
import { isMovableTask } from '../plantings/taskDates';
import type { IsoDate } from '../dates/isoDate';
import { groupBy } from '../records/collections';
import type { ClimateSummary, Garden } from '../records/garden';
import type { Task } from '../records/planting';
import type { RecordChanges, Records } from '../records/records';
import { computeMonthlyEffectiveHours } from '../sun/effectiveHours';

export interface RelocationChoices {
  shouldMoveTasks: boolean;
  shouldKeepFrostLogs: boolean;
}

export interface Relocation extends RelocationChoices {
  /** The stored garden with its new name, coordinates and time zone. */
  garden: Garden;
  climateSummary: ClimateSummary;
}

/** Returns the undone tasks whose dates follow the frost dates. */
export function listMovableTasks({ tasks, plantings }: Pick<Records, 'tasks' | 'plantings'>): Task[] {
  const finishedIds = new Set(
    plantings.filter((planting) => planting.finishedDate !== null).map(({ id }) => id),
  );
  return tasks.filter((task) => isMovableTask(task) && !finishedIds.has(task.plantingId));
}

export function buildRelocationChanges(
  records: Records,
  relocation: Relocation,
  today: IsoDate,
): RecordChanges {
  const { climateSummary, shouldMoveTasks, shouldKeepFrostLogs } = relocation;
  // The gardener's own frost dates describe the old location.
  const garden = { ...relocation.garden, ownSpringMedian: null, ownAutumnMedian: null };
  const obstaclesByBedId = groupBy(records.obstacles, (obstacle) => obstacle.bedId);
  const relocated = {
    gardens: [garden],
    climateSummaries: [climateSummary],
    beds: records.beds.map((bed) => ({
      ...bed,
      monthlyEffHours: computeMonthlyEffectiveHours(garden, bed, obstaclesByBedId.get(bed.id) ?? []),
    })),
  };

  const frostLogs = shouldKeepFrostLogs ? records.frostLogs : [];
  // Without `isRescheduled`, the next change of frost dates would move the tasks after all.
  const tasks = shouldMoveTasks
    ? replanTasks({ ...records, ...relocated, frostLogs }, today)
    : listMovableTasks(records).map((task) => ({ ...task, isRescheduled: true }));

  return {
    saved: { ...relocated, tasks },
    deleted: { frostLogs: shouldKeepFrostLogs ? [] : records.frostLogs },
  };
}
