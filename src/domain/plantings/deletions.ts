import type { Planting } from '../records/planting';
import type { RecordChanges, Records } from '../records/records';

function collectPlantingRecords(records: Records, plantings: readonly Planting[]): Partial<Records> {
  const plantingIds = new Set(plantings.map((planting) => planting.id));
  return {
    plantings,
    tasks: records.tasks.filter((task) => plantingIds.has(task.plantingId)),
    harvests: records.harvests.filter((harvest) => plantingIds.has(harvest.plantingId)),
  };
}

export function buildPlantingDeletion(records: Records, plantingId: string): RecordChanges {
  const plantings = records.plantings.filter((planting) => planting.id === plantingId);
  return { deleted: collectPlantingRecords(records, plantings) };
}

/** Deletes the bed with its obstacles, plantings, tasks and harvests. Its journal entries stay, without a bed. */
export function buildBedDeletion(records: Records, bedId: string): RecordChanges {
  const plantings = records.plantings.filter((planting) => planting.bedId === bedId);
  const journalEntries = records.journalEntries.filter((entry) => entry.bedId === bedId);
  return {
    saved: { journalEntries: journalEntries.map((entry) => ({ ...entry, bedId: null })) },
    deleted: {
      beds: records.beds.filter((bed) => bed.id === bedId),
      obstacles: records.obstacles.filter((obstacle) => obstacle.bedId === bedId),
      ...collectPlantingRecords(records, plantings),
    },
  };
}
