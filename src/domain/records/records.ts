import type { z } from 'zod';
import { bedSchema, obstacleSchema } from './bed';
import { cropSchema, seedLotSchema } from './crop';
import { climateSummarySchema, frostLogSchema, gardenSchema } from './garden';
import { identificationSchema } from './identification';
import { journalEntrySchema } from './journalEntry';
import { harvestSchema, plantingSchema, taskSchema } from './planting';

/** Every stored table. A table comes after the tables that it references. */
export const TABLE_SCHEMAS = {
  gardens: gardenSchema,
  climateSummaries: climateSummarySchema,
  frostLogs: frostLogSchema,
  beds: bedSchema,
  obstacles: obstacleSchema,
  customCrops: cropSchema,
  seedLots: seedLotSchema,
  plantings: plantingSchema,
  tasks: taskSchema,
  harvests: harvestSchema,
  journalEntries: journalEntrySchema,
  identifications: identificationSchema,
};

export type TableName = keyof typeof TABLE_SCHEMAS;

export const TABLE_NAMES = Object.keys(TABLE_SCHEMAS) as TableName[];

/** The whole record, each table in insertion order. `gardens` and `climateSummaries` hold at most one row. */
export type Records = { [Name in TableName]: readonly z.infer<(typeof TABLE_SCHEMAS)[Name]>[] };

export const EMPTY_RECORDS: Records = {
  gardens: [],
  climateSummaries: [],
  frostLogs: [],
  beds: [],
  obstacles: [],
  customCrops: [],
  seedLots: [],
  plantings: [],
  tasks: [],
  harvests: [],
  journalEntries: [],
  identifications: [],
};

/** What one action writes. A saved record is inserted, or replaces the record with the same id. */
export interface RecordChanges {
  saved?: Partial<Records>;
  deleted?: Partial<Records>;
}

export function countRecords(records: Records): number {
  return TABLE_NAMES.reduce((total, tableName) => total + records[tableName].length, 0);
}
