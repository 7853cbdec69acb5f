import { z } from 'zod';
import { listAllCrops } from '../crops/cropCatalog';
import { groupBy, mapInSteps } from '../records/collections';
import { MAX_BED_COUNT, MAX_OBSTACLES_PER_BED } from '../records/limits';
import { TABLE_NAMES, TABLE_SCHEMAS, type Records } from '../records/records';
import { BackupError } from './backupFormat';

const tablesSchema = z.object(
  Object.fromEntries(TABLE_NAMES.map((tableName) => [tableName, z.array(z.unknown())])),
);

function collectIds(table: readonly { id: string }[]): Set<string> {
  return new Set(table.map(({ id }) => id));
}

function findBrokenReference(records: Records): string | undefined {
  const idsByField = {
    gardenId: collectIds(records.gardens),
    bedId: collectIds(records.beds),
    cropId: collectIds(listAllCrops(records.customCrops)),
    seedLotId: collectIds(records.seedLots),
    plantingId: collectIds(records.plantings),
  };
  for (const tableName of TABLE_NAMES) {
    const table: readonly Record<string, unknown>[] = records[tableName];
    for (const [field, ids] of Object.entries(idsByField)) {
      const orphan = table.find((record) => typeof record[field] === 'string' && !ids.has(record[field]));
      if (orphan) {
        return `${tableName} record ${orphan.id} has unknown ${field} ${orphan[field]}`;
      }
    }
  }
}

function findBrokenConstraint(records: Records): string | undefined {
  const obstacleGroups = [...groupBy(records.obstacles, ({ bedId }) => bedId).values()];
  const constraints = {
    'gardens must have exactly one record': records.gardens.length === 1,
    'climateSummaries must have at most one record': records.climateSummaries.length <= 1,
    'ids must be unique in their table': TABLE_NAMES.every(
      (tableName) => collectIds(records[tableName]).size === records[tableName].length,
    ),
    'beds must not exceed MAX_BED_COUNT': records.beds.length <= MAX_BED_COUNT,
    'obstacles must not exceed MAX_OBSTACLES_PER_BED': obstacleGroups.every(
      (obstacles) => obstacles.length <= MAX_OBSTACLES_PER_BED,
    ),
    'germinated must not exceed sown': records.seedLots.every(({ germinated, sown }) => germinated <= sown),
  };
  return Object.entries(constraints).find(([, isMet]) => !isMet)?.[0];
}

function parseValue<Value>(schema: z.ZodType<Value>, json: unknown, parentPath: PropertyKey[]): Value {
  const result = schema.safeParse(json);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new BackupError('damaged', `${[...parentPath, ...path].join('.')}: ${message}`);
  }
  return result.data;
}

/** Throws a `BackupError` unless every record is valid and the tables agree with each other. */
export function* parseBackupRecords(json: unknown): Generator<void, Records> {
  const tables = parseValue(tablesSchema, json, []);
  for (const tableName of TABLE_NAMES) {
    tables[tableName] = yield* mapInSteps(tables[tableName], (record, index) =>
      parseValue<unknown>(TABLE_SCHEMAS[tableName], record, [tableName, index]),
    );
  }
  yield;
  const records = tables as unknown as Records;
  const problem = findBrokenConstraint(records) ?? findBrokenReference(records);
  if (problem) {
    throw new BackupError('damaged', problem);
  }
  return records;
}
